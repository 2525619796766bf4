import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {type QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {atom, useAtomValue, useStore} from 'jotai';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';

import {adaptersAtom} from '@/atoms/adapters';
import type {AppStore} from '@/atoms/createAppStore';
import {savedNoticesAtom} from '@/atoms/savedNotices';
import {userIdAtom} from '@/atoms/session';

import {serializeQueryCache, shouldPersistQuery} from './serializeQueryCache';

/** A cache that another account or app version wrote is discarded unread. */
const cacheBusterAtom = atom(
  get => `${get(adaptersAtom).config.appVersion}:${get(userIdAtom) ?? 'guest'}`,
);

function createPersister(store: AppStore): Persister {
  const {storage} = store.get(adaptersAtom);
  return createAsyncStoragePersister({
    key: 'queryCache',
    storage: {
      getItem: key => storage.getString(key),
      setItem: (key, value) => storage.setString(key, value),
      removeItem: key => storage.remove(key),
    },
    serialize: client =>
      serializeQueryCache(
        client,
        store.get(savedNoticesAtom).map(({id}) => id),
      ),
  });
}

interface QueryProviderProps {
  client: QueryClient;
  children: ReactNode;
}

/** Restores the persisted cache before the first screen renders, then keeps it saved. */
export default function QueryProvider({
  client,
  children,
}: QueryProviderProps): ReactElement | null {
  const store = useStore();
  const buster = useAtomValue(cacheBusterAtom);
  const [persister] = useState(() => createPersister(store));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void persistQueryClientRestore({
      queryClient: client,
      persister,
      buster: store.get(cacheBusterAtom),
      maxAge: Infinity,
      // Garbage collection would drop a query from the next save.
      hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
    })
      .catch((error: Error) =>
        store.get(adaptersAtom).crashReporter.reportError(error),
      )
      .finally(() => setIsRestored(true));
  }, [client, persister, store]);

  // PersistQueryClientProvider would keep saving under the first account's buster.
  useEffect(
    () =>
      isRestored
        ? persistQueryClientSubscribe({
            queryClient: client,
            persister,
            buster,
            dehydrateOptions: {shouldDehydrateQuery: shouldPersistQuery},
          })
        : undefined,
    [buster, client, isRestored, persister],
  );

  return isRestored ? (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  ) : null;
}
