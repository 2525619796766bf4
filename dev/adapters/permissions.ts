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

/** react-native-web derives AppState from the document's visibility. */
function simulateAppSwitch(): void {
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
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
  subscribeToSettings(() => {
    if (serializePermissions() !== knownPermissions) {
      knownPermissions = serializePermissions();
      simulateAppSwitch();
    }
  });

  return {
    check: async name => getSettings().permissions[name],
    request: requestPermission,
    openSettings: async () => recordEvent({type: 'openSettings'}),
  };
}
