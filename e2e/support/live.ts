import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { type Account, type Band, createSong, requestJson } from './api';
import { buildSection, clickButton, createPlaylist } from './playlists';

const SECTION_NAMES = ['Verse 1', 'Verse 2', 'Chorus', 'Bridge', 'Verse 3', 'Outro'];

const LINES_PER_SECTION = 6;

function buildBody(title: string): string {
  const buildLines = (name: string): string[] =>
    Array.from(
      { length: LINES_PER_SECTION },
      (_, index) => `[G]${title} ${name} [D]line ${index + 1}`,
    );
  return SECTION_NAMES.flatMap(name => [`{section: ${name}}`, ...buildLines(name)]).join('\n');
}

/** Creates "Sunday evening" with the songs "Dawn" and "River", each several screens long. */
export async function createLivePlaylist(account: Account, band: Band): Promise<void> {
  const songs = await Promise.all(
    ['Dawn', 'River'].map(title => createSong(account, band, { title, body: buildBody(title) })),
  );
  await createPlaylist(account, band, { sections: [buildSection('Worship', songs)] });
}

export async function demoteToMember(admin: Account, band: Band, leader: Account): Promise<void> {
  const { id } = await requestJson<{ id: string }>(leader, 'GET', '/users/me');
  await requestJson(admin, 'PATCH', `/bands/${band.id}/members/${id}`, { role: 'member' });
}

export async function openStartSheet(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('playlists.title') }).click();
  await clickButton(page, /Sunday evening/);
  await clickButton(page, t('live.start.action'));
}

export async function submitStartSheet(page: Page, t: TFunction): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('live.start.action') })
    .click();
  await getActiveSection(page).waitFor();
}

export async function startSession(page: Page, t: TFunction): Promise<void> {
  await openStartSheet(page, t);
  await submitStartSheet(page, t);
}

export function getActiveSection(page: Page): Locator {
  return page.getByTestId('currentPage').getByTestId('activeSection');
}

/** Runs in the page. Returns the time if the section with `text` is at the top of the chart. */
function getArrivalTimeMs(text: string): number | null {
  const section = document.querySelector('[data-testid=currentPage] [data-testid=activeSection]');
  const chartBox = section?.closest('[data-testid=chart]')?.getBoundingClientRect();
  // The chart joins words with non-breaking spaces.
  if (!section?.textContent?.replace(/\s/g, ' ').includes(text) || !chartBox) return null;
  const distance = Math.hypot(chartBox.left, section.getBoundingClientRect().top - chartBox.top);
  return distance <= 1 ? Date.now() : null;
}

/** Resolves with the epoch milliseconds at which the scroll to the section with `text` ended. */
export async function waitForSection(page: Page, text: string): Promise<number> {
  const timeHandle = await page.waitForFunction(getArrivalTimeMs, text);
  return Number(await timeHandle.jsonValue());
}

export async function expectText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
}
