import { expect, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findAccessibilityProblems } from './accessibility';
import {
  createBand,
  createSong,
  listBands,
  listSongs,
  signInSeedAccount,
  type SongFields,
} from './api';
import { test as base } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const FRAME_INTERVAL_MS = 120;
// A skeleton or a spinner animates without end.
const MAX_FRAME_COUNT = 8;

async function fetchSeedSongs(): Promise<SongFields[]> {
  const admin = await signInSeedAccount('admin');
  const bands = await listBands(admin);
  const songs = (await Promise.all(bands.map(band => listSongs(admin, band)))).flat();
  // Some songs are in both bands.
  const songsByTitle = new Map(songs.map(song => [song.title, song]));
  return [...songsByTitle.values()].map(
    ({ title, author, key, bpm, timeSignature, notation, body }) => {
      return { title, author, key, bpm, timeSignature, notation, body };
    },
  );
}

/** Here `account` is the admin of `band`, which holds a copy of each seed song. */
export const test = base.extend({
  account: async ({ account }, use) => {
    const band = await createBand(account, 'Evening Team');
    for (const fields of await fetchSeedSongs()) await createSong(account, band, fields);
    await use(account);
  },

  band: async ({ account }, use) => {
    const [band] = await listBands(account);
    if (!band) throw new Error(`The account with email=${account.email} has no band`);
    await use(band);
  },
});

/** Reanimated animates from JavaScript, so only equal frames show that a transition has ended. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

/** Saves screenshots/<name>.<project>.<light|dark>.png, and scans the screen for accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}.${test.info().project.name}.${colorScheme}.png`;
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await captureStableFrame(page));
  }
  expect.soft(await findAccessibilityProblems(page), `accessibility of ${name}`).toEqual([]);
}

export { expect };
