import { pickLeaveDates } from './support/actions';
import { expect, test } from './support/fixtures';
import { createOffice } from './support/office';

test('leave that HR approves shows in the calendar', async ({ page, phone, createPhone, org }) => {
  const { host, hr } = await createOffice(org);
  const hrPhone = await createPhone();
  await hrPhone.signIn(hr, '/approvals');
  await phone.signIn(host, '/my-time');
  await page.getByRole('button', { name: 'New leave request' }).click();
  await pickLeaveDates(phone, '2027-03-05', '2027-03-08');
  await expect(page.getByText('18 of 20 left after this')).toBeVisible();
  await page.getByRole('button', { name: 'Send request' }).click();

  await hrPhone.page.getByRole('button', { name: /Priya Nair 5–8 Mar · Annual 2 days/ }).click();
  await hrPhone.page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(hrPhone.page.getByText('No leave to review')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fri 5 Mar, Leave' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sat 6 Mar, Week off' })).toBeVisible();
});

test("a leave request's dates open the person's month", async ({ page, phone, org }) => {
  const { hr, requestLeave } = await createOffice(org);
  await requestLeave('2027-04-06', '2027-04-07');
  await phone.signIn(hr, '/approvals');

  await page.getByRole('button', { name: /Priya Nair 6–7 Apr/ }).click();
  await page.getByRole('button', { name: /^Dates/ }).click();

  await expect(
    page.getByRole('button', { name: 'Tue 6 Apr, Scheduled, leave pending' }),
  ).toBeVisible();
});

test('a long request keeps Approve in view', async ({ page, phone, org }) => {
  const { hr, requestLeave } = await createOffice(org);
  await requestLeave('2027-03-02', '2027-03-04', 'Family trip\n'.repeat(30));
  await phone.signIn(hr, '/approvals');

  await page.getByRole('button', { name: /Priya Nair 2–4 Mar/ }).click();

  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeInViewport();
});

test('cancelling leave returns its days', async ({ page, phone, org }) => {
  const { host, requestLeave } = await createOffice(org);
  await requestLeave('2027-03-02', '2027-03-04');
  await phone.signIn(host, '/my-time');

  await page.getByRole('button', { name: /2–4 Mar/ }).click();
  await page.getByRole('button', { name: 'Cancel leave' }).click();
  await page
    .getByRole('dialog', { name: 'Cancel leave?' })
    .getByRole('button', { name: 'Cancel leave' })
    .click();

  await expect(page.getByLabel('Annual: 20 of 20 days left')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('leave asked for offline is sent on reconnection', async ({ page, phone, org }) => {
  const { host } = await createOffice(org);
  await phone.signIn(host, '/my-time');
  await page.getByLabel('Annual: 20 of 20 days left').waitFor();
  await phone.goOffline();
  await page.getByRole('button', { name: 'New leave request' }).click();
  await pickLeaveDates(phone, '2027-03-02', '2027-03-03');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('button', { name: '2–3 Mar Annual Queued' })).toBeVisible();

  await phone.goOnline();

  await expect(page.getByRole('button', { name: '2–3 Mar Annual · 2 days Pending' })).toBeVisible();
});

test('an approved correction completes a day', async ({ page, phone, createPhone, org }) => {
  const { host, hr, postPunch } = await createOffice(org);
  await postPunch('in', '02-26T09:25');
  const hrPhone = await createPhone();
  await hrPhone.signIn(hr, '/approvals?kind=correction');
  await phone.signIn(host, '/my-time?month=2027-02');
  await page.getByRole('button', { name: /No out punch on 26 Feb/ }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickDateTime('17:00');
  await page.getByLabel('Reason').fill('The reader was off');
  await page.getByRole('button', { name: 'Send request' }).click();

  await hrPhone.page.getByRole('button', { name: /Priya Nair Fri 26 Feb · Add out 17:00/ }).click();
  await expect(hrPhone.page.getByLabel('Worked: from 0m to 7h 35m')).toBeVisible();
  await hrPhone.page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Fri 26 Feb, Present · late' })).toBeVisible();
});

test('a missing punch is queued offline for a day that was never opened', async ({
  page,
  phone,
  org,
}) => {
  const { host, postPunch } = await createOffice(org);
  await postPunch('in', '02-26T09:25');
  await phone.signIn(host, '/my-time');
  const prompt = page.getByRole('button', { name: /No out punch on 26 Feb/ });
  await prompt.waitFor();
  await phone.goOffline();
  await prompt.click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickDateTime('17:00');
  await page.getByLabel('Reason').fill('The reader was off');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('button', { name: 'Add out 17:00 Queued' })).toBeVisible();

  await phone.goOnline();

  await expect(page.getByRole('button', { name: 'Add out 17:00 Pending' })).toBeVisible();
});

test('leave asked for from a day starts on that day', async ({ page, phone, org }) => {
  const { host } = await createOffice(org);
  await phone.signIn(host, '/my-time');

  await page.getByRole('button', { name: 'Fri 5 Mar, Scheduled' }).click();
  await page.getByRole('button', { name: 'Request leave' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('button', { name: '5 Mar Annual · 1 day Pending' })).toBeVisible();
});

test('HR approves several days of overtime at once', async ({ page, phone, org }) => {
  const { host, hr, postPunch } = await createOffice(org);
  for (const date of ['02-25', '02-26']) {
    await postPunch('in', `${date}T09:25`);
    await postPunch('out', `${date}T18:30`);
  }
  await phone.signIn(hr);
  await page.getByRole('button', { name: 'Overtime: 2' }).click();

  await page.getByRole('button', { name: 'Select several' }).click();
  await page.getByText('Select all').click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('No overtime to review')).toBeVisible();
  const totals = await host.get('/attendance-totals?from=2027-02-01&to=2027-02-28');
  expect(totals.approvedOvertimeMin).toBe(70);
});

test("HR replaces someone's wrong punch at once", async ({ page, phone, org }) => {
  const { person, hr, postPunch } = await createOffice(org);
  await postPunch('in', '02-26T09:40');
  await phone.signIn(hr, `/attendance/${person.id}/2027-02-26`);

  await page.getByRole('button', { name: 'Correct a punch' }).click();
  await page.getByRole('radio', { name: 'Wrong' }).click();
  await page.getByRole('button', { name: /^Punch/ }).click();
  await page.getByRole('dialog').getByText('In 09:40').click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickDateTime('09:00');
  await page.getByLabel('Reason').fill('Queue at the gate');
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(page.getByText('In 09:00', { exact: true })).toBeVisible();
  await expect(page.getByText('Removed')).toBeVisible();
});

test('an admin records leave of a type that they added', async ({ page, phone, org }) => {
  const person = await org.createPerson({ startDate: '2027-02-24' });
  await phone.signIn(org.admin, '/leave-types');
  await page.getByRole('button', { name: 'Add a leave type' }).click();
  await page.getByLabel('Name').fill('Sick');
  await page.getByLabel('Yearly quota').fill('7.5');
  await page.getByRole('button', { name: 'Add leave type' }).click();
  await page.getByText('7.5 days a year').waitFor();
  await phone.open(`/attendance/${person.id}?month=2027-02`);

  await page.getByText('Record leave').click();
  await pickLeaveDates(phone, '2027-02-25', '2027-02-26');
  await page.getByRole('button', { name: 'Record as approved' }).click();

  await expect(page.getByRole('button', { name: 'Thu 25 Feb, Leave' })).toBeVisible();
  await expect(page.getByLabel('Sick: 5.5 of 7.5 days left')).toBeVisible();
});
