import {atom, type SetStateAction, type WritableAtom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import type {Adapters} from '@/adapters/types';

import {adaptersAtom} from './adapters';

type PersistedAtom<Value> = WritableAtom<Value, [SetStateAction<Value>], void>;

/** An atom that is read from storage on first use and written on every change. */
export function createPersistedAtom<Value>(
  storageKey: string,
  getInitialValue: (adapters: Adapters) => Value,
): PersistedAtom<Value> {
  const valueAtom = atomWithDefault<Value>(get => {
    const adapters = get(adaptersAtom);
    const json = adapters.storage.getString(storageKey);
    return json === undefined
      ? getInitialValue(adapters)
      : (JSON.parse(json) as Value);
  });
  return atom(
    get => get(valueAtom),
    (get, set, update: SetStateAction<Value>) => {
      set(valueAtom, update);
      get(adaptersAtom).storage.setString(
        storageKey,
        JSON.stringify(get(valueAtom)),
      );
    },
  );
}
