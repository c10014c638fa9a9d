import { defineConfig } from '@playwright/test';

import { PHONE_VIEWPORT } from './dev/preview/constants';
import { getLaunchOptions } from './e2e/support/chromium';
import type { ProjectOptions } from './e2e/support/fixtures';

// Playwright empties outputDir on start, so concurrent runs need one each. Workers inherit the id.
process.env.KVINTA_RUN_ID ??= String(process.pid);

export default defineConfig<ProjectOptions>({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: `test-results/${process.env.KVINTA_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: process.env.KVINTA_PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    viewport: PHONE_VIEWPORT,
  },
});
