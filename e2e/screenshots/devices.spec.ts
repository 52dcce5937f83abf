import { test } from '../support/screenshot-fixtures';

const DEVICES = [
  { name: 'Main entrance', driver: 'uhppote', readerId: '423187757-1', clockDriftSec: 0 },
  { name: 'Canteen', driver: 'zktecoAdms', readerId: 'CKJX220041700' },
  {
    name: 'East lobby',
    driver: 'hikvisionIsapi',
    readerId: 'east',
    clockDriftSec: 415,
    backlogCount: 1240,
  },
  {
    name: 'North loading dock and refrigerated goods receiving entrance',
    driver: 'hikvisionIsapi',
    readerId: 'dock',
    isOnline: false,
    fault: 'unauthorised',
  },
];

test('device health', async ({ page, phone, org, captureScreen }) => {
  const gateway = await org.createGateway();
  await org.createPerson({ cardNumber: '1001' });
  for (const { name, driver, ...health } of DEVICES) {
    const { readerId } = health;
    const door = await org.createDoor({ name, driver, readerId, deviceAddress: '192.0.2.10' });
    await gateway.post('/gateway/heartbeats', { readers: [health] });
    if (!health.fault) await gateway.swipeCard(door, '1001', { result: 'granted' });
  }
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
