import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';
import * as alarmAppearance from '@/components/alarms/alarm-appearance';
import * as dayAppearance from '@/components/attendance/day-appearance';
import * as eventLabels from '@/components/door-events/door-event-labels';
import { AlarmsScreen } from '@/screens/alarms/AlarmsScreen';
import { AttendanceScreen } from '@/screens/attendance/AttendanceScreen';
import { DoorEventsScreen } from '@/screens/door-events/DoorEventsScreen';
import { FakeApi } from '@dev/fakeApi';
import { buildAlarm } from '@dev/testing/build-alarm';
import { buildAttendanceDay } from '@dev/testing/build-attendance';
import { buildProfile } from '@dev/testing/build-profile';
import { FakeWebSocket } from '@dev/testing/fake-web-socket';
import { renderScreen } from '@dev/testing/render-screen';
import { createTestRuntime, terminateApp, TEST_SERVER_URL } from '@dev/testing/test-runtime';

afterEach(() => jest.restoreAllMocks());

function buildEvent(personName) {
  const at = '2020-03-01T09:58:00-06:00';
  return { id: personName, at, doorName: 'Lobby', personName, result: 'granted' };
}

/** A row calls the spied function once a render, with its item. */
const listRenderedItems = (spy) => spy.mock.calls.map(([item]) => item);

describe('one changed row renders one row', () => {
  test('in Alarms', async () => {
    const alarms = ['Dock', 'Lobby', 'Roof'].map((id) => buildAlarm({ id, doorName: id }));
    const api = new FakeApi().respond('get', '/alarms', ({ query }) => ({
      items: query.state === 'resolved' ? [] : alarms,
    }));
    const { refetchQueries } = await renderScreen(AlarmsScreen, { api, role: 'operator' });
    await screen.findByText('Roof');
    const spy = jest.spyOn(alarmAppearance, 'getAlarmBadge');

    alarms[1].state = 'acknowledged';
    await refetchQueries();

    expect(listRenderedItems(spy)).toEqual([alarms[1]]);
  });

  test('in Door events, where a new row moves the others down', async () => {
    const events = ['Ana', 'Ben', 'Cem'].map(buildEvent);
    const api = new FakeApi().setRows('/door-events', events);
    const { refetchQueries } = await renderScreen(DoorEventsScreen, { api, role: 'operator' });
    await screen.findByText('Cem');
    const spy = jest.spyOn(eventLabels, 'getEventTag');

    api.setRows('/door-events', [buildEvent('Dee'), ...events]);
    await refetchQueries();

    expect(listRenderedItems(spy)).toEqual([buildEvent('Dee')]);
  });

  test('in Attendance', async () => {
    const days = ['Ana', 'Ben', 'Cem'].map((name) =>
      buildAttendanceDay({ personId: name, personName: name }),
    );
    const api = new FakeApi().respond('get', '/attendance-days', { items: days });
    const { refetchQueries } = await renderScreen(AttendanceScreen, { api, role: 'hr' });
    await screen.findByText('Cem');
    const spy = jest.spyOn(dayAppearance, 'getDayAppearance');

    days[1].workedMin += 1;
    await refetchQueries();

    expect(listRenderedItems(spy)).toEqual([days[1]]);
  });
});

describe('a list that returns to its top', () => {
  async function renderThreePages() {
    const api = new FakeApi().respond('get', '/door-events', ({ query: { cursor = '1' } }) => ({
      items: [buildEvent(`Page ${cursor}`)],
      nextCursor: cursor < 3 ? String(Number(cursor) + 1) : null,
    }));
    const app = await renderScreen(DoorEventsScreen, { api, role: 'operator' });
    await screen.findByText('Page 3');
    return app;
  }

  test('drops its later pages', async () => {
    const { api } = await renderThreePages();
    api.respond('get', '/door-events', () => new Promise(() => {}));

    await fireEventAsync(screen.getByText('Page 1'), 'startReached');

    expect(screen.queryByText('Page 2')).toBeNull();
  });

  test('keeps its later pages offline', async () => {
    const { goOffline } = await renderThreePages();
    await goOffline();

    await fireEventAsync(screen.getByText('Page 1'), 'startReached');

    expect(screen.getByText('Page 3')).toBeOnTheScreen();
  });
});

test('a cold start shows cached Home while no request has been answered', async () => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  AppState.currentState = 'active';
  const { api, runtime } = createTestRuntime();
  api
    .respond('post', '/auth/login', { token: 'token' })
    .respond('get', '/me', buildProfile('hr'))
    .respond('get', '/home', { visitorsOnSiteCount: 9, lateArrivalCount: 12 });
  await runtime.session.restore(TEST_SERVER_URL);
  await runtime.session.signIn({});
  await renderAsync(<App api={api} services={runtime.services} />);
  await screen.findByRole('button', { name: 'Late today: 12' });
  await screen.unmountAsync();
  await terminateApp();

  await renderAsync(
    <App api={{ send: () => new Promise(() => {}) }} services={runtime.services} />,
  );

  expect(await screen.findByRole('button', { name: 'Late today: 12' })).toBeOnTheScreen();
});
