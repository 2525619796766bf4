import type {Adapters} from '@/adapters/types';

import {nativeBackButton} from './backButton';
import {readAppConfig} from './config';
import {createNativeCrashReporter} from './crashReporter';
import {nativeFiles} from './files';
import {nativeLinks} from './links';
import {nativeLocale} from './locale';
import {createNativeLocation} from './location';
import {createNativeMapAdapter} from './map/createNativeMapAdapter';
import NativeCameraView from './NativeCameraView';
import {createNativeNetwork} from './network';
import {createNativeNotifications} from './notifications';
import {createNativePermissions} from './permissions';
import {createNativePhotos} from './photos';
import {createNativeSecureStorage} from './secureStorage';
import {createNativeStorage} from './storage';

export function createNativeAdapters(): Adapters {
  // First, so that a failure in another adapter is reported.
  const crashReporter = createNativeCrashReporter();
  const config = readAppConfig();
  const storage = createNativeStorage();
  const permissions = createNativePermissions();

  return {
    config,
    storage,
    secureStorage: createNativeSecureStorage(storage),
    network: createNativeNetwork(),
    permissions,
    location: createNativeLocation(permissions),
    photos: createNativePhotos(permissions),
    files: nativeFiles,
    locale: nativeLocale,
    notifications: createNativeNotifications(),
    crashReporter,
    links: nativeLinks,
    backButton: nativeBackButton,
    map: createNativeMapAdapter(config.appVersion),
    CameraView: NativeCameraView,
    createWebSocket: url => new WebSocket(url),
  };
}
