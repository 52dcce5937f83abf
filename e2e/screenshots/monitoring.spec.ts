import { ALL_ROLES } from '@/lib/roles';

import { test } from '../support/screenshot-fixtures';

const LONG_PERSON_NAME = 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr';
const LONG_DOOR_NAME = 'North-east loading dock roller shutter, beside the bin store';
const FORBIDDEN_RESPONSE = {
  status: 403,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'forbidden', message: "Your role doesn't allow this." },
};

for (const role of ALL_ROLES) {
  test(`home for ${role}`, async ({ page, phone, logins, captureScreen }) => {
    await phone.signIn(logins[role]);
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'detached' });
    await captureScreen(`home-${role}`);
  });
}

test('alarms', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/alarms');
  await page.getByText('Resolved today').waitFor();
  await captureScreen('alarms');

  await page.getByRole('button', { name: 'Filter alarms' }).click();
  await page.getByRole('checkbox', { name: 'Reader tampered' }).click();
  await captureScreen('alarms-filter');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Reader tampered' }).click();
  await page.getByText('Granted').first().waitFor();
  await captureScreen('alarm-resolved');
});

test('an alarm acknowledged offline', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/alarms');
  await page.getByRole('button', { name: /Door forced.*Open/ }).click();
  await page.getByText('Granted').first().waitFor();
  await captureScreen('alarm-open');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Walking over now');
  await captureScreen('alarm-acknowledge');

  await page.getByRole('dialog').getByRole('button', { name: 'Acknowledge' }).click();
  await page.getByText('Not sent yet').waitFor();
  await phone.open('/alarms');
  await page.getByText('Acknowledge queued').waitFor();
  await captureScreen('alarms-offline');

  await page.getByText('Acknowledge queued').click();
  await page.getByText('Not sent yet').waitFor();
  await captureScreen('alarm-queued');
});

test('a refused acknowledgement', async ({ page, phone, org, captureScreen }) => {
  const gateway = await org.createGateway();
  await gateway.postEvent(await org.createDoor({ name: LONG_DOOR_NAME }), { type: 'tamper' });
  await phone.signIn(org.admin, '/alarms');
  await page.getByRole('button', { name: /Reader tampered.*Open/ }).click();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await phone.goOffline();
  await page.getByRole('dialog').getByRole('button', { name: 'Acknowledge' }).click();
  await page.getByText('Not sent yet').waitFor();

  await page.route('**/ack', (route) => route.fulfill(FORBIDDEN_RESPONSE));
  await phone.goOnline();
  await page.getByText("Your update wasn't saved").waitFor();
  await captureScreen('alarm-refused');

  await phone.open('/alarms');
  await page.getByText('Needs attention').waitFor();
  await captureScreen('alarms-refused');

  await page.getByText("1 action wasn't saved").click();
  await page.getByRole('heading', { name: 'Pending actions' }).waitFor();
  await captureScreen('pending-actions-refused');
});

test('door events', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/door-events');
  await page.getByText('Granted').first().waitFor();
  await captureScreen('door-events');

  await page.getByRole('button', { name: 'Result' }).click();
  await page.getByRole('radio', { name: 'All denials' }).click();
  await page.getByText('Yesterday').waitFor();
  await captureScreen('door-events-denied');

  await page
    .getByRole('button', { name: /Denied/ })
    .first()
    .click();
  await page.getByRole('dialog', { name: 'Door event' }).waitFor();
  await captureScreen('door-event');
});

test('people on site and late arrivals', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.hr, '/people-on-site');
  await page.getByText(/\d inside/).waitFor();
  await captureScreen('people-on-site');

  await phone.open('/late-arrivals');
  await page.getByText(/\d today/).waitFor();
  await captureScreen('late-arrivals');
});

test('a site with no activity', async ({ page, phone, org, captureScreen }) => {
  await org.getSite();
  await phone.signIn(org.admin);
  await page.getByText('Hide checklist').click();
  await page.getByText('No swipes').waitFor();
  await captureScreen('home-empty');

  await page.getByRole('tab', { name: 'Alarms' }).click();
  await page.getByText('All quiet').waitFor();
  await captureScreen('alarms-empty');

  await phone.open('/door-events');
  await page.getByText('No door events yet').waitFor();
  await captureScreen('door-events-empty');

  await page.getByRole('button', { name: 'Result' }).click();
  await page.getByRole('radio', { name: 'Interlock' }).click();
  await page.getByText('No matches').waitFor();
  await captureScreen('door-events-no-matches');

  await phone.open('/people-on-site');
  await page.getByText('Nobody is on site').waitFor();
  await captureScreen('people-on-site-empty');

  await phone.open('/late-arrivals');
  await page.getByText('Nobody is late today').waitFor();
  await captureScreen('late-arrivals-empty');
});

test('home while loading', async ({ page, phone, logins, captureScreen }) => {
  await page.route(/\/(home|door-events)\?/, () => {});
  await phone.signIn(logins.operator);
  await page.getByText('Recent activity').waitFor();
  await captureScreen('home-loading');
});

test('alarms that fail to load', async ({ page, phone, logins, captureScreen }) => {
  await page.route(/\/alarms\?/, (route) => route.abort());
  await phone.signIn(logins.operator, '/alarms');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('alarms-error');
});

test('a fire, with long names', async ({ page, phone, org, captureScreen }) => {
  const door = await org.createDoor({ name: LONG_DOOR_NAME });
  const group = await org.createAccessGroup([door]);
  await org.createPerson({
    fullName: LONG_PERSON_NAME,
    accessGroupId: group.id,
    cardNumber: '1001',
  });
  const gateway = await org.createGateway();
  await gateway.swipeCard(door, '1001');
  await gateway.swipeCard(door, '9999');
  await gateway.postEvent(door, { type: 'fire' });
  await phone.signIn(org.admin, '/door-events');
  await page.getByText('person inside').waitFor();
  await captureScreen('fire');

  await page.evaluate(() => window.setFontScale(2));
  await captureScreen('fire-large-text');
  await page.evaluate(() => window.setFontScale(1));

  await phone.goOffline();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await page.getByText('Not sent yet').waitFor();
  await captureScreen('fire-not-sent');

  await page.getByRole('button', { name: 'Unknown card' }).click();
  await page.getByText('Card 9999').waitFor();
  await captureScreen('door-event-unknown-card');
});
