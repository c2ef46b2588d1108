import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  getTestDatabaseUrl,
  USES_DEV_SERVERS,
} from './support/environment';
import type { AppOptions } from './support/fixtures';

const servers = [
  {
    command: 'npm run dev:server -- --reset',
    cwd: '..',
    url: `${API_URL}/health`,
    env: { PORT: String(API_PORT), DATABASE_URL: getTestDatabaseUrl() },
    timeout: 180_000,
  },
  {
    command: `npx expo export --platform web && npx serve dist --single --no-request-logging --listen ${APP_PORT}`,
    cwd: '../dev/app',
    url: APP_URL,
    env: { EXPO_PUBLIC_DEV_API_PORT: String(API_PORT), NO_UPDATE_CHECK: '1' },
    timeout: 600_000,
  },
];

export default defineConfig<AppOptions>({
  testDir: 'tests',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Hebron',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: USES_DEV_SERVERS ? [] : servers,
});
