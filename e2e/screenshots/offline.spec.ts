import { listSongs, requestJson, setConnected } from '../support';
import { captureScreen, expect, test } from '../support/screenshots';
import { openSong } from '../support/songView';

test('queued, conflicting and rejected edits', async ({ account, band, openApp, t }) => {
  const songs = (await listSongs(account, band)).filter(song =>
    /^(A Table|Cesta)/.test(song.title),
  );
  const page = await openApp({ account });
  await expect(page.getByText('Cesta domov')).toBeVisible();
  await setConnected(page, false);
  for (const song of songs) {
    await openSong(page, song.title);
    await page.getByRole('button', { name: t('common.more') }).click();
    await page.getByRole('button', { name: t('chartView.edit'), exact: true }).click();
    await page.getByRole('textbox', { name: t('editor.title') }).fill(`${song.title} II`);
    await page.getByRole('button', { name: t('common.save'), exact: true }).click();
    await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  }
  await captureScreen(page, 'songs-offline');

  await requestJson(account, 'PUT', `/songs/${songs[0]?.id}`, {
    ...songs[0],
    versionId: undefined,
    updatedAt: undefined,
  });
  await requestJson(account, 'DELETE', `/songs/${songs[1]?.id}`);
  await setConnected(page, true);
  await page.getByRole('button', { name: t('pendingChanges.review') }).click();
  await expect(page.getByText(t('pendingChanges.rejectedLabel'))).toBeVisible();
  await captureScreen(page, 'sync-review');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('auth.signOut') }).click();
  await captureScreen(page, 'sign-out');
});

test('downloads', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await openSong(page, 'Cesta domov');
  await page.getByRole('button', { name: t('downloads.download') }).click();
  await page.getByRole('button', { name: t('downloads.remove') }).waitFor();
  await page.reload();
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('downloads.title') }).click();
  await captureScreen(page, 'downloads');

  await page.getByRole('button', { name: t('downloads.remove') }).click();
  await captureScreen(page, 'downloads-empty');
});
