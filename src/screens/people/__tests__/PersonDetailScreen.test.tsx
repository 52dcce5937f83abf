import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Person } from '@/api/schema.gen';

import { PersonDetailScreen } from '../PersonDetailScreen';

const CREATED_AT = '2027-01-04T09:00:00-06:00';
const PERSON: Person = {
  id: 'person-1',
  siteId: 'site-1',
  siteName: 'Riverside HQ',
  employeeCode: 'E-1042',
  fullName: 'Priya Nair',
  active: true,
  startDate: '2027-01-04',
  version: 1,
  createdAt: CREATED_AT,
  credentials: [
    {
      id: 'card-1',
      personId: 'person-1',
      kind: 'card',
      value: '1001',
      status: 'active',
      issuedAt: CREATED_AT,
    },
  ],
};

function buildApi() {
  return new FakeApi()
    .setRows('/people', [PERSON])
    .setRows('/door-events', [])
    .respond('get', '/people/{id}/terminals', { items: [] });
}

function renderPerson(options = {}) {
  return renderScreen(PersonDetailScreen, {
    api: buildApi(),
    role: 'admin',
    params: { personId: PERSON.id },
    ...options,
  });
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

async function openCardSheet() {
  await pressText('Add');
  await pressText('Card');
}

test('an operator can only suspend a card', async () => {
  await renderPerson({ role: 'operator' });

  await pressText('Card 1001');

  expect(await screen.findByText('Suspend')).toBeOnTheScreen();
  expect(screen.queryByText('Revoke')).toBeNull();
});

test('a queued revocation says that the card still works', async () => {
  const { goOffline } = await renderPerson();
  await pressText('Card 1001');
  await pressText('Revoke');
  await goOffline();

  await pressText('Revoke card');

  expect(await screen.findByRole('button', { name: /Revoke queued/ })).toHaveTextContent(
    /The card still works/,
  );
});

test('a scanned barcode fills in the card number', async () => {
  const { device } = await renderPerson();
  await openCardSheet();
  fireEvent.press(await screen.findByRole('button', { name: 'Scan barcode' }));
  await screen.findByText(/Point the camera/);

  await act(async () => device.scanBarcode('00482177'));

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('00482177');
});

test('a denied camera leaves the card number to be typed', async () => {
  await renderPerson({ device: { deniedPermissions: ['camera'] } });
  await openCardSheet();

  fireEvent.press(await screen.findByRole('button', { name: 'Scan barcode' }));

  expect(await screen.findByText(/Type the number/)).toBeOnTheScreen();
});

test('a refused card number stays in the form with the reason', async () => {
  const message = 'This card number already belongs to Mei Kato.';
  const api = buildApi().refuse('post', '/people/{id}/credentials', {
    status: 422,
    message,
    fieldErrors: { value: message },
  });
  await renderPerson({ api });
  await openCardSheet();
  fireEvent.changeText(await screen.findByLabelText('Card number'), '2002');

  await pressText('Add card');

  expect((await screen.findAllByText(message))[0]).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('2002');
});
