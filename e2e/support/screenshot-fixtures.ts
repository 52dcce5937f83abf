import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { Role } from '@/api/schema.gen';

import { signInUser, type TestUser } from './api-caller';
import { startDevServer } from './dev-server';
import { ROOT_DIRECTORY } from './environment';
import { test as base, expect } from './fixtures';

/** A Tuesday afternoon, far enough into the month for calendars to have content. */
const SAMPLE_COMPANY_TIME = '2027-01-19T14:30:00-06:00';
const SAMPLE_COMPANY_PASSWORD = 'lintel-dev-password';
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** The last one is the default size, in which the test continues. */
const VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];
const MAX_CAPTURE_ATTEMPTS = 6;
/** This rule is about a desktop browser's Tab key. */
const DISABLED_AXE_RULES = ['scrollable-region-focusable'];

/** Captures until two frames match, so that sheets and layout have settled. */
async function captureSettledFrame(page: Page, file: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const frame = await page.screenshot({ path: file });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(DISABLED_AXE_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

interface ScreenshotFixtures {
  /** The sample company's user of each role. */
  logins: Record<Role, TestUser>;
  /** Writes screenshots/<width>/<name>.png at each width, and checks the screen with axe. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  startTime: SAMPLE_COMPANY_TIME,

  server: [
    async ({}, provide) => {
      const server = await startDevServer([`-start-time=${SAMPLE_COMPANY_TIME}`]);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  logins: async ({ server }, provide) => {
    const signInAs = (role: Role) =>
      signInUser(server.serverUrl, `${role}@example.com`, SAMPLE_COMPANY_PASSWORD);
    await provide({
      admin: await signInAs('admin'),
      operator: await signInAs('operator'),
      hr: await signInAs('hr'),
      host: await signInAs('host'),
    });
  },

  captureScreen: async ({ page, context }, provide) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await provide(async (name) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        const file = path.join(ROOT_DIRECTORY, `screenshots/${viewport.width}/${name}.png`);
        await captureSettledFrame(page, file);
      }
      expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
