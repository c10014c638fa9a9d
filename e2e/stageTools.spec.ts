import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createMember, expect, test } from './support';
import {
  mapPedal,
  openFootController,
  pressPedal,
  setBluetoothStatus,
} from './support/footController';
import {
  createLivePlaylist,
  expectText,
  getActiveSection,
  startSession,
  waitForSection,
} from './support/live';
import { clickButton } from './support/playlists';

const FIRST_CONTROLLER_NUMBER = 64;

/** Maps `actionNames` to CC 64, CC 65 and so on. */
async function pairPedal(page: Page, t: TFunction, actionNames: string[]): Promise<void> {
  await openFootController(page, t);
  await clickButton(page, 'Search for pedals');
  await clickButton(page, /Stage pedal/);
  for (const [index, name] of actionNames.entries()) {
    await mapPedal(page, name, FIRST_CONTROLLER_NUMBER + index);
  }
  await clickButton(page, 'Back');
}

function getScrollOffsetInViewports(page: Page): Promise<number> {
  return page.getByTestId('chart').evaluate(chart => chart.scrollTop / chart.clientHeight);
}

test('acceptance 11: a pedal mapped to Next song advances the playlist by one song', async ({
  account,
  band,
  openApp,
  t,
}) => {
  await createLivePlaylist(account, band);
  const page = await openApp({ account });
  await pairPedal(page, t, ['Next song']);
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await clickButton(page, /Sunday evening/);
  await expectText(page, t('live.start.action'));

  await pressPedal(page, 64);
  await expect(page.getByTestId('currentPage')).toContainText('Dawn');
  await pressPedal(page, 64);

  await expect(page.getByTestId('currentPage')).toContainText('River');
});

test('a pedal scrolls a song by the same distance on each press', async ({
  account,
  band,
  openApp,
  t,
}) => {
  await createLivePlaylist(account, band);
  const page = await openApp({ account });
  await pairPedal(page, t, ['Scroll down', 'Scroll up']);
  await page.getByRole('tab', { name: 'Songs' }).click();
  await clickButton(page, /Dawn/);
  await page.getByTestId('chart').hover();

  await pressPedal(page, 64);
  await pressPedal(page, 64);
  await expect.poll(() => getScrollOffsetInViewports(page)).toBeCloseTo(1.4, 1);
  await pressPedal(page, 65);
  await expect.poll(() => getScrollOffsetInViewports(page)).toBeCloseTo(0.7, 1);
  await pressPedal(page, 65);
  await pressPedal(page, 65);
  await expect.poll(() => getScrollOffsetInViewports(page)).toBeCloseTo(0);
});

test("the leader's pedal moves the band, and a follower's only their view", async ({
  account,
  band,
  openApp,
  t,
}) => {
  await createLivePlaylist(account, band);
  const leader = await openApp({ account });
  const follower = await openApp({ account: await createMember(account, band, 'member') });
  await pairPedal(leader, t, ['Next section']);
  await pairPedal(follower, t, ['Scroll down']);
  await startSession(leader, t);
  await clickButton(follower, t('live.banner.join'));
  await getActiveSection(follower).hover();

  await pressPedal(follower, 64);
  await expectText(follower, t('live.follower.paused'));
  await expect(getActiveSection(leader)).toContainText('Verse 1');
  await pressPedal(leader, 64);

  await waitForSection(follower, 'Dawn Verse 2');
});

test('a denied Bluetooth permission links to the settings', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const page = await openApp({ account });
  await expectText(page, band.name);
  await openFootController(page, t);
  await setBluetoothStatus(page, 'denied');

  await clickButton(page, 'Search again');
  await expectText(page, 'Allow Bluetooth access');
  await clickButton(page, 'Open settings');
  expect(await page.evaluate(() => window.kvintaDevice.midiInput.hasOpenedSettings())).toBe(true);

  await setBluetoothStatus(page, 'ready');
  await clickButton(page, 'Search for pedals');
  await expectText(page, 'Stage pedal');
});
