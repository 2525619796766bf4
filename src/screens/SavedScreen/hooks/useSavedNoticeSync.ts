import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

import {BLOCK_SYNC_KEY} from '@/api/accountKeys';
import {useApi} from '@/api/ApiContext';
import {listNoticesById} from '@/api/generated/api';
import {getNoticeKey} from '@/api/noticeKeys';
import type {SavedNotice} from '@/atoms/savedNotices';
import {useRealtimeNotices} from '@/realtime/useRealtimeNotices';

/** Keeps the query of each saved notice current, with one request for all of them. */
export function useSavedNoticeSync(
  savedNotices: SavedNotice[],
): UseQueryResult<null> {
  const api = useApi();
  const ids = useMemo(() => savedNotices.map(({id}) => id), [savedNotices]);
  useRealtimeNotices(ids);
  return useQuery({
    queryKey: ['savedNoticeSync'],
    queryFn: async ({client, signal}) => {
      const {items} = await listNoticesById({ids}, {...api, signal});
      if (items.length < ids.length) {
        // The reply omits the notices of blocked posters as well as removed ones.
        await client.refetchQueries(
          {queryKey: BLOCK_SYNC_KEY},
          {throwOnError: true},
        );
      }
      for (const id of ids) {
        const notice = items.find(item => item.id === id);
        client.setQueryData(getNoticeKey(id), notice ?? null);
      }
      return null;
    },
    enabled: ids.length > 0,
    refetchOnMount: 'always',
  });
}
