import {
  onlineManager,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo, useState} from 'react';

import {useApi} from '@/api/ApiContext';
import {listNotices, type Notice} from '@/api/generated/api';
import {FEED_KEY, getFeedKey, type NoticePages} from '@/api/noticeKeys';
import {cursorPaging, listItems, takePages} from '@/api/paging';
import {useNoticeListParams} from '@/hooks/useNoticeListParams';
import {matchesFeedParams} from '@/utils/matchesFeedParams';

const FEED_GC_TIME_MS = 60 * 60_000;

export interface Feed {
  query: UseInfiniteQueryResult<NoticePages>;
  notices: Notice[];
  /** When `notices` came from the server; undefined if they never did. */
  updatedAt: number | undefined;
  isRefreshing: boolean;
  refreshFeed: () => void;
}

function findLatestFeed(
  queryClient: QueryClient,
): {data: NoticePages; dataUpdatedAt: number} | undefined {
  return queryClient
    .getQueryCache()
    .findAll({queryKey: FEED_KEY})
    .flatMap(({state: {data, dataUpdatedAt}}) =>
      data === undefined ? [] : {data: data as NoticePages, dataUpdatedAt},
    )
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

export function useFeed(): Feed {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = useNoticeListParams();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryKey = getFeedKey(params);

  const query = useInfiniteQuery({
    ...cursorPaging,
    queryKey,
    queryFn: ({pageParam, signal}) =>
      listNotices({...params, cursor: pageParam}, {...api, signal}),
    gcTime: FEED_GC_TIME_MS,
  });

  // Until a new origin or filter has loaded, which offline it cannot, the
  // latest feed is filtered on the device.
  const source = query.data ? query : findLatestFeed(queryClient);
  const isFallback = source !== query;
  const data = source?.data;
  const notices = useMemo(
    () =>
      isFallback
        ? listItems(data).filter(notice => matchesFeedParams(notice, params))
        : listItems(data),
    [data, isFallback, params],
  );

  const refreshFeed = (): void => {
    // A refetch requests every loaded page in turn. Offline it fails, and the
    // later pages must stay readable.
    if (onlineManager.isOnline()) {
      queryClient.setQueryData<NoticePages>(
        queryKey,
        pages => pages && takePages(pages, 1),
        {updatedAt: query.dataUpdatedAt},
      );
    }
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  };

  return {
    query,
    notices,
    updatedAt: source?.dataUpdatedAt,
    isRefreshing,
    refreshFeed,
  };
}
