import type { Page } from '@playwright/test';

import { createMember, createSong, expect, setConnected, type Song, test } from './support';
import {
  buildSection,
  clickButton,
  createPlaylist,
  getCenter,
  listPlaylists,
  startSongDrag,
  swipeChart,
} from './support/playlists';
import { getChoice } from './support/songView';

const SONG_BODY = '{section: Verse}\n[G]Hello [D]world';
const SWIPE_DISTANCE = 240;

async function openPlaylist(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await clickButton(page, /Sunday evening/);
}

async function dropSong(page: Page, title: string, targetY: number): Promise<void> {
  await startSongDrag(page, title, targetY);
  await page.mouse.up();
}

let songs: Song[];

test.beforeEach(async ({ account, band }) => {
  songs = await Promise.all(
    ['Alpha', 'Beta', 'Milosť'].map(title => createSong(account, band, { title, body: SONG_BODY })),
  );
});

test('builds a playlist by dragging, and another from its template', async ({
  account,
  band,
  openApp,
}) => {
  const page = await openApp({ account });
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await clickButton(page, 'New playlist');
  await page.getByRole('textbox', { name: 'Name' }).fill('Concert');
  await clickButton(page, 'Add songs to Songs');
  await page.getByRole('checkbox', { name: 'Alpha' }).click();
  await page.getByRole('checkbox', { name: 'Beta' }).click();
  await page.getByRole('searchbox').fill('milost');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Add 3 songs');
  await clickButton(page, 'Add section');
  await page.getByRole('textbox', { name: 'Section name' }).fill('Encore');
  await clickButton(page, 'Done');

  await dropSong(page, 'Milosť', (await getCenter(page.getByRole('heading', { name: 'Songs' }))).y);
  await clickButton(page, 'Key of Beta: G');
  await getChoice(page, 'A').click();
  await dropSong(page, 'Alpha', (await getCenter(page.getByLabel('Add songs to Encore'))).y);
  await clickButton(page, 'Save as template');
  await page.getByRole('textbox', { name: 'Template name' }).fill('Tour');
  await clickButton(page, 'Create');
  await clickButton(page, 'Save');
  await expect(page.getByTestId('playlistEntry')).toHaveText(['1MilosťG', '2BetaA', '3AlphaG']);

  await clickButton(page, 'Back');
  await clickButton(page, 'New from template');
  await page.getByRole('dialog').getByRole('button', { name: 'Tour' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Second night');
  await clickButton(page, 'Remove Milosť');
  await clickButton(page, 'Save');
  await expect(page.getByTestId('playlistEntry')).toHaveText(['1BetaA', '2AlphaG']);

  await expect(async () => {
    const itemCounts = (await listPlaylists(account, band)).map(({ name, sections }) => [
      name,
      sections.map(section => section.items.length),
    ]);
    expect(Object.fromEntries(itemCounts)).toEqual({
      Tour: [2, 1],
      Concert: [2, 1],
      'Second night': [1, 1],
    });
  }).toPass();
});

test('scrolls a long playlist while a song is held at the edge', async ({
  account,
  band,
  openApp,
}) => {
  const repeatedSongs = Array.from({ length: 10 }, () => songs.slice(1)).flat();
  await createPlaylist(account, band, {
    sections: [buildSection('Set', [...songs, ...repeatedSongs])],
  });
  const page = await openApp({ account, viewport: { width: 390, height: 700 } });
  await openPlaylist(page);
  await clickButton(page, 'Edit');

  await startSongDrag(page, 'Alpha', 690);

  await expect(page.getByLabel('Add songs to Set')).toBeInViewport();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`keeps calendar dates in ${timezoneId}`, async ({ account, band, openApp }) => {
    await createPlaylist(account, band, { date: '2098-12-31' });
    const page = await openApp({ account, timezoneId });
    await openPlaylist(page);
    await clickButton(page, 'Edit');

    await clickButton(page, /Date: Wednesday,? 31 December 2098/);
    await clickButton(page, 'Next month');
    await page.getByRole('radio', { name: /Thursday,? 1 January/ }).click();
    await clickButton(page, 'Save');

    await expect.poll(() => listPlaylists(account, band)).toMatchObject([{ date: '2099-01-01' }]);
  });
}

test('acceptance 9: a downloaded playlist opens offline after a restart without a cache', async ({
  account,
  band,
  openApp,
}) => {
  await createPlaylist(account, band, {
    sections: [buildSection('Worship', songs, { Beta: 'A' })],
  });
  const page = await openApp({ account: await createMember(account, band, 'member') });
  await openPlaylist(page);
  await page.getByRole('switch', { name: 'Available offline' }).click();
  await expect(page.getByRole('switch', { name: 'Available offline' })).toBeChecked();

  await setConnected(page, false);
  await page.route(`${account.apiUrl}/**`, route => route.abort());
  await page.evaluate(() => {
    const { fileSystem } = window.kvintaDevice;
    return fileSystem.deletePath(fileSystem.cachesDirectory);
  });
  await page.reload();

  await openPlaylist(page);
  await page.getByTestId('playlistEntry').first().click();
  const currentPage = page.getByTestId('currentPage');
  await expect(currentPage.getByTestId('chord')).toHaveText(['G', 'D']);
  await swipeChart(page, -SWIPE_DISTANCE);
  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByText('Next: Milosť')).toBeVisible();
  await expect(currentPage.getByTestId('chord')).toHaveText(['A', 'E']);
  await clickButton(page, 'Up a semitone');
  await expect(currentPage.getByTestId('chord')).toHaveText(['Bb', 'F']);
  await swipeChart(page, SWIPE_DISTANCE);
  await expect(page.getByText('1 of 3')).toBeVisible();

  await clickButton(page, 'Next song');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => currentPage.boundingBox()).toMatchObject({ x: 0, width: 844 });
  await expect(currentPage.getByText('You: Bb · Band: A')).toBeInViewport();
});
