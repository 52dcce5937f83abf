import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';
import { waitForMessage } from './support/sent-messages';

async function raiseTamperAlarm(org: TestOrganisation) {
  const gateway = await org.createGateway();
  await gateway.postEvent(await org.createDoor(), { type: 'tamper' });
}

test('a pop-up opens its alarm', async ({ page, phone, org }) => {
  await phone.signIn(await org.createUser('operator'), '/more');
  await page.getByText('Pending actions').waitFor();

  await raiseTamperAlarm(org);
  await page.getByRole('button', { name: /Reader tampered Main entrance/ }).click();

  await expect(page.getByRole('button', { name: 'Acknowledge', exact: true })).toBeVisible();
});

test('a tapped push opens its alarm from a cold start', async ({ page, phone, org, server }) => {
  await phone.configureDevice({ pushToken: { platform: 'ios', token: org.id } });
  const registration = page.waitForResponse('**/me/device');
  await phone.signIn(await org.createUser('operator'));
  await registration;
  await page.goto('about:blank');

  await raiseTamperAlarm(org);
  const { notificationId, path } = await waitForMessage(
    server,
    'pushes',
    ({ token }) => token === org.id,
  );
  await phone.configureDevice({ launchNotification: { notificationId, path } });
  await phone.open();

  await expect(page.getByRole('button', { name: 'Acknowledge', exact: true })).toBeVisible();
});

test('a user who adds a number and chooses SMS gets alarms by SMS', async ({
  page,
  phone,
  org,
  server,
}) => {
  const operator = await org.createUser('operator');
  await phone.signIn(operator, '/settings');
  await page.getByRole('button', { name: /^Mobile number/ }).click();
  await page.getByLabel('Number', { exact: true }).fill('+1 312 555 0177');
  await page.getByRole('button', { name: 'Save number' }).click();
  await page.getByRole('switch', { name: 'SMS' }).click();
  await expect.poll(() => operator.get('/me/notification-settings')).toMatchObject({ sms: true });

  await raiseTamperAlarm(org);

  const sms = await waitForMessage(server, 'sms', ({ to }) => to === '+13125550177');
  expect(sms.text).toContain('Reader tampered');
});
