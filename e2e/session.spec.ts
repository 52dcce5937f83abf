import type { Page } from '@playwright/test';

import { ApiCaller } from './support/api-caller';
import { expect, test } from './support/fixtures';

async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('correct credentials open the tabs', async ({ page, phone, org }) => {
  await phone.open();

  await submitSignIn(page, org.admin);

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('a wrong password shows an error', async ({ page, phone, org }) => {
  await phone.open();

  await submitSignIn(page, { email: org.admin.email, password: 'not-the-password' });

  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
});

test('Sign in says when the phone is offline', async ({ page, phone }) => {
  await phone.goOffline();

  await phone.open();

  await expect(page.getByText('Connect to a network to sign in.')).toBeVisible();
});

test('an address without a Lintel server is refused', async ({ page, phone, server }) => {
  await phone.open();
  await page.getByRole('button', { name: 'Change server' }).click();

  await page.getByLabel('Server address').fill(`${server.serverUrl}/elsewhere`);
  await page.getByRole('button', { name: 'Connect' }).click();

  await expect(page.getByText('No Lintel server answers at this address.')).toBeVisible();
});

test('the session survives a restart without a network', async ({ page, phone, org }) => {
  await phone.open();
  await submitSignIn(page, org.admin);
  await page.getByRole('tab', { name: 'More' }).waitFor();
  await phone.goOffline();

  await phone.open('/more');

  await expect(page.getByText('Alex Morgan')).toBeVisible();
  await expect(page.getByText("You're offline")).toBeVisible();
});

test('a phone that started offline reconnects by itself', async ({ page, phone, org }) => {
  await phone.goOffline();
  await phone.signIn(org.admin, '/more');
  await page.getByText("You're offline").waitFor();
  let hasLiveMessage = false;
  page.on('websocket', (socket) => socket.on('framereceived', () => (hasLiveMessage = true)));

  await phone.goOnline();

  await expect.poll(() => hasLiveMessage).toBe(true);
  await expect(page.getByText(/You're offline|Server unreachable/)).toBeHidden();
});

test('signing out ends the session on the server', async ({ page, phone, org }) => {
  await phone.signIn(org.admin, '/more');
  await page.getByRole('button', { name: 'Sign out' }).click();
  const response = page.waitForResponse('**/auth/logout');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  expect((await response).status()).toBe(204);
  await expect(page.getByText('Welcome to Lintel')).toBeVisible();
});

test('a session that the server ends returns to Sign in', async ({ page, phone, org, server }) => {
  await phone.open();
  const response = page.waitForResponse('**/auth/login');
  await submitSignIn(page, org.admin);
  const { token } = await (await response).json();
  await page.getByRole('tab', { name: 'More' }).waitFor();

  await new ApiCaller(server.serverUrl, token).post('/auth/logout');

  await expect(page.getByText('Your session has ended')).toBeVisible();
});
