import type { Page } from '@playwright/test';

import type { DevServer } from './support/dev-server';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { inlineEmailImages, waitForEmail } from './support/sent-messages';

/** Taps the button in the latest e-mail, then follows the link page's `lintel://` address. */
async function followEmailLink(phone: Phone, server: DevServer, address: string) {
  await phone.page.goto('about:blank');
  await phone.page.setContent(inlineEmailImages(await waitForEmail(server, address)));
  await phone.page.getByRole('link', { name: /password/ }).click();
  const appUrl = await phone.page.getByRole('link', { name: 'Open Lintel' }).getAttribute('href');
  await phone.open(appUrl!.replace('lintel://', '/'));
}

async function choosePassword(page: Page) {
  await page.getByLabel('New password', { exact: true }).fill('a new test password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

test('an invited user chooses a password and is signed in', async ({
  page,
  phone,
  createPhone,
  org,
  server,
}) => {
  const email = `sam-${org.id}@example.com`;
  await org.createPerson({ fullName: 'Sam Reyes', email });
  await phone.signIn(org.admin, '/user-editor');
  await page.getByRole('button', { name: /^Role/ }).click();
  await page.getByRole('dialog').getByText('Security operator').click();
  await page.getByRole('button', { name: /^Linked person/ }).click();
  await page.getByRole('dialog').getByText('Sam Reyes').click();
  await page.getByRole('button', { name: 'Add user' }).click();

  const invitedPhone = await createPhone();
  await followEmailLink(invitedPhone, server, email);
  await choosePassword(invitedPhone.page);

  await expect(invitedPhone.page.getByRole('tab', { name: 'Events' })).toBeVisible();
});

test('a forgotten password is reset from an e-mailed link', async ({
  page,
  phone,
  org,
  server,
}) => {
  await phone.open();
  await page.getByLabel('Work e-mail').fill(org.admin.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await page.getByText('Check your e-mail').waitFor();

  await followEmailLink(phone, server, org.admin.email);
  await choosePassword(page);

  await expect(page.getByRole('tab', { name: 'Doors' })).toBeVisible();
});

test('a link that names another server address asks before switching', async ({
  page,
  phone,
  org,
  server,
}) => {
  const { invitation } = await org.admin.post('/users', {
    email: `hr-${org.id}@example.com`,
    role: 'hr',
  });
  const otherAddress = server.serverUrl.replace('127.0.0.1', 'localhost');
  const appPath = new URL(invitation.url).hash.slice(1);
  await phone.signIn(org.admin, `/${appPath}&server=${encodeURIComponent(otherAddress)}`);

  await page.getByRole('button', { name: 'Connect' }).click();
  await choosePassword(page);

  await expect(page.getByRole('tab', { name: 'Attendance' })).toBeVisible();
});

test('a deactivated user is signed out at once', async ({ page, phone, createPhone, org }) => {
  const operator = await org.createUser('operator', { displayName: 'Sam Reyes' });
  const operatorPhone = await createPhone();
  await operatorPhone.signIn(operator);
  await phone.signIn(org.admin, '/users');

  await page.getByText('Sam Reyes').click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(operatorPhone.page.getByText('Your session has ended')).toBeVisible();
});

test('people are invited as hosts together', async ({ page, phone, org }) => {
  await org.createPerson({ fullName: 'Ade Bello', email: `ade-${org.id}@example.com` });
  await org.createPerson({ fullName: 'Mei Kato', email: `mei-${org.id}@example.com` });
  await phone.signIn(org.admin, '/users');

  await page.getByText('Invite hosts').click();
  await page.getByRole('switch', { name: 'Invite everyone' }).click();
  await page.getByRole('button', { name: 'Invite 2 people' }).click();
  await page.getByRole('button', { name: 'Send invitations' }).click();

  await expect(page.getByRole('button', { name: /Host Invited/ })).toHaveCount(2);
});
