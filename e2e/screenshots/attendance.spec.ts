import { createOffice } from '../support/office';
import { test } from '../support/screenshot-fixtures';

const LONG_PERSON_NAME = 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr';
const LONG_SHIFT_NAME = 'Cold store and loading dock night cover, including weekends';

test('attendance', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.hr, '/attendance');
  await page
    .getByRole('button', { name: /Present.*In \d/ })
    .first()
    .waitFor();
  await page.getByRole('button', { name: /Late: \d/ }).waitFor();
  await captureScreen('attendance-today');

  await page.getByRole('radio', { name: 'Wed 20 Jan' }).click();
  await page.getByRole('checkbox', { name: /^Scheduled \d/ }).waitFor();
  await captureScreen('attendance-future');

  await page.getByRole('button', { name: 'Go to a date' }).click();
  await page.getByRole('button', { name: 'Thu 14 Jan' }).waitFor();
  await captureScreen('attendance-calendar');

  await page.getByRole('button', { name: 'Thu 14 Jan' }).click();
  await page.getByRole('button', { name: /Late: \d/ }).click();
  const lateRow = page.getByRole('button', { name: /Present · late/ }).first();
  await lateRow.waitFor();
  await captureScreen('attendance-late');

  await lateRow.click();
  await page.getByText('How it adds up').waitFor();
  await captureScreen('attendance-day');

  await page.getByRole('button', { name: 'View the month' }).click();
  await page.getByText('Approved overtime').waitFor();
  await captureScreen('attendance-month');

  await page.getByRole('button', { name: 'Wed 20 Jan' }).click();
  await page.getByText('Still to come').waitFor();
  await captureScreen('attendance-day-no-punches');

  await phone.open('/attendance');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('Zebulon');
  await page.getByText('No matches').waitFor();
  await captureScreen('attendance-no-matches');

  await phone.goOffline();
  await phone.open('/attendance');
  await page.getByText(/last updated/i).waitFor();
  await captureScreen('attendance-offline');
});

test('an incomplete night with long names', async ({ page, phone, org, captureScreen }) => {
  const door = await org.createDoor({ name: 'Time clock', directionMode: 'alternate' });
  const shift = await org.createShift({ name: LONG_SHIFT_NAME, start: '22:00', end: '06:00' });
  await org.createPerson({ fullName: LONG_PERSON_NAME, shiftId: shift.id, cardNumber: '1001' });
  const gateway = await org.createGateway();
  for (const time of ['14T23:45', '14T23:46', '15T10:20', '15T10:50']) {
    await gateway.swipeCard(door, '1001', { at: `2027-01-${time}:00-06:00`, result: 'granted' });
  }
  await phone.signIn(org.admin, '/attendance?date=2027-01-14');
  await page.getByText(LONG_PERSON_NAME).waitFor();
  await captureScreen('attendance-long-name');

  await page.getByText(LONG_PERSON_NAME).click();
  await page.getByText('No out punch').waitFor();
  await captureScreen('attendance-day-incomplete');

  await phone.open('/shifts');
  await page.getByText(LONG_SHIFT_NAME).waitFor();
  await captureScreen('shifts-long-name');
});

test('days with leave or a correction', async ({ page, phone, org, captureScreen }) => {
  const { person, hr, postPunch } = await createOffice(org, { startDate: '2027-01-11' });
  const [leaveType] = (await hr.get('/leave-types')).items;
  const recordLeave = (date: string, halfDay?: string) =>
    hr.post('/leave-requests', {
      personId: person.id,
      leaveTypeId: leaveType.id,
      from: date,
      to: date,
      halfDay,
      reason: '',
    });
  await recordLeave('2027-01-11');
  await recordLeave('2027-01-12', 'firstHalf');
  await postPunch('in', '01-12T13:20');
  await postPunch('out', '01-12T17:05');
  await recordLeave('2027-01-13');
  await postPunch('in', '01-13T10:00');
  await postPunch('out', '01-13T11:15');
  await postPunch('in', '01-14T08:55');
  await hr.post('/punch-corrections', {
    personId: person.id,
    date: '2027-01-14',
    time: '18:10',
    direction: 'out',
    reason: 'Left by the loading dock',
  });

  await phone.signIn(hr, `/attendance/${person.id}`);
  await page.getByText('Month totals').waitFor();
  await captureScreen('attendance-month-leave', { heightScale: 2 });
  const days = { leave: 11, 'half-day': 12, 'punched-on-leave': 13, corrected: 14, absent: 15 };
  for (const [name, dayOfMonth] of Object.entries(days)) {
    await phone.open(`/attendance/${person.id}/2027-01-${dayOfMonth}`);
    await page.getByRole('button', { name: 'Correct a punch' }).waitFor();
    await captureScreen(`attendance-day-${name}`, { heightScale: 2 });
  }
});

test('shifts', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/shifts');
  const shiftRow = page.getByRole('button', { name: /Mon–Fri/ }).first();
  await shiftRow.waitFor();
  await captureScreen('shifts');

  await shiftRow.click();
  await page.getByText('Week-off days').waitFor();
  await captureScreen('shift-editor');

  await page.getByRole('button', { name: 'Delete shift' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await page.getByText('Give them another shift first').waitFor();
  await captureScreen('shift-in-use');
});

test('holidays', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/shifts');
  await page.getByRole('tab', { name: 'Holidays' }).click();
  await page.getByText('Coming up').waitFor();
  await captureScreen('holidays');

  await page.getByRole('button', { name: 'New holiday' }).click();
  await page.getByRole('button', { name: 'Add holiday' }).click();
  await page.getByText('Choose a date.').waitFor();
  await captureScreen('holiday-form');
});

test('policy', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/shifts');
  await page.getByRole('tab', { name: 'Policy' }).click();
  await page.getByText('Only by an operator').waitFor();
  await captureScreen('policy');

  await page.getByRole('button', { name: /Worked time/ }).click();
  await page.getByText('Only the time inside counts.').waitFor();
  await captureScreen('policy-worked-time');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /Anti-passback reset/ }).click();
  await page.getByRole('switch', { name: /Reset after a set time/ }).click();
  await captureScreen('policy-anti-passback');
});

test('assigning a shift', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.hr, '/assign-shift');
  await page.getByRole('button', { name: /^Applies from/ }).click();
  await phone.pickDateTime('2027-01-11');
  await captureScreen('assign-shift');
});

test('a shift with a scheduled change', async ({ page, phone, org, captureScreen }) => {
  await org.createShift();
  await phone.signIn(org.admin, '/shifts');
  await page.getByRole('button', { name: /Day shift/ }).click();
  await page.getByRole('textbox', { name: 'Grace' }).fill('5');
  await page.getByRole('button', { name: /^Applies from/ }).click();
  await phone.pickDateTime('2027-02-01');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText('Changes 1 Feb').click();
  await page.getByText('10 min grace').scrollIntoViewIfNeeded();
  await captureScreen('shift-history');
});

test('an empty organisation', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(org.admin, '/attendance');
  await page.getByText('Nobody on this day').waitFor();
  await captureScreen('attendance-empty');

  await phone.open('/shifts');
  await page.getByText('No shifts yet').waitFor();
  await captureScreen('shifts-empty');

  await page.getByRole('tab', { name: 'Holidays' }).click();
  await page.getByRole('button', { name: 'Add a holiday' }).waitFor();
  await captureScreen('holidays-empty');

  await phone.open('/incomplete-days/2027-01-01/2027-01-19');
  await page.getByText('No incomplete days').waitFor();
  await captureScreen('incomplete-days-empty');
});
