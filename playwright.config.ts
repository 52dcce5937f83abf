import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/environment';

/** Each worker has its own server, and all share PostgreSQL's default of 100 connections. */
const MAX_WORKER_COUNT = 4;
const DISABLED_CHROMIUM_FEATURES = [
  // Chromium would otherwise preload its own toolbar for every test's context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // The flag replaces Playwright's own list, from which these are kept.
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? Math.min(availableParallelism(), MAX_WORKER_COUNT)),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`],
    },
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
