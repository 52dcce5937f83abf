import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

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
