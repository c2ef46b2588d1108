import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { AppOptions } from './support/fixtures';

export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: 'screenshots',
  timeout: 240_000,
  projects: [
    { name: 'ar-light', use: { language: 'ar', colorScheme: 'light' } },
    { name: 'ar-dark', use: { language: 'ar', colorScheme: 'dark' } },
    { name: 'en-light', use: { language: 'en', colorScheme: 'light' } },
    { name: 'en-dark', use: { language: 'en', colorScheme: 'dark' } },
    {
      name: 'ar-small',
      use: { language: 'ar', viewport: { width: 320, height: 568 }, usesLongestText: true },
    },
  ],
});
