import { createOrganisation } from '../support/organisation';
import { test } from '../support/screenshot-fixtures';

const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr';

test.beforeEach(async ({ org }) => {
  for (const [index, fullName] of [
    'Ade Bello',
    'Chris Doyle',
    'Lena Fischer',
    LONG_NAME,
  ].entries()) {
    await org.createPerson({ fullName, employeeCode: `E-${1041 + index}` });
  }
  await org.createPerson({ fullName: 'Priya Nair', cardNumber: '52101' });
});

test('number range', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(org.admin, '/bulk-registration');
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByText('4 selected').waitFor();
  await captureScreen('registration-people');

  await page.getByRole('button', { name: 'Continue with 4 people' }).click();
  await page.getByLabel('First card number').fill('0052100');
  await captureScreen('registration-method');

  await page.getByRole('button', { name: 'Preview numbers' }).click();
  await page.getByText('1 number is already in use').waitFor();
  await captureScreen('registration-range-conflict');

  await page.getByRole('button', { name: 'Skip numbers in use' }).click();
  await page.getByText('Register 4 cards').waitFor();
  await captureScreen('registration-range');

  await page.getByText('Register 4 cards').click();
  await page.getByText('4 cards registered').waitFor();
  await captureScreen('registration-range-result');
});

test('at a reader', async ({ page, phone, org, captureScreen }) => {
  const door = await org.createDoor();
  const gateway = await org.createGateway();
  await phone.signIn(org.admin, '/bulk-registration');
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Continue with 4 people' }).click();
  await page.getByText('At a reader').click();
  await page.getByRole('button', { name: 'Reader', exact: true }).click();
  await page.getByRole('radio', { name: 'Main entrance' }).click();
  await captureScreen('registration-method-reader');

  await page.getByRole('button', { name: 'Start reading cards' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await gateway.swipeCard(door, '40417311');
  await page.getByText('3 of 4').waitFor();
  await captureScreen('registration-reader');

  await gateway.swipeCard(door, '40417348');
  await gateway.swipeCard(door, '52101');
  await page.getByText('already belongs to Priya Nair').waitFor();
  await captureScreen('registration-reader-refused');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Keep going').waitFor();
  await captureScreen('registration-reader-stop');

  await page.getByText('Keep going').click();
  await gateway.swipeCard(door, '40417385');
  await page.getByText('3 cards registered').waitFor();
  await captureScreen('registration-reader-result');
});

test('nobody to register', async ({ page, phone, server, captureScreen }) => {
  const emptyOrg = await createOrganisation(server);
  await emptyOrg.getSite();
  await phone.signIn(emptyOrg.admin, '/bulk-registration');
  await page.getByText('No people yet').waitFor();
  await captureScreen('registration-empty');
});
