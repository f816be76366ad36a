import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface AppConfig {
  /** Base URL of the HTTP API, without a trailing slash. */
  apiUrl: string;
  /** Origin of the Socket.IO feed. */
  feedUrl: string;
}

export type SecretName = 'session' | 'cacheKey';

export interface Keychain {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface DeviceInfo {
  /** Brand, model and OS version, as stored on audit entries. */
  getDeviceName(): string;
  getAppVersion(): string;
}

/** An image file in the app's temporary storage. */
export interface LocalImage {
  uri: string;
  mimeType: string;
  sizeBytes: number;
}

export interface Images {
  /** Resolves to an empty array if the user cancels. */
  pickImages(maxImageCount: number): Promise<LocalImage[]>;
  /** Writes a new file that fits `maxEdgePixels`; never enlarges. */
  resizeImage(image: LocalImage, maxEdgePixels: number): Promise<LocalImage>;
  /** Appends `image` to a multipart body as the file part `fieldName`. */
  appendImage(
    formData: FormData,
    fieldName: string,
    image: LocalImage,
  ): Promise<void>;
  deleteImage(image: LocalImage): Promise<void>;
}

export interface CameraHandle {
  capturePhoto(): Promise<LocalImage>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:MM` in time mode. Has no time zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Each method resolves when the system sheet closes, also on cancellation. */
export interface Documents {
  /** Renders `html` on A4 pages. `fileName` has no extension. */
  sharePdf(options: { html: string; fileName: string }): Promise<void>;
  /** Writes `content` as UTF-8. `fileName` has no extension. */
  shareCsv(options: { content: string; fileName: string }): Promise<void>;
}

export interface Notifications {
  showNotification(options: {
    id: string;
    title: string;
    body: string;
  }): Promise<void>;
  cancelAllNotifications(): Promise<void>;
}

export type PermissionName = 'camera' | 'notifications';

/** `denied` can be requested again; `blocked` changes only in system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface CrashReporter {
  captureError(error: unknown): void;
}

/** The native capabilities that an entry point injects into `App`. */
export interface DeviceServices {
  config: AppConfig;
  keychain: Keychain;
  deviceInfo: DeviceInfo;
  images: Images;
  documents: Documents;
  notifications: Notifications;
  permissions: Permissions;
  display: Display;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
