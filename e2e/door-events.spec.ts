import { expect, test } from './support/fixtures';

test('each filter narrows the door events', async ({ page, phone, org }) => {
  const entrance = await org.createDoor();
  const serverRoom = await org.createDoor({ name: 'Server room' });
  const group = await org.createAccessGroup([entrance]);
  await org.createPerson({ accessGroupId: group.id, cardNumber: '1001' });
  const gateway = await org.createGateway();
  await gateway.swipeCard(entrance, '1001', { at: '2027-02-28T23:30:00-06:00' });
  await gateway.swipeCard(entrance, '1001', { direction: 'out' });
  await gateway.swipeCard(entrance, '9999');
  await gateway.swipeCard(serverRoom, '1001');
  await phone.signIn(org.admin, '/door-events');
  const rows = page.getByRole('button', { name: /(Granted|Denied) \d\d:\d\d/ });

  async function chooseFilter(filterName: string, optionName: string) {
    await page.getByRole('button', { name: filterName, exact: true }).click();
    await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await expect(rows).toHaveCount(4);
  await chooseFilter('Door', 'Main entrance');
  await expect(rows).toHaveCount(3);
  await chooseFilter('Person', 'Priya Nair');
  await expect(rows).toHaveCount(2);
  await chooseFilter('Dates', 'Today');
  await expect(rows).toHaveCount(1);
  await chooseFilter('Result', 'All denials');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('an unknown card is assigned from its event, and then opens the door', async ({
  page,
  phone,
  org,
}) => {
  const door = await org.createDoor();
  await org.createPerson({ accessGroupId: (await org.createAccessGroup([door])).id });
  const gateway = await org.createGateway();
  await gateway.swipeCard(door, '9999');
  await phone.signIn(org.admin, '/door-events');

  await page.getByRole('button', { name: 'Unknown card' }).click();
  await page.getByRole('button', { name: 'Assign to a person' }).click();
  await page.getByRole('radio', { name: 'Priya Nair' }).click();

  await expect(page.getByText('Card assigned to Priya Nair')).toBeVisible();
  expect(await gateway.swipeCard(door, '9999')).toMatchObject({ result: 'granted' });
});

test('a late swipe reaches Home live, and its figures open their lists', async ({
  page,
  phone,
  org,
}) => {
  const door = await org.createDoor();
  const group = await org.createAccessGroup([door]);
  const shift = await org.createShift();
  await org.createPerson({ accessGroupId: group.id, shiftId: shift.id, cardNumber: '1001' });
  const gateway = await org.createGateway();
  await phone.signIn(org.admin);
  await expect(page.getByRole('button', { name: 'People on site: 0 of 1' })).toBeVisible();

  await gateway.swipeCard(door, '1001');

  await page.getByRole('button', { name: 'People on site: 1 of 1' }).click();
  await expect(page.getByText('1 inside · Riverside HQ')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Late today: 1' }).click();
  await expect(page.getByText('1 today · Riverside HQ')).toBeVisible();
});

test("the link to an event's deleted door leads back to the events", async ({
  page,
  phone,
  org,
}) => {
  const door = await org.createDoor();
  const gateway = await org.createGateway();
  await gateway.swipeCard(door, '9999');
  await org.admin.delete(`/doors/${door.id}`);
  await phone.signIn(org.admin, '/door-events');

  await page.getByRole('button', { name: 'Unknown card' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Main entrance' }).click();

  await expect(page.getByText('It may have been deleted')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('heading', { name: 'Door events' })).toBeVisible();
});
