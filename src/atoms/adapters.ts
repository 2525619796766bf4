import {atom} from 'jotai';

import type {Adapters} from '@/adapters/types';

export const injectedAdaptersAtom = atom<Adapters | null>(null);

/** Gives atoms the device adapters that `createAppStore` injected. */
export const adaptersAtom = atom((get): Adapters => {
  const adapters = get(injectedAdaptersAtom);
  if (adapters === null) {
    throw new Error(
      'adaptersAtom was read outside a store from createAppStore',
    );
  }
  return adapters;
});
