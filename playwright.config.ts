import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/chromium';

const port = process.env.PORT ?? '3199';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    viewport: PHONE,
    // Day before month, a 12-hour clock, and weeks from Monday.
    locale: 'en-NZ',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // The development build, so that React's warnings fail a test.
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    env: { PORT: port, DATABASE_URL: '' },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
