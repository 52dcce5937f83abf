import { ALL_ROLES } from '@/lib/roles';

import { createOrganisation } from '../support/organisation';
import { test } from '../support/screenshot-fixtures';

test('sign in', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await page.getByLabel('Password', { exact: true }).fill('not-the-password');
  await page.getByLabel('Work e-mail').fill('operator@example.com');
  await captureScreen('sign-in');

  await page.evaluate(() => window.setFontScale(2));
  await captureScreen('sign-in-large-text');
  await page.evaluate(() => window.setFontScale(1));

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText("don't match").waitFor();
  await captureScreen('sign-in-refused');

  await phone.goOffline();
  await page.getByText("You're offline").waitFor();
  await captureScreen('sign-in-offline');

  await page.getByRole('button', { name: 'Change server' }).click();
  await page.getByLabel('Server address').click();
  await captureScreen('sign-in-server');
});

for (const role of ALL_ROLES) {
  test(`more for ${role}`, async ({ page, phone, logins, captureScreen }) => {
    await phone.signIn(logins[role], '/more');
    await page.getByText('Pending actions').waitFor();
    await captureScreen(`more-${role}`);
  });
}

test('more with long names', async ({ page, phone, server, captureScreen }) => {
  const org = await createOrganisation(server, {
    name: 'The Amalgamated Instrument and Precision Engineering Company',
    adminName: 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr',
  });
  await phone.signIn(org.admin, '/more');
  await page.getByText('Pending actions').waitFor();
  await captureScreen('more-long-names');
});

test('site selection and sign-out', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/more');
  await page.getByRole('button', { name: /^Site / }).click();
  await page.getByText('Choose a site').click();
  await captureScreen('more-site-sheet');

  await page.getByRole('dialog').getByText('Riverside HQ').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Sign out of Lintel?').click();
  await captureScreen('more-sign-out');
});

test('no pending actions', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/pending-actions');
  await page.getByText('Everything is sent').waitFor();
  await captureScreen('pending-actions-empty');
});

test('pending actions', async ({ page, phone, org, captureScreen }) => {
  const gateway = await org.createGateway();
  const door = await org.createDoor({
    name: 'North loading dock, goods entrance beside the plant',
  });
  await gateway.postEvent(door, { type: 'tamper' });
  await phone.signIn(org.admin, '/alarms');
  await page.getByRole('button', { name: 'Reader tampered' }).click();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await phone.goOffline();
  await page.getByRole('dialog').getByRole('button', { name: 'Acknowledge' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.open('/pending-actions');
  await page.getByText('Waiting to be sent').waitFor();
  await captureScreen('pending-actions-queued');

  await page.route('**/ack', (route) => route.fulfill({ status: 503 }));
  await phone.goOnline();
  await page.getByRole('button', { name: 'Send again' }).waitFor({ timeout: 60_000 });
  await phone.open('/pending-actions');
  await page.getByRole('button', { name: 'Send again' }).waitFor();
  await captureScreen('pending-actions-failed');

  await phone.open('/more');
  await page.getByText("1 action wasn't saved").waitFor();
  await captureScreen('more-unsaved-action');
});

test('a screen that fails to render', async ({ page, phone, server, org, captureScreen }) => {
  await page.route(`${server.serverUrl}/organisation`, (route) =>
    route.fulfill({ json: { name: {} }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.signIn(org.admin, '/organisation');
  await page.getByText("Lintel couldn't show this screen").waitFor();
  await captureScreen('error-boundary');
});
