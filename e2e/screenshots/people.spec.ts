import type { ApiCaller } from '../support/api-caller';
import { expect, test } from '../support/screenshot-fixtures';

const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr';

async function findId(caller: ApiCaller, path: string, search: string): Promise<string> {
  const { items } = await caller.get(`${path}?search=${encodeURIComponent(search)}`);
  return items[0].id;
}

test('people', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/people');
  await page.getByText('Ade Bello').waitFor();
  await captureScreen('people');

  await page.getByRole('button', { name: 'Bulk actions' }).click();
  await page.getByRole('heading', { name: 'Bulk actions' }).click();
  await captureScreen('people-bulk-actions');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No matches').waitFor();
  await captureScreen('people-no-matches');

  await page.getByRole('searchbox').fill('');
  await phone.goOffline();
  await page.getByText('Ade Bello').waitFor();
  await captureScreen('people-offline');
});

test('no people', async ({ page, phone, org, captureScreen }) => {
  await org.getSite();
  await phone.signIn(org.admin, '/people');
  await page.getByText('No people yet').waitFor();
  await captureScreen('people-empty');

  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByLabel('Full name').waitFor();
  await page.getByRole('button', { name: 'Add person' }).click();
  await page.getByText('Enter their full name.').waitFor();
  await captureScreen('person-editor-errors');
});

test('person', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(
    logins.admin,
    `/people/${await findId(logins.admin, '/people', 'Priya Nair')}`,
  );
  await page.getByText('Granted').first().waitFor();
  await captureScreen('person-detail');

  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByText('Deactivate this person?').waitFor();
  await captureScreen('person-deactivate');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Edit person' }).click();
  await page.getByLabel('Full name').waitFor();
  await captureScreen('person-editor');
});

test('person for HR', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.hr, `/people/${await findId(logins.hr, '/people', 'Mei Kato')}`);
  await page.getByText('Granted').first().waitFor();
  await captureScreen('person-detail-hr');
});

test('enrolment', async ({ page, phone, org, captureScreen }) => {
  const person = await org.createPerson({ fullName: LONG_NAME });
  await phone.signIn(org.admin, `/people/${person.id}`);
  await page.getByText('No swipes').waitFor();
  await captureScreen('person-detail-new');

  await page.getByRole('button', { name: 'Add a credential' }).click();
  await page.getByRole('heading', { name: 'Add a credential' }).waitFor();
  await captureScreen('credential-kinds');

  await page.getByRole('dialog').getByText('Card', { exact: true }).click();
  await page.getByLabel('Card number').waitFor();
  await captureScreen('credential-card');

  await page.getByRole('button', { name: 'Scan barcode' }).click();
  await page.getByText('Point the camera').waitFor();
  await captureScreen('credential-scan');

  await phone.scanBarcode('00482177');
  await page.getByRole('button', { name: 'Add card' }).click();
  await page.getByRole('button', { name: /^Add\b(?! a| card)/ }).click();
  await page.getByRole('dialog').getByText('PIN', { exact: true }).click();
  await page.getByRole('button', { name: 'Generate PIN' }).click();
  await page.getByText('New PIN').waitFor();
  await captureScreen('credential-pin');
});

test('camera denied', async ({ page, phone, org, captureScreen }) => {
  const person = await org.createPerson();
  await phone.configureDevice({ deniedPermissions: ['camera'] });
  await phone.signIn(org.admin, `/people/${person.id}`);
  await page.getByRole('button', { name: 'Add a credential' }).click();
  await page.getByRole('dialog').getByText('Card', { exact: true }).click();
  await page.getByRole('button', { name: 'Scan barcode' }).click();
  await page.getByText('The camera is off').click();
  await captureScreen('credential-camera-denied');
});

test('a queued edit that is refused', async ({ page, phone, org, captureScreen }) => {
  await org.createPerson({ fullName: LONG_NAME, employeeCode: 'E-1' });
  await org.createPerson({ fullName: 'Mei Kato', cardNumber: '1001' });
  await phone.signIn(org.admin, '/people');
  await page.getByText('Mei Kato').click();
  await page.getByRole('button', { name: 'Edit person' }).click();
  await page.getByLabel('Employee code').fill('E-1');
  await phone.goOffline();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText('Will be sent when you reconnect', { exact: true }).waitFor();
  await phone.open('/people');
  await page.getByText('Queued', { exact: true }).waitFor();
  await captureScreen('people-queued');

  await page.getByText('Mei Kato').click();
  await phone.goOnline();
  await page.getByText('already belongs to').first().waitFor();
  await captureScreen('person-detail-refused');
});

test('queued revocation', async ({ page, phone, org, captureScreen }) => {
  await org.createDoor({
    name: 'Face terminal',
    driver: 'zktecoAdms',
    readerId: 'CQZ7231260012',
    deviceAddress: '127.0.0.1',
  });
  const person = await org.createPerson({ cardNumber: '00482177' });
  await phone.signIn(org.admin, `/people/${person.id}`);
  await page.getByRole('button', { name: 'Card 00482177' }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByText('Face terminal').waitFor();
  await captureScreen('credential-revoke');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Revoke card' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('Revoke queued').scrollIntoViewIfNeeded();
  await captureScreen('credential-revoke-queued');
});

test('access check', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(
    logins.operator,
    `/access-check?doorId=${await findId(logins.admin, '/doors', 'Second floor')}`,
  );
  await page.getByText('Second floor').waitFor();
  await captureScreen('access-check-empty');

  await page.getByRole('button', { name: 'Person', exact: true }).click();
  await page.getByRole('radio', { name: 'Ade Bello' }).waitFor();
  await captureScreen('person-picker');

  await page.getByRole('radio', { name: 'Ade Bello' }).click();
  await page.getByText('Yes, it opens').click();
  await captureScreen('access-check-granted');

  await page.getByRole('button', { name: 'Time', exact: true }).click();
  await phone.pickDateTime('23:30');
  await page.getByText('No, it stays locked').click();
  await captureScreen('access-check-denied');
});

test('audit log', async ({ page, phone, org, captureScreen }) => {
  const door = await org.createDoor();
  const group = await org.createAccessGroup([door]);
  const person = await org.createPerson({ cardNumber: '00482177' });
  await org.createPerson({ fullName: LONG_NAME });
  await org.admin.put(`/people/${person.id}`, { ...person, accessGroupId: group.id });
  await org.admin.put(`/doors/${door.id}`, { ...door, antiPassback: 'hard', heldOpenSec: 45 });
  await org.admin.post(`/people/${person.id}/deactivate`);
  await phone.signIn(org.admin, '/audit-log');
  await page.getByText('Door updated').waitFor();
  await captureScreen('audit-log');

  await page.getByText('Door updated').click();
  await page.getByText('What changed').waitFor();
  await captureScreen('audit-entry');

  await phone.open(`/audit-log?entityId=${org.admin.id}&entityName=Alex Morgan`);
  await page.getByText('No changes yet').waitFor();
  await captureScreen('audit-log-empty');

  await page.getByRole('button', { name: /^Kind/ }).click();
  await page.getByRole('radio', { name: 'Door' }).click();
  await page.getByText('No matches').click();
  await captureScreen('audit-log-no-matches');
});

test('selecting people', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/assign-shift');
  await page.getByRole('button', { name: 'People', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'Ade Bello' }).click();
  await captureScreen('people-selector');
});
