import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/browser.mjs';

const port = process.env.E2E_PORT ?? '4173';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'line',
  webServer: { command: `node scripts/serve.mjs dist ${port}`, port: Number(port) },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
});
