import { defineConfig } from '@playwright/test';

import { TIME_ZONE } from './dev/api/calendar';
import { getChromiumLaunchOptions } from './dev/environment/chromium';
import { OUTPUT_DIRECTORY, PREVIEW_URL } from './e2e/support/settings';

export default defineConfig({
  testDir: 'e2e',
  outputDir: OUTPUT_DIRECTORY,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
