import * as Clipboard from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import type { DeviceServices } from '../types';
import { BarcodeScanner } from './BarcodeScanner';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { printer } from './printer';
import { WebView } from './WebView';

export const nativeServices: DeviceServices = {
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  clipboard: {
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
  },
  system: {
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  },
  network,
  files,
  notifications,
  printer,
  camera,
  location,
  haptics,
  BarcodeScanner,
  DateTimePicker,
  WebView,
};
