import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

import { PeopleOnSiteScreen } from '../PeopleOnSiteScreen';

const LAST_ENTRY = { lastDoorName: 'Lobby', lastAt: '2027-03-01T09:00:00-06:00' };
const PEOPLE = [
  { personId: 'person-1', fullName: 'Priya Nair', employeeCode: 'E-1', ...LAST_ENTRY },
  { personId: 'person-2', fullName: 'Tomás Ortega', employeeCode: 'E-2', ...LAST_ENTRY },
];

async function searchOffline(search: string, nextCursor: string | null = null) {
  const api = new FakeApi().respond('get', '/people-on-site', ({ query }) =>
    query?.cursor ? new Promise(() => {}) : { items: PEOPLE, totalCount: 2, nextCursor },
  );
  const { goOffline } = await renderScreen(PeopleOnSiteScreen, { api, role: 'operator' });
  await screen.findByText('Priya Nair');
  await goOffline();
  await fireEventAsync.changeText(screen.getByRole('searchbox'), search);
}

test.each(['tomas', 'e-2'])('an offline search for %s finds the cached person', async (search) => {
  await searchOffline(search);

  await waitFor(() => expect(screen.queryByText('Priya Nair')).not.toBeOnTheScreen());
  expect(screen.getByText('Tomás Ortega')).toBeOnTheScreen();
});

test('an offline search of a partly cached list does not report no matches', async () => {
  await searchOffline('zoe', 'page-2');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
