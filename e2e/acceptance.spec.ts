import { randomUUID } from 'node:crypto';

import { pickLeaveDates, pressButton } from './support/actions';
import { chooseFile } from './support/choose-file';
import { expect, test } from './support/fixtures';
import { waitForMessage } from './support/sent-messages';
import { inviteVisitor } from './support/visitors';

test('Acceptance 1: Empty org', async ({ page, phone, org }) => {
  await phone.signIn(org.admin);
  await expect(page.getByText('0 of 6 steps done')).toBeVisible();

  await page.getByRole('button', { name: 'Add a site' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Riverside HQ');
  await page.getByLabel('Coordinates').fill('41.88, -87.63');
  await page.getByRole('button', { name: 'Add site' }).click();

  await page.getByRole('button', { name: 'Add a door' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Main entrance');
  await page.getByLabel('Reader ID').fill('main-entrance');
  await page.getByRole('button', { name: 'Add door' }).click();
  await expect(page.getByText('2 of 6 steps done')).toBeVisible();

  await page.getByRole('button', { name: 'Add people' }).click();
  await page.getByLabel('Full name').fill('Priya Nair');
  await page.getByLabel('Employee code').fill('E-1001');
  await page.getByRole('button', { name: 'Add person' }).click();
  await page.getByRole('button', { name: 'Add a credential' }).click();
  await page.getByRole('dialog').getByText('Card', { exact: true }).click();
  await page.getByRole('dialog').getByLabel('Card number').fill('007731');
  await page.getByRole('button', { name: 'Add card' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByRole('button', { name: 'Priya Nair' }).click();
  await expect(page.getByRole('button', { name: 'Card 007731' })).toContainText('Active');
});

test('Acceptance 2: Out-of-hours denial', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  const windows = [{ day: 1, from: '18:00', to: '22:00' }];
  const group = await org.createAccessGroup([door], { windows });
  await org.createPerson({ accessGroupId: group.id, cardNumber: '1001' });
  const gateway = await org.createGateway();
  await phone.signIn(await org.createUser('operator'), '/door-events');
  await expect(page.getByText('No door events yet')).toBeVisible();

  const { result } = await gateway.swipeCard(door, '1001');

  expect(result).toBe('deniedRestricted');
  const row = page.getByRole('button', { name: /Priya Nair.*Outside hours.*Denied/ });
  await expect(row).toBeVisible({ timeout: 5_000 });
  await row.click();
  await expect(page.getByRole('dialog')).toContainText('Denied: restricted');
});

test('Acceptance 3: Hard anti-passback', async ({ page, phone, org }) => {
  const door = await org.createDoor({ antiPassback: 'hard' });
  const group = await org.createAccessGroup([door]);
  await org.createPerson({ accessGroupId: group.id, cardNumber: '1001' });
  const gateway = await org.createGateway();
  await gateway.swipeCard(door, '1001');
  await phone.signIn(await org.createUser('operator'), '/door-events');

  const { result } = await gateway.swipeCard(door, '1001');

  expect(result).toBe('deniedAntipassback');
  await page.getByRole('button', { name: /Priya Nair.*Already inside.*Denied/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Denied: anti-passback');
});

test('Acceptance 4: Interlock', async ({ page, phone, org }) => {
  const doorA = await org.createDoor({ name: 'Airlock A', interlockGroup: 'Lab' });
  const doorB = await org.createDoor({ name: 'Airlock B', interlockGroup: 'Lab' });
  const group = await org.createAccessGroup([doorA, doorB]);
  await org.createPerson({ accessGroupId: group.id, cardNumber: '1001' });
  const gateway = await org.createGateway();
  await gateway.swipeCard(doorA, '1001');
  await gateway.postEvent(doorA, { type: 'doorOpened' });
  await phone.signIn(await org.createUser('operator'), '/door-events');

  const { result } = await gateway.swipeCard(doorB, '1001');

  expect(result).toBe('deniedInterlock');
  await page.getByRole('button', { name: /Airlock B.*Partner door open.*Denied/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Denied: interlock');
});

test('Acceptance 5: Door held', async ({ page, phone, org }) => {
  const door = await org.createDoor({ heldOpenSec: 30 });
  const gateway = await org.createGateway();
  await phone.signIn(await org.createUser('operator'), '/alarms');
  await expect(page.getByText('All quiet')).toBeVisible();

  const openedAt = '2027-03-01T10:05:00-06:00';
  await phone.setTime(openedAt);
  await gateway.postEvent(door, { type: 'exitRequest', at: openedAt });
  await gateway.postEvent(door, { type: 'doorOpened', at: openedAt });
  await phone.setTime('2027-03-01T10:05:31-06:00');

  await page.getByRole('button', { name: /Door held open.*Main entrance.*Open/ }).click();
  await page.getByRole('button', { name: 'Resolve' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Resolve' }).click();
  await expect(page.getByText('Add a note to resolve this alarm.')).toBeVisible();
  expect((await org.admin.get('/alarms')).items).toMatchObject([
    { type: 'doorHeld', state: 'open' },
  ]);
});

test('Acceptance 6: Late arrival', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  const group = await org.createAccessGroup([door]);
  const shift = await org.createShift({ start: '09:00', graceMin: 10 });
  await org.createPerson({ accessGroupId: group.id, shiftId: shift.id, cardNumber: '1001' });
  const gateway = await org.createGateway();
  await phone.signIn(org.admin, '/attendance');
  await expect(page.getByRole('button', { name: 'Priya Nair Not in yet' })).toBeVisible();

  await gateway.swipeCard(door, '1001', { at: '2027-03-01T09:25:00-06:00' });

  await page.getByRole('button', { name: /Priya Nair Present.*In 09:25.*Late 15m/ }).click();
  await expect(
    page.getByText("In at 09:25; shift 09:00 with 10 minutes' grace; 15 minutes late."),
  ).toBeVisible();
});

test('Acceptance 7: Leave quota', async ({ page, phone, org }) => {
  await org.admin.post('/leave-types', { name: 'Annual', yearlyQuota: 2 });
  const host = await org.createUser('host');
  await phone.signIn(host, '/my-time');
  await expect(page.getByLabel('Annual: 2 of 2 days left')).toBeVisible();
  await page.getByRole('button', { name: 'New leave request' }).click();
  const quotaError = page.getByText(
    'You have 2 days left of the 2027 quota for Annual, and this request needs 3 days.',
  );

  await pickLeaveDates(phone, '2027-03-01', '2027-03-03');
  await expect(quotaError).toBeVisible();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Check the highlighted fields.')).toBeVisible();
  await expect(quotaError).toBeVisible();
  expect((await host.get('/leave-requests')).items).toEqual([]);
});

test('Acceptance 8: Bulk import', async ({ page, phone, org }) => {
  const uniqueRows = Array.from(
    { length: 9 },
    (_, index) => `E-${index + 1},Person ${index + 1},Riverside HQ`,
  );
  await org.getSite();
  await phone.signIn(org.admin, '/people');
  await page.getByRole('button', { name: 'Bulk actions' }).click();
  await page.getByRole('button', { name: 'Bulk import' }).click();
  await page.getByRole('button', { name: /^Import people/ }).click();

  await chooseFile(page, [
    'employeeCode,fullName,siteName',
    ...uniqueRows,
    'E-3,Noor Haddad,Riverside HQ',
  ]);
  await page.getByRole('button', { name: 'Check rows' }).click();
  await page.getByRole('button', { name: 'Import 9 people' }).click();

  await expect(page.getByLabel('Imported: 9')).toBeVisible();
  await expect(page.getByLabel('Failed: 1')).toBeVisible();
  await expect(
    page.getByRole('button', { name: '11 Noor Haddad Duplicate employee code: E-3' }),
  ).toBeVisible();
  expect((await org.admin.get('/people')).items).toHaveLength(9);

  await page.getByRole('button', { name: 'Download error list' }).click();
  await expect
    .poll(async () => (await phone.readDevice('sharedFiles'))[0]?.text)
    .toContain('11,Duplicate employee code: E-3 is also on row 4.,E-3,Noor Haddad');
});

test('Acceptance 9: Blocklist', async ({ page, phone, createPhone, org, server }) => {
  await inviteVisitor(await org.createUser('host'), {
    fullName: 'HALE, Víctor',
    phone: '+13125550142',
  });
  const guardPhone = await createPhone();
  const pushToken = randomUUID();
  await guardPhone.configureDevice({ pushToken: { platform: 'ios', token: pushToken } });
  const tokenRegistration = guardPhone.page.waitForResponse('**/me/device');
  await guardPhone.signIn(await org.createUser('operator'), '/alarms');
  await tokenRegistration;
  await phone.signIn(await org.createUser('operator'), '/blocklist');
  await pressButton(page, 'Block someone');
  await page.getByLabel('Full name').fill('Victor Hale');
  await page.getByLabel('Phone', { exact: true }).fill('+1 (312) 555-0142');
  await page.getByLabel('Reason').fill('Threatened staff');
  await pressButton(page, /^Block$/);
  await expect(page.getByText('Victor Hale is blocked')).toBeVisible();

  await phone.open('/check-in');
  await page.getByRole('searchbox').fill('victor');
  await pressButton(page, /HALE, Víctor/);

  await expect(page.getByRole('dialog', { name: 'Do not admit' })).toContainText(
    'Threatened staff',
  );
  const push = await waitForMessage(server, 'pushes', ({ token }) => token === pushToken);
  expect(push.title).toBe('Blocklist match');
  await pressButton(guardPhone.page, /Blocklist match.*Open/);
  await pressButton(guardPhone.page, /^Visitor HALE/);
  await expect(guardPhone.page.getByText('Entry denied')).toBeVisible();
  await pressButton(page, 'Back to visitors');
  await expect(page.getByRole('heading', { name: 'Visitors' })).toBeVisible();
});

test('Acceptance 10: Host alert', async ({ page, phone, createPhone, org, server }) => {
  const host = await org.createUser('host', { phone: '+13125550110' });
  const visitor = await inviteVisitor(host);
  const hostPhone = await createPhone();
  const pushToken = randomUUID();
  await hostPhone.configureDevice({ pushToken: { platform: 'android', token: pushToken } });
  const tokenRegistration = hostPhone.page.waitForResponse('**/me/device');
  await hostPhone.signIn(host, '/settings');
  await tokenRegistration;
  await hostPhone.page.getByRole('switch', { name: 'SMS' }).click();
  await expect.poll(() => host.get('/me/notification-settings')).toMatchObject({ sms: true });
  await phone.signIn(await org.createUser('operator'), '/visitors');

  await pressButton(page, 'Scan a pass or badge');
  await phone.scanBarcode(visitor.badgeCode);
  await pressButton(page, 'Skip photo');
  await pressButton(page, 'ID matches, check in');

  await expect(page.getByText('Mei Kato was told by push and SMS.')).toBeVisible();
  const push = await waitForMessage(server, 'pushes', ({ token }) => token === pushToken);
  const sms = await waitForMessage(server, 'sms', ({ to }) => to === '+13125550110');
  expect(sms.text).toContain('Lena Fischer from Nordlicht checked in');
  await hostPhone.tapNotification(push);
  await expect(hostPhone.page.getByRole('heading', { name: 'Lena Fischer' })).toBeVisible();
});

test('Acceptance 11: Offline alarms', async ({ page, phone, org }) => {
  const gateway = await org.createGateway();
  await gateway.postEvent(await org.createDoor(), { type: 'tamper' });
  await phone.signIn(await org.createUser('operator'));
  await expect(page.getByRole('tab', { name: 'Alarms' })).toContainText('1');

  await phone.goOffline();
  await phone.open('/alarms');

  await expect(page.getByText(/last updated 10:\d\d/)).toBeVisible();
  const row = page.getByRole('button', { name: 'Reader tampered' });
  await row.click();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Acknowledge' }).click();
  await expect(page.getByText('Will be sent when you reconnect', { exact: true })).toBeVisible();
  await phone.open('/alarms');
  await expect(row).toContainText('Acknowledge queued');

  await phone.goOnline();
  await expect(row).toContainText('Acknowledged');
  expect((await org.admin.get('/alarms')).items).toMatchObject([{ state: 'acknowledged' }]);
});
