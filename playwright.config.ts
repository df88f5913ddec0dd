import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/browser/chromium.ts';

// Workers inherit this, so that each run has one output folder and two runs never share one.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/build-app.ts',
  outputDir: `test-results/${process.env.E2E_RUN}`,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Requests that a service worker answers would slip past `page.route`.
    serviceWorkers: 'block',
  },
});
