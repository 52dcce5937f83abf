import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import { BulkRegistrationScreen } from '../BulkRegistrationScreen';

const CARD_HOLDER = { id: 'person-1', fullName: 'Priya Nair', employeeCode: 'E-1', active: true };

function buildApiWithCardHolder() {
  return new FakeApi().respond('get', '/people', ({ query }) => ({
    items: query?.hasCard === false ? [] : [CARD_HOLDER],
    nextCursor: null,
  }));
}

test('it says so when everyone has a card', async () => {
  await renderScreen(BulkRegistrationScreen, { api: buildApiWithCardHolder() });

  expect(await screen.findByText('Everyone has a card')).toBeOnTheScreen();
});

test('someone who has a card can still be selected', async () => {
  await renderScreen(BulkRegistrationScreen, { api: buildApiWithCardHolder() });

  fireEvent.press(await screen.findByText('Show everyone'));

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
});

test('an organisation without people is led to adding one', async () => {
  const api = new FakeApi().setRows('/people', []);
  const { navigations } = await renderScreen(BulkRegistrationScreen, { api });

  fireEvent.press(await screen.findByText('Add a person'));

  expect(navigations).toMatchObject([{ name: 'PersonEditor' }]);
});
