import * as Location from 'expo-location';

import type { LocationService } from '../types';
import { createPermissionService } from './permission';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 8_000;

const permission = createPermissionService(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

/** expo-location has no timeout, and a fix can take minutes indoors. */
function getCurrentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationService = {
  async getPosition() {
    if ((await permission.requestPermission()) !== 'granted') return { status: 'denied' };
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getCurrentPosition());
      return { status: 'located', lat: coords.latitude, lng: coords.longitude };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
