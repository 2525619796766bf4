import {
  partialMatchKey,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type {Notice} from '@/api/generated/api';
import {
  FEED_KEY,
  type FeedKey,
  getNoticeKey,
  MY_NOTICES_KEY,
  NOTICE_KEY,
  NOTICE_LIST_KEY,
  type NoticePages,
} from '@/api/noticeKeys';
import {listItems, mapPageItems} from '@/api/paging';
import {matchesFeedParams} from '@/utils/matchesFeedParams';

import {updateQueries} from './updateQueries';

/** Returns its argument for no change, and null to remove the notice. */
type NoticeTransform = (notice: Notice) => Notice | null;

function belongsInList(notice: Notice, key: QueryKey): boolean {
  if (partialMatchKey(key, FEED_KEY)) {
    const [, , params] = key as FeedKey;
    return matchesFeedParams(notice, params);
  }
  return partialMatchKey(key, MY_NOTICES_KEY) || notice.status === 'Active';
}

/** Unchanged notices keep their identity, so their cards do not render again. */
export function transformNotices(
  queryClient: QueryClient,
  transform: NoticeTransform,
): void {
  updateQueries<Notice | null>(
    queryClient,
    NOTICE_KEY,
    notice => notice && transform(notice),
  );
  updateQueries<NoticePages>(queryClient, NOTICE_LIST_KEY, (data, key) =>
    mapPageItems(data, notices =>
      notices.flatMap(notice => {
        const nextNotice = transform(notice);
        if (nextNotice === notice) {
          return notice;
        }
        return nextNotice && belongsInList(nextNotice, key) ? nextNotice : [];
      }),
    ),
  );
}

/** The first page whose range includes `notice`; -1 when it is not loaded yet. */
function findPageIndex(data: NoticePages, notice: Notice): number {
  return data.pages.findIndex(
    ({items, nextCursor}) =>
      nextCursor === null ||
      items.some(item => item.createdAt <= notice.createdAt),
  );
}

const compareNewestFirst = (first: Notice, second: Notice): number =>
  Date.parse(second.createdAt) - Date.parse(first.createdAt);

/** Adds each of `notices` to the cached feeds whose filters it matches. */
export function insertIntoFeeds(
  queryClient: QueryClient,
  notices: Notice[],
): void {
  updateQueries<NoticePages>(queryClient, FEED_KEY, (data, key) => {
    const listedIds = new Set(listItems(data).map(notice => notice.id));
    const arrivals = notices
      .filter(notice => !listedIds.has(notice.id) && belongsInList(notice, key))
      .map(notice => ({notice, pageIndex: findPageIndex(data, notice)}));
    if (arrivals.length === 0) {
      return data;
    }
    return mapPageItems(data, (items, pageIndex) =>
      arrivals
        .filter(arrival => arrival.pageIndex === pageIndex)
        .map(arrival => arrival.notice)
        .concat(items)
        .sort(compareNewestFirst),
    );
  });
}

/** Writes a notice from a server reply to its own query and to every list. */
export function storeNotice(queryClient: QueryClient, notice: Notice): void {
  queryClient.setQueryData(getNoticeKey(notice.id), notice);
  transformNotices(queryClient, cached =>
    cached.id === notice.id ? notice : cached,
  );
  insertIntoFeeds(queryClient, [notice]);
}

export function removeNotice(queryClient: QueryClient, noticeId: string): void {
  transformNotices(queryClient, cached =>
    cached.id === noticeId ? null : cached,
  );
}

/** Fills the query of `noticeId` from any list that holds a newer copy. */
export function copyNoticeFromLists(
  queryClient: QueryClient,
  noticeId: string,
): void {
  const key = getNoticeKey(noticeId);
  const lists = queryClient
    .getQueryCache()
    .findAll({queryKey: NOTICE_LIST_KEY});
  for (const {state} of lists) {
    const updatedAt = state.dataUpdatedAt;
    if (updatedAt > (queryClient.getQueryState(key)?.dataUpdatedAt ?? 0)) {
      const notices = listItems(state.data as NoticePages | undefined);
      const notice = notices.find(({id}) => id === noticeId);
      // `setQueryData` ignores undefined.
      queryClient.setQueryData(key, notice, {updatedAt});
    }
  }
}
