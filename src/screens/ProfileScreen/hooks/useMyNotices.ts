import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {useApi} from '@/api/ApiContext';
import {listMyNotices} from '@/api/generated/api';
import {MY_NOTICES_KEY, type NoticePages} from '@/api/noticeKeys';
import {cursorPaging} from '@/api/paging';

export function useMyNotices(): UseInfiniteQueryResult<NoticePages> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: MY_NOTICES_KEY,
    queryFn: ({pageParam, signal}) =>
      listMyNotices({cursor: pageParam}, {...api, signal}),
  });
}
