import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import type { ServerOptions } from './e2e/support/fixtures';

export default defineConfig<object, ServerOptions>({
  // Each worker runs a browser, an API process and a Celery worker.
  workers: process.env.CI ? 2 : 1,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    // Chromium asks before a page that it did not load from loopback may call the test server.
    permissions: ['local-network-access'],
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.bench.ts' },
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.ts',
      use: { hasDemo: true, deviceScaleFactor: 2 },
    },
  ],
});
