import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../notifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const DENIED = { status: 'denied', granted: false };

test("Android's channels exist before the permission prompt", async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return DENIED;
  });

  await notifications.requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['fire', 'alarms', 'default'] : []);
});

test('the push token comes with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await notifications.getPushToken()).toEqual({ platform: Platform.OS, token: 'abc' });
});

test('a build without push configuration has no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is missing'));

  expect(await notifications.getPushToken()).toBeNull();
});

describe('in Expo Go, where the push functions throw on Android', () => {
  beforeEach(() => isRunningInExpoGo.mockReturnValueOnce(true));

  test('there is no token', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

    expect(await notifications.getPushToken()).toBeNull();
  });

  test('no token listener is added', () => {
    notifications.subscribeToPushToken(() => {});

    expect(Notifications.addPushTokenListener).not.toHaveBeenCalled();
  });
});

test('the tap that launched the app is reported once', () => {
  let response = { notification: { request: { content: { data: { alarmId: 'a1' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => response);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (response = null));
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ alarmId: 'a1' }]]);
});
