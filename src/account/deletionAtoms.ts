import {atom} from 'jotai';

import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {endSessionAtom, userIdAtom} from '@/atoms/session';
import {clearAccountOutboxAtom} from '@/offline/outboxAtoms';

interface DeletionRequest {
  userId: string | null;
  /** In milliseconds since the epoch. */
  sentAt: number;
}

/** The account deletion that the server may have carried out. */
export const deletionRequestAtom = createPersistedAtom<DeletionRequest | null>(
  'deletionRequest',
  () => null,
);

/**
 * Ends a session that the server has revoked. When the reply to a deletion is
 * lost, the revocation is the only evidence of it, so this clears the outbox.
 */
export const endRevokedSessionAtom = atom(null, async (get, set) => {
  const userId = get(userIdAtom);
  if (userId !== null && userId === get(deletionRequestAtom)?.userId) {
    set(clearAccountOutboxAtom, userId);
    set(deletionRequestAtom, null);
  }
  await set(endSessionAtom);
});
