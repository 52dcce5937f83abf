import { expect, test } from './support/fixtures';
import { TestGateway } from './support/gateway';

test('a site takes a searched time zone and a pasted map link', async ({ page, phone, org }) => {
  await phone.signIn(org.admin, '/sites');
  await page.getByRole('button', { name: 'Add a site' }).click();

  await page.getByLabel('Name', { exact: true }).fill('Bengaluru Lab');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('mumbai');
  await page.getByRole('radio', { name: /India Time/ }).click();
  await page.getByLabel('Coordinates').fill('https://www.google.com/maps/@12.9716,77.5946,17z');
  await page.getByRole('button', { name: 'Add site' }).click();

  await expect(page.getByRole('button', { name: /Bengaluru Lab/ })).toBeVisible();
  expect((await org.admin.get('/sites')).items).toMatchObject([
    { timezone: 'Asia/Kolkata', countryCode: 'IN', lat: 12.9716, lng: 77.5946 },
  ]);
});

test("a door's state changes live in the list", async ({ page, phone, org }) => {
  const door = await org.createDoor();
  const gateway = await org.createGateway();
  await phone.signIn(org.admin, '/doors');
  const row = page.getByRole('button', { name: /Main entrance.*Perimeter/ });
  await expect(row).toContainText('Closed');

  await gateway.postEvent(door, { type: 'doorOpened' });

  await expect(row).toContainText('Forced');
});

test('a door that joins an interlock group shows its partner', async ({ page, phone, org }) => {
  await org.createDoor({ name: 'Airlock A', interlockGroup: 'Lab' });
  const door = await org.createDoor({ name: 'Airlock B' });
  await phone.signIn(org.admin, `/door-editor?doorId=${door.id}`);

  await page.getByRole('button', { name: 'Interlock group' }).click();
  await page.getByRole('radio', { name: /Lab/ }).click();
  await expect(page.getByText('Opens only while Airlock A is closed.')).toBeVisible();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Door saved')).toBeVisible();
  expect(await org.admin.get(`/doors/${door.id}`)).toMatchObject({ interlockGroup: 'Lab' });
});

test('a door can start a new interlock group', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  await phone.signIn(org.admin, `/door-editor?doorId=${door.id}`);

  await page.getByRole('button', { name: 'Interlock group' }).click();
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByLabel('Group name').fill('Vault');
  await page.getByRole('button', { name: 'Use this group' }).click();

  await expect(page.getByRole('button', { name: 'Interlock group: Vault' })).toBeVisible();
});

test('the second of two edits of one door gets a conflict message', async ({
  page,
  phone,
  org,
}) => {
  const door = await org.createDoor();
  await phone.signIn(org.admin, `/door-editor?doorId=${door.id}`);
  await page.getByLabel('Name', { exact: true }).fill('Front door');
  // The editor must keep its version even after it has received the other edit.
  const refetch = page.waitForResponse(
    async (response) =>
      response.url().endsWith(`/doors/${door.id}`) && (await response.json()).version === 2,
  );
  await org.admin.put(`/doors/${door.id}`, { ...door, heldOpenSec: 90 });
  await refetch;

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Someone else changed this door')).toBeVisible();
  expect(await org.admin.get(`/doors/${door.id}`)).toMatchObject({
    name: 'Main entrance',
    heldOpenSec: 90,
  });
});

test('deleting a door in use names its access group', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  await org.createAccessGroup([door]);
  await phone.signIn(org.admin, `/door-editor?doorId=${door.id}`);

  await page.getByRole('button', { name: 'Delete door' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete door' }).click();

  await expect(page.getByText('while it is in 1 access group: All staff.')).toBeVisible();
});

test('a deleted door leaves the list', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  await phone.signIn(org.admin, `/door-editor?doorId=${door.id}`);

  await page.getByRole('button', { name: 'Delete door' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete door' }).click();

  await page.getByRole('tab', { name: 'Doors' }).click();
  await expect(page.getByText('No doors yet')).toBeVisible();
});

test('doors can be searched offline', async ({ page, phone, org }) => {
  await org.createDoor();
  await org.createDoor({ name: 'Café' });
  await phone.signIn(org.admin, '/doors');
  await page.getByText('Main entrance').waitFor();
  await phone.goOffline();

  await page.getByRole('searchbox').fill('cafe');

  await expect(page.getByText('Main entrance')).toBeHidden();
  await expect(page.getByText('Café')).toBeVisible();
});

test('a site and its door that are added offline are sent in order', async ({
  page,
  phone,
  org,
}) => {
  await phone.signIn(org.admin, '/doors');
  await page.getByRole('button', { name: 'Add a site' }).click();
  await phone.goOffline();
  await page.getByLabel('Name', { exact: true }).fill('Depot');
  await page.getByLabel('Coordinates').fill('41.88, -87.63');
  await page.getByRole('button', { name: 'Add site' }).click();
  await page.getByRole('button', { name: 'Add a door' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Yard gate');
  await page.getByLabel('Reader ID').fill('gate-1');
  await page.getByRole('button', { name: 'Add door' }).click();
  const row = page.getByRole('button', { name: /Yard gate/ });
  await expect(row).toContainText('Queued');

  await phone.goOnline();

  await expect(row).not.toContainText('Queued');
  expect((await org.admin.get('/doors')).items).toMatchObject([
    { name: 'Yard gate', siteName: 'Depot' },
  ]);
});

test('the key that a new gateway shows is accepted for events', async ({
  page,
  phone,
  org,
  server,
}) => {
  const door = await org.createDoor();
  await phone.signIn(org.admin, '/gateway-editor');

  await page.getByLabel('Name', { exact: true }).fill('Lobby gateway');
  await page.getByRole('button', { name: 'Add gateway' }).click();

  const gatewayKey = await page.getByTestId('gateway-key').innerText();
  const [{ id }] = (await org.admin.get('/gateways')).items;
  const outcome = await new TestGateway(server, id, gatewayKey).swipeCard(door, '1001');
  expect(outcome).toMatchObject({ result: 'unknownCredential' });
});

test('rotation shows a new key and stops the previous one', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  const gateway = await org.createGateway();
  await phone.signIn(org.admin, `/gateway-editor?gatewayId=${gateway.id}`);

  await page.getByRole('button', { name: 'Rotate key' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Rotate key' }).click();

  await expect(page.getByText('Rotate the key?')).toBeHidden();
  await expect(page.getByTestId('gateway-key')).toBeInViewport();
  await expect(gateway.swipeCard(door, '1001')).rejects.toThrow('401');
});

test("a day's overnight hours are copied to another day", async ({ page, phone, org }) => {
  const door = await org.createDoor();
  await org.createAccessGroup([], { windows: [] });
  await phone.signIn(org.admin, '/access-groups');
  await page.getByRole('button', { name: /All staff/ }).click();
  await page.getByRole('button', { name: 'Doors' }).click();
  await page.getByRole('checkbox', { name: 'Main entrance' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Monday: No access' }).click();
  await page.getByRole('radio', { name: 'Set hours' }).click();
  await page.getByRole('button', { name: /^From/ }).click();
  await phone.pickDateTime('22:00');
  await page.getByRole('button', { name: /^Until/ }).click();
  await phone.pickDateTime('06:00');
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Mon, Wed 22:00–06:00')).toBeVisible();
  expect((await org.admin.get('/access-groups')).items).toMatchObject([{ doorIds: [door.id] }]);
});

test("a group's people are moved, and then it is deleted", async ({ page, phone, org }) => {
  const door = await org.createDoor();
  const group = await org.createAccessGroup([door], { name: 'Contractors' });
  await org.createAccessGroup([door], { name: 'Cleaners' });
  await org.createPerson({ accessGroupId: group.id });
  await phone.signIn(org.admin, `/access-group-editor?accessGroupId=${group.id}`);

  await page.getByRole('button', { name: 'Delete access group' }).click();
  await page.getByRole('button', { name: 'Move people' }).click();
  await page.getByText('Choose people').click();
  await page.getByText('Select all').click();
  await page.getByText('1 selected').waitFor();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Access group', exact: true }).click();
  await page.getByRole('radio', { name: /Cleaners/ }).click();
  await page.getByRole('button', { name: 'Save assignment' }).click();
  await page.getByText('0 people').waitFor();
  await page.getByRole('button', { name: 'Delete access group' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete access group' }).click();

  await expect(page.getByText('Access group deleted')).toBeVisible();
});

test('deleting a group of deactivated people leads to them', async ({ page, phone, org }) => {
  const group = await org.createAccessGroup([await org.createDoor()]);
  const person = await org.createPerson({ accessGroupId: group.id, fullName: 'Victor Hale' });
  await org.admin.post(`/people/${person.id}/deactivate`);
  await phone.signIn(org.admin, `/access-group-editor?accessGroupId=${group.id}`);

  await page.getByRole('button', { name: 'Delete access group' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete access group' }).click();
  await page.getByRole('button', { name: 'Move people' }).click();
  await page.getByText('Choose people').click();

  await expect(page.getByRole('checkbox', { name: /Victor Hale/ })).toBeVisible();
});
