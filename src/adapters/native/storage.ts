import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@/adapters/types';

export function createNativeStorage(): KeyValueStorage {
  const mmkv = createMMKV();

  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
  };
}
