import type { Page } from '@playwright/test';

import { createSong, expect, getSong, requestJson, test } from './support';
import { getChoice, openSong } from './support/songView';

const LONG_BODY = Array.from(
  { length: 80 },
  (_line, index) => `[G]${index} morning [C]light on the [D]ri[Em]ver and hills\n[G] [D]`,
).join('\n');

/** The distance from the top of the chart to the line that starts with `lineNumber`. */
async function getLineOffset(page: Page, lineNumber: number) {
  const line = page.getByTestId('chartLine').filter({ hasText: `${lineNumber} morning` });
  const lineBox = await line.boundingBox();
  const chartBox = await page.getByTestId('chart').boundingBox();
  return Number(lineBox?.y) - Number(chartBox?.y);
}

test('keeps the top line through changes of key, size, mode and width', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const song = await createSong(account, band, { body: LONG_BODY });
  const page = await openApp({ account });
  await openSong(page, song.title);
  // Chromium's own scroll anchoring, which phones lack, would hide a fault.
  await page.addStyleTag({ content: '* { overflow-anchor: none }' });
  await page.getByTestId('chart').hover();
  await page.mouse.wheel(0, (await getLineOffset(page, 20)) + 1);
  const expectLineAtTop = () =>
    expect.poll(async () => Math.abs(await getLineOffset(page, 20))).toBeLessThan(6);
  await expectLineAtTop();

  await getChoice(page, 'F#').click();
  await expectLineAtTop();

  await page.getByRole('button', { name: t('chartView.display') }).click();
  await page.getByRole('slider').click();
  await expect(page.getByTestId('lyric').first()).toHaveCSS('font-size', '26px');
  await expectLineAtTop();

  for (const mode of ['lyrics', 'chords'] as const) {
    await getChoice(page, t(`chartView.modes.${mode}`)).click();
    await expectLineAtTop();
  }

  await page.setViewportSize({ width: 844, height: 390 });
  await expectLineAtTop();
});

test('restores the key and the capo after a restart', async ({ account, band, openApp, t }) => {
  const song = await createSong(account, band);
  const page = await openApp({ account });
  await openSong(page, song.title);
  await getChoice(page, 'Eb').click();
  await page.getByRole('button', { name: t('chartView.display') }).click();
  await page.getByRole('button', { name: 'Capo 1 plays Eb with D shapes.' }).click();
  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByRole('slider')).toBeHidden();

  await page.reload();
  await openSong(page, song.title);

  await expect(getChoice(page, 'Eb')).toBeChecked();
  await expect(page.getByTestId('chord')).toHaveText(['D', 'G', 'A']);
});

test('saves the displayed key on the server', async ({ account, band, openApp, t }) => {
  const song = await createSong(account, band, { notation: 'german', body: '[G]la [C]la [Hmi]la' });
  const page = await openApp({ account });
  await openSong(page, song.title);

  await getChoice(page, 'F').click();
  await page.getByRole('button', { name: t('common.more') }).click();
  await page.getByText(t('chartView.saveKey.action')).click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();

  await expect
    .poll(() => getSong(account, song.id))
    .toMatchObject({ key: 'F', body: '[F]la [B]la [Ami]la' });
  await expect(page.getByTestId('chord')).toHaveText(['F', 'Bb', 'Ami']);
});

test('resets the displayed key when the written key changes', async ({
  account,
  band,
  openApp,
}) => {
  const song = await createSong(account, band);
  const page = await openApp({ account });
  await openSong(page, song.title);
  await getChoice(page, 'A').click();

  const changes = { key: 'D', updatedAt: new Date().toISOString() };
  await requestJson(account, 'PUT', `/songs/${song.id}`, {
    ...song,
    ...changes,
    baseVersionId: song.versionId,
    versionId: crypto.randomUUID(),
  });
  await page.reload();
  await openSong(page, song.title);

  await expect(getChoice(page, 'D')).toBeChecked();
});
