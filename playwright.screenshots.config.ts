import { defineConfig } from '@playwright/test';

import type { ProjectOptions } from './e2e/support/fixtures';
import baseConfig from './playwright.config';

export default defineConfig<ProjectOptions>(baseConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  projects: [
    {
      name: 'en',
      use: { language: 'en', deviceScaleFactor: 2, safeAreaInsets: { top: 47, bottom: 34 } },
    },
    {
      // The longest strings on the smallest supported phone.
      name: 'sk',
      use: {
        language: 'sk',
        deviceScaleFactor: 2,
        safeAreaInsets: { top: 20, bottom: 0 },
        viewport: { width: 320, height: 568 },
      },
    },
  ],
});
