import {useQueryClient} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';

import {useApi} from '@/api/ApiContext';
import {blockUser} from '@/api/generated/api';
import {unsaveNoticesByPosterAtom} from '@/atoms/savedNotices';
import {purgeBlockedUser} from '@/realtime/purgeBlockedUser';
import {invalidateServerQueries} from '@/realtime/updateQueries';

/** Returns a function that blocks `userId` and removes their content from the device. */
export function useBlockUser(userId: string): () => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const unsaveNoticesByPoster = useSetAtom(unsaveNoticesByPosterAtom);
  return async () => {
    await blockUser(userId, api);
    unsaveNoticesByPoster(userId);
    purgeBlockedUser(queryClient, userId);
    // The refetch covers notifications and counts.
    invalidateServerQueries(queryClient);
  };
}
