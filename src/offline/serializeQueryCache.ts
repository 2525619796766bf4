import {
  type DehydratedState,
  type InfiniteData,
  partialMatchKey,
  type Query,
} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';

import {isServerQuery} from '@/api/isServerQuery';
import {FEED_KEY, getNoticeKey, SEARCH_KEY} from '@/api/noticeKeys';
import {takePages} from '@/api/paging';

export const MAX_CACHE_LENGTH = 1_000_000;
const MAX_PAGE_COUNT = 3;

type DehydratedQuery = DehydratedState['queries'][number];

/** A query whose refetch failed offline still has data worth keeping. */
export function shouldPersistQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    isServerQuery(query) &&
    !partialMatchKey(query.queryKey, SEARCH_KEY)
  );
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** The query as the next start should see it: successful, and due for a refetch. */
function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  const {data} = query.state;
  return {
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: isPaged(data) ? takePages(data, MAX_PAGE_COUNT) : data,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
      fetchStatus: 'idle',
      isInvalidated: true,
    },
  };
}

/**
 * Serializes at most MAX_CACHE_LENGTH characters of queries: the latest feed,
 * the notices of `savedNoticeIds`, then the rest from newest to oldest.
 */
export function serializeQueryCache(
  client: PersistedClient,
  savedNoticeIds: string[],
): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const savedKeys = savedNoticeIds.map(getNoticeKey);
  const prioritizedQueries = new Set([
    ...newestFirst
      .filter(({queryKey}) => partialMatchKey(queryKey, FEED_KEY))
      .slice(0, 1),
    ...newestFirst.filter(({queryKey}) =>
      savedKeys.some(savedKey => partialMatchKey(queryKey, savedKey)),
    ),
    ...newestFirst,
  ]);

  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [...prioritizedQueries].map(toStoredQuery).filter(query => {
    const {length} = JSON.stringify(query);
    const isWithinLimit = length <= remainingLength;
    remainingLength -= isWithinLimit ? length : 0;
    return isWithinLimit;
  });
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}
