import { createSong, expect, test } from '../support';
import { captureScreen } from '../support/screenshots';
import { getChoice, openSong } from '../support/songView';

const SONG_FIELDS = {
  title: 'Evening Bells',
  author: 'Mária Kováčová',
  bpm: 72,
  timeSignature: '3/4',
  body: '{section: Verse 1}\n[G]Over the [C]rooftops the [G]bells are ringing,\n[Em]calling us [D]home',
};

test('metronome', async ({ account, band, openApp, t }) => {
  const song = await createSong(account, band, SONG_FIELDS);
  const page = await openApp({ account });
  await openSong(page, song.title);
  await page.getByRole('button', { name: t('metronome.title') }).click();
  await page.getByRole('button', { name: t('metronome.start') }).click();
  await captureScreen(page, 'metronome');

  await page.getByRole('button', { name: t('common.close') }).click();
  const toolbarButton = page.getByRole('button', { name: t('metronome.playing') });
  await expect(toolbarButton).toHaveText(/[23]/);
  await captureScreen(page, 'metronome-toolbar');

  await toolbarButton.click();
  await page.getByRole('button', { name: t('metronome.stop'), exact: true }).click();
  await getChoice(page, t('metronome.moreTimeSignatures')).click();
  await getChoice(page, '12/8').click();
  await captureScreen(page, 'metronome-time-signatures');
});
