import type {
  Coordinates,
  LocalNotification,
  LocalPhoto,
  PermissionName,
  PermissionStatus,
} from '@/adapters/types';

import type {FakeWebSocket} from './FakeWebSocket';

/** The state behind the in-memory adapters; tests assign to it and read it. */
export interface MemoryDevice {
  apiUrl: string;
  /** The initial state; change it with `setOnline`. */
  isOnline: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The status that a `requestable` permission takes when it is requested. */
  promptAnswer: PermissionStatus;
  /** Null: the GPS finds no fix. */
  position: Coordinates | null;
  accuracyMeters: number;
  fixAgeMs: number;
  languageCodes: string[];
  region: string;
  timeZone: string;
  initialUrl: string | null;
  canOpenUrls: boolean;
  /** Null: the user cancels the gallery or the system camera. */
  pickedPhoto: LocalPhoto | null;
  /** Null: the in-app camera cannot start. */
  cameraPhoto: LocalPhoto | null;
  /** File contents by URI; any other file is empty. */
  photoBytes: Map<string, ArrayBuffer>;

  storedValues: Map<string, string>;
  storedSecrets: Map<string, string>;
  storedPhotos: Map<string, LocalPhoto>;
  openedUrls: string[];
  sharedUrls: string[];
  settingsOpenCount: number;
  /** The options of each photo taken with the in-app camera. */
  captures: {isFlashOn: boolean}[];
  displayedNotifications: LocalNotification[];
  reportedErrors: Error[];
  sockets: FakeWebSocket[];
}

export type MemoryDeviceOptions = Partial<
  Omit<MemoryDevice, 'permissions'> & {
    permissions: Partial<MemoryDevice['permissions']>;
  }
>;

export function createMemoryDevice(options: MemoryDeviceOptions): MemoryDevice {
  return {
    apiUrl: 'http://api.test',
    isOnline: true,
    promptAnswer: 'granted',
    position: {lat: 47.5009, lng: 19.0593},
    accuracyMeters: 12,
    fixAgeMs: 0,
    languageCodes: ['en'],
    region: 'HU',
    timeZone: 'Europe/Budapest',
    initialUrl: null,
    canOpenUrls: true,
    pickedPhoto: {uri: 'file:///cache/picked.jpg'},
    cameraPhoto: {uri: 'file:///cache/camera.jpg'},
    photoBytes: new Map(),
    storedValues: new Map(),
    storedSecrets: new Map(),
    storedPhotos: new Map(),
    openedUrls: [],
    sharedUrls: [],
    settingsOpenCount: 0,
    captures: [],
    displayedNotifications: [],
    reportedErrors: [],
    sockets: [],
    ...options,
    permissions: {
      camera: 'granted',
      location: 'granted',
      notifications: 'granted',
      ...options.permissions,
    },
  };
}
