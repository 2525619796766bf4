import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useApi} from '@/api/ApiContext';
import {listNotices} from '@/api/generated/api';
import {type NoticePages, SEARCH_KEY} from '@/api/noticeKeys';
import {cursorPaging} from '@/api/paging';
import {useNoticeListParams} from '@/hooks/useNoticeListParams';

const DEBOUNCE_MS = 200;

/** Searches for `searchText` once typing pauses, keeping the previous results meanwhile. */
export function useSearchResults(
  searchText: string,
): UseInfiniteQueryResult<NoticePages> {
  const api = useApi();
  const [debouncedText, setDebouncedText] = useState(searchText);
  const params = {...useNoticeListParams(), q: debouncedText};

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(searchText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...SEARCH_KEY, params],
    queryFn: ({pageParam, signal}) =>
      listNotices({...params, cursor: pageParam}, {...api, signal}),
    placeholderData: keepPreviousData,
  });
}
