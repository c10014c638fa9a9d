import type { Page } from '@playwright/test';

import { mapPedal, openFootController, setBluetoothStatus } from '../support/footController';
import { clickButton } from '../support/playlists';
import { captureScreen, test } from '../support/screenshots';

async function setPedalInRange(page: Page, isInRange: boolean): Promise<void> {
  await page.evaluate(value => window.kvintaDevice.midiInput.setInRange(value), isInRange);
}

test('foot controller', async ({ account, openApp, t }) => {
  test.slow();
  const page = await openApp({ account });
  await openFootController(page, t);
  await captureScreen(page, 'pedal-unpaired');
  for (const status of ['denied', 'off'] as const) {
    await setBluetoothStatus(page, status);
    await captureScreen(page, `pedal-${status}`);
  }

  await setBluetoothStatus(page, 'ready');
  await setPedalInRange(page, false);
  await clickButton(page, t('footController.scan'));
  await page.getByText(t('footController.states.notFound.title')).waitFor({ timeout: 20_000 });
  await captureScreen(page, 'pedal-not-found');
  await setPedalInRange(page, true);
  await clickButton(page, t('footController.scanAgain'));
  await captureScreen(page, 'pedal-scan');

  await clickButton(page, /Stage pedal/);
  await mapPedal(page, t('footController.actions.nextSong'), 64);
  await mapPedal(page, t('footController.actions.previousSong'), 65);
  await clickButton(page, new RegExp(t('footController.actions.scrollUp')));
  await captureScreen(page, 'pedal-actions');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, new RegExp(t('footController.actions.nextSong')));
  await captureScreen(page, 'pedal-mapping');
  await clickButton(page, t('common.close'));
  await setPedalInRange(page, false);
  await captureScreen(page, 'pedal-lost');
  await setBluetoothStatus(page, 'denied');
  await captureScreen(page, 'pedal-revoked');
});
