import type { Page } from '@playwright/test';

import { expect, test } from '../support/screenshot-fixtures';

const REPORT_REQUESTS = /\/reports\/[a-z-]+\?/;

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

test("HR's attendance report", async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.hr, '/reports');
  await expect(page.getByText('Checked in')).toBeVisible();
  await expect(page.getByText('Present')).toBeVisible();
  await captureScreen('reports');

  await page.getByRole('button', { name: 'Attendance summary' }).click();
  await expect(page.getByText('Approved overtime')).toBeVisible();
  await captureScreen('report-attendance');

  await page.getByText('See the days').click();
  await expect(page.getByText('No out punch').first()).toBeVisible();
  await captureScreen('report-incomplete-days');

  await page.getByRole('button', { name: 'Back' }).click();
  await scrollList(page, 620);
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await captureScreen('report-export-files');

  await page.route(/format=csv/, () => {});
  await page.getByRole('button', { name: 'Day by day' }).click();
  await expect(page.getByText('Exporting CSV')).toBeVisible();
  await captureScreen('report-export-progress');
});

test('the other reports, and all sites', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/reports');
  for (const [title, kind] of [
    ['Visitor log', 'visitors'],
    ['Time to acknowledge', 'alarms'],
    ['Every swipe', 'door-events'],
  ]) {
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByText('Newest first')).toBeVisible();
    await captureScreen(`report-${kind}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  await page.getByRole('button', { name: 'Visitor log' }).click();
  await page.getByRole('button', { name: /^Site:/ }).click();
  await page.getByText('All sites').click();
  await expect(page.getByRole('heading', { name: 'By site' })).toBeVisible();
  await scrollList(page, 460);
  await captureScreen('report-all-sites');

  await page.getByRole('button', { name: 'Open the web report' }).click();
  await expect(page.getByTitle('Web report').contentFrame().getByText('By site')).toBeVisible();
  await captureScreen('report-web-view');
});

test('loading, error, empty and offline', async ({ page, phone, org, captureScreen }) => {
  await org.createPerson({
    fullName: 'Maria-Magdalena Wolfeschlegelsteinhausen de la Cruz Ortega',
  });
  await page.route(REPORT_REQUESTS, () => {});
  await phone.signIn(org.admin, '/reports/alarms');
  await expect(page.getByRole('button', { name: 'Export CSV' })).toBeVisible();
  await captureScreen('report-loading');

  await page.route(REPORT_REQUESTS, (route) => route.fulfill({ status: 500 }));
  await phone.open('/reports/alarms');
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen('report-error');

  await page.unroute(REPORT_REQUESTS);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing to report')).toBeVisible();
  await captureScreen('report-empty');

  await phone.open('/reports/attendance');
  await expect(page.getByText('Approved overtime')).toBeVisible();
  await phone.goOffline();
  await scrollList(page, 400);
  await captureScreen('report-offline');

  await page.getByRole('button', { name: 'Open the web report' }).click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await captureScreen('report-web-view-offline');
});
