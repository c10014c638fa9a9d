import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n, type Language } from '../../src/i18n';
import { type Account, type Band, createAccount, createBand } from './api';
import { type DeviceOptions, openDevice, type SafeAreaInsets } from './device';

export interface ProjectOptions {
  language: Language;
  safeAreaInsets: SafeAreaInsets | undefined;
}

interface Fixtures {
  /** A new account in the project's language. */
  account: Account;
  /** A new, empty band whose admin is `account`. */
  band: Band;
  /** Console errors and uncaught exceptions of all devices. Any entry fails the test. */
  browserErrors: string[];
  openApp(options?: DeviceOptions & BrowserContextOptions): Promise<Page>;
  /** Translates a key of src/i18n into the project's language. */
  t: TFunction;
}

// Chromium logs each refused or failed request, although the app handles them.
const FAILED_REQUEST_MESSAGE = /^(Failed to load resource|WebSocket connection to .* failed)/;

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError =>
    errors.push(webError.error().stack || webError.error().message),
  );
  context.on('console', message => {
    if (message.type() !== 'error' || FAILED_REQUEST_MESSAGE.test(message.text())) return;
    errors.push(message.text());
  });
}

export const test = base.extend<ProjectOptions & Fixtures>({
  language: ['en', { option: true }],
  safeAreaInsets: [undefined, { option: true }],
  locale: ({ language }, use) => use(language),
  account: async ({ language }, use) => use(await createAccount({ language })),
  band: async ({ account }, use) => use(await createBand(account)),

  browserErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  context: async ({ browserErrors, context }, use) => {
    collectErrors(context, browserErrors);
    await use(context);
  },

  openApp: async ({ browser, browserErrors, safeAreaInsets: defaultInsets }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options = {}) => {
      const { account, apiUrl, safeAreaInsets = defaultInsets, ...contextOptions } = options;
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      collectErrors(context, browserErrors);
      return openDevice(context, { account, apiUrl, safeAreaInsets });
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  t: ({ language }, use) => use(createI18n(language).t),
});
