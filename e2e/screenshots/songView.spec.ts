import { createSong, expect, requestJson, setForeground, test } from '../support';
import { captureScreen } from '../support/screenshots';
import { getChoice, openSong } from '../support/songView';

const SONG_FIELDS = {
  title: 'Light on the River',
  author: 'Ľubomír Šťastný',
  bpm: 72,
  timeSignature: '3/4',
  body: `{section: Intro}
[G] [D/F#] [Em7] [C] (2x)
{section: Verse 1}
The [G]morning [G7]light is [C]on the [G]water,
the night is [Em]far be[D]hind,
I [G]lost my [G/B]way but [C]now I [G]follow
the [Cmaj7/G]ri[D7]ver to the [G]sea
{section: Chorus}
{comment: Softly, piano only}
[C]Carry me, [D]carry me [Em7]over the hills and the [Am7]valleys below
[N.C.]Ľahko ťa [D7/F#]nesiem, Ôsmy deň, řeka Ů[G]
{section: Verse 2}
{key: A}
The [A]evening [A7]star is [D]on the [A]water,
and I am nearly home`,
};

test('song view', async ({ account, band, openApp, t }) => {
  const song = await createSong(account, band, SONG_FIELDS);
  const page = await openApp({ account });
  await openSong(page, song.title);
  await getChoice(page, 'A').click();
  await captureScreen(page, 'song-view');

  await page.getByRole('button', { name: t('chartView.display') }).click();
  await captureScreen(page, 'song-view-display');
  await getChoice(page, t('chartView.modes.lyrics')).click();
  await page.getByRole('button', { name: t('common.close') }).click();
  await captureScreen(page, 'song-view-lyrics');

  await page.getByRole('switch', { name: t('chartView.nashvilleNumbers') }).click();
  await page.getByRole('button', { name: t('chartView.currentKey', { key: 'A' }) }).click();
  await captureScreen(page, 'song-view-numbers');

  await page.getByRole('button', { name: t('common.more') }).click();
  await captureScreen(page, 'song-view-menu');
  await page.getByText(t('chartView.saveKey.action')).click();
  await expect(page.getByText(t('chartView.saveKey.title', { key: 'A' }))).toBeVisible();
  await captureScreen(page, 'song-view-save-key');

  await requestJson(account, 'DELETE', `/songs/${song.id}`);
  await setForeground(page, false);
  await setForeground(page, true);
  await expect(page.getByText(t('chartView.missing.title'))).toBeVisible();
  await captureScreen(page, 'song-view-missing');
});

test('song view in a minor key with a capo and large text', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const song = await createSong(account, band, { ...SONG_FIELDS, key: 'Em' });
  await requestJson(account, 'PATCH', '/users/me', { textSize: 30 });
  const page = await openApp({ account, safeAreaInsets: { top: 0, bottom: 0 } });
  await openSong(page, song.title);
  await getChoice(page, 'G#m').click();
  await page.getByRole('button', { name: t('chartView.display') }).click();
  await page.getByRole('button', { name: t('chartView.capoUp') }).click();
  await page.getByRole('button', { name: t('common.close') }).click();
  await captureScreen(page, 'song-view-large');
});

test('song view with a long title, in landscape and on a tablet', async ({
  account,
  band,
  openApp,
}) => {
  const song = await createSong(account, band, {
    ...SONG_FIELDS,
    title: 'Light on the River, or the Long Way Home Through the Valley (Evening Version)',
    author: 'Ľubomír Šťastný, Alžběta Střelcová and Ruth Calloway-Finch',
  });
  const page = await openApp({ account, safeAreaInsets: { top: 0, bottom: 0 } });
  await expect(page.getByText(song.title)).toBeVisible();
  await captureScreen(page, 'songs-long-title');
  await openSong(page, song.title);
  await captureScreen(page, 'song-view-long-title');

  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'song-view-landscape');
  await page.setViewportSize({ width: 820, height: 1180 });
  await captureScreen(page, 'song-view-tablet');
});
