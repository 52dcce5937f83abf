import { chooseFile } from '../support/choose-file';
import { test } from '../support/screenshot-fixtures';

const GIVEN_NAMES = ['Olivia', 'Mateo', 'Ananya', 'Wei', 'Amara', 'Layla', 'Marek', 'Freja'];
const FAMILY_NAMES = ['Bennett', 'Núñez', 'Iyer', 'Zhang', 'Eze', 'Khalil', 'Novak'];
const STAFF_FILE = [
  'Staff no.,First name,Surname,Location,Badge #,Department,PIN',
  ...Array.from({ length: 245 }, (_, index) =>
    [
      `E-${2001 + index}`,
      GIVEN_NAMES[index % GIVEN_NAMES.length],
      FAMILY_NAMES[index % FAMILY_NAMES.length],
      `Riverside HQ,00${52000 + index},Operations,4821`,
    ].join(','),
  ),
  'E-2008,Noor,Haddad,Riverside HQ,,Finance,',
  'E-2301,Chris,Doyle,Rivreside HQ,,Finance,',
  'E-2302,Maria de los Ángeles,Featherstonehaugh-Wolfeschlegelstein Jr,Riverside HQ,1.23457E+13,,',
];

test('past imports', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/imports');
  await page.getByText('fingerprints.csv').waitFor();
  await captureScreen('imports');

  await page.getByText('fingerprints.csv').click();
  await page.getByRole('heading', { name: '24 credentials imported' }).waitFor();
  await captureScreen('import-detail');
});

test('no imports', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(org.admin, '/imports');
  await page.getByText('No imports yet').waitFor();
  await captureScreen('imports-empty');

  await page.getByRole('button', { name: 'Templates' }).click();
  await page.getByText('People template').waitFor();
  await captureScreen('imports-templates');
});

test('import wizard', async ({ page, phone, org, captureScreen }) => {
  await org.getSite();
  await phone.signIn(org.admin, '/import-wizard/people');
  await page.getByText('Start with a CSV file').waitFor();
  await captureScreen('import-file');

  await chooseFile(page, STAFF_FILE, { name: 'staff-january.csv' });
  await page.getByText('Match the columns').waitFor();
  await captureScreen('import-mapping');

  await page.getByRole('button', { name: 'Card number' }).click();
  await page.getByRole('radio', { name: 'Department' }).waitFor();
  await captureScreen('import-column-picker');

  await page.getByRole('radio', { name: 'Badge #' }).click();
  await page.getByText('Change the encoding if accents').scrollIntoViewIfNeeded();
  await captureScreen('import-mapping-end');
});

test('import preview', async ({ page, phone, org, captureScreen }) => {
  await org.getSite();
  await phone.signIn(org.admin, '/import-wizard/people');
  await chooseFile(page, STAFF_FILE, { name: 'staff-january.csv' });
  await page.getByRole('button', { name: 'Check rows' }).click();
  await page.getByText('Noor Haddad').waitFor();
  await captureScreen('import-preview');

  await page.getByText('Chris Doyle').click();
  await page.getByText('Skip this row').waitFor();
  await captureScreen('import-row');

  await page.getByText('Skip this row').click();
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('checkbox', { name: 'Include row 3', exact: true }).click();
  await captureScreen('import-preview-all');

  await page.route('**/commit', async (route) => {
    await captureScreen('import-committing');
    await route.continue();
  });
  await page.getByRole('button', { name: 'Import 244 people' }).click();
  await page.getByText('244 people imported').waitFor();
  await captureScreen('import-result');
});

test('unusable files', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(org.admin, '/import-wizard/credentials');
  await chooseFile(page, ['PK\x03\x04'], { name: 'cards.xlsx' });
  await page.getByText('This is a workbook').waitFor();
  await captureScreen('import-file-error');

  await chooseFile(page, ['Matricule;Catégorie;Numéro', '007;card;42'], { encoding: 'latin1' });
  await page.getByText("This file isn't UTF-8 text.").waitFor();
  await captureScreen('import-encoding');

  await page.getByRole('button', { name: 'Choose the encoding' }).click();
  await page.getByRole('radio', { name: 'Western (Windows)' }).click();
  await page.getByRole('button', { name: 'Check rows' }).click();
  await page.getByText('Choose a column for').waitFor();
  await captureScreen('import-mapping-errors');

  await page.getByRole('button', { name: 'Back' }).click();
  await phone.goOffline();
  await page.getByText('Reconnect to continue').waitFor();
  await captureScreen('import-offline');
});
