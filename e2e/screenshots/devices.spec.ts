import { createReportingDevices } from '../support/devices';
import { test } from '../support/screenshot-fixtures';

test('device health', async ({ page, phone, org, captureScreen }) => {
  await createReportingDevices(org);
  await phone.signIn(org.admin, '/device-health');
  await page.getByText('East lobby').waitFor();
  await captureScreen('device-health');

  await page.getByText('East lobby').click();
  await page.getByText('Last contact').click();
  await captureScreen('device-health-sheet');
});

test('no devices', async ({ page, phone, org, captureScreen }) => {
  await org.getSite();
  await phone.signIn(org.admin, '/device-health');
  await page.getByText('No devices yet').waitFor();
  await captureScreen('device-health-empty');
});

test('device fields', async ({ page, phone, org, captureScreen }) => {
  const door = await org.createDoor({ driver: 'hikvisionIsapi', deviceAddress: '192.0.2.10' });
  await phone.signIn(org.admin, `/door-editor?doorId=${door.id}`);
  const loginField = page.getByRole('button', { name: /^Terminal sign-in/ });
  await loginField.scrollIntoViewIfNeeded();
  await captureScreen('door-editor-terminal');

  await page.getByRole('button', { name: /^Device type/ }).click();
  await page.getByRole('dialog').getByText('Device type').click();
  await captureScreen('door-editor-device-types');

  await page.getByRole('dialog').getByText('Hikvision terminal').click();
  await loginField.click();
  await page.getByLabel('User name', { exact: true }).click();
  await captureScreen('door-editor-terminal-sign-in');
});
