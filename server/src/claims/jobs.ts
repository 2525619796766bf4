import {enqueueJob, type JobPayloads} from '../database/jobQueue.js';
import {runTransaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {publishNoticeEvent} from '../notices/events.js';
import {lockNotice} from '../notices/repository.js';
import {createNotification} from '../notifications/service.js';
import {
  findApprovedClaimantId,
  rejectPendingClaims,
  saveClaimOwner,
  takeChangedClaims,
} from './repository.js';

/** Brings the notice in line with the current states of all its claims, so a revoked approval is undone too. */
export function applyClaimDecisions(
  {pool, clock}: Dependencies,
  {noticeId}: JobPayloads['applyClaimDecisions'],
): Promise<void> {
  const now = clock.now();
  return runTransaction(pool, async transaction => {
    const notice = await lockNotice(transaction, noticeId);
    const ownerId = await findApprovedClaimantId(transaction, noticeId);
    if (notice && notice.claimOwnerId !== ownerId) {
      await saveClaimOwner(transaction, noticeId, ownerId);
      await publishNoticeEvent(transaction, 'notice.updated', notice);
    }
    if (ownerId !== null || !notice || notice.status === 'Rejected') {
      await rejectPendingClaims(transaction, noticeId);
    }

    for (const {claimantId, state, releasedKey} of await takeChangedClaims(
      transaction,
      noticeId,
      now,
    )) {
      if (notice && state !== 'Pending') {
        await createNotification(
          transaction,
          {userId: claimantId, noticeId, kind: `claim${state}`},
          now,
        );
      }
      if (releasedKey !== null) {
        await enqueueJob(transaction, 'deleteMediaFiles', {
          keys: [releasedKey],
        });
      }
    }
    await enqueueJob(transaction, 'refreshReviewLinks', {});
  });
}
