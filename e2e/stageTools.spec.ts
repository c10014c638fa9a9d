import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createMember, createSong, expect, test } from './support';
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
import { buildSection, clickButton, createPlaylist } from './support/playlists';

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

function setMixerResponding(page: Page, isResponding: boolean) {
  return page.evaluate(
    value => window.kvintaDevice.mixerClient.mixer.setResponding(value),
    isResponding,
  );
}

function listWrittenAddresses(page: Page) {
  return page.evaluate(() => [
    ...new Set(window.kvintaDevice.mixerClient.mixer.writes.map(({ address }) => address)),
  ]);
}

/** Starts near the left end of the track, away from the thumb. */
async function dragFader(fader: Locator, deltaX: number, deltaY: number) {
  const { mouse } = fader.page();
  const box = await fader.evaluate(element => element.getBoundingClientRect().toJSON());
  await mouse.move(box.x + 60, box.y + 50);
  await mouse.down();
  await mouse.move(box.x + 60 + deltaX, box.y + 50 + deltaY, { steps: 20 });
  await mouse.up();
}

test('acceptance 11: a pedal mapped to Next song advances the playlist by one song', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const songs = await Promise.all(
    ['Dawn', 'River', 'Encore'].map(title => createSong(account, band, { title })),
  );
  await createPlaylist(account, band, { sections: [buildSection('Worship', songs)] });
  const page = await openApp({ account });
  await pairPedal(page, t, ['Next song']);
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await clickButton(page, /Sunday evening/);
  await clickButton(page, /Dawn/);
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

test('a fader moves by relative drag and recovers from a mixer timeout', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const page = await openApp({ account });
  await expect(page.getByText(band.name)).toBeVisible();
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('mixer.title') }).click();
  await page.getByRole('button', { name: 'Main hall' }).click();
  await page.getByRole('radio', { name: 'Keys in-ear' }).click();
  const fader = page.getByRole('slider', { name: 'Lead vocal' });
  await expect(fader).toHaveAttribute('aria-valuetext', '0.0 dB');

  await fader.click({ position: { x: 330, y: 50 } });
  await dragFader(fader, 30, 150);
  expect(await listWrittenAddresses(page)).toEqual([]);

  await dragFader(fader, 40, 0);
  await expect(fader).toHaveAttribute('aria-valuetext', /^\+[2-4]\.\d dB$/);
  await expect.poll(() => listWrittenAddresses(page)).toEqual(['/ch/01/mix/03/level']);

  await setMixerResponding(page, false);
  await expect(page.getByText(t('mixer.notResponding'))).toBeVisible();
  await expect(fader).toBeDisabled();

  await setMixerResponding(page, true);
  await expect(fader).toBeEnabled();
  await expect(page.getByText(t('mixer.notResponding'))).toBeHidden();
  await dragFader(fader, 200, 0);
  await expect(fader).toHaveAttribute('aria-valuetext', '+10.0 dB');
});

test('a mixer that is not found connects by its address', async ({ account, band, openApp, t }) => {
  const page = await openApp({ account });
  await expect(page.getByText(band.name)).toBeVisible();
  await setMixerResponding(page, false);
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('mixer.title') }).click();
  await expect(page.getByText(t('mixer.notFound'))).toBeVisible();

  await page.getByRole('button', { name: t('mixer.address.enter') }).click();
  const addressField = page.getByRole('textbox', { name: t('mixer.address.label') });
  await addressField.fill('192.168.1');
  await page.getByRole('button', { name: t('mixer.address.connect') }).click();
  await expect(page.getByText(t('mixer.address.invalid'))).toBeVisible();

  await addressField.fill('192.168.1.20');
  await page.getByRole('button', { name: t('mixer.address.connect') }).click();
  await expect(page.getByText(t('mixer.notResponding'))).toBeVisible();

  await setMixerResponding(page, true);
  await page.getByRole('radio', { name: 'Keys in-ear' }).click();
  await expect(page.getByRole('slider', { name: 'Lead vocal' })).toBeEnabled();
});
