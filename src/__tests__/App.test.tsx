import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';

import { App } from '@/App';
import { buildAlarm } from '@dev/testing/build-alarm';
import { buildProfile } from '@dev/testing/build-profile';
import { FakeWebSocket } from '@dev/testing/fake-web-socket';
import { createTestRuntime, TEST_SERVER_URL } from '@dev/testing/test-runtime';

// The library's mock renders a sheet inside its screen; the library itself uses this portal.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModalProvider: PortalProvider,
    BottomSheetModal: Portal,
  };
});

const appStateListeners = new Set();

beforeEach(() => {
  FakeWebSocket.install();
  getLinkingURL.mockReturnValue(null);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function setAppState(state) {
  AppState.currentState = state;
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

async function pressElement(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function launchApp(role) {
  const { api, device, runtime } = createTestRuntime();
  api
    .respond('post', '/auth/login', { token: 'token' })
    .respond('get', '/me', buildProfile(role))
    .respond('get', '/home', { visitorsOnSiteCount: 1 });
  await renderAsync(
    <App api={api} services={runtime.services} defaultServerUrl={TEST_SERVER_URL} />,
  );
  return { api, device };
}

async function signIn() {
  await fireEventAsync.changeText(await screen.findByLabelText('Work e-mail'), 'a@example.com');
  await fireEventAsync.changeText(screen.getByLabelText('Password'), 'password');
  await pressElement('button', 'Sign in');
}

describe('after signing in', () => {
  test('the link that launched the app opens', async () => {
    getLinkingURL.mockReturnValue('lintel://pending-actions');
    await launchApp('operator');

    await signIn();

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test("a link to another role's screen leaves the user on Home", async () => {
    getLinkingURL.mockReturnValue('lintel://users');
    await launchApp('operator');

    await signIn();

    expect(await screen.findByLabelText('Visitors on site: 1')).toBeOnTheScreen();
  });

  test('a notification that was tapped on Sign in opens', async () => {
    const { device } = await launchApp('operator');
    device.tapNotification({ path: 'pending-actions' });

    await signIn();

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

test('returning from the background refreshes the screen before the socket answers', async () => {
  const { api } = await launchApp('operator');
  await signIn();
  await screen.findByLabelText('Visitors on site: 1');
  await setAppState('background');
  api.respond('get', '/home', { visitorsOnSiteCount: 2 });

  await setAppState('active');

  expect(screen.getByLabelText('Visitors on site: 2')).toBeOnTheScreen();
});

test('an offline sign-out reaches the server when the network returns', async () => {
  const { api, device } = await launchApp('operator');
  await signIn();
  api.isOffline = true;
  await act(async () => device.setHasNetwork(false));
  await pressElement('tab', 'More');
  await pressElement('button', 'Sign out');
  await pressElement('button', 'Sign out');

  api.isOffline = false;
  await act(async () => device.setHasNetwork(true));

  expect(api.listRequests('post', '/auth/logout')).toHaveLength(1);
});

test('a screen that crashed on a response recovers with Try again', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { api } = await launchApp('operator');
  api.respond('get', '/home', { occupancy: {} });
  await signIn();
  await screen.findByText('Something went wrong');
  errorLog.mockRestore();
  api.respond('get', '/home', { visitorsOnSiteCount: 1 });

  await pressElement('button', 'Try again');

  expect(await screen.findByLabelText('Visitors on site: 1')).toBeOnTheScreen();
});

describe('a screen reader', () => {
  async function openSignOutSheet() {
    const app = await launchApp('operator');
    await signIn();
    await pressElement('tab', 'More');
    await pressElement('button', 'Sign out');
    return app;
  }

  test('skips the screen behind a sheet', async () => {
    await openSignOutSheet();

    expect(screen.queryByRole('tab', { name: 'More' })).toBeNull();
  });

  test('reaches the screen again once the sheet closes', async () => {
    await openSignOutSheet();

    await pressElement('button', 'Cancel');

    expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  test('reaches only the banner during a fire', async () => {
    const { api } = await openSignOutSheet();

    api.setRows('/alarms', [buildAlarm({ type: 'fire' })]);
    await act(() => jest.advanceTimersByTimeAsync(5_000));

    expect(screen.getByRole('heading')).toHaveTextContent('Fire alarm');
  });
});
