import type { Page } from '@playwright/test';

import type { PersonList } from '@/api/schema.gen';

import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';

async function listActiveCards(org: TestOrganisation) {
  const { items }: PersonList = await org.admin.get('/people');
  return items.flatMap(({ fullName, credentials = [] }) =>
    credentials
      .filter(({ status }) => status === 'active')
      .map(({ value }) => `${fullName}: ${value}`),
  );
}

async function selectPeopleWithoutACard(page: Page) {
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Continue with 3 people' }).click();
}

test.beforeEach(async ({ org }) => {
  for (const fullName of ['Ade Bello', 'Chris Doyle', 'Mei Kato'])
    await org.createPerson({ fullName });
  await org.createPerson({ fullName: 'Priya Nair', cardNumber: '100' });
});

test('a range of numbers passes over one that is in use', async ({ page, phone, org }) => {
  await phone.signIn(org.admin, '/bulk-registration');
  await selectPeopleWithoutACard(page);
  await page.getByLabel('First card number').fill('00099');
  await page.getByRole('button', { name: 'Preview numbers' }).click();

  await expect(page.getByText('This card number already belongs to Priya Nair.')).toBeVisible();
  await page.getByRole('button', { name: 'Skip numbers in use' }).click();
  await page.getByRole('button', { name: 'Register 3 cards' }).click();

  await expect(page.getByText('3 cards registered')).toBeVisible();
  expect(await listActiveCards(org)).toEqual([
    'Ade Bello: 00099',
    'Chris Doyle: 00101',
    'Mei Kato: 00102',
    'Priya Nair: 100',
  ]);
});

test('cards presented at a reader go to each person in turn', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  const gateway = await org.createGateway();
  const waitForTurn = (name: string) => page.getByRole('heading', { name }).waitFor();
  await phone.signIn(org.admin, '/bulk-registration');
  await selectPeopleWithoutACard(page);
  await page.getByText('At a reader').click();
  await page.getByRole('button', { name: 'Reader', exact: true }).click();
  await page.getByRole('radio', { name: 'Main entrance' }).click();
  await gateway.swipeCard(door, '999');
  await page.getByRole('button', { name: 'Start reading cards' }).click();

  await waitForTurn('Ade Bello');
  await gateway.swipeCard(door, '100');
  await expect(page.getByText('This card number already belongs to Priya Nair.')).toBeVisible();
  await gateway.swipeCard(door, '501');
  await gateway.swipeCard(door, '502');
  await waitForTurn('Mei Kato');
  await page.getByRole('button', { name: 'Undo' }).click();
  await waitForTurn('Chris Doyle');
  await page.getByRole('button', { name: 'Skip' }).click();
  await waitForTurn('Mei Kato');
  await gateway.swipeCard(door, '502');

  await expect(page.getByText('2 cards registered')).toBeVisible();
  expect(await listActiveCards(org)).toEqual([
    'Ade Bello: 501',
    'Mei Kato: 502',
    'Priya Nair: 100',
  ]);
});
