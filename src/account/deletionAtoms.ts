import {atom} from 'jotai';

import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {endSessionAtom, userIdAtom} from '@/atoms/session';
import {clearAccountOutboxAtom} from '@/offline/outboxAtoms';

/** The account whose deletion was requested, unless the server refused it. */
export const deletionUserIdAtom = createPersistedAtom<string | null>(
  'deletionUserId',
  () => null,
);

/**
 * Ends a session that the server has revoked. When the reply to a deletion is
 * lost, the revocation is the only evidence of it, so the outbox goes here.
 */
export const endRevokedSessionAtom = atom(null, async (get, set) => {
  const userId = get(userIdAtom);
  if (userId !== null && userId === get(deletionUserIdAtom)) {
    set(clearAccountOutboxAtom, userId);
    set(deletionUserIdAtom, null);
  }
  await set(endSessionAtom);
});
