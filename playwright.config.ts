import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  // `npm run e2e` serves a build of its own. Playwright run alone tests `dist/`.
  globalSetup: process.env.E2E_APP_FOLDER ? undefined : './e2e/serve.ts',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${process.env.E2E_PORT ?? 4173}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium() },
  },
});
