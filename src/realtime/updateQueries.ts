import type {QueryClient, QueryKey} from '@tanstack/react-query';

import {isServerQuery} from '@/api/isServerQuery';

/**
 * Applies `update` to each cached query under `queryKey` without postponing
 * its next refetch. `update` must be idempotent: it runs again after a fetch
 * in flight, whose reply may predate the change.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data, key: QueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({queryKey})) {
    const applyUpdate = (): void => {
      const data = query.state.data as Data | undefined;
      const nextData = data === undefined ? data : update(data, query.queryKey);
      if (nextData !== data) {
        const {dataUpdatedAt, isInvalidated} = query.state;
        queryClient.setQueryData(query.queryKey, nextData, {
          updatedAt: dataUpdatedAt,
        });
        if (isInvalidated) {
          query.invalidate();
        }
      }
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      // A failed fetch leaves the data that was updated above.
      query.promise?.then(applyUpdate, () => undefined);
    }
  }
}

/** Refetches what is on screen and marks every other server reply stale. */
export function invalidateServerQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({predicate: isServerQuery});
}
