import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { TestGateway } from './support/gateway';
import type { TestOrganisation } from './support/organisation';

const CARD_NUMBER = '1001';

async function createEntrance(org: TestOrganisation, doorFields: object = {}) {
  const door = await org.createDoor(doorFields);
  const group = await org.createAccessGroup([door]);
  await org.createPerson({ cardNumber: CARD_NUMBER, accessGroupId: group.id });
  return { door, gateway: await org.createGateway(), operator: await org.createUser('operator') };
}

async function requestUnlock(page: Page) {
  await page.getByRole('button', { name: 'Unlock door' }).click();
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
  await expect(page.getByText('Waiting for the gateway')).toBeVisible();
}

async function claimUnlocks(gateway: TestGateway) {
  return (await gateway.post('/gateway/unlock-commands/claim', { driver: 'api' })).items;
}

test("an unlock shows the gateway's outcome and raises no alarm", async ({ page, phone, org }) => {
  const { door, gateway, operator } = await createEntrance(org);
  await phone.signIn(operator, `/doors/${door.id}`);

  await requestUnlock(page);
  const [command] = await claimUnlocks(gateway);
  await gateway.put(`/gateway/unlock-commands/${command.id}/outcome`, { isUnlocked: true });
  await gateway.postEvent(door, { type: 'doorOpened' });

  await expect(page.getByText('The door was unlocked')).toBeVisible();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  expect((await operator.get('/alarms')).items).toEqual([]);
});

test('an unlock that no gateway collects expires', async ({ page, phone, org }) => {
  const { door, gateway, operator } = await createEntrance(org);
  await phone.signIn(operator, `/doors/${door.id}`);

  await requestUnlock(page);
  await phone.setTime('2027-03-01T10:10:00-06:00');

  await expect(page.getByText('The request expired')).toBeVisible();
  expect(await claimUnlocks(gateway)).toEqual([]);
});

test('an unlock cannot be queued offline', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  await phone.signIn(org.admin, `/doors/${door.id}`);
  await expect(page.getByRole('button', { name: 'Unlock door' })).toBeEnabled();

  await phone.goOffline();

  await expect(page.getByRole('button', { name: 'Unlock door' })).toBeDisabled();
});

test('a lockdown denies entry and shows to other operators until one lifts it', async ({
  page,
  phone,
  createPhone,
  org,
}) => {
  const { door, gateway, operator } = await createEntrance(org);
  const otherPhone = await createPhone();
  await otherPhone.signIn(operator, '/alarms');
  await phone.signIn(org.admin, '/lockdown');

  await page.getByRole('button', { name: 'Lock down site' }).click();
  await page.getByLabel('Reason').fill('Intruder in the car park');
  await page.getByRole('button', { name: 'Lock down now' }).click();

  const strip = otherPhone.page.getByRole('button', { name: /Lockdown at Riverside HQ.*Intruder/ });
  await strip.click();
  expect(await gateway.swipeCard(door, CARD_NUMBER)).toMatchObject({ result: 'deniedRestricted' });
  expect(await gateway.swipeCard(door, CARD_NUMBER, { direction: 'out' })).toMatchObject({
    result: 'granted',
  });

  await otherPhone.page.getByRole('button', { name: 'Lift lockdown' }).click();
  await otherPhone.page.getByRole('dialog').getByRole('button', { name: 'Lift lockdown' }).click();
  await expect(strip).toBeHidden();
  expect(await gateway.swipeCard(door, CARD_NUMBER)).toMatchObject({ result: 'granted' });
});

test('anti-passback is reset from the denied event', async ({ page, phone, org }) => {
  const { door, gateway, operator } = await createEntrance(org, { antiPassback: 'hard' });
  await gateway.swipeCard(door, CARD_NUMBER);
  await gateway.swipeCard(door, CARD_NUMBER);
  await phone.signIn(operator, `/doors/${door.id}`);

  await page.getByRole('button', { name: /Priya Nair.*Denied/ }).click();
  await page.getByRole('button', { name: 'Reset anti-passback' }).click();
  await page.getByRole('button', { name: 'Reset', exact: true }).click();

  await expect(page.getByText('Anti-passback reset')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await gateway.swipeCard(door, CARD_NUMBER)).toMatchObject({ result: 'granted' });
});

test('a sheet stays inside a window that shrinks below its height', async ({
  page,
  phone,
  org,
}) => {
  await org.createDoor();
  await phone.signIn(await org.createUser('operator'), '/lockdown');
  await page.getByRole('button', { name: 'Lock down site' }).click();
  const submitButton = page.getByRole('button', { name: 'Lock down now' });
  await submitButton.click({ trial: true });

  await page.setViewportSize({ width: 390, height: 280 });

  await expect(submitButton).toBeInViewport({ ratio: 1 });
});
