import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import { PeopleScreen } from '../PeopleScreen';

const LEAVER = { id: 'person-1', fullName: 'Victor Hale', employeeCode: 'E-1', active: false };

test('a search without an active match can include inactive people', async () => {
  const api = new FakeApi().respond('get', '/people', ({ query }) => ({
    items: query?.search === 'hale' && !query.active ? [LEAVER] : [],
    nextCursor: null,
  }));
  await renderScreen(PeopleScreen, { api });
  fireEvent.changeText(screen.getByLabelText('Name, code or card'), 'hale');

  fireEvent.press(await screen.findByText('Search everyone'));

  expect(await screen.findByText('Victor Hale')).toBeOnTheScreen();
});

test("a link from an access group lists that group's people", async () => {
  const api = new FakeApi().setRows('/people', []);

  await renderScreen(PeopleScreen, { api, params: { accessGroupId: 'group-1' } });

  await screen.findByText('No matches');
  expect(api.listRequests('get', '/people')).toMatchObject([
    { query: { accessGroupId: 'group-1' } },
  ]);
});
