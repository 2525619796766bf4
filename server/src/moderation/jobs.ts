import {enqueueJob, type JobPayloads} from '../database/jobQueue.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {
  findNotice,
  lockNotice,
  type NoticeRecord,
} from '../notices/repository.js';
import {
  activateNotice,
  flagNotice,
  rejectNotice,
} from '../notices/transitions.js';
import {addMilliseconds, MINUTE_MS} from '../utils/time.js';
import {findModeratorDecision} from './repository.js';
import {checkNotice, type Verdict} from './service.js';

const RETRY_PERIOD_MS = 10 * MINUTE_MS;
const RETRY_DELAY_SECONDS = 10;

type Outcome = Verdict | 'checkFailed';

function isAwaitingCheck(notice: NoticeRecord | null): notice is NoticeRecord {
  return notice?.status === 'Pending' && notice.flagReason === null;
}

function applyOutcome(
  transaction: Transaction,
  notice: NoticeRecord,
  outcome: Outcome,
  now: Date,
): Promise<void> {
  switch (outcome) {
    case 'pass':
      return activateNotice(transaction, notice, now);
    case 'uncertainPhoto':
      return flagNotice(transaction, notice, outcome, now);
    case 'checkFailed':
      return now < addMilliseconds(notice.createdAt, RETRY_PERIOD_MS)
        ? enqueueJob(
            transaction,
            'moderateNotice',
            {noticeId: notice.id},
            {delaySeconds: RETRY_DELAY_SECONDS},
          )
        : flagNotice(transaction, notice, outcome, now);
    default:
      return rejectNotice(transaction, notice, outcome, now);
  }
}

export async function moderateNotice(
  dependencies: Dependencies,
  {noticeId}: JobPayloads['moderateNotice'],
): Promise<void> {
  const {pool, clock, logger} = dependencies;
  const notice = await findNotice(pool, noticeId);
  if (!isAwaitingCheck(notice)) {
    return;
  }
  // No lock is held during inference. An edit made meanwhile has passed its own check.
  const outcome = await checkNotice(dependencies, notice).catch(
    (error: unknown): Outcome => {
      logger.warn({error, noticeId}, 'A moderation check failed');
      return 'checkFailed';
    },
  );
  await runTransaction(pool, async transaction => {
    const lockedNotice = await lockNotice(transaction, noticeId);
    if (isAwaitingCheck(lockedNotice)) {
      await applyOutcome(transaction, lockedNotice, outcome, clock.now());
    }
  });
}

/** Applies a moderator's decision on a flagged notice. */
export function applyPhotoDecision(
  {pool, clock}: Dependencies,
  {noticeId}: JobPayloads['applyPhotoDecision'],
): Promise<void> {
  return runTransaction(pool, async transaction => {
    const notice = await lockNotice(transaction, noticeId);
    const decision = await findModeratorDecision(transaction, noticeId);
    if (notice && decision === 'Approved') {
      await activateNotice(transaction, notice, clock.now());
    } else if (notice && decision === 'Rejected') {
      await rejectNotice(transaction, notice, 'moderatorDecision', clock.now());
    }
    await enqueueJob(transaction, 'refreshReviewLinks', {});
  });
}
