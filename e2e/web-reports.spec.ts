import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { recordAttendance, REPORT_TIME } from './support/report-data';
import { submitWebSignIn } from './support/web-reports';

const NAME = '=Priya <b>"Nair"</b> Wolfeschlegelsteinhausenbergerdorff-Ortega';
const KINDS = ['attendance', 'attendance-days', 'door-events', 'visitors'];

test.use({ startTime: REPORT_TIME, viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ page, org, server }) => {
  await recordAttendance(org, NAME);
  await page.goto(server.serverUrl);
  await submitWebSignIn(page, await org.createUser('hr'));
  await expect(page.getByRole('heading', { name: 'Attendance summary' })).toBeVisible();
});

test('HR sees their own reports, with a name as text', async ({ page }) => {
  await expect(page.getByRole('navigation', { name: 'Reports' }).getByRole('link')).toHaveText([
    'Attendance',
    'Door events',
    'Visitors',
  ]);
  await expect(page.getByRole('row', { name: NAME })).toContainText('9h 5m');
});

test('the dates carry through paging and into the CSV', async ({ page }) => {
  await page.getByLabel('From').fill('2027-01-01');
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('link', { name: 'Day by day' }).click();
  await page.getByRole('link', { name: 'Next' }).click();
  await expect(page.getByText('Rows 51–63 of 63')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export CSV' }).click();

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toHaveLength(1 + 63);
});

test('the warning links to the incomplete days', async ({ page }) => {
  await page.getByRole('link', { name: 'See incomplete days' }).click();

  await expect(page.locator('tbody tr')).toHaveText([/Tue 2 Mar\s+Incomplete/]);
});

test('pages load only their own assets, within the content security policy', async ({
  page,
  server,
}) => {
  const problems: string[] = [];
  page.on('console', (message) => problems.push(message.text()));
  page.on('response', (response) => {
    if (response.status() >= 400 || !response.url().startsWith(server.serverUrl))
      problems.push(response.url());
  });

  for (const kind of KINDS) await page.goto(`${server.serverUrl}/web/${kind}`);
  const loadedFonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)]
      .filter((font) => font.status === 'loaded')
      .map((font) => font.family),
  );

  expect(problems).toEqual([]);
  expect(loadedFonts).toEqual(['Inter', 'Nunito']);
});

test('no page scrolls sideways on a small phone', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 693 });

  for (const kind of KINDS) {
    await page.goto(`${server.serverUrl}/web/${kind}`);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), kind).toBe(320);
  }
});

test('a page prints black on white without its controls', async ({ page }) => {
  await page.emulateMedia({ media: 'print' });

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(page.getByRole('row', { name: NAME })).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('after sign-out, going back shows no report', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('**/sign-in');

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Lintel reports' })).toBeVisible();
});
