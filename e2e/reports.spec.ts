import { expect, test } from './support/fixtures';
import { recordAttendance, REPORT_TIME } from './support/report-data';

test.use({ startTime: REPORT_TIME });

test.beforeEach(({ org }) => recordAttendance(org));

test('HR reads the attendance summary and shares the payroll file', async ({
  page,
  phone,
  org,
}) => {
  await phone.signIn(await org.createUser('hr'), '/reports');
  await page.getByRole('button', { name: 'Attendance summary' }).click();
  await expect(page.getByLabel('Worked: 9h 5m')).toBeVisible();

  await page.getByRole('button', { name: 'Export CSV' }).click();
  await page.getByRole('button', { name: 'Day by day' }).click();

  await expect
    .poll(() => phone.readDevice('sharedFiles'))
    .toMatchObject([
      {
        name: 'lintel-attendance-days-2027-03-01-to-2027-03-04.csv',
        text: expect.stringContaining(
          '2027-03-01 09:25:00,2027-03-01 18:30:00,545,15,0,35,0,Pending',
        ),
      },
    ]);
});

test('the warning leads to the incomplete day', async ({ page, phone, org }) => {
  await phone.signIn(await org.createUser('hr'), '/reports/attendance');
  await expect(page.getByText('1 incomplete day and 1 pending approval')).toBeVisible();

  await page.getByText('See the days').click();
  await page.getByText('Tue 2 Mar · No out punch').click();

  await expect(page).toHaveURL(/attendance\/.+\/2027-03-02$/);
});

test('an admin compares all sites over other dates', async ({ page, phone, org }) => {
  await org.createSite();
  await phone.signIn(org.admin, '/reports/door-events');

  await page.getByRole('button', { name: 'Site: Riverside HQ' }).click();
  await page.getByText('All sites').click();
  await page.getByRole('button', { name: 'Dates: Last 30 days' }).click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();

  await expect(page.getByRole('button', { name: /Riverside HQ.*Events 3/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Westgate Depot.*Events 0/ })).toBeVisible();
});

test('the web view shows the same report, with no session token in a URL', async ({
  page,
  phone,
  org,
}) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await phone.signIn(await org.createUser('hr'), '/reports/attendance');

  await page.getByRole('button', { name: 'Open the web report' }).click();

  const webView = page.getByTitle('Web report').contentFrame();
  await expect(webView.getByRole('definition').getByText('9h 5m')).toBeVisible();
  const token = await page.evaluate(() => localStorage.getItem('secure:session-token'));
  expect(urls.filter((url) => url.includes(token!))).toEqual([]);
});
