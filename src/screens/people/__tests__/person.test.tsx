import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Person } from '@/api/schema.gen';
import { allowEmailWrap } from '@/lib/allow-wrap';

import { PersonDetailScreen } from '../PersonDetailScreen';
import { PersonEditorScreen } from '../PersonEditorScreen';

const CREATED_AT = '2027-01-04T09:00:00-06:00';
const PERSON: Person = {
  id: 'person-1',
  orgId: 'org-1',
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
  await fireEventAsync.press(await screen.findByText(text));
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

test('an e-mail address says so when the phone has no mail app', async () => {
  const api = buildApi().setRows('/people', [{ ...PERSON, email: 'priya@example.com' }]);
  const openUrl = jest.fn().mockRejectedValue(new Error('Unable to open URL'));
  await renderPerson({ api, services: { system: { openUrl } } });

  await pressText(allowEmailWrap('priya@example.com'));

  expect(openUrl).toHaveBeenCalledWith('mailto:priya@example.com');
  expect(await screen.findByText('This device has no e-mail app.')).toBeOnTheScreen();
});

describe('the editor', () => {
  const renderEditor = (api) =>
    renderScreen(PersonEditorScreen, { api, params: { personId: PERSON.id } });

  test('saves on the version that arrived before the first edit', async () => {
    const { api, refetchQueries } = await renderEditor(buildApi());
    await screen.findByLabelText('Full name');
    api.setRows('/people', [{ ...PERSON, employeeCode: 'E-2', version: 2 }]);
    await refetchQueries();
    await fireEventAsync.changeText(screen.getByLabelText('Full name'), 'Priya Shah');

    await pressText('Save changes');

    await screen.findByText('Person saved');
    expect(api.listRequests('put', '/people/{id}')).toMatchObject([
      { body: { fullName: 'Priya Shah', employeeCode: 'E-2', version: 2 } },
    ]);
  });

  test('finds a shift by its name', async () => {
    const hours = { start: '09:00', end: '17:00', weekOff: [] };
    const shifts = ['Office', 'Warehouse'].map((name) => ({ ...hours, id: name, name }));
    await renderEditor(buildApi().setRows('/shifts', shifts));
    await pressText('Choose a shift');
    await screen.findByText('Office');

    await fireEventAsync.changeText(screen.getByLabelText('Search shifts'), 'ware');

    await waitFor(() => expect(screen.queryByText('Office')).not.toBeOnTheScreen());
    expect(screen.getByText('Warehouse')).toBeOnTheScreen();
  });
});

test('a person without a sign-in can be invited', async () => {
  const { navigations } = await renderPerson({ role: 'admin' });

  fireEvent.press(await screen.findByText('Invite to Lintel'));

  expect(navigations).toMatchObject([{ name: 'UserEditor', params: { personId: PERSON.id } }]);
});

test('a person without an access group gets one from their page', async () => {
  const group = { id: 'group-1', name: 'Office staff', doorIds: [], windows: [] };
  const { api } = await renderPerson({ api: buildApi().setRows('/access-groups', [group]) });
  await pressText('Choose');

  await pressText('Office staff');

  await screen.findByText('Added to Office staff');
  expect(api.listRequests('put', '/people/{id}')).toMatchObject([
    { body: { accessGroupId: 'group-1', fullName: 'Priya Nair', version: 1 } },
  ]);
});
