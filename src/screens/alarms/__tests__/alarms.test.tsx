import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Alarm } from '@/api/schema.gen';
import { AlarmMonitor } from '@/components/alarms/AlarmMonitor';
import { FireStrip } from '@/components/fire/FireStrip';
import { useRouteBadgeStore } from '@/navigation/route-badges';
import { FakeApi } from '@dev/fakeApi';
import { buildAlarm } from '@dev/testing/build-alarm';
import { renderScreen } from '@dev/testing/render-screen';

import { AlarmDetailScreen } from '../AlarmDetailScreen';
import { AlarmsScreen } from '../AlarmsScreen';

const SERVER_TIME = '2027-03-01T10:00:07-06:00';

function buildApi(...alarms: Alarm[]) {
  return new FakeApi()
    .setRows('/alarms', alarms)
    .setRows('/door-events', [])
    .respond('get', '/alarms', { items: alarms, nextCursor: null, serverTime: SERVER_TIME });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function pressSheetButton(sheetTitle: string, name: string) {
  fireEvent.press(within(await screen.findByLabelText(sheetTitle)).getByRole('button', { name }));
}

describe('Alarms', () => {
  test('a state chip hides the other alarms', async () => {
    const tamper = buildAlarm({ id: 'alarm-2', type: 'tamper', state: 'acknowledged' });
    await renderScreen(AlarmsScreen, { api: buildApi(buildAlarm(), tamper) });

    fireEvent.press(await screen.findByRole('radio', { name: 'Open 1' }));

    await waitFor(() => expect(screen.queryByText('Reader tampered')).toBeNull());
    expect(screen.getByText('Door forced')).toBeOnTheScreen();
  });

  test('an open alarm at another site is pointed out', async () => {
    const alarm = buildAlarm({ siteId: 'site-2', siteName: 'Harbour Depot' });

    await renderScreen(AlarmsScreen, { api: buildApi(alarm) });

    expect(await screen.findByText('1 open alarm at Harbour Depot')).toBeOnTheScreen();
  });
});

describe('Alarm detail', () => {
  const params = { alarmId: 'alarm-1' };

  test('a later acknowledgement says who was first', async () => {
    const acknowledged = buildAlarm({
      state: 'acknowledged',
      ackBy: 'user-2',
      ackByName: 'Sam Reyes',
    });
    const api = buildApi(buildAlarm()).respond('post', '/alarms/{id}/ack', acknowledged);
    await renderScreen(AlarmDetailScreen, { api, params });

    await pressButton('Acknowledge');
    await pressSheetButton('Acknowledge alarm', 'Acknowledge');

    expect(await screen.findByText('Sam Reyes acknowledged it first')).toBeOnTheScreen();
  });

  test('an acknowledged fire leads to its roll call', async () => {
    const api = buildApi(buildAlarm({ type: 'fire', state: 'acknowledged' }));
    const { navigations } = await renderScreen(AlarmDetailScreen, { api, params });

    fireEvent.press(await screen.findByText('Fire roll call'));

    expect(navigations).toMatchObject([
      { name: 'RollCall', params: { siteId: 'site-1', alarmId: 'alarm-1' } },
    ]);
  });

  test('a queued resolution that is refused says so', async () => {
    const refusal = { status: 409, message: 'Sam Reyes has already resolved this alarm.' };
    const api = buildApi(buildAlarm()).refuse('post', '/alarms/{id}/resolve', refusal);
    const { goOffline, goOnline } = await renderScreen(AlarmDetailScreen, { api, params });
    await pressButton('Resolve');
    await goOffline();
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Latch repaired');
    await pressSheetButton('Resolve alarm', 'Resolve');
    await screen.findByText('Resolve queued');

    await goOnline();

    expect(await screen.findByText("Your update wasn't saved")).toBeOnTheScreen();
  });
});

describe('Alarm monitor', () => {
  const fire = buildAlarm({ type: 'fire' });

  function MonitorWithStrip() {
    return (
      <>
        <FireStrip />
        <AlarmMonitor />
      </>
    );
  }

  test('each poll sends the server time of the previous answer', async () => {
    const { api, refetchQueries } = await renderScreen(AlarmMonitor, { api: buildApi() });

    await refetchQueries();

    expect(api.listRequests('get', '/alarms').at(-1)?.query?.since).toBe(SERVER_TIME);
  });

  test('a role without alarms does not poll', async () => {
    const { api } = await renderScreen(AlarmMonitor, { role: 'hr', deniedRoutes: ['Alarms'] });

    expect(api.requests).toEqual([]);
  });

  test('the tab counts only open alarms', async () => {
    const api = buildApi(buildAlarm(), buildAlarm({ id: 'alarm-2', state: 'acknowledged' }));

    await renderScreen(AlarmMonitor, { api });

    await waitFor(() => expect(useRouteBadgeStore.getState().Alarms).toBe(1));
  });

  test('a fire vibrates repeatedly', async () => {
    const { device } = await renderScreen(AlarmMonitor, { api: buildApi(fire) });

    await waitFor(() =>
      expect(device.haptics.filter((feedback) => feedback === 'error').length).toBeGreaterThan(1),
    );
  });

  test('acknowledging offline shrinks the banner to a strip', async () => {
    const { goOffline } = await renderScreen(MonitorWithStrip, { api: buildApi(fire) });
    await goOffline();

    await pressButton('Acknowledge');

    expect(await screen.findByText(/Not sent yet/)).toBeOnTheScreen();
    expect(screen.queryByText('Fire alarm')).toBeNull();
  });

  test('an acknowledgement that gets no answer shrinks the banner too', async () => {
    const api = buildApi(fire).respond('post', '/alarms/{id}/ack', () => new Promise(() => {}));
    await renderScreen(MonitorWithStrip, { api });

    await pressButton('Acknowledge');

    expect(await screen.findByText(/Not sent yet/)).toBeOnTheScreen();
  });

  test('a fire that a colleague acknowledged stays as a strip', async () => {
    const api = buildApi({ ...fire, state: 'acknowledged', ackByName: 'Sam Reyes' });
    api.respond('get', '/sites/{id}/roll-call', {});

    await renderScreen(MonitorWithStrip, { api });

    expect(await screen.findByText('Acknowledged by Sam Reyes')).toBeOnTheScreen();
  });

  test('a second fire shows once the first is acknowledged', async () => {
    const secondFire = buildAlarm({ id: 'alarm-2', type: 'fire', doorName: 'Canteen' });
    const { goOffline } = await renderScreen(AlarmMonitor, { api: buildApi(fire, secondFire) });
    await goOffline();

    await pressButton('Acknowledge');

    expect(await screen.findByText('Riverside HQ · Canteen')).toBeOnTheScreen();
  });

  test('the roll call opens for the site of the fire', async () => {
    const { navigations, goOffline } = await renderScreen(MonitorWithStrip, {
      api: buildApi({ ...fire, siteId: 'site-2' }),
    });
    await goOffline();

    await pressButton('Acknowledge and start roll call');

    await screen.findByText(/Not sent yet/);
    expect(navigations).toMatchObject([
      { name: 'RollCall', params: { siteId: 'site-2', alarmId: 'alarm-1' } },
    ]);
  });
});
