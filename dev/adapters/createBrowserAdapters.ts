import type {Adapters} from '@/adapters/types';

import packageJson from '../../package.json';
import {
  deliverLink,
  getEvents,
  recordEvent,
  setCameraFile,
  updateSettings,
} from '../device/deviceStore';
import {createBrowserBackButton} from './backButton';
import BrowserCameraView from './BrowserCameraView';
import {browserFiles} from './files';
import {browserLinks} from './links';
import {browserLocale} from './locale';
import {browserLocation} from './location';
import {createBrowserMapAdapter} from './map/createBrowserMapAdapter';
import {
  browserNetwork,
  createBrowserWebSocket,
  failRequestsWhileOffline,
} from './network';
import {createBrowserNotifications} from './notifications';
import {createBrowserPermissions} from './permissions';
import {browserPhotos} from './photos';
import {browserSecureStorage, browserStorage} from './storage';

/** Defined by dev/webpack.config.js. */
declare const API_URL: string;

export function createBrowserAdapters(): Adapters {
  const query = new URLSearchParams(window.location.search);

  failRequestsWhileOffline();
  window.simulatedDevice = {
    updateSettings,
    setCameraFile,
    deliverLink,
    getEvents,
  };

  return {
    config: {
      apiUrl: query.get('api') ?? API_URL,
      appVersion: packageJson.version,
    },
    storage: browserStorage,
    secureStorage: browserSecureStorage,
    network: browserNetwork,
    permissions: createBrowserPermissions(),
    location: browserLocation,
    photos: browserPhotos,
    files: browserFiles,
    locale: browserLocale,
    notifications: createBrowserNotifications(),
    crashReporter: {
      reportError: ({message}) => recordEvent({type: 'crashReport', message}),
    },
    links: browserLinks,
    backButton: createBrowserBackButton(),
    map: createBrowserMapAdapter(),
    CameraView: BrowserCameraView,
    createWebSocket: createBrowserWebSocket,
  };
}
