import {enqueueJob} from '../database/jobQueue.js';
import type {Transaction} from '../database/queries.js';
import type {RejectionReason} from '../http/enums.js';
import {
  createNotification,
  NOTIFICATION_JOB_PRIORITY,
} from '../notifications/service.js';
import {addMilliseconds, DAY_MS} from '../utils/time.js';
import {awardShareXp, reverseShareXp} from '../xp/service.js';
import {publishNoticeEvent} from './events.js';
import {notifyPosterAndOwner} from './notifications.js';
import type {FlagReason, NoticeRecord} from './repository.js';
import {isPublicStatus} from './serialization.js';
import {
  eraseNotice,
  saveConfirmation,
  saveFlag,
  saveRejection,
  saveStatus,
} from './statusRepository.js';

// Every status transition, with its consequences. Each function takes a notice from `lockNotice`,
// and does nothing when the current status does not allow the transition, so that jobs can repeat.

const LIFETIME_MS = 30 * DAY_MS;
const MIN_FILLED_VOTES = 3;

function isOverdue({expiresAt}: NoticeRecord, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/** The expiry job runs once a minute, so the status alone can be stale. */
export function isOpenForVotes(notice: NoticeRecord, now: Date): boolean {
  return notice.status === 'Active' && !isOverdue(notice, now);
}

/** Deletes the photos and rejects the Pending claims. */
async function enqueueCleanup(
  transaction: Transaction,
  {id, photoKey, thumbKey}: NoticeRecord,
): Promise<void> {
  await enqueueJob(transaction, 'deleteMediaFiles', {
    keys: [photoKey, thumbKey].filter(key => key !== null),
  });
  await enqueueJob(transaction, 'applyClaimDecisions', {noticeId: id});
}

/** Pending → Active. */
export async function activateNotice(
  transaction: Transaction,
  notice: NoticeRecord,
  now: Date,
): Promise<void> {
  if (notice.status !== 'Pending') {
    return;
  }
  const {id: noticeId, posterId: userId, performedAt} = notice;
  await saveConfirmation(
    transaction,
    noticeId,
    now,
    addMilliseconds(now, LIFETIME_MS),
  );
  await publishNoticeEvent(transaction, 'notice.active', {
    ...notice,
    status: 'Active',
  });
  await awardShareXp(transaction, {userId, noticeId, performedAt}, now);
  // An automatic approval arrives while the poster watches, so it does not raise the unread count.
  await createNotification(
    transaction,
    {
      userId,
      noticeId,
      kind: 'noticeApproved',
      isRead: notice.flagReason === null,
    },
    now,
  );
  await enqueueJob(
    transaction,
    'notifyNearbyUsers',
    {noticeId},
    {priority: NOTIFICATION_JOB_PRIORITY},
  );
}

/** Stays Pending, and waits for a moderator. */
export async function flagNotice(
  transaction: Transaction,
  notice: NoticeRecord,
  reason: FlagReason,
  now: Date,
): Promise<void> {
  if (notice.status !== 'Pending' || notice.flagReason !== null) {
    return;
  }
  await saveFlag(transaction, notice.id, reason, now);
  await enqueueJob(transaction, 'refreshReviewLinks', {});
  await publishNoticeEvent(transaction, 'notice.updated', notice);
  await createNotification(
    transaction,
    {userId: notice.posterId, noticeId: notice.id, kind: 'noticeFlagged'},
    now,
  );
}

/** Any status → Rejected. */
export async function rejectNotice(
  transaction: Transaction,
  notice: NoticeRecord,
  reason: RejectionReason,
  now: Date,
): Promise<void> {
  if (notice.status === 'Rejected') {
    return;
  }
  await saveRejection(transaction, notice.id, reason);
  await enqueueCleanup(transaction, notice);
  await publishNoticeEvent(transaction, 'notice.updated', notice);
  await reverseShareXp(transaction, notice.posterId, notice.id, now);
  await notifyPosterAndOwner(
    transaction,
    notice,
    {kind: 'noticeRejected'},
    now,
  );
}

/** Active, Filled or Expired → Hidden. */
export async function hideNotice(
  transaction: Transaction,
  notice: NoticeRecord,
  now: Date,
): Promise<void> {
  if (!isPublicStatus(notice.status)) {
    return;
  }
  await saveStatus(transaction, notice.id, 'Hidden');
  await publishNoticeEvent(transaction, 'notice.updated', notice);
  await notifyPosterAndOwner(transaction, notice, {kind: 'noticeHidden'}, now);
}

/** Hidden → the previous status, or Expired if that was Active and its time ran out meanwhile. */
export async function restoreNotice(
  transaction: Transaction,
  notice: NoticeRecord,
  now: Date,
): Promise<void> {
  const {statusBeforeHidden} = notice;
  if (statusBeforeHidden === null) {
    return;
  }
  const status =
    statusBeforeHidden === 'Active' && isOverdue(notice, now)
      ? 'Expired'
      : statusBeforeHidden;
  await saveStatus(transaction, notice.id, status);
  await publishNoticeEvent(
    transaction,
    status === 'Active' ? 'notice.active' : 'notice.updated',
    {...notice, status},
  );
}

/** Active or Expired → Filled. */
export async function fillNotice(
  transaction: Transaction,
  notice: NoticeRecord,
): Promise<void> {
  if (notice.status !== 'Active' && notice.status !== 'Expired') {
    return;
  }
  await saveStatus(transaction, notice.id, 'Filled');
  await publishNoticeEvent(transaction, 'notice.updated', notice);
}

/** Active → Expired. */
export async function expireNotice(
  transaction: Transaction,
  notice: NoticeRecord,
): Promise<void> {
  if (notice.status !== 'Active') {
    return;
  }
  await saveStatus(transaction, notice.id, 'Expired');
  await publishNoticeEvent(transaction, 'notice.updated', notice);
}

/** Restarts the 30 days of an Active notice. */
export async function renewNotice(
  transaction: Transaction,
  notice: NoticeRecord,
  now: Date,
): Promise<void> {
  if (notice.status === 'Active') {
    await saveConfirmation(
      transaction,
      notice.id,
      now,
      addMilliseconds(now, LIFETIME_MS),
    );
  }
}

/** Active → Filled, if the votes say so. */
export async function applyFilledThreshold(
  transaction: Transaction,
  notice: NoticeRecord,
): Promise<void> {
  const {status, openVotes, filledVotes} = notice;
  if (
    status === 'Active' &&
    filledVotes >= MIN_FILLED_VOTES &&
    filledVotes > 2 * openVotes
  ) {
    await fillNotice(transaction, notice);
  }
}

/** Any status → Deleted. */
export async function removeNotice(
  transaction: Transaction,
  notice: NoticeRecord,
  now: Date,
): Promise<void> {
  await eraseNotice(transaction, notice.id);
  await enqueueCleanup(transaction, notice);
  await publishNoticeEvent(transaction, 'notice.updated', notice);
  await reverseShareXp(transaction, notice.posterId, notice.id, now);
}
