import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as eventLabels from '@/components/door-events/door-event-labels';
import { FakeApi } from '@dev/fakeApi';
import { buildAttendanceDay } from '@dev/testing/build-attendance';
import { renderScreen } from '@dev/testing/render-screen';

import { HomeScreen } from '../HomeScreen';

function buildEvent(id: string, overrides = {}) {
  const at = '2020-03-01T09:58:00-06:00';
  return {
    id,
    at,
    doorName: 'Server room',
    personName: 'Mei Kato',
    result: 'granted',
    ...overrides,
  };
}

function buildApi(events: object[] = []) {
  return new FakeApi()
    .setRows('/door-events', events)
    .respond('get', '/home', { visitorsOnSiteCount: 9, lateArrivalCount: 12 });
}

test('a figure that the server leaves out has no tile', async () => {
  await renderScreen(HomeScreen, { api: buildApi(), role: 'hr' });

  await screen.findByRole('button', { name: 'Late today: 12' });

  expect(screen.queryByText('Open alarms')).toBeNull();
});

test('the visitors tile opens the visitors on site', async () => {
  const { navigations } = await renderScreen(HomeScreen, { api: buildApi(), role: 'operator' });

  fireEvent.press(await screen.findByRole('button', { name: 'Visitors on site: 9' }));

  expect(navigations).toMatchObject([{ name: 'Visitors', params: { tab: 'onSite' } }]);
});

test('a denied event explains its reason', async () => {
  const denial = buildEvent('event-1', {
    result: 'deniedRestricted',
    denialReason: 'outsideHours',
  });
  await renderScreen(HomeScreen, { api: buildApi([denial]), role: 'operator' });

  fireEvent.press(await screen.findByText('Server room · Outside hours'));

  expect(await screen.findByText(/includes this door, but not at this time/)).toBeOnTheScreen();
});

test('a new event renders only its own row', async () => {
  const events = [buildEvent('event-2'), buildEvent('event-1')];
  const { api, refetchQueries } = await renderScreen(HomeScreen, {
    api: buildApi(events),
    role: 'operator',
  });
  await screen.findAllByText('Mei Kato');
  const getEventTag = jest.spyOn(eventLabels, 'getEventTag');

  api.setRows('/door-events', [buildEvent('event-3'), ...events]);
  await refetchQueries();

  expect(getEventTag.mock.calls.map(([event]) => event.id)).toEqual(['event-3']);
});

test('Retry in one section reloads every section that failed', async () => {
  const failure = { status: 500, message: 'The server failed.' };
  const api = new FakeApi().refuse('get', '/home', failure).refuse('get', '/door-events', failure);
  await renderScreen(HomeScreen, { api, role: 'operator' });
  await waitFor(() => expect(screen.getAllByText('Retry')).toHaveLength(2));
  api.respond('get', '/door-events', { items: [buildEvent('event-1')] });

  fireEvent.press(screen.getAllByText('Retry')[0]);

  expect(await screen.findByText('Mei Kato')).toBeOnTheScreen();
});

test('a host is prompted to correct only the latest incomplete day', async () => {
  const days = ['2027-02-25', '2027-02-26'].map((date) =>
    buildAttendanceDay({ date, status: 'incomplete', lastOut: undefined }),
  );
  const api = buildApi().setRows('/attendance-days', days);

  await renderScreen(HomeScreen, { api, role: 'host' });

  expect(await screen.findByText(/^No out punch/)).toHaveTextContent('No out punch on 26 Feb');
});

test("a host's visitor count opens the visitors on site", async () => {
  const { navigations } = await renderScreen(HomeScreen, { api: buildApi(), role: 'host' });

  fireEvent.press(await screen.findByText('9 visitors on site'));

  expect(navigations).toMatchObject([{ name: 'Visitors', params: { tab: 'onSite' } }]);
});
