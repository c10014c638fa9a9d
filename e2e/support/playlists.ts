import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { components } from '../../src/api/generated/schema';
import { getCalendarDate } from '../../src/i18n';
import { type Account, type Band, requestJson, type Song } from './api';

export type Playlist = components['schemas']['Playlist'];
type PlaylistSection = Playlist['sections'][number];

// The sortable list activates a drag from a timer.
const DRAG_PAUSE_MS = 200;

export function getDateAfterDays(dayCount: number): string {
  const date = new Date();
  date.setDate(date.getDate() + dayCount);
  return getCalendarDate(date);
}

/** `keyOverrides` maps a song title to its key in the playlist. */
export function buildSection(
  name: string,
  songs: Song[],
  keyOverrides: Record<string, string> = {},
): PlaylistSection {
  const items = songs.map(song => ({
    id: randomUUID(),
    songId: song.id,
    keyOverride: keyOverrides[song.title] ?? null,
  }));
  return { id: randomUUID(), name, items };
}

export function createPlaylist(
  account: Account,
  band: Band,
  fields: Partial<Playlist> = {},
): Promise<Playlist> {
  return requestJson(account, 'POST', '/playlists', {
    bandId: band.id,
    name: 'Sunday evening',
    date: getDateAfterDays(1),
    isTemplate: false,
    sections: [],
    ...fields,
  });
}

export async function listPlaylists(account: Account, band: Band): Promise<Playlist[]> {
  const path = `/playlists?bandId=${band.id}`;
  return (await requestJson<{ items: Playlist[] }>(account, 'GET', path)).items;
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await expect(locator).toBeVisible();
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags the song `title` by its handle to `targetY`, and leaves the pointer down. */
export async function startSongDrag(page: Page, title: string, targetY: number): Promise<void> {
  const handle = page
    .getByTestId('editorItem')
    .filter({ hasText: title })
    .getByTestId('dragHandle');
  await handle.hover();
  const { x } = await getCenter(handle);
  await page.mouse.down();
  await page.waitForTimeout(DRAG_PAUSE_MS);
  await page.mouse.move(x, targetY, { steps: 20 });
  await page.waitForTimeout(DRAG_PAUSE_MS);
}

export async function swipeChart(page: Page, distance: number): Promise<void> {
  const currentPage = page.getByTestId('currentPage');
  await currentPage.hover();
  const { x, y } = await getCenter(currentPage);
  await page.mouse.move(x - distance / 2, y);
  await page.mouse.down();
  await page.mouse.move(x + distance / 2, y, { steps: 10 });
  await page.mouse.up();
}
