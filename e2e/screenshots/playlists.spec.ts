import {
  type Account,
  type Band,
  createMember,
  listSongs,
  sendRequest,
  type Song,
} from '../support';
import { demoteToMember } from '../support/live';
import {
  buildSection,
  clickButton,
  createPlaylist,
  getDateAfterDays,
  startSongDrag,
} from '../support/playlists';
import { captureScreen, expect, test } from '../support/screenshots';

async function createSamplePlaylists(account: Account, band: Band): Promise<void> {
  const songs = await listSongs(account, band);
  const findSongs = (pattern: RegExp): Song[] => songs.filter(song => pattern.test(song.title));
  const sections = [
    buildSection('Opening', findSongs(/Morning/)),
    buildSection('Worship', findSongs(/Lantern|Steady|Tvoja/), { 'Tvoja milosť': 'A' }),
    buildSection('Closing', findSongs(/Peace|Winter/)),
  ];
  const dayOffsets = {
    Rehearsal: 0,
    'Sunday evening': 1,
    'Baptism service with the youth choir and guests': 8,
    Concert: -6,
  };
  for (const [name, dayCount] of Object.entries(dayOffsets)) {
    await createPlaylist(account, band, { name, sections, date: getDateAfterDays(dayCount) });
  }
  await createPlaylist(account, band, { name: 'Evening service', sections, isTemplate: true });
  for (const song of findSongs(/Winter/)) await sendRequest(account, 'DELETE', `/songs/${song.id}`);
}

test('no playlists', async ({ account, band, language, openApp, t }) => {
  const leader = await createMember(account, band, 'leader', { language });
  const page = await openApp({ account: leader });
  await page.getByRole('tab', { name: t('playlists.title') }).click();
  await expect(page.getByText(t('playlists.empty.title'))).toBeVisible();
  await captureScreen(page, 'playlists-empty');
  await clickButton(page, t('playlists.newFromTemplate'));
  await captureScreen(page, 'playlists-no-templates');
  await page.getByRole('dialog').getByText(t('playlists.newPlaylist')).click();
  await clickButton(page, t('common.save'));
  await captureScreen(page, 'playlist-editor-new');
  await demoteToMember(account, band, leader);
  await expect(page.getByText(t('playlists.forbidden.title'))).toBeVisible();
  await captureScreen(page, 'playlist-editor-forbidden');
});

test('playlists', async ({ account, band, openApp, t }) => {
  await createSamplePlaylists(account, band);
  const page = await openApp({ account });
  await page.getByRole('tab', { name: t('playlists.title') }).click();
  await expect(page.getByText('Rehearsal')).toBeVisible();
  await captureScreen(page, 'playlists');
  await clickButton(page, /Sunday evening/);
  await page.getByRole('switch').click();
  await captureScreen(page, 'playlist');
  await clickButton(page, /Tvoja milosť/);
  await clickButton(page, t('chartView.transposeUp'));
  await captureScreen(page, 'playlist-song');
  await clickButton(page, t('common.back'));
  await clickButton(page, t('playlists.edit'));
  await captureScreen(page, 'playlist-editor');

  const sheetButtons = {
    date: new RegExp(`${t('playlists.editor.date')}:`),
    key: t('playlists.editor.songKey', { title: 'Morning on the Water', key: 'G' }),
    section: t('playlists.editor.sectionMenu', { name: 'Worship' }),
    picker: t('playlists.editor.addSongsTo', { name: 'Opening' }),
  };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await clickButton(page, label);
    await captureScreen(page, `playlist-editor-${name}`);
    await page.keyboard.press('Escape');
  }
  await startSongDrag(page, 'Morning on the Water', 400);
  await captureScreen(page, 'playlist-editor-drag');
});
