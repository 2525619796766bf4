import type {ComponentType, Ref} from 'react';

import type {MapAdapter} from './mapTypes';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** Origin of the API server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
}

export interface SecureStorage {
  getString(key: string): Promise<string | undefined>;
  setString(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'location' | 'notifications';

/**
 * `requestable`: the system prompt can still be shown.
 * `blocked`: only the system settings can grant the permission.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionsAdapter {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PositionFix extends Coordinates {
  accuracyMeters: number;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export interface LocationAdapter {
  /** Never prompts. Rejects without permission or when no fix arrives in time. */
  getCurrentPosition(): Promise<PositionFix>;
}

/** An image on the device; `uri` is a valid `<Image>` source. */
export interface LocalPhoto {
  uri: string;
}

export interface PhotoAdapter {
  /** Resolves to the original file with its metadata, or null on cancellation. */
  pickFromGallery(): Promise<LocalPhoto | null>;
  /** Asks for the camera permission and rejects without it; null on cancellation. */
  takeWithSystemCamera(): Promise<LocalPhoto | null>;
  /**
   * Writes an upright JPEG whose longer side is at most `maxSidePixels`, or
   * returns the original when that is the smaller file. Rejects for a non-image.
   */
  compress(photo: LocalPhoto, maxSidePixels: number): Promise<LocalPhoto>;
}

export interface FileAdapter {
  readBytes(photo: LocalPhoto): Promise<ArrayBuffer>;
  /**
   * Copies `photo` to storage that the system never purges. Callers keep only
   * `fileName`, because the app's directory moves between iOS app updates.
   */
  storePhoto(photo: LocalPhoto, fileName: string): Promise<void>;
  /** Rejects when the file is absent. */
  getStoredPhoto(fileName: string): Promise<LocalPhoto>;
  listStoredPhotos(): Promise<string[]>;
  /** Succeeds when the file is already absent. */
  deleteStoredPhoto(fileName: string): Promise<void>;
  /** The value that this platform's `FormData` uploads as a file. */
  createUploadPart(photo: LocalPhoto): Promise<Blob>;
}

export interface DeviceLocaleAdapter {
  /** ISO 639-1 codes in order of preference. */
  getLanguageCodes(): string[];
  /** ISO 3166-1 alpha-2 code. */
  getRegion(): string;
  /** IANA name. */
  getTimeZone(): string;
  /** The mark on the device's decimal keypad. */
  getDecimalSeparator(): string;
}

export interface LocalNotification {
  title: string;
  body: string;
  noticeId: string | null;
  /** Translated name of the Android notification channel. */
  channelName: string;
}

export interface NotificationAdapter {
  display(notification: LocalNotification): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPress(listener: (noticeId: string | null) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Never throws. */
  reportError(error: Error): void;
}

export interface LinkAdapter {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  shareUrl(url: string, title: string): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrl(listener: (url: string) => void): Unsubscribe;
}

export interface BackButtonAdapter {
  /** While subscribed, Android's back press calls the newest listener only. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface CameraHandle {
  takePhoto(options: {isFlashOn: boolean}): Promise<LocalPhoto>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  onReady: (capabilities: {hasFlash: boolean}) => void;
  /** The camera cannot start, for example because the device has none. */
  onError: (error: Error) => void;
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Adapters {
  config: AppConfig;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkAdapter;
  permissions: PermissionsAdapter;
  location: LocationAdapter;
  photos: PhotoAdapter;
  files: FileAdapter;
  locale: DeviceLocaleAdapter;
  notifications: NotificationAdapter;
  crashReporter: CrashReporter;
  links: LinkAdapter;
  backButton: BackButtonAdapter;
  map: MapAdapter;
  /** Fills its parent with the viewfinder. */
  CameraView: ComponentType<CameraViewProps>;
  createWebSocket(url: string): WebSocket;
}
