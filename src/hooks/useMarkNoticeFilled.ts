import {useQueryClient} from '@tanstack/react-query';

import {useApi} from '@/api/ApiContext';
import {markNoticeFilled} from '@/api/generated/api';
import {storeNotice} from '@/realtime/noticeCache';
import {invalidateServerQueries} from '@/realtime/updateQueries';

export function useMarkNoticeFilled(noticeId: string): () => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async () => {
    storeNotice(queryClient, await markNoticeFilled(noticeId, api));
    // The claim list and the map hold their own copies.
    invalidateServerQueries(queryClient);
  };
}
