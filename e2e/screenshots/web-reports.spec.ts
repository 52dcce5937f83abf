import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/environment';
import { expect, test } from '../support/screenshot-fixtures';
import { submitWebSignIn } from '../support/web-reports';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots/web');
const REPORT_HEIGHT = 2200;

/** Writes the page at each phone's width and a desktop's, and checks it with axe. */
async function captureWebPage(page: Page, name: string, height = 800) {
  for (const width of [320, 390, 430, 1280]) {
    await page.setViewportSize({ width, height });
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${width}.png`) });
  }
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .setLegacyMode()
    .analyze();
  expect.soft(violations, `accessibility of ${name}`).toEqual([]);
}

test('each web report on screen and in print', async ({ page, server, logins }) => {
  await page.goto(server.serverUrl);
  await submitWebSignIn(page, logins.admin);
  await page.waitForURL('**/web/attendance');

  for (const kind of ['attendance', 'attendance-days', 'door-events', 'alarms', 'visitors']) {
    await page.goto(`${server.serverUrl}/web/${kind}`);
    await captureWebPage(page, kind, REPORT_HEIGHT);
    await page.pdf({ path: path.join(OUTPUT_DIRECTORY, `${kind}.pdf`), preferCSSPageSize: true });
  }
});

test('sign-in, empty and error pages', async ({ page, server, logins }) => {
  await page.goto(server.serverUrl);
  await captureWebPage(page, 'sign-in');
  await submitWebSignIn(page, { email: logins.hr.email, password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureWebPage(page, 'sign-in-refused');
  await submitWebSignIn(page, logins.hr);
  await page.waitForURL('**/web/attendance');

  for (const [name, pagePath] of Object.entries({
    empty: 'visitors?from=2025-01-01&to=2025-01-31',
    'reversed-dates': 'visitors?from=2027-01-19&to=2027-01-01',
    forbidden: 'alarms',
    'not-found': 'missing',
  })) {
    await page.goto(`${server.serverUrl}/web/${pagePath}`);
    await captureWebPage(page, name);
  }
});
