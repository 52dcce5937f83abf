import { test } from '../support/screenshot-fixtures';

test('settings', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.host, '/settings');
  await page.getByRole('switch', { name: 'SMS' }).waitFor();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-about');

  await page.getByRole('button', { name: /^Change password/ }).click();
  await page.getByText('Save password').waitFor();
  await captureScreen('change-password');
});

test('notifications denied, on a server without senders', async ({
  page,
  phone,
  logins,
  captureScreen,
}) => {
  await page.route('**/me/notification-settings', async (route) => {
    const response = await route.fetch();
    const senders = { pushPlatforms: [], canSendEmail: false };
    await route.fulfill({ response, json: { ...(await response.json()), ...senders } });
  });
  await phone.configureDevice({ deniedPermissions: ['notifications'] });
  await phone.signIn(logins.operator, '/home');
  await page.getByText('Notifications are off').waitFor();
  await page.getByText('Open alarms').waitFor();
  await captureScreen('home-notifications-denied');

  await phone.open('/settings');
  await page.getByText('Add your mobile number first').waitFor();
  await captureScreen('settings-unavailable');
});

test('pop-up', async ({ page, phone, org, captureScreen }) => {
  const gateway = await org.createGateway();
  await gateway.postEvent(await org.createDoor(), { type: 'tamper' });
  await phone.signIn(org.admin, '/more');
  await page.getByText('Reader tampered').waitFor();
  await captureScreen('pop-up');
});

test('failed deliveries', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(org.admin, '/failed-deliveries');
  await page.getByText('No failed deliveries').waitFor();
  await captureScreen('failed-deliveries-empty');

  await org.admin.post('/users', {
    displayName: 'Noor Haddad',
    email: 'noor@northwind.invalid',
    role: 'hr',
  });
  await org.admin.post('/users', {
    displayName: 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr',
    email: 'maria.featherstonehaugh.wolfeschlegelstein@northwind.invalid',
    role: 'hr',
  });
  await page.getByRole('button', { name: 'Send again' }).nth(1).waitFor();
  await captureScreen('failed-deliveries');
});
