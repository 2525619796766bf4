import EncryptedStorage from 'react-native-encrypted-storage';

import type {KeyValueStorage, SecureStorage} from '@/adapters/types';

const INSTALLATION_MARKER_KEY = 'secureStorage.isInitialized';

export function createNativeSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  // The iOS keychain outlives an uninstall and `storage` does not. Without this,
  // a new installation would start in the previous user's session.
  async function clearPreviousInstallation(): Promise<void> {
    if (storage.getString(INSTALLATION_MARKER_KEY) === undefined) {
      await EncryptedStorage.clear();
      storage.setString(INSTALLATION_MARKER_KEY, 'true');
    }
  }
  const initialization = clearPreviousInstallation();

  async function getString(key: string): Promise<string | undefined> {
    await initialization;
    return (await EncryptedStorage.getItem(key)) ?? undefined;
  }

  return {
    getString,
    async setString(key, value) {
      await initialization;
      await EncryptedStorage.setItem(key, value);
    },
    async remove(key) {
      // iOS rejects the removal of an absent item.
      if ((await getString(key)) !== undefined) {
        await EncryptedStorage.removeItem(key);
      }
    },
  };
}
