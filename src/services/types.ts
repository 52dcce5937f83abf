import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
export type Unsubscribe = () => void;

/** A file on the phone, in the shape that `FormData` uploads. Pass it on without copying it. */
export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
  /** The size in bytes, when the source reports it. */
  size?: number;
}

export interface PermissionService {
  /** `undetermined` means that the app should ask. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface SecureStorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Reports whether the phone is on any network, now and after each change. */
  subscribe(listener: (hasNetwork: boolean) => void): Unsubscribe;
}

export interface DownloadProgress {
  bytesWritten: number;
  /** Undefined for a streamed response. */
  totalBytes?: number;
}

export interface DownloadOptions {
  uri: string;
  headers: Record<string, string>;
  name: string;
  type: string;
  onProgress?: (progress: DownloadProgress) => void;
  signal?: AbortSignal;
}

export interface FileService {
  /** Resolves with null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Rejects with an `ApiError`, and leaves no file, unless the whole response arrives. */
  downloadFile(options: DownloadOptions): Promise<LocalFile>;
  writeTextFile(file: { name: string; type: string; text: string }): Promise<LocalFile>;
  /** Deletes every downloaded or written file, copy of a picked document, and photo. */
  deleteCachedFiles(): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export type NotificationData = Record<string, unknown>;

export interface NotificationService extends PermissionService {
  /** Resolves with the APNs or FCM token, or null when this build or phone cannot get one. */
  getPushToken(): Promise<PushToken | null>;
  deletePushToken(): Promise<void>;
  subscribeToPushToken(listener: (pushToken: PushToken) => void): Unsubscribe;
  /** Reports each tapped notification once, starting with the last one that had no listener. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface PrintDocument {
  html: string;
  /** The page size in points (72 to the inch). The default is US Letter. */
  pageSize?: { width: number; height: number };
}

export interface PrinterService {
  /** Opens the system print dialog. Android does not report a cancelled dialog. */
  printHtml(document: PrintDocument): Promise<'submitted' | 'cancelled'>;
  createPdf(document: PrintDocument & { name: string }): Promise<LocalFile>;
}

export type PhotoResult =
  { status: 'captured'; file: LocalFile } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface CameraService extends PermissionService {
  /** Asks for permission if needed. The photo is a downscaled JPEG. */
  capturePhoto(): Promise<PhotoResult>;
}

export type PositionResult =
  { status: 'located'; lat: number; lng: number } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for permission if needed. */
  getPosition(): Promise<PositionResult>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}

export interface SystemService {
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Opens a `tel:`, `mailto:` or web address in the app that handles it. */
  openUrl(url: string): Promise<void>;
}

export interface BarcodeScannerProps {
  /** Called once for a Code 128 barcode, however long it stays in view. */
  onScan: (code: string) => void;
  /** Called when the camera cannot start. */
  onUnavailable?: () => void;
  isPaused?: boolean;
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Values are wall-clock text, so the phone's time zone cannot shift them. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  isOpen: boolean;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Called with the confirmed value, before `onClose`. */
  onConfirm: (value: string) => void;
  onClose: () => void;
}

export interface WebViewProps {
  uri: string;
  accessibilityLabel: string;
  onLoad?: () => void;
  onError?: () => void;
  /** Return false to stop a navigation that the app handles itself, such as a download link. */
  shouldLoadUrl?: (url: string) => boolean;
}

/** Everything that the app needs from the phone. The entry point hands an implementation in. */
export interface DeviceServices {
  secureStorage: SecureStorageService;
  network: NetworkService;
  files: FileService;
  clipboard: ClipboardService;
  notifications: NotificationService;
  printer: PrinterService;
  camera: CameraService;
  location: LocationService;
  haptics: HapticsService;
  system: SystemService;
  /** The camera preview. Render it only while the camera permission is granted. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  /** Presents itself while `isOpen`: a bottom sheet on iOS, the system dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
