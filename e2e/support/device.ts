import type { BrowserContext, Page } from '@playwright/test';

import { APP_PATH } from '../../dev/preview/constants';
import type { SessionValues } from '../../dev/preview/sessionValues';
import type { Account } from './api';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

export interface DeviceOptions {
  /** Without it the app opens signed out. */
  account?: Account;
  /** Defaults to the account's server, then to the server of this run. */
  apiUrl?: string;
  safeAreaInsets?: SafeAreaInsets;
}

/** Runs in the page on each load, so it must keep values that the app has changed. */
function initializeSessionValues(values: Partial<SessionValues>): void {
  if (location.protocol === 'about:') return;
  for (const [key, value] of Object.entries(values)) {
    if (value && !sessionStorage.getItem(key)) sessionStorage.setItem(key, JSON.stringify(value));
  }
}

export async function waitForDevice(page: Page): Promise<void> {
  await page.waitForFunction(() => 'kvintaDevice' in window);
}

/** Opens the app in a new tab, which is a device with no files. */
export async function openDevice(context: BrowserContext, options: DeviceOptions): Promise<Page> {
  const { account, apiUrl = account?.apiUrl, safeAreaInsets } = options;
  const page = await context.newPage();
  await page.addInitScript(initializeSessionValues, { apiUrl, tokens: account?.tokens });
  if (safeAreaInsets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  }
  await page.goto(`${process.env.KVINTA_PREVIEW_URL}${APP_PATH}`);
  await waitForDevice(page);
  return page;
}

/** While disconnected, the app's requests fail. The value survives a reload. */
export async function setConnected(page: Page, isConnected: boolean): Promise<void> {
  await waitForDevice(page);
  await page.evaluate(value => window.kvintaDevice.networkStatus.setConnected(value), isConnected);
}

export async function setForeground(page: Page, isForeground: boolean): Promise<void> {
  await waitForDevice(page);
  await page.evaluate(value => window.kvintaDevice.appLifecycle.setForeground(value), isForeground);
}
