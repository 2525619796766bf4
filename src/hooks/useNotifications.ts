import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {NOTIFICATIONS_KEY} from '@/api/accountKeys';
import {useApi} from '@/api/ApiContext';
import {listNotifications, type NotificationList} from '@/api/generated/api';
import {cursorPaging} from '@/api/paging';
import {userIdAtom} from '@/atoms/session';

type NotificationPages = InfiniteData<NotificationList>;

/** Has no data for a guest. */
export function useNotifications(): UseInfiniteQueryResult<NotificationPages> {
  const api = useApi();
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({pageParam, signal}) =>
      listNotifications({cursor: pageParam}, {...api, signal}),
    enabled: isSignedIn,
  });
}

export function getUnreadCount(data: NotificationPages | undefined): number {
  return data?.pages[0]?.unreadCount ?? 0;
}
