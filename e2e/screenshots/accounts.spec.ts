import { createOrganisation } from '../support/organisation';
import { test } from '../support/screenshot-fixtures';
import { inlineEmailImages, waitForEmail } from '../support/sent-messages';

const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr';
const LONG_EMAIL = 'maria.featherstonehaugh.wolfeschlegelstein@amalgamated.example.com';

test('users', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/users');
  await page.getByText('Hannah Okafor').waitFor();
  await captureScreen('users');

  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No matches').waitFor();
  await captureScreen('users-no-matches');

  await page.getByRole('button', { name: 'Show all' }).click();
  await page.getByText('Ade Bello').click();
  await page.getByText('Invitation not accepted yet').waitFor();
  await captureScreen('user-editor');

  await page.getByRole('button', { name: 'Send it again' }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await page.getByText('Invitation ready').click();
  await captureScreen('user-invitation');
});

test('new user', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/user-editor');
  await page.getByText('Send an invitation').waitFor();
  await captureScreen('user-new');

  await page.getByRole('button', { name: 'Add user' }).click();
  await page.getByText('Enter their name.').waitFor();
  await captureScreen('user-new-errors');
});

test('invite hosts', async ({ page, phone, logins, org, captureScreen }) => {
  await phone.signIn(logins.admin, '/invite-hosts');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen('invite-hosts');

  await phone.signIn(org.admin, '/invite-hosts');
  await page.getByText('Nobody to invite').waitFor();
  await captureScreen('invite-hosts-empty');
});

test('invitation with long names', async ({ page, phone, server, captureScreen }) => {
  const org = await createOrganisation(server, { name: 'The Amalgamated Instrument Company' });
  const user = { email: LONG_EMAIL, displayName: LONG_NAME, role: 'operator' };
  const { invitation } = await org.admin.post('/users', user);
  const appPath = `/${new URL(invitation.url).hash.slice(1)}`;
  await page.setContent(inlineEmailImages(await waitForEmail(server, LONG_EMAIL)));
  await captureScreen('email-invitation');

  await page.goto(invitation.url);
  await captureScreen('link-page');

  await phone.open(appPath);
  await page.getByText('Save and sign in').waitFor();
  await captureScreen('set-password');

  const otherAddress = server.serverUrl.replace('127.0.0.1', 'localhost');
  await phone.signIn(org.admin, `${appPath}&server=${encodeURIComponent(otherAddress)}`);
  await page.getByText('Connect to this server?').waitFor();
  await captureScreen('set-password-server');

  await phone.open('/users');
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen('users-long-names');
});

test('forgot password', async ({ page, phone, org, server, captureScreen }) => {
  await phone.open('/set-password?token=expired');
  await page.getByText('This link no longer works').waitFor();
  await captureScreen('set-password-expired');

  await page.getByRole('button', { name: 'Get a new link' }).click();
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(org.admin.email);
  await captureScreen('forgot-password');

  await page.getByRole('button', { name: 'Send link' }).click();
  await page.getByText('Check your e-mail').waitFor();
  await captureScreen('forgot-password-sent');

  await page.goto('about:blank');
  await page.setContent(inlineEmailImages(await waitForEmail(server, org.admin.email)));
  await captureScreen('email-reset');
});
