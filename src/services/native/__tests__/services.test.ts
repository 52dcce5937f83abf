import NetInfo from '@react-native-community/netinfo';
import { isRunningInExpoGo } from 'expo';
import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import { Platform } from 'react-native';

import { camera } from '../camera';
import { createExportFile, files } from '../files';
import { location } from '../location';
import { network } from '../network';
import { notifications } from '../notifications';
import { createPermissionService } from '../permission';
import { printer } from '../printer';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache() {}, clearMemoryCache() {} } }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));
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

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };
const CANCELLED = { canceled: true, assets: null };

describe('a permission', () => {
  /** What Android 13 reports for notifications both before the first prompt and after a refusal. */
  const getAskableDenial = async () => ({ ...DENIED, canAskAgain: true });

  test('that the system can still ask for is undetermined', async () => {
    const permission = createPermissionService(getAskableDenial, getAskableDenial);

    expect(await permission.getPermission()).toBe('undetermined');
  });

  test('that was just refused is denied', async () => {
    const permission = createPermissionService(getAskableDenial, getAskableDenial);

    await permission.requestPermission();

    expect(await permission.getPermission()).toBe('denied');
  });

  test('that is granted is not requested again', async () => {
    const requestResponse = jest.fn();

    await createPermissionService(async () => GRANTED, requestResponse).requestPermission();

    expect(requestResponse).not.toHaveBeenCalled();
  });
});

describe('camera', () => {
  beforeEach(() => ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED));

  test('a denied permission is reported', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);

    expect(await camera.capturePhoto()).toEqual({ status: 'denied' });
  });

  test('closing the camera is a cancellation', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);

    expect(await camera.capturePhoto()).toEqual({ status: 'cancelled' });
  });

  test('a missing camera is reported as unavailable', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

    expect(await camera.capturePhoto()).toEqual({ status: 'unavailable' });
  });

  test("a photo's longer edge is reduced to 800 pixels", async () => {
    const image = { saveAsync: async () => ({ uri: 'file:///small.jpg' }) };
    const resize = jest.fn(() => ({ renderAsync: async () => image }));
    ImageManipulator.manipulate.mockReturnValue({ resize });
    ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ width: 3000, height: 4000 }] });

    const { file } = await camera.capturePhoto();

    expect(resize).toHaveBeenCalledWith({ width: 600 });
    expect(file.uri).toBe('file:///small.jpg');
  });
});

describe('location', () => {
  beforeEach(() => Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED));

  test('a fix gives the coordinates', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

    expect(await location.getPosition()).toEqual({ status: 'located', lat: 1, lng: 2 });
  });

  test('a denied permission is reported', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await location.getPosition()).toEqual({ status: 'denied' });
  });

  test('disabled location services are reported as unavailable', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

    expect(await location.getPosition()).toEqual({ status: 'unavailable' });
  });

  test('a fix that never arrives is reported as unavailable', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = location.getPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});

describe('files', () => {
  const DOWNLOAD = { uri: 'https://lintel.test/report', headers: {}, name: 'report.csv' };

  test('a cancelled document picker gives null', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(CANCELLED);

    expect(await files.pickDocument(['text/csv'])).toBeNull();
  });

  test('a download that fails midway leaves no file', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => {
      file.create();
      throw new Error('unexpected end of stream');
    });

    await expect(files.downloadFile(DOWNLOAD)).rejects.toMatchObject({ code: 'network' });

    expect(createExportFile(DOWNLOAD.name).exists).toBe(false);
  });

  test.each(['response has status 403', 'response has status: 403'])(
    'the download error %j keeps its status',
    async (message) => {
      jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

      await expect(files.downloadFile(DOWNLOAD)).rejects.toMatchObject({ status: 403 });
    },
  );

  test("deleting the cached files includes the camera's photos", async () => {
    const directory = new Directory(Paths.cache, 'ImagePicker');
    directory.create();

    await files.deleteCachedFiles();

    expect(directory.exists).toBe(false);
  });

  test('a name with path separators stays in the export directory', async () => {
    const { uri } = await files.writeTextFile({ name: 'North/South #2.csv', text: 'a,b' });

    expect(uri).toMatch(/\/exports\/North-South-2\.csv$/);
    expect(await new File(uri).text()).toBe('a,b');
  });
});

describe('printer', () => {
  test('a dismissed iOS dialog is a cancellation', async () => {
    Print.printAsync.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }),
    );

    expect(await printer.printHtml({ html: '<p>Badge</p>' })).toBe('cancelled');
  });

  test('a failed job rejects', async () => {
    Print.printAsync.mockRejectedValue(new Error('Printing job encountered an error'));

    await expect(printer.printHtml({ html: '<p>Badge</p>' })).rejects.toThrow('Printing job');
  });
});

describe('notifications', () => {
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
});

test('a LAN without internet counts as a network', () => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((onChange) =>
    onChange({ isConnected: true, isInternetReachable: false }),
  );

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(true);
});
