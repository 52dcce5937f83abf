import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';

/** Creates Priya Nair with access to one door. */
async function createDoorUser(org: TestOrganisation, personFields = {}, groupFields = {}) {
  const door = await org.createDoor();
  const group = await org.createAccessGroup([door], groupFields);
  const person = await org.createPerson({ accessGroupId: group.id, ...personFields });
  return { door, person, gateway: await org.createGateway() };
}

async function addPersonWithCard(page: Page, fullName: string, cardNumber: string) {
  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByLabel('Full name').fill(fullName);
  await page.getByLabel('Employee code').fill('E-1042');
  await page.getByRole('button', { name: 'Add person' }).click();
  await page.getByRole('button', { name: 'Add a credential' }).click();
  await page.getByRole('dialog').getByText('Card', { exact: true }).click();
  await page.getByRole('dialog').getByLabel('Card number').fill(cardNumber);
  await page.getByRole('button', { name: 'Add card' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a new person with a card appears in People with an active credential', async ({
  page,
  phone,
  org,
}) => {
  await org.getSite();
  await phone.signIn(org.admin, '/people');

  await addPersonWithCard(page, 'Tomás Ortega', '007731');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Tomás Ortega' })).toContainText('Active');
});

test('a person and their card created offline are sent in order', async ({ page, phone, org }) => {
  await org.getSite();
  await phone.signIn(org.admin, '/people');
  await page.getByText('No people yet').waitFor();
  await phone.goOffline();

  await addPersonWithCard(page, 'Tomás Ortega', '007731');
  await expect(page.getByRole('button', { name: 'Card 007731' })).toContainText('Queued');
  await phone.goOnline();

  await expect(page.getByRole('button', { name: 'Card 007731' })).toContainText('Active');
  expect((await org.admin.get('/people')).items).toMatchObject([
    { fullName: 'Tomás Ortega', credentials: [{ value: '007731' }] },
  ]);
});

test('search ignores accents, case and word order', async ({ page, phone, org }) => {
  await org.createPerson({ fullName: 'Tomás Ortega' });
  await org.createPerson({ fullName: 'Mei Kato' });
  await phone.signIn(org.admin, '/people');
  await page.getByText('Mei Kato').waitFor();

  await page.getByRole('searchbox').fill('ORTEGA tomas');

  await expect(page.getByText('Mei Kato')).toBeHidden();
  await expect(page.getByText('Tomás Ortega')).toBeVisible();
});

test("an edit does not overwrite another administrator's", async ({ page, phone, org }) => {
  const person = await org.createPerson();
  await phone.signIn(org.admin, `/person-editor?personId=${person.id}`);
  await page.getByLabel('Full name').fill('Priya Menon');
  await org.admin.put(`/people/${person.id}`, { ...person, employeeCode: 'E-9' });

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Someone else changed this person')).toBeVisible();
});

test('a revoked card is denied on the next swipe', async ({ page, phone, org }) => {
  const { door, person, gateway } = await createDoorUser(org, { cardNumber: '1001' });
  await phone.signIn(org.admin, `/people/${person.id}`);

  await page.getByRole('button', { name: 'Card 1001' }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByRole('button', { name: 'Revoke card' }).click();
  await page.getByText('Card revoked').waitFor();

  expect(await gateway.swipeCard(door, '1001')).toMatchObject({ result: 'deniedRestricted' });
});

test('a generated PIN opens the door and is not kept on the phone', async ({
  page,
  phone,
  org,
}) => {
  const { door, person, gateway } = await createDoorUser(org);
  await phone.signIn(org.admin, `/people/${person.id}`);

  await page.getByRole('button', { name: 'Add a credential' }).click();
  await page.getByRole('dialog').getByText('PIN', { exact: true }).click();
  await page.getByRole('button', { name: 'Generate PIN' }).click();
  const pin = (await page.getByText(/^\d{3} \d{3} \d{3}$/).innerText()).replaceAll(' ', '');
  await page.getByRole('button', { name: "I've passed it on" }).click();
  await page.getByRole('button', { name: /PIN Issued/ }).waitFor();

  expect(await gateway.swipeCard(door, pin, { credentialKind: 'pin' })).toMatchObject({
    result: 'granted',
  });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(pin);
});

test('an unknown card is assigned from its door event in two taps', async ({
  page,
  phone,
  org,
}) => {
  const { door, gateway } = await createDoorUser(org);
  await gateway.swipeCard(door, '990017');
  await phone.signIn(org.admin, '/door-events');
  await page.getByRole('button', { name: 'Unknown card' }).click();

  await page.getByRole('button', { name: 'Assign to a person' }).click();
  await page.getByRole('radio', { name: 'Priya Nair' }).click();

  await expect(page.getByText('Card assigned to Priya Nair')).toBeVisible();
  expect(await gateway.swipeCard(door, '990017')).toMatchObject({ result: 'granted' });
});

test('the access check names the rule that fails at a chosen time', async ({
  page,
  phone,
  org,
}) => {
  const { person } = await createDoorUser(
    org,
    { cardNumber: '1001' },
    { windows: [{ day: 1, from: '08:00', to: '18:00' }] },
  );
  await phone.signIn(org.admin, `/people/${person.id}`);
  await page.getByRole('button', { name: 'Access', exact: true }).click();
  await page.getByRole('button', { name: 'Door', exact: true }).click();
  await page.getByRole('radio', { name: 'Main entrance' }).click();
  await page.getByText('Yes, it opens').waitFor();

  await page.getByRole('button', { name: 'Time', exact: true }).click();
  await phone.pickDateTime('22:00');

  await expect(page.getByText('No, it stays locked')).toBeVisible();
  await expect(page.getByText("It's outside their hours").first()).toBeVisible();
});

test("a person's history shows an edit's values before and after", async ({ page, phone, org }) => {
  const person = await org.createPerson({ employeeCode: 'E-1' });
  await org.admin.put(`/people/${person.id}`, { ...person, employeeCode: 'E-9' });
  await phone.signIn(org.admin, `/people/${person.id}`);

  await page.getByRole('button', { name: 'History of changes' }).click();
  await page.getByRole('button', { name: 'Person updated' }).click();

  await expect(page.getByRole('dialog')).toContainText(/Employee code.*E-1.*E-9/);
});

test('"Select all matches" selects people beyond the first page', async ({ page, phone, org }) => {
  await org.createPerson({ fullName: 'Mei Kato' });
  await Promise.all(Array.from({ length: 51 }, () => org.createPerson({ fullName: 'Ade Bello' })));
  await phone.signIn(org.admin, '/assign-shift');
  await page.getByRole('button', { name: 'People', exact: true }).click();
  await page.getByRole('searchbox').fill('bello');

  await page.getByText('Select all matches').click();

  await expect(page.getByText('51 selected')).toBeVisible();
});
