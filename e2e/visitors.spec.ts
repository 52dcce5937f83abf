import { formatBadgeCode } from '@/lib/badge-code';

import { expect, test } from './support/fixtures';
import { inviteVisitor } from './support/visitors';

test("a host's offline invitation is sent on reconnect, in the site's time", async ({
  page,
  phone,
  org,
}) => {
  const host = await org.createUser('host');
  await phone.signIn(host, '/visitors');
  await page.getByRole('button', { name: 'Invite a visitor' }).click();
  await phone.goOffline();

  await page.getByLabel('Full name').fill('Lena Fischer');
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickDateTime('15:30');
  await page.getByRole('button', { name: 'Pre-register' }).click();
  await expect(page.getByText('Will be sent when you reconnect', { exact: true })).toBeVisible();
  await phone.goOnline();

  await expect(page.getByRole('button', { name: 'Share pass' })).toBeVisible();
  expect((await host.get('/visitors')).items).toMatchObject([
    { expectedAt: '2027-03-01T15:30:00-06:00' },
  ]);
});

test('a host shares the pass of the next visitor on Home', async ({ page, phone, org }) => {
  const host = await org.createUser('host');
  const visitor = await inviteVisitor(host);
  await phone.signIn(host);

  await page.getByRole('button', { name: /Lena Fischer/ }).click();
  await page.getByRole('button', { name: 'Share pass' }).click();

  await expect
    .poll(() => phone.readDevice('sharedFiles'))
    .toMatchObject([{ text: expect.stringContaining(formatBadgeCode(visitor.badgeCode)) }]);
});

test('a host edits a visit, cancels it and invites the visitor again', async ({
  page,
  phone,
  org,
}) => {
  const host = await org.createUser('host');
  await phone.signIn(host, `/visitors/${(await inviteVisitor(host)).id}`);

  await page.getByRole('button', { name: 'Edit visit' }).click();
  await page.getByLabel('Company').fill('Südlicht');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Cancel visit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel visit' }).click();
  await page.getByRole('button', { name: 'Invite again' }).click();
  await page.getByRole('button', { name: 'Pre-register' }).click();

  await expect(page.getByText('Not arrived yet')).toBeVisible();
  expect((await host.get('/visitors')).items).toMatchObject([
    { company: 'Südlicht', state: 'expected' },
    { company: 'Südlicht', state: 'cancelled' },
  ]);
});

test('a badge scanned offline is checked out on reconnect', async ({ page, phone, org }) => {
  const visitor = await inviteVisitor(await org.createUser('host'));
  await org.admin.post(`/visitors/${visitor.id}/check-in`, { idConfirmed: true });
  await phone.signIn(org.admin, '/check-out');
  await expect(page.getByText('Lena Fischer')).toBeVisible();
  await phone.goOffline();

  await phone.scanBarcode(visitor.badgeCode);
  await expect(page.getByText('Check-out queued')).toBeVisible();
  await phone.goOnline();

  await expect(page.getByText('No visitors on site')).toBeVisible();
});

test("an overdue visitor is checked out from Home's list of visitors on site", async ({
  page,
  phone,
  org,
  server,
}) => {
  const visitor = await inviteVisitor(await org.createUser('host'));
  await org.admin.post(`/visitors/${visitor.id}/check-in`, { idConfirmed: true });
  await server.setTime('2027-03-01T22:30:00-06:00');
  await phone.signIn(await org.createUser('operator'));

  await page.getByRole('button', { name: 'Visitors on site: 1' }).click();
  await page.getByRole('button', { name: /Lena Fischer.*Overdue/ }).click();
  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Check out' }).click();

  await expect(page.getByRole('button', { name: 'Invite again' })).toBeVisible();
});

test("an admin's retention period erases a past visitor's details", async ({
  page,
  phone,
  org,
}) => {
  const visitor = await inviteVisitor(await org.createUser('host'), { email: 'lena@example.org' });
  await org.admin.post(`/visitors/${visitor.id}/cancel`);
  await phone.signIn(org.admin, '/visitors?tab=history');

  await page.getByRole('button', { name: /Contact details and photos/ }).click();
  await page.getByText('After 1 day').click();
  await page.getByRole('button', { name: 'Start erasing' }).click();
  await expect(page.getByText('Erased 1 day after a visit')).toBeVisible();
  await phone.setTime('2027-03-03T10:00:00-06:00');
  await page.getByRole('button', { name: /Lena Fischer/ }).click();

  await expect(
    page.getByText('Contact details and photo were erased on 3 Mar 2027.'),
  ).toBeVisible();
  await expect(page.getByText('lena@example.org')).toBeHidden();
});

test.describe('in a window as short as the space above a keyboard', () => {
  test.use({ viewport: { width: 320, height: 380 } });

  test("a form sheet's submit button stays in view", async ({ page, phone, org }) => {
    await phone.signIn(org.admin, '/blocklist');

    await page.getByRole('button', { name: 'Add to blocklist' }).click();

    const submitButton = page.getByRole('button', { name: 'Block', exact: true });
    await expect(submitButton).toBeInViewport({ ratio: 1 });
  });

  test("a form sheet's focused input is above its submit button", async ({ page, phone, org }) => {
    await phone.signIn(org.admin, '/blocklist');
    await page.getByRole('button', { name: 'Add to blocklist' }).click();
    const submitButton = page.getByRole('button', { name: 'Block', exact: true });
    await page.getByLabel('Full name').fill('Victor Hale');

    await submitButton.click();

    await expect(page.getByLabel('Reason')).toBeFocused();
    await expect(async () => {
      const input = await page.getByLabel('Reason').boundingBox();
      const button = await submitButton.boundingBox();
      expect(input!.y + input!.height).toBeLessThan(button!.y);
    }).toPass({ timeout: 15_000 });
  });
});
