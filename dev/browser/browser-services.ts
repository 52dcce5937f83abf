import type { DeviceServices } from '@/services/types';

import type { FakeDevice } from '../stand-ins/fake-device';
import { createFakeServices } from '../stand-ins/fake-services';
import { convertToLocalFile, createBrowserFiles } from './browser-files';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserWebView } from './BrowserWebView';
import { drawPortrait } from './draw-portrait';

/** The in-memory services, with the browser's own equivalent wherever it has one. */
export function createBrowserServices(device: FakeDevice): DeviceServices {
  const fakes = createFakeServices(device);
  const files = createBrowserFiles(device, fakes.files);

  device.setHasNetwork(navigator.onLine);
  window.addEventListener('online', () => device.setHasNetwork(true));
  window.addEventListener('offline', () => device.setHasNetwork(false));

  return {
    ...fakes,
    files,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    clipboard: {
      async copyText(text) {
        await fakes.clipboard.copyText(text);
        await navigator.clipboard.writeText(text);
      },
    },
    printer: {
      ...fakes.printer,
      createPdf: ({ name, html }) =>
        files.writeTextFile({ name: `${name}.html`, type: 'text/html', text: html }),
    },
    camera: {
      ...fakes.camera,
      async capturePhoto() {
        device.capturedPhoto = convertToLocalFile(await drawPortrait());
        return fakes.camera.capturePhoto();
      },
    },
    DateTimePicker: BrowserDateTimePicker,
    WebView: BrowserWebView,
  };
}
