import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';

/** Puts Priya Nair (card 1001) and Tomás Ortega (card 1002) on the day shift since February. */
async function createTeam(org: TestOrganisation) {
  const door = await org.createDoor();
  const gateway = await org.createGateway();
  const fields = {
    accessGroupId: (await org.createAccessGroup([door])).id,
    shiftId: (await org.createShift()).id,
    startDate: '2027-02-24',
  };
  const priya = await org.createPerson({ ...fields, cardNumber: '1001' });
  await org.createPerson({ ...fields, fullName: 'Tomás Ortega', cardNumber: '1002' });
  const postPunch = (cardNumber: string, direction: string, siteTime: string) =>
    gateway.swipeCard(door, cardNumber, { direction, at: `2027-${siteTime}:00-06:00` });
  return { priya, postPunch };
}

test('totals and search narrow the grid', async ({ page, phone, org }) => {
  const { postPunch } = await createTeam(org);
  await postPunch('1001', 'in', '03-01T08:54');
  await postPunch('1002', 'in', '03-01T09:25');
  await phone.signIn(org.admin, '/attendance');
  const names = page.getByText(/Priya Nair|Tomás Ortega/).filter({ visible: true });

  await page.getByRole('button', { name: 'Late: 1' }).click();
  await expect(names).toHaveText(['Tomás Ortega']);

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('priya');
  await expect(names).toHaveText(['Priya Nair']);
});

test('someone who is not in yet is listed with their shift', async ({ page, phone, org }) => {
  await createTeam(org);

  await phone.signIn(org.admin, '/attendance');

  await expect(
    page.getByRole('button', { name: 'Priya Nair Not in yet Shift 09:00–17:00' }),
  ).toBeVisible();
});

test('a swipe on the date strip shows the previous week', async ({ page, phone, org }) => {
  await createTeam(org);
  await phone.signIn(org.admin, '/attendance');

  await page
    .getByRole('radio', { name: 'Tue 2 Mar' })
    .dragTo(page.getByRole('radio', { name: 'Sat 6 Mar' }), { steps: 8 });

  await expect(page.getByRole('radio', { name: 'Mon 22 Feb' })).toBeChecked();
});

test("the calendar leads to a day, and the day to the person's month", async ({
  page,
  phone,
  org,
}) => {
  const { postPunch } = await createTeam(org);
  await postPunch('1001', 'in', '02-25T09:02');
  await phone.signIn(org.admin, '/attendance');

  await page.getByRole('button', { name: 'Go to a date' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: 'Thu 25 Feb' }).click();
  await page.getByRole('button', { name: /Priya Nair Incomplete/ }).click();
  await page.getByRole('button', { name: 'View the month' }).click();

  await expect(page.getByRole('button', { name: 'Fri 26 Feb, Absent' })).toBeVisible();
  await expect(page.getByText('No out punch on 25 Feb')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Absent: 2' })).toBeVisible();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("shows the site's dates and times", async ({ page, phone, org }) => {
      const { postPunch } = await createTeam(org);
      await postPunch('1001', 'in', '03-01T02:30');
      await postPunch('1001', 'out', '03-01T09:45');

      await phone.signIn(org.admin, '/attendance');

      await expect(page.getByRole('radio', { name: 'Mon 1 Mar' })).toBeChecked();
      await page.getByRole('button', { name: /Priya Nair.*In 02:30 Out 09:45/ }).click();
      await expect(page.getByText('First in at 02:30 to last out at 09:45')).toBeVisible();
    });
  });
}

test('a new shift, once assigned, decides who is late today', async ({ page, phone, org }) => {
  const { postPunch } = await createTeam(org);
  await postPunch('1001', 'in', '03-01T08:30');
  await phone.signIn(org.admin, '/shifts');

  await page.getByRole('button', { name: 'New shift' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Early');
  await page.getByRole('button', { name: 'Start: 09:00' }).click();
  await phone.pickDateTime('08:00');
  await page.getByRole('button', { name: 'Add shift' }).click();
  await page.getByRole('button', { name: 'Assign a shift' }).click();
  await page.getByRole('button', { name: /^People/ }).click();
  await page.getByRole('checkbox', { name: /Priya Nair/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Shift', exact: true }).click();
  await page.getByRole('dialog').getByText('Early').click();
  await page.getByRole('button', { name: 'Save assignment' }).click();
  await expect(page.getByText('Shift assigned to 1 person')).toBeVisible();

  await phone.open('/attendance');
  await expect(page.getByRole('button', { name: /Priya Nair.*Late 20m/ })).toBeVisible();
});

test('a holiday added offline is sent on reconnection', async ({ page, phone, org }) => {
  await createTeam(org);
  await phone.signIn(org.admin, '/shifts');
  await page.getByRole('tab', { name: 'Holidays' }).click();
  await page.getByRole('button', { name: 'Add a holiday' }).click();
  await phone.goOffline();

  await page.getByRole('textbox', { name: 'Name' }).fill("Founders' Day");
  await page.getByRole('button', { name: /^Date/ }).click();
  await phone.pickDateTime('2027-03-01');
  await page.getByRole('button', { name: 'Add holiday' }).click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await phone.goOnline();

  await expect(page.getByText('Queued', { exact: true })).toBeHidden();
  await phone.open('/attendance');
  await expect(page.getByRole('button', { name: 'Priya Nair Holiday' })).toBeVisible();
});

test("the pairs policy leaves today's break out", async ({ page, phone, org }) => {
  const { priya, postPunch } = await createTeam(org);
  await postPunch('1001', 'in', '03-01T06:00');
  await postPunch('1001', 'out', '03-01T07:00');
  await postPunch('1001', 'in', '03-01T07:45');
  await postPunch('1001', 'out', '03-01T09:00');
  await phone.signIn(org.admin, '/shifts');

  await page.getByRole('tab', { name: 'Policy' }).click();
  await page.getByRole('button', { name: /Worked time/ }).click();
  await page.getByRole('radio', { name: /Each in to its out/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Policy saved')).toBeVisible();

  await phone.open(`/attendance/${priya.id}/2027-03-01`);
  await expect(page.getByText('Worked 2h 15m; shift 8h')).toBeVisible();
});
