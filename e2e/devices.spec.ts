import { expect, test } from './support/fixtures';

test('a password corrected from Device health reaches the gateway', async ({
  page,
  phone,
  org,
}) => {
  const door = await org.createDoor({ driver: 'hikvisionIsapi', deviceAddress: '192.0.2.10' });
  const gateway = await org.createGateway();
  await gateway.post('/gateway/heartbeats', {
    readers: [{ readerId: door.readerId, isOnline: false, fault: 'unauthorised' }],
  });
  await phone.signIn(org.admin, '/device-health');

  await page.getByText('It refused the password').click();
  await page.getByRole('button', { name: 'Door settings' }).click();
  await page.getByRole('button', { name: /^Terminal sign-in/ }).click();
  await page.getByLabel('User name', { exact: true }).fill('lintel');
  await page.getByLabel('Password', { exact: true }).fill('terminal-password');
  await page.getByRole('button', { name: 'Save sign-in' }).click();

  await expect(page.getByText('lintel · Password saved')).toBeVisible();
  const { site } = await gateway.get('/gateway/snapshot');
  expect(site.doors[0].devicePassword).toBe('terminal-password');
});
