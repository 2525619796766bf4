import {dehydrate, hydrate, QueryClient} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';

import {FEED_KEY, getNoticeKey, SEARCH_KEY} from '@/api/noticeKeys';

import {
  MAX_CACHE_LENGTH,
  serializeQueryCache,
  shouldPersistQuery,
} from './serializeQueryCache';

const createClient = (): QueryClient =>
  new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});

function restoreClient(
  source: QueryClient,
  savedNoticeIds: string[] = [],
): QueryClient {
  const clientState = dehydrate(source, {
    shouldDehydrateQuery: shouldPersistQuery,
  });
  const json = serializeQueryCache(
    {timestamp: 0, buster: '', clientState},
    savedNoticeIds,
  );
  const restored = createClient();
  hydrate(restored, (JSON.parse(json) as PersistedClient).clientState);
  return restored;
}

const listKeys = (client: QueryClient): string[] =>
  client
    .getQueryCache()
    .getAll()
    .map(({queryKey}) => queryKey.join('/'));

test('over the size limit, keeps the feed, saved notices and the newest of the rest', () => {
  const client = createClient();
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.3);
  [FEED_KEY, ...['saved', 'old', 'new'].map(getNoticeKey)].forEach(
    (key, index) => client.setQueryData(key, data, {updatedAt: index + 1}),
  );

  expect(listKeys(restoreClient(client, ['saved']))).toEqual([
    'noticeList/feed',
    'notice/saved',
    'notice/new',
  ]);
});

test('keeps the first three pages of a list', () => {
  const client = createClient();
  client.setQueryData(FEED_KEY, {
    pages: [1, 2, 3, 4],
    pageParams: [1, 2, 3, 4],
  });

  expect(restoreClient(client).getQueryData(FEED_KEY)).toEqual({
    pages: [1, 2, 3],
    pageParams: [1, 2, 3],
  });
});

test('keeps data whose refetch failed, and marks it for a refetch', async () => {
  const client = createClient();
  client.setQueryData(FEED_KEY, 'cached');
  await client.prefetchQuery({
    queryKey: FEED_KEY,
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(restoreClient(client).getQueryState(FEED_KEY)).toMatchObject({
    data: 'cached',
    status: 'success',
    isInvalidated: true,
  });
});

test('omits device state and search results', () => {
  const client = createClient();
  client.setQueryData(['device', 'permission'], 'granted');
  client.setQueryData([...SEARCH_KEY, 'waiter'], 'results');

  expect(listKeys(restoreClient(client))).toEqual([]);
});
