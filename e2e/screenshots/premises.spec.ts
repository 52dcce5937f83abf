import { createOrganisation } from '../support/organisation';
import { expect, test } from '../support/screenshot-fixtures';

const LONG_SITE_NAME = 'Northumberland Advanced Manufacturing and Research Campus 02';
const LONG_DOOR_NAME = 'North-east stairwell to the basement loading and storage bay';
const LONG_GROUP_NAME = 'Facilities, catering and out-of-hours cleaning subcontractors';

test('set-up checklist', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(org.admin);
  await page.getByText('0 of 6 steps done').waitFor();
  await captureScreen('home-setup');

  await org.createDoor();
  await page.getByText('2 of 6 steps done').waitFor();
  await captureScreen('home-setup-progress');
});

test('organisation', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/organisation');
  await page.getByText('Active people').waitFor();
  await captureScreen('organisation');

  await page.getByRole('button', { name: 'Edit organisation' }).click();
  await page.getByRole('heading', { name: 'Edit organisation' }).click();
  await captureScreen('organisation-edit');
});

test('sites', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/sites');
  const row = page.getByRole('button', { name: /Riverside HQ/ });
  await row.waitFor();
  await captureScreen('sites');

  await row.click();
  await page.getByLabel('Coordinates').waitFor();
  await captureScreen('site-editor');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('heading', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('united states');
  await captureScreen('site-editor-time-zones');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Delete site' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete site' }).click();
  await page.getByText("can't be deleted").waitFor();
  await captureScreen('site-editor-in-use');
});

test('new site with errors', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(org.admin, '/site-editor');
  await page.getByText('In a maps app').waitFor();
  await captureScreen('site-editor-new');

  await page.getByLabel('Coordinates').fill('https://maps.app.goo.gl/AbCdEf123');
  await page.getByRole('button', { name: 'Add site' }).click();
  await page.getByText('This link has no coordinates').click();
  await captureScreen('site-editor-errors');
});

test('doors', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/doors');
  await page.getByRole('button', { name: /Lab airlock A/ }).waitFor();
  await captureScreen('doors');

  await page.getByRole('searchbox').fill('vault');
  await page.getByText('No matches').waitFor();
  await captureScreen('doors-no-matches');

  await page.getByRole('button', { name: 'Show all' }).click();
  await page.getByRole('radio', { name: 'Forced' }).click();
  await page.getByText('No door is forced').waitFor();
  await captureScreen('doors-none-forced');
});

test('doors for an operator', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/doors');
  await page.getByText('Interlocked').first().waitFor();
  await captureScreen('doors-operator');
});

test('door editor', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/doors');
  await page.getByRole('button', { name: /Lab airlock A/ }).waitFor();
  await page.getByRole('button', { name: 'Add door' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Bicycle store');
  await page.getByLabel('Reader ID').fill('bicycle-store');
  await captureScreen('door-editor');

  await page.getByRole('radio', { name: 'Hard' }).click();
  await page.getByRole('button', { name: 'Interlock group' }).click();
  await page.getByRole('heading', { name: 'Interlock group' }).click();
  await captureScreen('door-editor-interlock');

  await page.getByRole('radio', { name: /Lab airlock/ }).click();
  await page.getByText('Opens only while').click();
  await captureScreen('door-editor-rules');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Add door' }).click();
  await page.getByRole('button', { name: /Bicycle store/ }).waitFor();
  await phone.open('/doors');
  await page.getByText('Queued').waitFor();
  await captureScreen('doors-offline');
});

test('gateways', async ({ page, phone, org, captureScreen }) => {
  const revokedGateway = await org.createGateway({ name: 'Old reception computer' });
  await org.admin.post(`/gateways/${revokedGateway.id}/revoke`);
  await phone.signIn(org.admin, '/gateways');
  await page.getByRole('button', { name: 'Add gateway' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Server room computer');
  await captureScreen('gateway-new');

  await page.getByRole('button', { name: 'Add gateway' }).click();
  await page.getByRole('heading', { name: 'Gateway key' }).click();
  await captureScreen('gateway-key');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Yes, I have it' }).click();
  const row = page.getByRole('button', { name: /Server room computer/ });
  await row.waitFor();
  await captureScreen('gateways');

  await row.click();
  await page.getByText('Last seen').waitFor();
  await captureScreen('gateway');

  await page.getByRole('button', { name: /Revoke/ }).click();
  await page.getByText("This can't be undone").click();
  await captureScreen('gateway-revoke');
});

test('access groups', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/access-groups');
  const row = page.getByRole('button', { name: /doors/ }).first();
  await row.waitFor();
  await captureScreen('access-groups');

  await row.click();
  await page.getByRole('radio', { name: 'Office hours' }).click();
  await captureScreen('access-group-editor');

  await page.getByRole('button', { name: /^Doors/ }).click();
  await page.getByRole('heading', { name: 'Doors' }).waitFor();
  await captureScreen('access-group-doors');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Nights' }).click();
  await page.getByRole('button', { name: /^Monday/ }).click();
  await page.getByRole('button', { name: 'Add another period' }).click();
  await captureScreen('access-group-day');
});

test('an access group in use', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/access-groups');
  await page.getByRole('button', { name: /doors/ }).first().click();
  await page.getByRole('button', { name: 'Delete access group' }).click();
  await page.getByText('Move its people first').click();
  await captureScreen('access-group-in-use');
});

test('a site with nothing in it', async ({ page, phone, org, captureScreen }) => {
  await org.getSite();
  await phone.signIn(org.admin, '/doors');
  await page.getByText('No doors yet').waitFor();
  await captureScreen('doors-none');

  await phone.open('/gateways');
  await page.getByText('No gateways yet').waitFor();
  await captureScreen('gateways-none');

  await phone.open('/access-group-editor');
  await page.getByText('Choose doors').click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
  await captureScreen('access-group-no-doors');
});

test('a queued access group that is refused', async ({ page, phone, org, captureScreen }) => {
  const group = await org.createAccessGroup([await org.createDoor()], { name: LONG_GROUP_NAME });
  await phone.signIn(org.admin, '/access-groups');
  await page.getByText(LONG_GROUP_NAME).click();
  await page.getByRole('button', { name: 'Add people' }).scrollIntoViewIfNeeded();
  await captureScreen('access-group-people');

  await phone.goOffline();
  await page.getByRole('radio', { name: 'Nights' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText('Queued', { exact: true }).waitFor();
  await captureScreen('access-groups-queued');

  await org.admin.put(`/access-groups/${group.id}`, group);
  await phone.goOnline();
  await page.getByText('Someone else changed').waitFor();
  await captureScreen('access-groups-refused');
});

test('long names at the site limit', async ({ page, phone, server, captureScreen }) => {
  const org = await createOrganisation(server, { edition: 'small', deployment: 'enterprise' });
  const site = await org.getSite();
  await org.admin.put(`/sites/${site.id}`, { ...site, name: LONG_SITE_NAME });
  await org.createDoor({ name: LONG_DOOR_NAME, antiPassback: 'hard', interlockGroup: 'Bay' });
  await phone.signIn(org.admin, '/sites');
  await page.getByText('You have reached').waitFor();
  await captureScreen('sites-limit');

  await phone.open('/doors');
  await page.getByText(LONG_DOOR_NAME).waitFor();
  await captureScreen('doors-long-names');

  await org.createGateway({ name: LONG_DOOR_NAME });
  await phone.open('/gateways');
  await page.getByText(LONG_DOOR_NAME).click();
  await page.getByText('Last seen').waitFor();
  await captureScreen('gateway-long-names');
});

for (const [path, title] of [
  ['sites', 'No sites yet'],
  ['doors', 'Start with a site'],
  ['gateways', 'Start with a site'],
  ['access-groups', 'No access groups yet'],
] as const) {
  test(`no ${path}`, async ({ page, phone, org, captureScreen }) => {
    await phone.signIn(org.admin, `/${path}`);
    await page.getByText(title).waitFor();
    await captureScreen(`${path}-empty`);
  });
}
