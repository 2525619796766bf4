import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useLayoutEffect} from 'react';

import {useApi} from '@/api/ApiContext';
import {hasErrorCode} from '@/api/errors';
import {getNotice, type Notice} from '@/api/generated/api';
import {getNoticeKey} from '@/api/noticeKeys';
import type {RequestOptions} from '@/api/sendRequest';
import {copyNoticeFromLists} from '@/realtime/noticeCache';

export function getNoticeQueryOptions(
  api: RequestOptions,
  noticeId: string,
): UseQueryOptions<Notice | null> {
  return {
    queryKey: getNoticeKey(noticeId),
    queryFn: async ({signal}) => {
      try {
        return await getNotice(noticeId, {...api, signal});
      } catch (error) {
        if (hasErrorCode(error, 'notFound')) {
          return null;
        }
        throw error;
      }
    },
    refetchOnMount: 'always',
    // Opened notices stay readable offline.
    gcTime: Infinity,
  };
}

/** `data` is null for a notice that was removed or is not visible to the user. */
export function useNotice(noticeId: string): UseQueryResult<Notice | null> {
  const api = useApi();
  const queryClient = useQueryClient();

  // `initialData` would outlive the reset at sign-out, and `placeholderData`
  // vanishes when a fetch fails, so the list's copy is written to the query.
  useLayoutEffect(
    () => copyNoticeFromLists(queryClient, noticeId),
    [noticeId, queryClient],
  );

  return useQuery(getNoticeQueryOptions(api, noticeId));
}
