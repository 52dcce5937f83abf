import type {
  HapticFeedback,
  LocalFile,
  NotificationData,
  PermissionStatus,
  PrintDocument,
  PushToken,
} from '@/services/types';

type Permission = 'camera' | 'location' | 'notifications';

interface DeviceSettings {
  /** The permissions that the user denies. Every other one is granted. */
  deniedPermissions: Permission[];
  /** Null when the phone has no position fix. */
  position: { lat: number; lng: number } | null;
  pushToken: PushToken | null;
}

class EventChannel<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  subscribe(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: Value): void {
    this.listeners.forEach((listener) => listener(value));
  }
}

/** The phone behind the stand-in services. Tests set what it answers and read what it recorded. */
export class FakeDevice implements DeviceSettings {
  deniedPermissions: Permission[] = [];
  position: DeviceSettings['position'] = null;
  pushToken: PushToken | null = { platform: 'android', token: 'fake-push-token' };
  hasNetwork = true;
  /** What the document picker and the camera return under Jest. Null is a cancellation. */
  pickedDocument: LocalFile | null = null;
  capturedPhoto: LocalFile | null = {
    uri: 'file:///photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  };
  /** The data of a notification that launched the app or was tapped while signed out. */
  launchNotification: NotificationData | null = null;

  readonly printedDocuments: PrintDocument[] = [];
  readonly sharedFiles: { name: string; type: string; text: string }[] = [];
  readonly sharedTexts: string[] = [];
  readonly downloadedUrls: string[] = [];
  readonly openedUrls: string[] = [];
  readonly haptics: HapticFeedback[] = [];
  clipboardText = '';
  hasOpenedSettings = false;
  hasDeletedPushToken = false;

  readonly networkChanges = new EventChannel<boolean>();
  readonly barcodeScans = new EventChannel<string>();
  readonly notificationTaps = new EventChannel<NotificationData>();
  readonly pushTokenChanges = new EventChannel<PushToken>();

  constructor(settings: Partial<FakeDevice> = {}) {
    Object.assign(this, settings);
  }

  getPermission(permission: Permission): PermissionStatus {
    return this.deniedPermissions.includes(permission) ? 'denied' : 'granted';
  }

  setHasNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    this.networkChanges.emit(hasNetwork);
  }

  scanBarcode(code: string): void {
    if (!this.barcodeScans.hasListeners) throw new Error(`no active scanner for code ${code}`);
    this.barcodeScans.emit(code);
  }

  tapNotification(data: NotificationData): void {
    if (this.notificationTaps.hasListeners) this.notificationTaps.emit(data);
    else this.launchNotification = data;
  }
}
