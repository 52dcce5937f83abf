import { FakeApi } from '@dev/fakeApi';
import { buildProfile } from '@dev/testing/build-profile';
import { renderScreen } from '@dev/testing/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import type { DeviceHealth } from '@/api/schema.gen';
import { DeviceHealthScreen } from '@/screens/device-health/DeviceHealthScreen';

import { formatClockDrift } from '../device-health-text';
import { DeviceLoginField } from '../DeviceLoginField';
import { TerminalsNotice } from '../TerminalsNotice';

function buildHealthApi(overrides: Partial<DeviceHealth> = {}) {
  const device: DeviceHealth = {
    doorId: 'door-1',
    doorName: 'Lobby',
    driver: 'hikvisionIsapi',
    condition: 'healthy',
    warnings: [],
    backlogCount: 0,
    rejectedCount: 0,
    flaggedCount: 0,
    ...overrides,
  };
  const counts = { healthyCount: 1, warningCount: 0, offlineCount: 2 };
  return new FakeApi().respond('get', '/device-health', { items: [device], ...counts });
}

const CardTerminalsNotice = () => <TerminalsNotice personId="person-1" credentialKind="card" />;
const LobbyLoginField = () => <DeviceLoginField doorId="door-1" />;

test.each([
  [-2, 'On time'],
  [125, '2m 5s fast'],
  [-3 * 86_400, '3 days slow'],
])('a drift of %i seconds reads "%s"', (clockDriftSec, expected) => {
  expect(formatClockDrift(clockDriftSec)).toBe(expected);
});

test('an offline device says what to do about its fault', async () => {
  const api = buildHealthApi({ condition: 'offline', fault: 'unauthorised' });
  await renderScreen(DeviceHealthScreen, { api, role: 'operator' });

  fireEvent.press(await screen.findByText('It refused the password'));

  expect(await screen.findByText(/Correct the terminal sign-in/)).toBeOnTheScreen();
});

test('a row names each problem of its device', async () => {
  const warnings: DeviceHealth['warnings'] = ['clockDrift', 'backlog'];
  const api = buildHealthApi({
    condition: 'warning',
    warnings,
    clockDriftSec: 125,
    backlogCount: 9,
  });

  await renderScreen(DeviceHealthScreen, { api });

  expect(await screen.findByRole('button', { name: /Lobby/ })).toHaveTextContent(
    /2m 5s fast.*9 events waiting/,
  );
});

test('an organisation without a site is led to adding one', async () => {
  const api = new FakeApi().setRows('/device-health', []);
  const profile = buildProfile('admin', []);
  const { navigations } = await renderScreen(DeviceHealthScreen, { api, profile });

  fireEvent.press(await screen.findByText('Add a site'));

  expect(navigations).toMatchObject([{ name: 'SiteEditor' }]);
});

test('a tile filters the list by condition', async () => {
  const { api } = await renderScreen(DeviceHealthScreen, { api: buildHealthApi() });

  fireEvent.press(await screen.findByRole('button', { name: 'Offline: 2' }));

  await screen.findByRole('button', { name: 'Offline: 2, selected' });
  expect(api.listRequests('get', '/device-health').at(-1)?.query?.condition).toBe('offline');
});

test('a terminal password entered offline is never queued', async () => {
  const api = buildHealthApi({ deviceUsername: 'admin' });
  const { goOffline, goOnline } = await renderScreen(LobbyLoginField, { api });
  fireEvent.press(await screen.findByText('admin · Password saved'));
  fireEvent.changeText(await screen.findByLabelText('Password'), 'terminal-password');
  await goOffline();

  fireEvent.press(screen.getByRole('button', { name: 'Save sign-in' }));
  await screen.findByText(/connection/i);
  await goOnline();

  expect(api.listRequests('put', '/doors/{id}/device-login')).toEqual([]);
});

test('the terminals notice names each terminal', async () => {
  const api = new FakeApi().respond('get', '/people/{id}/terminals', {
    items: [{ doorId: 'door-1', doorName: 'Lobby', siteName: 'Riverside HQ' }],
  });

  await renderScreen(CardTerminalsNotice, { api });

  expect(await screen.findByText(/Lobby, Riverside HQ/)).toBeOnTheScreen();
});

test('the terminals notice still warns when the list cannot be loaded', async () => {
  await renderScreen(CardTerminalsNotice, { isOffline: true });

  expect(await screen.findByText('Check your terminals too')).toBeOnTheScreen();
});
