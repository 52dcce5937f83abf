import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { camera } from '../camera';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };
const CANCELLED = { canceled: true, assets: null };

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
