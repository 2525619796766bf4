import {enqueueJob, type JobPayloads} from '../database/jobQueue.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {publishNoticeEvent, publishPosterEvents} from '../notices/events.js';
import {lockNotice, recountNotice} from '../notices/repository.js';
import {
  hideNotice,
  rejectNotice,
  restoreNotice,
} from '../notices/transitions.js';
import {
  findCommentNoticeId,
  lockTarget,
  type ReportTally,
  saveCommentHidden,
  saveSuspension,
  tallyReports,
  upholdOpenReports,
} from './repository.js';
import {HIDING_REPORT_COUNT} from './service.js';

async function applyToNotice(
  transaction: Transaction,
  noticeId: string,
  {isUpheld, openCount}: ReportTally,
  now: Date,
): Promise<void> {
  const notice = await lockNotice(transaction, noticeId);
  if (!notice) {
    return;
  }
  if (isUpheld) {
    await rejectNotice(transaction, notice, 'reportUpheld', now);
  } else if (openCount === 0) {
    await restoreNotice(transaction, notice, now);
  } else if (openCount >= HIDING_REPORT_COUNT) {
    await hideNotice(transaction, notice, now);
  }
  await enqueueJob(transaction, 'refreshReviewLinks', {});
}

async function applyToComment(
  transaction: Transaction,
  commentId: string,
  {isUpheld}: ReportTally,
): Promise<void> {
  const noticeId = await findCommentNoticeId(transaction, commentId);
  const notice = noticeId && (await lockNotice(transaction, noticeId));
  if (notice && (await saveCommentHidden(transaction, commentId, isUpheld))) {
    await publishNoticeEvent(
      transaction,
      'notice.updated',
      await recountNotice(transaction, notice.id),
    );
  }
}

async function applyToUser(
  transaction: Transaction,
  userId: string,
  {isUpheld}: ReportTally,
  now: Date,
): Promise<void> {
  if (await saveSuspension(transaction, userId, isUpheld ? now : null)) {
    await publishPosterEvents(
      transaction,
      isUpheld ? 'notice.updated' : 'notice.active',
      userId,
    );
  }
}

const APPLY_BY_TARGET_TYPE = {
  notice: applyToNotice,
  comment: applyToComment,
  user: applyToUser,
};

/** Brings the target in line with the current states of all its reports, so the order of decisions and jobs is irrelevant. */
export function applyReportDecisions(
  {pool, clock}: Dependencies,
  target: JobPayloads['applyReportDecisions'],
): Promise<void> {
  return runTransaction(pool, async transaction => {
    await lockTarget(transaction, target);
    const tally = await tallyReports(transaction, target);
    await APPLY_BY_TARGET_TYPE[target.targetType](
      transaction,
      target.targetId,
      tally,
      clock.now(),
    );
    if (tally.isUpheld) {
      await upholdOpenReports(transaction, target);
    }
  });
}
