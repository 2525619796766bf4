import {useQueryClient} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';

import {hideLeaderboardName} from '@/account/hideLeaderboardName';
import {useApi} from '@/api/ApiContext';
import {blockUser} from '@/api/generated/api';
import {unsaveNoticesByPosterAtom} from '@/atoms/savedNotices';
import {purgeBlockedUser} from '@/realtime/purgeBlockedUser';

/** Returns a function that blocks `userId` and removes their content from the device. */
export function useBlockUser(userId: string): () => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const unsaveNoticesByPoster = useSetAtom(unsaveNoticesByPosterAtom);
  return async () => {
    await blockUser(userId, api);
    unsaveNoticesByPoster(userId);
    hideLeaderboardName(queryClient, userId);
    purgeBlockedUser(queryClient, userId);
  };
}
