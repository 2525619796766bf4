import type {KeyValueStorage, SecureStorage} from '@/adapters/types';

function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
  };
}

const secretStorage = createPrefixedStorage('secure:');

export const browserStorage = createPrefixedStorage('app:');

export const browserSecureStorage: SecureStorage = {
  getString: async key => secretStorage.getString(key),
  setString: async (key, value) => secretStorage.setString(key, value),
  remove: async key => secretStorage.remove(key),
};
