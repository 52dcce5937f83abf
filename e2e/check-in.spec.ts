import { randomUUID } from 'node:crypto';

import { encodeCode128C } from '@/lib/code128';

import { pressButton } from './support/actions';
import { decodeBarcodes } from './support/barcodes';
import { expect, test } from './support/fixtures';
import { inlineEmailImages, waitForEmail } from './support/sent-messages';
import { inviteVisitor } from './support/visitors';

test('scan to badge takes at most four taps, with a photo', async ({ page, phone, org }) => {
  const SYSTEM_CAMERA_TAP_COUNT = 2;
  const visitor = await inviteVisitor(await org.createUser('host'));
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  await phone.signIn(org.admin, '/check-in');

  await phone.scanBarcode(visitor.badgeCode);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'ID matches, check in');

  await expect(page.getByTestId('visitor-badge').locator('img')).toBeVisible();
  expect(tapCount + SYSTEM_CAMERA_TAP_COUNT).toBe(4);
});

test.describe('on a phone screen', () => {
  test.use({ deviceScaleFactor: 2 });

  test('ZXing reads the on-screen, printed and e-mailed barcodes, where markup stays text', async ({
    page,
    phone,
    org,
    server,
  }) => {
    const email = `${randomUUID()}@example.org`;
    const visitor = await inviteVisitor(await org.createUser('host'), {
      fullName: '<u>Lena</u>\nFischer',
      email,
    });
    await phone.signIn(org.admin, `/check-in?visitorId=${visitor.id}`);
    await pressButton(page, 'Take photo');
    await pressButton(page, 'ID matches, check in');
    await pressButton(page, 'Print badge');
    await expect.poll(() => phone.readDevice('printedDocuments')).toHaveLength(1);
    const [printedBadge] = await phone.readDevice('printedDocuments');

    await expect(page.getByTestId('visitor-badge')).toContainText('<u>Lena</u> Fischer');
    expect(await decodeBarcodes(await page.screenshot())).toEqual([visitor.badgeCode]);

    const viewer = await page.context().newPage();
    for (const html of [printedBadge!.html, inlineEmailImages(await waitForEmail(server, email))]) {
      await viewer.setContent(html);
      await expect(viewer.getByText('<u>Lena</u> Fischer')).toBeVisible();
      expect(await decodeBarcodes(await viewer.screenshot())).toEqual([visitor.badgeCode]);
    }
  });
});

test('ZXing reads every data and checksum symbol of the generator', async ({ page }) => {
  // These have the checksums 2 to 101, and the three after them have 102, 0 and 1.
  const codes = Array.from({ length: 100 }, (_, pair) => `${String(pair).padStart(2, '0')}00`);
  codes.push('0050', '0150', '0051');

  const images = await page.evaluate(
    (drawings) =>
      drawings.map(({ moduleCount, path }) => {
        const canvas = Object.assign(document.createElement('canvas'), {
          width: moduleCount * 2,
          height: 24,
        });
        const context = canvas.getContext('2d', { willReadFrequently: true })!;
        context.scale(2, canvas.height);
        context.fillStyle = 'white';
        context.fillRect(0, 0, moduleCount, 1);
        context.fillStyle = 'black';
        context.fill(new Path2D(path));
        return canvas.toDataURL().replace(/^.*,/, '');
      }),
    codes.map(encodeCode128C),
  );

  const decodedCodes = await Promise.all(
    images.map((image) => decodeBarcodes(Buffer.from(image, 'base64'))),
  );
  expect(decodedCodes.flat()).toEqual(codes);
});

test('a partial match continues with a note, which the timeline keeps', async ({
  page,
  phone,
  org,
}) => {
  const visitor = await inviteVisitor(await org.createUser('host'));
  await org.admin.post('/block-entries', {
    fullName: 'Lena Fischer',
    phone: '+13125550142',
    reason: 'Theft',
  });
  await phone.signIn(org.admin, `/visitors/${visitor.id}`);

  await pressButton(page, /^Check in$/);
  await pressButton(page, 'Continue with a note');
  await page.getByLabel('Note', { exact: true }).fill('Another date of birth');
  await pressButton(page, /^Continue$/);
  await pressButton(page, 'Skip photo');
  await pressButton(page, 'ID matches, check in');
  await expect(page.getByText('Lena is checked in')).toBeVisible();

  await phone.open(`/visitors/${visitor.id}`);
  await expect(page.getByText('“Another date of birth”')).toBeVisible();
});

test('with the camera denied, a hand scanner checks a visitor in without a photo', async ({
  page,
  phone,
  org,
}) => {
  const visitor = await inviteVisitor(await org.createUser('host'));
  await phone.configureDevice({ deniedPermissions: ['camera'] });
  await phone.signIn(org.admin, '/check-in');
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await page.keyboard.type(`${visitor.badgeCode}\n`);
  await pressButton(page, 'ID matches, check in');

  await expect(page.getByText('Lena is checked in')).toBeVisible();
});

test("the phone's location tags the site of a check-in", async ({ page, phone, org }) => {
  const visitor = await inviteVisitor(await org.createUser('host'));
  const depot = await org.createSite();
  await phone.configureDevice({ position: { lat: depot.lat, lng: depot.lng } });
  await phone.signIn(org.admin, '/check-in');

  await page.getByRole('searchbox').fill(visitor.badgeCode);
  await pressButton(page, 'Skip photo');
  await pressButton(page, 'ID matches, check in');

  await expect(page.getByText('Lena is checked in')).toBeVisible();
  expect(await org.admin.get(`/visitors/${visitor.id}`)).toMatchObject({ siteId: depot.id });
});

test('with location denied, the operator picks the site', async ({ page, phone, org }) => {
  const visitor = await inviteVisitor(await org.createUser('host'));
  const depot = await org.createSite();
  await phone.configureDevice({ deniedPermissions: ['camera', 'location'] });
  await phone.signIn(org.admin, `/check-in?visitorId=${visitor.id}`);

  await expect(page.getByText('Confirm their ID')).toBeVisible();
  await pressButton(page, 'Riverside HQ');
  await page.getByRole('dialog').getByText(depot.name).click();
  await pressButton(page, 'ID matches, check in');

  await expect(page.getByText('Lena is checked in')).toBeVisible();
  expect(await org.admin.get(`/visitors/${visitor.id}`)).toMatchObject({ siteId: depot.id });
});

test('a walk-in goes from an empty search to a badge', async ({ page, phone, org }) => {
  await org.createPerson();
  await phone.signIn(await org.createUser('operator'), '/check-in');

  await page.getByRole('searchbox').fill('Omar Haddad');
  await expect(page.getByText('Nobody by that name is expected')).toBeVisible();
  await pressButton(page, 'Register a walk-in');
  await pressButton(page, /^Host/);
  await page.getByRole('dialog').getByText('Priya Nair').click();
  await pressButton(page, 'Continue to check-in');
  await pressButton(page, 'Skip photo');
  await pressButton(page, 'ID matches, check in');

  await expect(page.getByText('Omar is checked in')).toBeVisible();
  await expect(page.getByText('No message has reached Priya Nair.')).toBeVisible();
});
