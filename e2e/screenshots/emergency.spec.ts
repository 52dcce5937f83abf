import type { DevServer } from '../support/dev-server';
import type { TestOrganisation } from '../support/organisation';
import { expect, test } from '../support/screenshot-fixtures';

const FULL_NAMES = [
  'Amara Okafor',
  'Bartholomew Maximilian Featherstonehaugh-Cholmondeley Junior',
  'Chen Wei',
  'Dana Whitfield',
  'Elif Demir',
  'Farid Haddad',
  'Grace Lindqvist',
];

/** Each person's card number is their index. The last person came in three days ago. */
async function createOccupiedSite(org: TestOrganisation, server: DevServer) {
  const door = await org.createDoor({ antiPassback: 'hard' });
  const group = await org.createAccessGroup([door]);
  const gateway = await org.createGateway();
  const people = [];
  for (const [index, fullName] of FULL_NAMES.entries()) {
    const cardNumber = String(index);
    people.push(
      await org.createPerson({
        fullName,
        cardNumber,
        accessGroupId: group.id,
        phone: `+1312555010${index}`,
      }),
    );
    const date = fullName === FULL_NAMES.at(-1) ? '2027-01-16' : '2027-01-19';
    await gateway.swipeCard(door, cardNumber, { at: `${date}T08:${10 + index * 7}:00-06:00` });
  }
  const visitor = await org.admin.post('/visitors', {
    siteId: door.siteId,
    fullName: 'Ingrid Solberg',
    phone: '+13125550142',
    hostPersonId: people[0].id,
    purpose: 'Audit',
    expectedAt: server.getTime(),
  });
  await org.admin.post(`/visitors/${visitor.id}/check-in`, { idConfirmed: true });
  return {
    door,
    gateway,
    operator: await org.createUser('operator', { displayName: 'Sam Reyes' }),
  };
}

test('past roll calls and a report', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator);
  await expect(page.getByText('Granted').first()).toBeVisible();
  await captureScreen('roll-call-home-action');
  await page.getByRole('button', { name: 'Roll call' }).click();
  await expect(page.getByText('Works offline')).toBeVisible();
  await captureScreen('roll-calls');
  await page.getByRole('button', { name: /^Drill/ }).click();
  await expect(page.getByRole('heading', { name: 'Missing' })).toBeVisible();
  await captureScreen('roll-call-report');
});

test('a fire roll call', async ({ page, phone, org, server, captureScreen }) => {
  const { door, gateway, operator } = await createOccupiedSite(org, server);
  await phone.signIn(operator);
  await gateway.postEvent(door, { type: 'fire' });
  await expect(page.getByText('people inside')).toBeVisible();
  await captureScreen('roll-call-fire-banner');

  await gateway.swipeCard(door, '4', { direction: 'out' });
  await page.getByRole('button', { name: 'Acknowledge and start roll call' }).click();
  await expect(page.getByRole('radio', { name: 'Swiped out' })).toBeVisible();
  await captureScreen('roll-call');

  await page.evaluate(() => window.setFontScale(2));
  await captureScreen('roll-call-large-text', { heightScale: 2 });
  await page.evaluate(() => window.setFontScale(1));

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen('roll-call-no-matches');
  await page.getByRole('searchbox').clear();

  await page.getByRole('button', { name: 'Call Ingrid Solberg' }).click();
  await captureScreen('roll-call-call');
  await page.getByRole('dialog').getByText('Call Amara Okafor').click();

  await phone.goOffline();
  await phone.setTime('2027-01-19T14:38:00-06:00');
  await page.getByRole('checkbox', { name: /^Ingrid/ }).click();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await phone.scanBarcode('2');
  await expect(page.getByText('Chen Wei is safe')).toBeVisible();
  await captureScreen('roll-call-scan');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Safe' }).click();
  await captureScreen('roll-call-offline');

  await page.getByText('End', { exact: true }).click();
  await captureScreen('roll-call-end');
  await page.getByRole('button', { name: 'End roll call' }).click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureScreen('roll-call-ended-offline');
  await phone.goOnline();
  await expect(page.getByRole('group', { name: 'Safe: 2' })).toBeVisible();
  await captureScreen('roll-call-ended');
});

test('a drill at an empty site', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(await org.createUser('operator'));
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/roster')),
  );
  await phone.goOffline();
  await page.getByRole('button', { name: 'Roll call' }).click();
  await captureScreen('roll-calls-offline');
  await phone.goOnline();
  await expect(page.getByText('No roll calls yet')).toBeVisible();
  await captureScreen('roll-calls-empty');
  await page.getByRole('button', { name: 'Start a drill' }).click();
  await expect(page.getByText('Nobody is recorded inside')).toBeVisible();
  await captureScreen('roll-call-empty');
  await phone.configureDevice({ deniedPermissions: ['camera'] });
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('Open settings')).toBeVisible();
  await captureScreen('roll-call-camera-denied');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Drill in progress')).toBeVisible();
  await captureScreen('roll-calls-in-progress');
  await phone.setTime('2027-01-19T15:30:00-06:00');
  await page.getByText('Drill in progress').click();
  await expect(page.getByText('Start a new roll call')).toBeVisible();
  await captureScreen('roll-call-idle');
});

test('a lockdown', async ({ page, phone, org, captureScreen }) => {
  await org.createDoor({
    name: 'Staff entrance',
    driver: 'zktecoAdms',
    readerId: 'CKJX2200',
    deviceAddress: '192.168.1.20',
  });
  await phone.signIn(await org.createUser('operator', { displayName: 'Sam Reyes' }), '/lockdown');
  await expect(page.getByText('No lockdown')).toBeVisible();
  await captureScreen('lockdown-off');
  await page.getByRole('button', { name: 'Lock down site' }).click();
  await page
    .getByLabel('Reason')
    .fill('Police incident on Wacker Drive. Keep everyone away from the lobby.');
  await captureScreen('lockdown-reason');
  await page.getByRole('button', { name: 'Lock down now' }).click();
  await expect(page.getByText('Site locked down')).toBeVisible();
  await captureScreen('lockdown-on');
  await phone.open();
  await expect(page.getByText('People on site')).toBeVisible();
  await captureScreen('lockdown-strip');
});

test('every strip, with large text', async ({ page, phone, org, captureScreen }) => {
  const gateway = await org.createGateway();
  const door = await org.createDoor();
  await phone.signIn(await org.createUser('operator', { displayName: 'Sam Reyes' }), '/lockdown');
  await page.evaluate(() => window.setFontScale(2));
  await page.getByRole('button', { name: 'Lock down site' }).click();
  await page.getByLabel('Reason').fill('Police incident');
  await captureScreen('lockdown-reason-large-text');
  await page.getByRole('button', { name: 'Lock down now' }).click();
  await expect(page.getByText('Site locked down')).toBeVisible();

  await gateway.postEvent(door, { type: 'fire' });
  await expect(page.getByText('people inside')).toBeVisible();
  await phone.goOffline();
  await page.getByRole('button', { name: 'Acknowledge and start roll call' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Fire roll call in progress')).toBeVisible();
  await captureScreen('strips-large-text');
});

test('a deleted door', async ({ page, phone, org, captureScreen }) => {
  const door = await org.createDoor();
  await org.admin.delete(`/doors/${door.id}`);
  await phone.signIn(org.admin, `/doors/${door.id}`);
  await expect(page.getByText('Not available')).toBeVisible();
  await captureScreen('door-deleted');
});

test('a door and its unlock', async ({ page, phone, org, server, captureScreen }) => {
  const { door, gateway } = await createOccupiedSite(org, server);
  await gateway.swipeCard(door, '0');
  await phone.signIn(org.admin, `/doors/${door.id}`);
  const deniedRow = page.getByRole('button', { name: /Amara Okafor.*Denied/ });
  await expect(deniedRow).toBeVisible();
  await captureScreen('door-detail');

  await page.getByRole('button', { name: 'Unlock door' }).click();
  await captureScreen('door-unlock-confirm');
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
  await expect(page.getByText('Waiting for the gateway')).toBeVisible();
  await captureScreen('door-unlock-waiting');
  await phone.setTime('2027-01-19T14:40:00-06:00');
  await expect(page.getByText('The request expired')).toBeVisible();
  await captureScreen('door-unlock-expired');

  await phone.goOffline();
  await phone.open(`/doors/${door.id}`);
  await expect(page.getByText('Unlocking needs a connection.')).toBeVisible();
  await captureScreen('door-detail-offline');
  await deniedRow.click();
  await captureScreen('door-event-anti-passback');
  await page.getByRole('button', { name: 'Reset anti-passback' }).click();
  await captureScreen('door-event-reset');
});
