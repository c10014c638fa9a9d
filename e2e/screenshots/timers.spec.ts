import { captureScreen, test } from '../support/screenshots';
import { getChoice, openSong } from '../support/songView';

test('timers', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await openSong(page, 'Cesta domov');
  await getChoice(page, 'G#m').click();
  await page.getByRole('button', { name: t('timers.button') }).click();
  await page.getByRole('button', { name: t('timers.countdown.start') }).click();
  await captureScreen(page, 'timers');

  await page.getByRole('button', { name: t('timers.stopwatch.start') }).click();
  await page.getByRole('button', { name: t('common.close') }).click();
  await captureScreen(page, 'timers-running');
});
