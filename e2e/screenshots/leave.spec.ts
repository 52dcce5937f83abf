import { pickLeaveDates } from '../support/actions';
import { createOffice } from '../support/office';
import { test } from '../support/screenshot-fixtures';

test('my time', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.host);
  await page.getByLabel(/^Annual: /).waitFor();
  await page.getByText(/^(In|Out) at/).waitFor();
  await captureScreen('home-host');

  await phone.configureDevice({ deniedPermissions: ['location'] });
  await phone.open('/my-time');
  const prompt = page.getByRole('button', {
    name: /(No out|Missing) punch on 13\sJan/,
  });
  await prompt.waitFor();
  await captureScreen('my-time');

  await page.getByText('Month totals').scrollIntoViewIfNeeded();
  await captureScreen('my-time-leave');

  await page.getByRole('button', { name: /Annual.*Pending/ }).click();
  await page.getByRole('button', { name: 'Cancel leave' }).waitFor();
  await captureScreen('my-time-request');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await prompt.click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickDateTime('17:05');
  await page.getByText('How the day changes').waitFor();
  await captureScreen('correction-form');

  await phone.open('/my-time?month=2027-02');
  await page.getByRole('button', { name: /leave pending/ }).waitFor();
  await captureScreen('my-time-pending-leave');
});

test('leave form', async ({ page, phone, logins, captureScreen }) => {
  const pickDate = async (name: RegExp, date: string) => {
    await page.getByRole('button', { name }).click();
    await phone.pickDateTime(date);
  };
  await phone.signIn(logins.host, '/request-leave');
  await pickDate(/^First day/, '2027-03-15');
  await page.getByText(/left after this/).waitFor();
  await captureScreen('leave-form');

  await pickDate(/^Last day/, '2027-04-30');
  await page.getByText(/this request needs/).waitFor();
  await captureScreen('leave-form-quota');

  await phone.goOffline();
  await pickDate(/^Last day/, '2027-03-17');
  await page.getByText(/You're offline. The days are counted/).waitFor();
  await captureScreen('leave-form-offline');
});

test('approvals', async ({ page, phone, logins, captureScreen }) => {
  const captureFirstItem = async (rowName: RegExp, sheetText: RegExp, name: string) => {
    const row = page.getByRole('button', { name: rowName }).first();
    await row.waitFor();
    await captureScreen(name);
    await row.click();
    await page.getByRole('dialog').getByText(sheetText).first().waitFor();
    await captureScreen(`${name}-detail`);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  };
  await phone.signIn(logins.hr);
  await page.getByRole('button', { name: /^Present: \d/ }).waitFor();
  await captureScreen('home-hr');

  await page.getByRole('button', { name: /^Corrections: \d/ }).click();
  await captureFirstItem(/Add out/, /How the day changes/, 'approvals-correction');
  await page.getByRole('tab', { name: /^Overtime/ }).click();
  await captureFirstItem(/ of \d+h/, /^OT$/, 'approvals-overtime');
  await page.getByRole('tab', { name: /^Leave/ }).click();
  await captureFirstItem(/Annual/, /left after this/, 'approvals-leave');

  await page.getByRole('button', { name: 'Select several' }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen('approvals-selection');
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('approvals-reject');

  await phone.open('/past-decisions?kind=overtime');
  await captureFirstItem(/Rejected|Approved/, /Cancel decision/, 'past-decisions');
});

test('leave types', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/leave-types');
  await page.getByText('20 days a year').waitFor();
  await captureScreen('leave-types');

  await page.getByText('20 days a year').click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('leave-type-editor');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Delete Annual' }).click();
  await page.getByRole('button', { name: 'Delete leave type' }).click();
  await page.getByText(/is used by/).waitFor();
  await captureScreen('leave-type-in-use');
});

test('nothing set up', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(org.admin, '/leave-types');
  await page.getByText('No leave types yet').waitFor();
  await captureScreen('leave-types-empty');

  await phone.open('/approvals');
  await page.getByText('No leave to review').waitFor();
  await captureScreen('approvals-empty');

  await page.getByRole('button', { name: 'View past decisions' }).click();
  await page.getByText('No decisions yet').waitFor();
  await captureScreen('past-decisions-empty');

  const person = await org.createPerson();
  await phone.open(`/record-leave/${person.id}`);
  await page.getByRole('button', { name: 'Set up leave types' }).waitFor();
  await captureScreen('leave-form-no-types');

  await phone.open(`/requests/${person.id}`);
  await page.getByText('No leave yet').waitFor();
  await captureScreen('request-history-empty');
});

test('requests made offline', async ({ page, phone, org, captureScreen }) => {
  const { host, postPunch } = await createOffice(org, { startDate: '2027-01-18', yearlyQuota: 2 });
  await postPunch('in', '01-18T08:55');
  await phone.signIn(host, '/my-time');
  const prompt = page.getByRole('button', { name: /No out punch/ });
  await prompt.waitFor();
  await page.getByLabel(/^Annual: /).waitFor();
  await phone.goOffline();

  await page.getByRole('button', { name: 'Mon 18 Jan, Incomplete' }).click();
  await page.getByText('No connection').waitFor();
  await captureScreen('attendance-day-offline');

  await page.getByRole('button', { name: 'Back' }).click();
  await prompt.click();
  await page.getByText(/you can only add a missing punch/).waitFor();
  await captureScreen('correction-form-offline');

  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickDateTime('17:05');
  await page.getByLabel('Reason').fill('The reader was off');
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('button', { name: 'New leave request' }).click();
  await pickLeaveDates(phone, '2027-02-01', '2027-02-05');
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('button', { name: /Annual Queued/ }).waitFor();
  await captureScreen('my-time-queued', { heightScale: 2 });

  await phone.goOnline();
  await page.getByText("1 action wasn't saved").waitFor();
  const refusedRow = page.getByRole('button', { name: /Annual Refused/ });
  await refusedRow.waitFor();
  await captureScreen('my-time-refused', { heightScale: 2 });

  await refusedRow.click();
  await page.getByRole('button', { name: 'Dismiss', exact: true }).waitFor();
  await captureScreen('my-time-refusal-sheet');
});

test('a decision made offline', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.hr, '/approvals');
  await page
    .getByRole('button', { name: /Annual/ })
    .first()
    .waitFor();
  await phone.goOffline();
  await page
    .getByRole('button', { name: /Annual/ })
    .first()
    .click();
  await page.getByText(/show when you reconnect/).waitFor();
  await captureScreen('approvals-offline-detail');

  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('approvals-queued');
});

test('a host without a person', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(
    await org.createUser('host', { personId: undefined, displayName: 'Noor Haddad' }),
  );
  await page.getByText(/isn't linked to a person/).waitFor();
  await captureScreen('home-host-unlinked');
});

test('long names', async ({ page, phone, org, captureScreen }) => {
  const { person, requestLeave } = await createOffice(org, {
    fullName: 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr',
    leaveTypeName: 'Compassionate, bereavement and family emergency care leave',
    startDate: '2027-01-18',
  });
  await requestLeave('2027-12-30', '2028-01-04');
  // A user created after the request gets no pop-up about it.
  await phone.signIn(await org.createUser('hr'), '/approvals');
  await page.getByRole('button', { name: /Maria.*Compassionate/ }).click();
  await page.getByText(/Nobody else/).waitFor();
  await captureScreen('approvals-long-names');

  await phone.open(`/attendance/${person.id}`);
  await page.getByRole('button', { name: /Compassionate.*Pending/ }).scrollIntoViewIfNeeded();
  await captureScreen('person-leave-long-names');

  await phone.open(`/requests/${person.id}`);
  await page.getByText('Pending').waitFor();
  await captureScreen('request-history');
});
