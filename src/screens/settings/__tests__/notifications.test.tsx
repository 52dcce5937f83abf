import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InAppNotification, NotificationSettings } from '@/api/schema.gen';
import { NotificationMonitor } from '@/components/notifications/NotificationMonitor';
import { NotificationsDeniedBanner } from '@/components/notifications/NotificationsDeniedBanner';
import { useNotificationPermissionStore } from '@/store/notification-permission';
import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';

import { SettingsScreen } from '../SettingsScreen';

const ARRIVAL: InAppNotification = {
  id: 'arrival',
  kind: 'visitorArrived',
  title: 'Your visitor has arrived',
  body: 'Dana Wu is at reception.',
  path: 'visitors/1',
  createdAt: '2027-03-01T10:00:00-06:00',
};

function buildSettingsApi(overrides: Partial<NotificationSettings> = {}) {
  return new FakeApi().respond('get', '/me/notification-settings', {
    push: true,
    email: false,
    sms: false,
    pushPlatforms: ['ios', 'android'],
    canSendEmail: true,
    canSendSms: true,
    ...overrides,
  });
}

function MonitorWithBanner() {
  return (
    <>
      <NotificationMonitor />
      <NotificationsDeniedBanner />
    </>
  );
}

function renderMonitor(items: InAppNotification[] = [], device = {}) {
  const api = new FakeApi()
    .respond('get', '/me/notifications', { items })
    .respond('post', '/me/notifications/mark-shown', undefined)
    .respond('put', '/me/device', undefined)
    .respond('delete', '/me/device', undefined);
  return renderScreen(MonitorWithBanner, { api, device });
}

beforeEach(() => useNotificationPermissionStore.setState({ status: 'undetermined' }));

describe('channel switches', () => {
  test('a channel that the server lacks is disabled, with the reason', async () => {
    await renderScreen(SettingsScreen, { api: buildSettingsApi({ canSendEmail: false }) });

    expect(await screen.findByRole('switch', { name: 'E-mail' })).toBeDisabled();
    expect(screen.getByText('Not set up on your server')).toBeOnTheScreen();
  });

  test('SMS is disabled without a phone number', async () => {
    await renderScreen(SettingsScreen, { api: buildSettingsApi() });

    expect(await screen.findByRole('switch', { name: 'SMS' })).toBeDisabled();
  });

  test('a refused change moves the switch back', async () => {
    const api = buildSettingsApi().refuse('put', '/me/notification-settings', {
      status: 422,
      message: 'Not possible.',
    });
    await renderScreen(SettingsScreen, { api });

    fireEvent.press(await screen.findByRole('switch', { name: 'E-mail' }));

    await screen.findByText('Not possible.');
    expect(screen.getByRole('switch', { name: 'E-mail' })).not.toBeChecked();
  });
});

describe('push registration', () => {
  test('a changed token is sent to the server', async () => {
    const { api, device } = await renderMonitor();
    await waitFor(() => expect(api.listRequests('put', '/me/device')).toHaveLength(1));

    await act(async () => device.pushTokenChanges.emit({ platform: 'ios', token: 'renewed' }));

    expect(api.listRequests('put', '/me/device').at(-1)?.body).toMatchObject({
      pushToken: 'renewed',
    });
  });

  test('a denied permission shows the banner and removes the token', async () => {
    const { api } = await renderMonitor([], { deniedPermissions: ['notifications'] });

    await screen.findByText('Notifications are off');
    expect(api.listRequests('delete', '/me/device')).toHaveLength(1);
  });
});

describe('pop-ups', () => {
  const listShownReports = (api: FakeApi) =>
    api.listRequests('post', '/me/notifications/mark-shown');

  test('a pop-up is shown and reported as shown', async () => {
    const { api } = await renderMonitor([ARRIVAL]);

    await screen.findByText(ARRIVAL.title);
    expect(listShownReports(api)[0]?.body).toEqual({ ids: [ARRIVAL.id] });
  });

  test('a tapped push is not repeated as a pop-up', async () => {
    const { api } = await renderMonitor([ARRIVAL], {
      launchNotification: { notificationId: ARRIVAL.id },
    });

    await waitFor(() => expect(listShownReports(api)).toHaveLength(1));
    expect(screen.queryByText(ARRIVAL.title)).toBeNull();
  });
});
