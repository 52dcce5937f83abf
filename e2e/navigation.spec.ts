import { expect, test } from './support/fixtures';

test('Back from a deep link returns to the tabs', async ({ page, phone, org }) => {
  await phone.signIn(org.admin, '/pending-actions');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test("a link to another role's screen opens Home", async ({ page, phone, org }) => {
  await phone.signIn(await org.createUser('hr'), '/alarms');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Alarms' })).toBeHidden();
});

test('the selected site survives a restart', async ({ page, phone, org }) => {
  await org.getSite();
  await org.createSite({ name: 'Westgate Depot' });
  await phone.signIn(org.admin);
  await page.getByRole('button', { name: 'Riverside HQ, change site' }).click();
  await page.getByRole('radio', { name: 'Westgate Depot' }).click();

  await phone.open();

  await expect(page.getByRole('button', { name: 'Westgate Depot, change site' })).toBeVisible();
});

test("a new site appears on the user's other phone", async ({ createPhone, org }) => {
  const otherPhone = await createPhone();
  await otherPhone.signIn(org.admin, '/more');
  await otherPhone.page.getByText('No site yet').waitFor();

  await org.createSite({ name: 'Westgate Depot' });

  await expect(otherPhone.page.getByText('Westgate Depot')).toBeVisible();
});

for (const width of [320, 360, 390]) {
  test(`the Attendance tab label fits at ${width} points with 200% text`, async ({
    page,
    phone,
    org,
  }) => {
    await page.setViewportSize({ width, height: 700 });
    await phone.signIn(await org.createUser('hr'));
    const label = page.getByRole('tab', { name: 'Attendance' }).getByText('Attendance');

    await page.evaluate(() => window.setFontScale(2));

    await expect
      .poll(() => label.evaluate((element) => element.scrollWidth - element.clientWidth))
      .toBe(0);
  });
}
