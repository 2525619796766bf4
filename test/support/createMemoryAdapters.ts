import type {
  Adapters,
  FileAdapter,
  KeyValueStorage,
  LocationAdapter,
  PermissionsAdapter,
} from '@/adapters/types';

import {createEmitter} from './createEmitter';
import {createMemoryCameraView} from './createMemoryCameraView';
import {createMemoryMapAdapter} from './createMemoryMapAdapter';
import {FakeWebSocket} from './FakeWebSocket';
import {
  createMemoryDevice,
  type MemoryDevice,
  type MemoryDeviceOptions,
} from './memoryDevice';

export interface MemoryAdapters extends Adapters {
  map: ReturnType<typeof createMemoryMapAdapter>;
  device: MemoryDevice;
  setOnline(isOnline: boolean): void;
  deliverLink(url: string): void;
  pressNotification(noticeId: string | null): void;
  pressBackButton(): void;
}

function createStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
  };
}

function createPermissions(device: MemoryDevice): PermissionsAdapter {
  return {
    check: async name => device.permissions[name],
    async request(name) {
      if (device.permissions[name] === 'requestable') {
        device.permissions[name] = device.promptAnswer;
      }
      return device.permissions[name];
    },
    async openSettings() {
      device.settingsOpenCount += 1;
    },
  };
}

function createLocation(device: MemoryDevice): LocationAdapter {
  return {
    async getCurrentPosition() {
      const {permissions, position, accuracyMeters, fixAgeMs} = device;
      if (permissions.location !== 'granted' || position === null) {
        throw new Error('device has no location permission or no position');
      }
      return {...position, accuracyMeters, timestamp: Date.now() - fixAgeMs};
    },
  };
}

function createFiles({photoBytes, storedPhotos}: MemoryDevice): FileAdapter {
  return {
    readBytes: async ({uri}) => photoBytes.get(uri) ?? new ArrayBuffer(0),
    async storePhoto(photo, fileName) {
      storedPhotos.set(fileName, photo);
    },
    async getStoredPhoto(fileName) {
      const photo = storedPhotos.get(fileName);
      if (photo === undefined) {
        throw new Error(`No stored photo has fileName "${fileName}"`);
      }
      return photo;
    },
    listStoredPhotos: async () => [...storedPhotos.keys()],
    async deleteStoredPhoto(fileName) {
      storedPhotos.delete(fileName);
    },
    createUploadPart: async ({uri}) => new Blob([uri]),
  };
}

/** Render again with the same result to simulate a restart of the app. */
export function createMemoryAdapters(
  options: MemoryDeviceOptions = {},
): MemoryAdapters {
  const device = createMemoryDevice(options);
  const secretStorage = createStorage(device.storedSecrets);
  const connectivityChanges = createEmitter<boolean>();
  const incomingLinks = createEmitter<string>();
  const notificationPresses = createEmitter<string | null>();
  const backPresses = createEmitter<void>();

  return {
    config: {apiUrl: device.apiUrl, appVersion: '1.0.0'},
    storage: createStorage(device.storedValues),
    secureStorage: {
      getString: async key => secretStorage.getString(key),
      setString: async (key, value) => secretStorage.setString(key, value),
      remove: async key => secretStorage.remove(key),
    },
    network: {
      subscribe(listener) {
        listener(device.isOnline);
        return connectivityChanges.subscribe(listener);
      },
    },
    permissions: createPermissions(device),
    location: createLocation(device),
    photos: {
      pickFromGallery: async () => device.pickedPhoto,
      takeWithSystemCamera: async () => device.pickedPhoto,
      compress: async photo => photo,
    },
    files: createFiles(device),
    locale: {
      getLanguageCodes: () => device.languageCodes,
      getRegion: () => device.region,
      getTimeZone: () => device.timeZone,
      getDecimalSeparator: () =>
        ['HU', 'PL'].includes(device.region) ? ',' : '.',
    },
    notifications: {
      async display(notification) {
        device.displayedNotifications.push(notification);
      },
      subscribeToPress: notificationPresses.subscribe,
    },
    crashReporter: {reportError: error => device.reportedErrors.push(error)},
    links: {
      async openUrl(url) {
        if (!device.canOpenUrls) {
          throw new Error(`No installed app handles url "${url}"`);
        }
        device.openedUrls.push(url);
      },
      async shareUrl(url) {
        device.sharedUrls.push(url);
      },
      getInitialUrl: async () => device.initialUrl,
      subscribeToUrl: incomingLinks.subscribe,
    },
    backButton: {subscribe: backPresses.subscribe},
    map: createMemoryMapAdapter(),
    CameraView: createMemoryCameraView(device),
    createWebSocket(url) {
      const socket = new FakeWebSocket(url);
      device.sockets.push(socket);
      return socket as unknown as WebSocket;
    },

    device,
    setOnline(isOnline) {
      device.isOnline = isOnline;
      if (!isOnline) {
        device.sockets.forEach(socket => socket.dropConnection());
      }
      connectivityChanges.emit(isOnline);
    },
    deliverLink: incomingLinks.emit,
    pressNotification: notificationPresses.emit,
    pressBackButton: backPresses.emitToNewest,
  };
}
