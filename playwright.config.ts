import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/environment/chromium';
import { OUTPUT_DIRECTORY, PREVIEW_URL } from './e2e/support/settings';

const TIME_ZONE = 'America/Sao_Paulo';
// Specs and builders must compute dates in the browser's time zone.
process.env.TZ = TIME_ZONE;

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
