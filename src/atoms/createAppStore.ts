import {createStore} from 'jotai';

import type {Adapters} from '@/adapters/types';

import {injectedAdaptersAtom} from './adapters';

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(adapters: Adapters): AppStore {
  const store = createStore();
  store.set(injectedAdaptersAtom, adapters);
  return store;
}
