import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { BluetoothStatus } from '../../src/platform/midi';
import { clickButton } from './playlists';

export async function openFootController(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await clickButton(page, new RegExp(t('footController.title')));
}

export async function setBluetoothStatus(page: Page, status: BluetoothStatus): Promise<void> {
  await page.evaluate(value => window.kvintaDevice.midiInput.setStatus(value), status);
}

export async function pressPedal(page: Page, controllerNumber: number): Promise<void> {
  await page.evaluate(
    number => window.kvintaDevice.midiInput.pressSwitch(number),
    controllerNumber,
  );
}

export async function mapPedal(
  page: Page,
  actionName: string,
  controllerNumber: number,
): Promise<void> {
  const row = page.getByRole('button', { name: actionName });
  await row.click();
  await pressPedal(page, controllerNumber);
  await expect(row).toContainText(`CC ${controllerNumber}`);
}
