import {useQueryClient} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';

import {useApi} from '@/api/ApiContext';
import {deleteNotice} from '@/api/generated/api';
import {unsaveNoticeAtom} from '@/atoms/savedNotices';
import {removeNotice} from '@/realtime/noticeCache';
import {invalidateServerQueries} from '@/realtime/updateQueries';

export function useDeleteNotice(noticeId: string): () => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const unsaveNotice = useSetAtom(unsaveNoticeAtom);
  return async () => {
    await deleteNotice(noticeId, api);
    unsaveNotice(noticeId);
    removeNotice(queryClient, noticeId);
    // XP, notifications and the map change too.
    invalidateServerQueries(queryClient);
  };
}
