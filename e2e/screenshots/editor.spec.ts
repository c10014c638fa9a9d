import { createMember } from '../support';
import { demoteToMember } from '../support/live';
import { captureScreen, expect, test } from '../support/screenshots';

const CHART = `Title: Lantern on the Water
Artist: Hannah Miller
Tempo: 72
Time: 3/4

[Verse 1]
E              A
Lantern on the water, carry me
C#m            B
Over where the morning meets the sea

[Chorus]
A          E
I will not fear the night
B                  E
You are my guiding light`;

test('new song', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await page.getByRole('button', { name: t('songs.newSong') }).click();
  await captureScreen(page, 'editor-empty');

  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('editor.errors.titleRequired'))).toBeVisible();
  await captureScreen(page, 'editor-errors');

  await page.getByLabel(t('editor.body')).fill(CHART);
  await expect(page.getByText(t('editor.converted'))).toBeVisible();
  await captureScreen(page, 'editor-pasted');

  await page.getByRole('button', { name: t('editor.details') }).click();
  await captureScreen(page, 'editor-details');
  await page.getByRole('button', { name: t('common.done') }).click();

  await page.getByRole('button', { name: t('editor.addSection') }).click();
  await captureScreen(page, 'editor-sections');

  await page.reload();
  await page.getByRole('button', { name: t('songs.newSong') }).click();
  await expect(page.getByText(t('editor.draft.restored'))).toBeVisible();
  await captureScreen(page, 'editor-draft');

  await page.getByRole('button', { name: t('common.close') }).click();
  await captureScreen(page, 'editor-discard');
});

test('existing song', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await page.getByPlaceholder(t('songs.searchPlaceholder')).fill('Tvoja milosť');
  await page.getByRole('button', { name: 'Tvoja milosť' }).first().click();
  await page.getByRole('button', { name: t('common.more'), exact: true }).click();
  await page.getByRole('button', { name: t('chartView.edit') }).click();
  await expect(page.getByLabel(t('editor.body'))).toBeVisible();
  await captureScreen(page, 'editor-existing');

  await page.getByRole('button', { name: t('editor.delete.action') }).click();
  await captureScreen(page, 'editor-delete');
});

test('editor without permission', async ({ account, band, language, openApp, t }) => {
  const leader = await createMember(account, band, 'leader', { language });
  const page = await openApp({ account: leader });
  await page.getByRole('button', { name: t('songs.newSong') }).click();
  await demoteToMember(account, band, leader);
  await expect(page.getByText(t('editor.forbidden.title'))).toBeVisible();
  await captureScreen(page, 'editor-forbidden');
});
