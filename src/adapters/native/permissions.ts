import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type {
  PermissionName,
  PermissionsAdapter,
  PermissionStatus,
} from '@/adapters/types';

const FIRST_ANDROID_API_WITH_NOTIFICATION_PROMPT = 33;

function getSystemPermissions(name: 'camera' | 'location'): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  // Android 12 ignores a request for the precise location alone, and lets the
  // user grant only the approximate one.
  return name === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

/** The library's `denied` means that the prompt can still be shown. */
function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

function mapNotificationStatus(status: SystemStatus): PermissionStatus {
  const hasNoPrompt =
    Platform.OS === 'android' &&
    Platform.Version < FIRST_ANDROID_API_WITH_NOTIFICATION_PROMPT;
  return hasNoPrompt && status === 'denied'
    ? 'blocked'
    : combineStatuses([status]);
}

async function checkStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return mapNotificationStatus((await checkNotifications()).status);
  }
  const statuses = await checkMultiple(getSystemPermissions(name));
  return combineStatuses(Object.values(statuses));
}

async function requestStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    const {status} = await requestNotifications(['alert', 'sound']);
    return mapNotificationStatus(status);
  }
  const statuses = await requestMultiple(getSystemPermissions(name));
  return combineStatuses(Object.values(statuses));
}

export function createNativePermissions(): PermissionsAdapter {
  // Android reveals that a permission is blocked only in the answer to a request.
  const blockedNames = new Set<PermissionName>();

  return {
    async check(name) {
      const status = await checkStatus(name);
      if (status === 'granted') {
        blockedNames.delete(name);
      }
      return blockedNames.has(name) ? 'blocked' : status;
    },
    async request(name) {
      const status = await requestStatus(name);
      if (status === 'blocked') {
        blockedNames.add(name);
      } else {
        blockedNames.delete(name);
      }
      return status;
    },
    async openSettings() {
      // The user may choose "Ask every time" there.
      blockedNames.clear();
      await openSettings('application');
    },
  };
}
