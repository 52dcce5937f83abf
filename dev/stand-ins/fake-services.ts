import type { DeviceServices, LocalFile } from '@/services/types';

import { createFakeBarcodeScanner } from './FakeBarcodeScanner';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import type { FakeDevice } from './fake-device';
import { FakeWebView } from './FakeWebView';

/** Device services that live in memory and act on `device`. */
export function createFakeServices(device: FakeDevice): DeviceServices {
  const secrets = new Map<string, string>();
  const fileTexts = new Map<string, string>();

  function storeFile(name: string, type: string, text: string): LocalFile {
    const uri = `file:///exports/${name}`;
    fileTexts.set(uri, text);
    return { uri, name, type };
  }

  return {
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    network: {
      subscribe(listener) {
        listener(device.hasNetwork);
        return device.networkChanges.subscribe(listener);
      },
    },
    files: {
      pickDocument: async () => device.pickedDocument,
      async downloadFile({ uri, name, type }) {
        device.downloadedUrls.push(uri);
        return storeFile(name, type, '');
      },
      writeTextFile: async ({ name, type, text }) => storeFile(name, type, text),
      deleteCachedFiles: async () => fileTexts.clear(),
      async shareFile({ uri, name, type }) {
        device.sharedFiles.push({ name, type, text: fileTexts.get(uri) ?? '' });
      },
      shareText: async (text) => void device.sharedTexts.push(text),
    },
    clipboard: {
      async copyText(text) {
        device.clipboardText = text;
      },
    },
    notifications: {
      getPermission: async () => device.getPermission('notifications'),
      requestPermission: async () => device.getPermission('notifications'),
      getPushToken: async () => device.pushToken,
      async deletePushToken() {
        device.hasDeletedPushToken = true;
      },
      subscribeToPushToken: (listener) => device.pushTokenChanges.subscribe(listener),
      subscribeToTaps(listener) {
        if (device.launchNotification) listener(device.launchNotification);
        device.launchNotification = null;
        return device.notificationTaps.subscribe(listener);
      },
    },
    printer: {
      async printHtml(document) {
        device.printedDocuments.push(document);
        return 'submitted';
      },
      createPdf: async ({ name, html }) => storeFile(name, 'application/pdf', html),
    },
    camera: {
      getPermission: async () => device.getPermission('camera'),
      requestPermission: async () => device.getPermission('camera'),
      async capturePhoto() {
        if (device.getPermission('camera') === 'denied') return { status: 'denied' };
        const file = device.capturedPhoto;
        return file ? { status: 'captured', file } : { status: 'cancelled' };
      },
    },
    location: {
      async getPosition() {
        if (device.getPermission('location') === 'denied') return { status: 'denied' };
        const { position } = device;
        return position ? { status: 'located', ...position } : { status: 'unavailable' };
      },
    },
    haptics: { playFeedback: (feedback) => void device.haptics.push(feedback) },
    system: {
      async openSettings() {
        device.hasOpenedSettings = true;
      },
      openUrl: async (url) => void device.openedUrls.push(url),
    },
    BarcodeScanner: createFakeBarcodeScanner(device),
    DateTimePicker: FakeDateTimePicker,
    WebView: FakeWebView,
  };
}
