import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { CDPSession, Page } from '@playwright/test';

import type { Role } from '@/api/schema.gen';

import { signInUser, type TestUser } from './api-caller';
import { startDevServer } from './dev-server';
import { ROOT_DIRECTORY } from './environment';
import { test as base, expect } from './fixtures';

/** A Tuesday afternoon, far enough into the month for calendars to have content. */
const SAMPLE_COMPANY_TIME = '2027-01-19T14:30:00-06:00';
const SAMPLE_COMPANY_PASSWORD = 'lintel-dev-password';
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [{ width: 320, height: 693 }, DEFAULT_VIEWPORT, { width: 430, height: 932 }];
/** SCREENSHOT_WIDTH selects one viewport, for a quicker run. */
const SELECTED_VIEWPORTS = VIEWPORTS.filter(
  ({ width }) => width === Number(process.env.SCREENSHOT_WIDTH ?? width),
);
const MAX_CAPTURE_ATTEMPTS = 6;
const MAX_SHEET_FRAME_COUNT = 120;
/** This rule is about a desktop browser's Tab key. */
const DISABLED_AXE_RULES = ['scrollable-region-focusable'];

/** Captures until two frames match, so that sheets and layout have settled. */
async function captureSettledFrame(devTools: CDPSession): Promise<Buffer> {
  let frame = '';
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const { data } = await devTools.send('Page.captureScreenshot', { optimizeForSpeed: true });
    if (data === frame) break;
    frame = data;
  }
  return Buffer.from(frame, 'base64');
}

/** After a resize, a sheet takes several frames without a repaint to reach the bottom edge. */
function waitForSheets(page: Page): Promise<void> {
  return page.evaluate(async (maxFrameCount) => {
    const isAtBottom = (dialog: Element) =>
      Math.abs(dialog.getBoundingClientRect().bottom - window.innerHeight) < 2;
    for (let index = 0; index < maxFrameCount; index++) {
      await new Promise(requestAnimationFrame);
      const dialogs = [...document.querySelectorAll('[role=dialog]')];
      // A browser, unlike a phone, scrolls a sheet's clipped container to reveal a focused input.
      for (const dialog of dialogs) {
        for (let parent = dialog.parentElement; parent; parent = parent.parentElement) {
          parent.scrollTop = 0;
        }
      }
      if (dialogs.every(isAtBottom)) return;
    }
  }, MAX_SHEET_FRAME_COUNT);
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
  /**
   * Writes screenshots/<width>/<name>.png at each width, and checks the screen with axe.
   * `heightScale` lengthens the window, to show content that would need scrolling.
   */
  captureScreen: (name: string, options?: { heightScale?: number }) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  startTime: SAMPLE_COMPANY_TIME,

  // Sheets are then in place at once, and skeletons do not pulse.
  contextOptions: { reducedMotion: 'reduce' },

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

    await provide(async (name, { heightScale = 1 } = {}) => {
      for (const viewport of SELECTED_VIEWPORTS) {
        await page.setViewportSize({ ...viewport, height: viewport.height * heightScale });
        await waitForSheets(page);
        const directory = path.join(ROOT_DIRECTORY, `screenshots/${viewport.width}`);
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, `${name}.png`), await captureSettledFrame(devTools));
      }
      await page.setViewportSize(DEFAULT_VIEWPORT);
      await waitForSheets(page);
      expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
