import type { FakeDevice } from '../stand-ins/fake-device';

export interface PreviewSettings {
  serverUrl: string;
  device: Partial<FakeDevice>;
}

declare global {
  interface Window {
    /** End-to-end tests set this before the bundle runs. */
    previewSettings?: PreviewSettings;
    /** The stand-in phone, for end-to-end tests and the browser's console. */
    fakeDevice: FakeDevice;
    /** Sets the system text size: 2 is 200%. */
    setFontScale: (fontScale: number) => void;
    /** The registered routes, which the screenshots must all cover. */
    routeNames: string[];
  }
}
