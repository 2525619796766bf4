import {useQuery} from '@tanstack/react-query';

import {useApi} from '@/api/ApiContext';
import type {Notice} from '@/api/generated/api';
import {getNoticeQueryOptions} from '@/hooks/useNotice';

/** Follows the notice's query without fetching it. Null means removed. */
export function useCachedNotice(noticeId: string): Notice | null | undefined {
  const api = useApi();
  return useQuery({...getNoticeQueryOptions(api, noticeId), enabled: false})
    .data;
}
