import { chooseFile } from './support/choose-file';
import { expect, test } from './support/fixtures';

const HEADER = 'employeeCode,fullName,siteName';

function buildRows(rowCount: number) {
  return Array.from(
    { length: rowCount },
    (_, index) => `E-${index + 1},Person ${index + 1},Riverside HQ`,
  );
}

test('a Windows file with unknown headers is mapped by hand', async ({ page, phone, org }) => {
  await org.getSite();
  await phone.signIn(org.admin);
  await page.getByRole('button', { name: 'Import people from a file' }).click();
  await chooseFile(page, ['Nummer;Vorname;Nachname;Standort', '007;Zoë;Müller;riverside hq'], {
    encoding: 'latin1',
  });

  await expect(page.getByText("This file isn't UTF-8 text.")).toBeVisible();
  await page.getByRole('button', { name: 'Choose the encoding' }).click();
  await page.getByRole('radio', { name: 'Western (Windows)' }).click();
  await page.getByRole('switch', { name: 'Name is in two columns' }).click();
  const columnsByField = {
    'Employee code': 'Nummer',
    'First name': 'Vorname',
    'Last name': 'Nachname',
    'Site name': 'Standort',
  };
  for (const [field, column] of Object.entries(columnsByField)) {
    await page.getByRole('button', { name: field }).click();
    await page.getByRole('dialog', { name: field }).getByRole('radio', { name: column }).click();
  }
  await page.getByRole('button', { name: 'Check rows' }).click();
  await page.getByRole('button', { name: 'Import 1 person' }).click();

  await expect(page.getByText('1 person imported')).toBeVisible();
  expect((await org.admin.get('/people')).items).toMatchObject([
    { employeeCode: '007', fullName: 'Zoë Müller' },
  ]);
});

test('a credentials import stays in the history with its errors', async ({ page, phone, org }) => {
  await org.createPerson({ employeeCode: '007' });
  await phone.signIn(org.admin, '/imports');
  await page.getByRole('button', { name: 'Import credentials' }).click();
  await chooseFile(page, ['employeeCode,kind,value', '007,card,00042', '007,pin,482913']);
  await page.getByRole('button', { name: 'Check rows' }).click();
  await page.getByRole('button', { name: 'Import 1 credential' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'staff.csv' }).click();

  await expect(page.getByRole('heading', { name: '1 credential imported' })).toBeVisible();
  await expect(page.getByText('Lintel generates PINs')).toBeVisible();
});

test('a preview of 5,000 rows renders only those in view', async ({ page, phone, org }) => {
  await org.getSite();
  await phone.signIn(org.admin, '/import-wizard/people');
  await chooseFile(page, [HEADER, ...buildRows(5000)]);
  await page.getByRole('button', { name: 'Check rows' }).click();

  await page.getByRole('checkbox', { name: 'Include row 2', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Import 4,999 people' })).toBeEnabled();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});

test('Back returns to the previous step', async ({ page, phone, org }) => {
  await org.getSite();
  await phone.signIn(org.admin, '/import-wizard/people');
  await chooseFile(page, [HEADER, ...buildRows(1)]);
  await page.getByRole('button', { name: 'Check rows' }).click();
  await page.getByText('Check before importing').waitFor();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Match the columns')).toBeVisible();
});

test('imported people without an access group are put in one together', async ({
  page,
  phone,
  org,
}) => {
  const officeGroup = await org.createAccessGroup([], { name: 'Office' });
  const labGroup = await org.createAccessGroup([], { name: 'Lab' });
  await org.createPerson({ fullName: 'Priya Nair', accessGroupId: officeGroup.id });
  await phone.signIn(org.admin, '/import-wizard/people');
  await chooseFile(page, [
    'employeeCode,fullName,siteName',
    '1,Ade Bello,Riverside HQ',
    '2,Mei Kato,Riverside HQ',
  ]);
  await page.getByRole('button', { name: 'Check rows' }).click();
  await page.getByRole('button', { name: 'Import 2 people' }).click();

  await page.getByRole('button', { name: 'Assign an access group' }).click();
  await page.getByRole('button', { name: 'People', exact: true }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByText('2 selected').waitFor();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await page.getByText('Choose an access group').click();
  await page.getByRole('radio', { name: 'Lab' }).click();
  await page.getByRole('button', { name: 'Save assignment' }).click();

  await page.getByText('Group assigned to 2 people').waitFor();
  expect((await org.admin.get(`/people?accessGroupId=${labGroup.id}`)).items).toMatchObject([
    { fullName: 'Ade Bello' },
    { fullName: 'Mei Kato' },
  ]);
});
