import type { Page } from '@playwright/test';

import { createSong, expect, requestJson, test } from '../support';
import { submitStartSheet } from '../support/live';
import { buildSection, clickButton, createPlaylist, swipeChart } from '../support/playlists';
import { captureScreen } from '../support/screenshots';
import { LONG_PRESS_MS, openSong } from '../support/songView';

const TITLE = 'Light on the River';
const BODY = `{section: Verse 1}
The [G]morning [G7]light is [C]on the [G]water,
the night is [Em]far be[D]hind,
I [G]lost my [G/B]way but [C]now I [G]follow
{section: Chorus}
[C]Carry me, [D]carry me [Em7]over the hills
[C] [D] [G]`;
const NOTES = [
  { lineIndex: null, lineText: '', text: 'Start alone on the piano' },
  { lineIndex: 2, lineText: 'the night is far behind,', text: 'Drums out, hold the five' },
  { lineIndex: 6, lineText: '4 5 1', text: 'Slow down' },
  { lineIndex: 8, lineText: 'and I am nearly home', text: 'Second voice' },
];

async function longPressLine(page: Page, word: string) {
  await page.getByTestId('chartLine').filter({ hasText: word }).click({ delay: LONG_PRESS_MS });
}

test.beforeEach(async ({ account, band }) => {
  const song = await createSong(account, band, { title: TITLE, author: 'Anna Malá', body: BODY });
  for (const note of NOTES) {
    await requestJson(account, 'POST', '/notes', { songId: song.id, ...note });
  }
  const sections = [buildSection('Worship', [song, await createSong(account, band)])];
  await createPlaylist(account, band, { sections });
});

test('notes in the song view', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await openSong(page, TITLE);
  await expect(page.getByTestId('lineNote')).toHaveCount(2);
  await captureScreen(page, 'notes-chart');

  await clickButton(page, t('notes.title'));
  await captureScreen(page, 'notes-list');
  await page.getByTestId('noteListRow').filter({ hasText: 'Drums out' }).click();
  await captureScreen(page, 'notes-edit');
  await page
    .getByRole('button', { name: t('common.delete') })
    .last()
    .click();
  await captureScreen(page, 'notes-delete');
  await clickButton(page, t('notes.delete.action'));
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await clickButton(page, t('common.close'));

  await longPressLine(page, 'morning');
  await captureScreen(page, 'notes-new');
  await page
    .getByRole('textbox', { name: t('notes.field') })
    .fill('Softly, then build. '.repeat(51));
  await captureScreen(page, 'notes-too-long');
});

test('notes in a playlist and a live session', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await page.getByRole('tab', { name: t('playlists.title') }).click();
  await clickButton(page, /Sunday evening/);
  await clickButton(page, new RegExp(TITLE));
  await expect(page.getByTestId('lineNote')).toHaveCount(2);
  await captureScreen(page, 'notes-playlist');
  await swipeChart(page, -200);
  await expect(page.getByTestId('currentPage')).not.toContainText(TITLE);

  await clickButton(page, t('common.back'));
  await clickButton(page, t('live.start.action'));
  await submitStartSheet(page, t);
  await captureScreen(page, 'notes-live');
});
