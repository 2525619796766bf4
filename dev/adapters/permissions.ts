import type {
  PermissionName,
  PermissionsAdapter,
  PermissionStatus,
} from '@/adapters/types';

import {
  getSettings,
  recordEvent,
  subscribeToSettings,
  updateSettings,
} from '../device/deviceStore';

function serializePermissions(): string {
  return JSON.stringify(getSettings().permissions);
}

export async function requestPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const {permissions, promptAnswers} = getSettings();
  if (permissions[name] === 'requestable') {
    updateSettings({permissions: {[name]: promptAnswers[name]}});
  }
  return getSettings().permissions[name];
}

export function createBrowserPermissions(): PermissionsAdapter {
  let knownPermissions = serializePermissions();

  // On a phone, a permission changes while the app is in the background.
  // react-native-web reports this event as a return to the foreground.
  subscribeToSettings(() => {
    if (serializePermissions() !== knownPermissions) {
      knownPermissions = serializePermissions();
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return {
    check: async name => getSettings().permissions[name],
    request: requestPermission,
    openSettings: async () => recordEvent({type: 'openSettings'}),
  };
}
