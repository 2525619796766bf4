import {runOncePerKey} from '../database/idempotency.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {publishNoticeEvent} from '../notices/events.js';
import {recountNotice} from '../notices/repository.js';
import {getNotice, lockVisibleNotice} from '../notices/service.js';
import {
  applyFilledThreshold,
  isOpenForVotes,
  renewNotice,
} from '../notices/transitions.js';
import {getCallerProfile} from '../profiles/service.js';
import type {XpGain} from '../xp/schemas.js';
import {awardConfirmXp, resolvePerformedAt} from '../xp/service.js';
import {hasVoted, upsertVote} from './repository.js';
import type {NewVote, VoteResult} from './schemas.js';

async function recordVote(
  transaction: Transaction,
  userId: string,
  noticeId: string,
  {value, performedAt}: NewVote,
  now: Date,
): Promise<XpGain> {
  const notice = await lockVisibleNotice(transaction, userId, noticeId);
  if (notice.posterId === userId) {
    throw new ApiError('ownContent');
  }
  if (!isOpenForVotes(notice, now)) {
    throw new ApiError('noticeClosed');
  }

  const xpGain = (await hasVoted(transaction, noticeId, userId))
    ? {confirm: 0, streak: 0}
    : await awardConfirmXp(
        transaction,
        {userId, noticeId, performedAt: resolvePerformedAt(performedAt, now)},
        now,
      );
  await upsertVote(transaction, noticeId, userId, value, now);
  if (value === 'open') {
    await renewNotice(transaction, notice, now);
  }

  const recounted = await recountNotice(transaction, noticeId);
  await publishNoticeEvent(transaction, 'vote.changed', recounted);
  await applyFilledThreshold(transaction, recounted);
  return xpGain;
}

export function castVote(
  dependencies: Dependencies,
  userId: string,
  key: string,
  noticeId: string,
  vote: NewVote,
): Promise<VoteResult> {
  const now = dependencies.clock.now();
  return runTransaction(dependencies.pool, transaction =>
    runOncePerKey(
      transaction,
      {userId, key, operation: `castVote ${noticeId}`},
      now,
      async () => {
        const xpGain = await recordVote(
          transaction,
          userId,
          noticeId,
          vote,
          now,
        );
        const notice = await getNotice(
          dependencies,
          userId,
          noticeId,
          transaction,
        );
        const profile = await getCallerProfile(transaction, userId, now);
        return {noticeId, response: {notice, xpGain, profile}};
      },
    ),
  );
}
