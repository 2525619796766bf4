import {useQuery} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';

import {BLOCK_SYNC_KEY} from '@/api/accountKeys';
import {useApi} from '@/api/ApiContext';
import {listBlocks} from '@/api/generated/api';
import type {RequestOptions} from '@/api/sendRequest';
import {unsaveNoticesByPosterAtom} from '@/atoms/savedNotices';
import {userIdAtom} from '@/atoms/session';
import {purgeBlockedUser} from '@/realtime/purgeBlockedUser';

async function fetchBlockedIds(api: RequestOptions): Promise<string[]> {
  const blockedIds: string[] = [];
  let cursor: string | undefined;
  do {
    const {items, nextCursor} = await listBlocks({cursor}, api);
    blockedIds.push(...items.map(({blockedId}) => blockedId));
    cursor = nextCursor ?? undefined;
  } while (cursor !== undefined);
  return blockedIds;
}

/** Applies blocks made on other devices to the saved jobs and the query cache. */
export function useBlockSync(): void {
  const api = useApi();
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  const unsaveNoticesByPoster = useSetAtom(unsaveNoticesByPosterAtom);
  useQuery({
    queryKey: BLOCK_SYNC_KEY,
    // Only a fresh list is applied: a cached one may predate an unblock.
    queryFn: async ({client, signal}) => {
      const blockedIds = await fetchBlockedIds({...api, signal});
      for (const blockedId of blockedIds) {
        unsaveNoticesByPoster(blockedId);
        purgeBlockedUser(client, blockedId);
      }
      return null;
    },
    enabled: isSignedIn,
  });
}
