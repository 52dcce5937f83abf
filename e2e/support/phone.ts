import type { Page } from '@playwright/test';

import type { PreviewSettings } from '@dev/browser/preview-settings';
import type { FakeDevice } from '@dev/stand-ins/fake-device';

import { signInUser } from './api-caller';
import type { DevServer } from './dev-server';
import { resolvePreviewFile } from './preview-server';

const BLANK_PAGE_PATH = '/blank';

/** One installation of the app: a preview page, with its own storage, clock and network. */
export class Phone {
  private deviceSettings: Partial<FakeDevice> = {};

  constructor(
    readonly page: Page,
    private readonly server: DevServer,
  ) {}

  /** Sets the stand-in device's state, such as `deniedPermissions`, now and at each later start. */
  async configureDevice(settings: Partial<FakeDevice>): Promise<void> {
    Object.assign(this.deviceSettings, settings);
    await this.page.evaluate(
      (values) => void Object.assign(window.fakeDevice ?? {}, values),
      settings,
    );
  }

  /** Starts the app cold at a deep link's path. It keeps its storage, and works offline. */
  async open(path = '/'): Promise<void> {
    const settings: PreviewSettings = {
      serverUrl: this.server.serverUrl,
      device: this.deviceSettings,
    };
    await this.page.addInitScript((values) => (window.previewSettings = values), settings);
    await this.page.clock.setSystemTime(this.server.getTime());
    await this.page.goto(path);
  }

  /** Starts the app at `path` with a stored session, as if the user had signed in earlier. */
  async signIn(user: { email: string; password: string }, path = '/'): Promise<void> {
    const session = await signInUser(this.server.serverUrl, user.email, user.password);
    const state = { serverUrl: session.serverUrl, profile: await session.get('/me') };
    await this.page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ contentType: 'text/html' }), {
      times: 1,
    });
    await this.page.goto(BLANK_PAGE_PATH);
    await this.page.evaluate((entries) => void Object.assign(localStorage, entries), {
      'secure:session-token': session.token,
      session: JSON.stringify({ version: 1, state }),
    });
    await this.open(path);
  }

  /** Sets the server's clock and this phone's. Both keep running. */
  async setTime(timestamp: string): Promise<void> {
    await this.server.setTime(timestamp);
    await this.page.clock.setSystemTime(this.server.getTime());
  }

  async goOffline(): Promise<void> {
    // An installed app does not need the network to load itself.
    await this.page.route('/**', (route) =>
      route.fulfill({ path: resolvePreviewFile(route.request().url()) }),
    );
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  /** Waits for a scanner to be active, then shows it the barcode. */
  async scanBarcode(code: string): Promise<void> {
    await this.page.waitForFunction(() => window.fakeDevice.barcodeScans.hasListeners);
    await this.page.evaluate((value) => window.fakeDevice.scanBarcode(value), code);
  }

  async tapNotification(data: Record<string, unknown>): Promise<void> {
    await this.page.waitForFunction(() => window.fakeDevice.notificationTaps.hasListeners);
    await this.page.evaluate((value) => window.fakeDevice.tapNotification(value), data);
  }

  /** Confirms `YYYY-MM-DD` or `HH:mm` in the open date or time picker. */
  async pickDateTime(value: string): Promise<void> {
    const picker = this.page.getByTestId('date-time-picker');
    await picker.fill(value);
    await this.page.getByTestId('date-time-picker-done').click();
    await picker.waitFor({ state: 'detached' });
  }

  /** Reads what the stand-in device recorded. Use it with `expect.poll`. */
  readDevice<Key extends keyof FakeDevice>(key: Key): Promise<FakeDevice[Key]> {
    return this.page.evaluate((name) => window.fakeDevice[name as Key], key as string);
  }
}
