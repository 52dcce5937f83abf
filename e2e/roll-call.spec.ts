import type { Page } from '@playwright/test';

import { buildRoster } from '../dev/testing/build-roster';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';
import type { Phone } from './support/phone';

const CARD_NUMBERS = { 'Ada Osei': '1001', 'Ben Ito': '1002', 'Cy Lund': '1003', 'Di Roy': '1004' };

const getRow = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name} ·`) });

async function createOccupiedSite(org: TestOrganisation) {
  const door = await org.createDoor({ antiPassback: 'hard' });
  const group = await org.createAccessGroup([door]);
  const gateway = await org.createGateway();
  const people = [];
  for (const [fullName, cardNumber] of Object.entries(CARD_NUMBERS)) {
    people.push(await org.createPerson({ fullName, cardNumber, accessGroupId: group.id }));
    await gateway.swipeCard(door, cardNumber);
  }
  return { door, gateway, people };
}

async function waitForCachedRoster({ page }: Phone) {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/roster')),
  );
}

async function endRollCall(page: Page) {
  await page.getByText('End', { exact: true }).click();
  await page.getByRole('button', { name: 'End roll call' }).click();
  await expect(page.getByText('Roll call ended')).toBeVisible();
}

/** Returns the status of each name, for each roll call that has ended. */
async function listReports({ admin }: TestOrganisation) {
  const reports = [];
  for (const { id } of (await admin.get('/roll-calls?isRunning=false')).items) {
    const entries: { fullName: string; status: string }[] = (
      await admin.get(`/roll-calls/${id}/entries`)
    ).items;
    reports.push(Object.fromEntries(entries.map((entry) => [entry.fullName, entry.status])));
  }
  return reports;
}

test('a fire roll call on two phones, one offline, ends with one correct report', async ({
  page,
  phone,
  createPhone,
  org,
  server,
}) => {
  const { door, gateway, people } = await createOccupiedSite(org);
  const visitor = await org.admin.post('/visitors', {
    siteId: door.siteId,
    fullName: 'Vic Hale',
    hostPersonId: people[0].id,
    purpose: 'Audit',
    expectedAt: server.getTime(),
  });
  const { badgeCode } = await org.admin.post(`/visitors/${visitor.id}/check-in`, {
    idConfirmed: true,
  });
  const offlinePhone = await createPhone();
  const offlinePage = offlinePhone.page;
  await phone.signIn(await org.createUser('operator'));
  await offlinePhone.signIn(await org.createUser('operator'));
  await waitForCachedRoster(offlinePhone);

  await test.step('both operators start from the fire banner', async () => {
    await gateway.postEvent(door, { type: 'fire' });
    const startButton = { name: 'Acknowledge and start roll call' };
    await offlinePage.getByRole('button', startButton).waitFor();
    await offlinePhone.goOffline();
    await offlinePage.getByRole('button', startButton).click();
    await page.getByRole('button', startButton).click();
    await expect(offlinePage.getByText('5 missing')).toBeVisible();
  });

  await test.step('each accounts for different people', async () => {
    await getRow(page, 'Ada Osei').click();
    await gateway.swipeCard(door, CARD_NUMBERS['Cy Lund'], { direction: 'out' });
    await offlinePage.getByRole('button', { name: 'Scan', exact: true }).click();
    await offlinePhone.scanBarcode(`00${CARD_NUMBERS['Ben Ito']}`);
    await expect(offlinePage.getByText('Ben Ito is safe')).toBeVisible();
    await offlinePhone.scanBarcode(badgeCode);
    await expect(offlinePage.getByText('Vic Hale is safe')).toBeVisible();
    await expect(getRow(page, 'Cy Lund')).toHaveAccessibleName(/Swiped out/);
  });

  await test.step('the offline marks survive a restart and arrive after the end', async () => {
    await offlinePhone.open();
    await offlinePage.getByRole('button', { name: 'Fire roll call in progress' }).click();
    await expect(getRow(offlinePage, 'Ben Ito')).toBeChecked();
    await endRollCall(page);
    await page.getByRole('button', { name: 'View report' }).click();
    await offlinePhone.goOnline();
  });

  await expect(offlinePage.getByText('Roll call ended')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Safe: 3' })).toBeVisible();
  expect(await listReports(org)).toEqual([
    {
      'Ada Osei': 'safe',
      'Ben Ito': 'safe',
      'Cy Lund': 'left',
      'Di Roy': 'missing',
      'Vic Hale': 'safe',
    },
  ]);
});

test("operators see each other's marks and undos", async ({ page, phone, createPhone, org }) => {
  await createOccupiedSite(org);
  const otherPhone = await createPhone();
  await phone.signIn(org.admin, '/roll-calls');
  await otherPhone.signIn(await org.createUser('operator'));
  await page.getByRole('button', { name: 'Start a drill' }).click();
  await otherPhone.page.getByRole('button', { name: 'Drill in progress' }).click();

  await getRow(page, 'Ada Osei').click();
  await expect(getRow(otherPhone.page, 'Ada Osei')).toBeChecked();
  await getRow(otherPhone.page, 'Ada Osei').click();

  await expect(getRow(page, 'Ada Osei')).not.toBeChecked();
});

test('a roll call held wholly offline is stored, with its reset, on reconnecting', async ({
  page,
  phone,
  org,
}) => {
  const { door, gateway } = await createOccupiedSite(org);
  await phone.signIn(await org.createUser('operator'));
  await waitForCachedRoster(phone);
  await phone.goOffline();
  await phone.open();

  await page.getByRole('button', { name: 'Roll call' }).click();
  await page.getByRole('button', { name: 'Start roll call' }).click();
  await page.getByRole('searchbox').fill('roy');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await getRow(page, 'Di Roy').click();
  await endRollCall(page);
  await page.getByRole('button', { name: 'Reset anti-passback' }).click();
  await page.getByRole('button', { name: 'Reset', exact: true }).click();
  await phone.goOnline();

  await expect
    .poll(() => listReports(org))
    .toMatchObject([{ 'Ada Osei': 'missing', 'Di Roy': 'safe' }]);
  await expect
    .poll(() => gateway.swipeCard(door, CARD_NUMBERS['Di Roy']))
    .toMatchObject({ result: 'granted' });
});

test('a report is printed and exported', async ({ page, phone, org }) => {
  await createOccupiedSite(org);
  await phone.signIn(org.admin, '/roll-calls');
  await page.getByRole('button', { name: 'Start a drill' }).click();
  await endRollCall(page);
  await page.getByRole('button', { name: 'View report' }).click();

  await page.getByRole('button', { name: 'Print' }).click();
  await page.getByRole('button', { name: 'Export CSV' }).click();

  await expect
    .poll(() => phone.readDevice('printedDocuments'))
    .toMatchObject([{ html: expect.stringContaining('Ada Osei') }]);
  await expect
    .poll(() => phone.readDevice('sharedFiles'))
    .toMatchObject([{ name: 'roll-call-2027-03-01.csv' }]);
});

test('a roll call of 5,000 people opens from the cache and renders only a screenful', async ({
  page,
  phone,
  org,
  server,
}) => {
  const fullNames = Array.from({ length: 5_000 }, (_, index) => `Sample Name ${index + 1}`);
  await page.route('**/roster', (route) =>
    route.fulfill({ json: buildRoster(fullNames, server.getTime().getTime()) }),
  );
  await phone.signIn(await org.createUser('operator'));
  await waitForCachedRoster(phone);
  await page.unroute('**/roster');
  await phone.goOffline();
  await phone.open('/roll-calls');

  await page.getByRole('button', { name: 'Start roll call' }).click();
  await getRow(page, 'Sample Name 1').click();

  await expect(page.getByText('1 of 5,000 accounted for')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
  expect(await page.evaluate(() => JSON.stringify(localStorage).length)).toBeLessThan(1_000_000);
});
