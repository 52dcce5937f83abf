import { expect, test } from './support/fixtures';

test('an alarm is acknowledged and resolved, and keeps both notes', async ({
  page,
  phone,
  org,
}) => {
  const gateway = await org.createGateway();
  await gateway.postEvent(await org.createDoor({ heldOpenSec: 600 }), { type: 'doorOpened' });
  await phone.signIn(org.admin);
  const sheet = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Open alarms: 1' }).click();
  await page.getByRole('button', { name: 'Door forced' }).click();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await sheet.getByRole('textbox').fill('Walking over now');
  await sheet.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(sheet).toBeHidden();
  await page.getByRole('button', { name: 'Resolve' }).click();
  await sheet.getByRole('textbox').fill('Latch repaired');
  await sheet.getByRole('button', { name: 'Resolve' }).click();

  await expect(page.getByText('“Walking over now”')).toBeVisible();
  await expect(page.getByText('“Latch repaired”')).toBeVisible();
});

test('a fire at another site covers an open sheet until a colleague acknowledges it', async ({
  page,
  phone,
  org,
}) => {
  await org.getSite();
  const secondSite = await org.createSite();
  const door = await org.createDoor({ siteId: secondSite.id });
  const gateway = await org.createGateway({ siteId: secondSite.id });
  await phone.signIn(org.admin, '/alarms');
  await page.getByRole('button', { name: 'Filter alarms' }).click();
  const banner = page.getByRole('alertdialog', { name: 'Fire alarm' });

  await gateway.postEvent(door, { type: 'fire' });

  await expect(banner).toContainText('Westgate Depot');
  await banner.getByRole('button', { name: 'Acknowledge', exact: true }).click({ trial: true });
  const { items } = await org.admin.get('/alarms');
  await org.admin.post(`/alarms/${items[0].id}/ack`, {});
  await expect(banner).toBeHidden();
});

test('polling delivers a fire when the live socket is blocked', async ({ page, phone, org }) => {
  const door = await org.createDoor();
  const gateway = await org.createGateway();
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await phone.signIn(org.admin, '/alarms');
  await expect(page.getByText('All quiet')).toBeVisible();

  await gateway.postEvent(door, { type: 'fire' });

  await expect(page.getByRole('alertdialog', { name: 'Fire alarm' })).toBeVisible();
});
