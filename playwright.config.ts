import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/environment';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 1),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    // Far from every test site's zone, so a screen that shows the phone's time fails its test.
    timezoneId: 'Asia/Tokyo',
    // Chromium treats a page that was loaded offline as public, and asks before it calls loopback.
    permissions: ['clipboard-write', 'local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
  ],
});
