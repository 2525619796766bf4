import type {Transaction} from '../database/queries.js';
import type {RejectionReason} from '../http/enums.js';
import type {FlagReason} from './repository.js';
import type {NoticeStatus} from './schemas.js';

// The SQL of transitions.ts, which is its only caller.

export async function saveStatus(
  transaction: Transaction,
  noticeId: string,
  status: NoticeStatus,
): Promise<void> {
  await transaction.query(
    `UPDATE notices SET status = $2, status_before_hidden = CASE WHEN $2 = 'Hidden' THEN status END WHERE id = $1`,
    [noticeId, status],
  );
}

export async function saveConfirmation(
  transaction: Transaction,
  noticeId: string,
  confirmedAt: Date,
  expiresAt: Date,
): Promise<void> {
  await transaction.query(
    `UPDATE notices SET status = 'Active', last_confirmed_at = $2, expires_at = $3 WHERE id = $1`,
    [noticeId, confirmedAt, expiresAt],
  );
}

export async function saveFlag(
  transaction: Transaction,
  noticeId: string,
  reason: FlagReason,
  now: Date,
): Promise<void> {
  await transaction.query(
    'UPDATE notices SET flag_reason = $2, flagged_at = $3 WHERE id = $1',
    [noticeId, reason, now],
  );
}

export async function saveRejection(
  transaction: Transaction,
  noticeId: string,
  reason: RejectionReason,
): Promise<void> {
  await transaction.query(
    `UPDATE notices SET status = 'Rejected', rejection_reason = $2, status_before_hidden = NULL,
       photo_key = NULL, thumb_key = NULL
     WHERE id = $1`,
    [noticeId, reason],
  );
}

export async function eraseNotice(
  transaction: Transaction,
  noticeId: string,
): Promise<void> {
  await transaction.query(
    `WITH deleted_votes AS (DELETE FROM votes WHERE notice_id = $1),
       deleted_comments AS (DELETE FROM comments WHERE notice_id = $1),
       deleted_notifications AS (DELETE FROM notifications WHERE notice_id = $1),
       deleted_responses AS (DELETE FROM idempotency_records WHERE notice_id = $1)
     UPDATE notices SET status = 'Deleted', status_before_hidden = NULL, rejection_reason = NULL,
       title = '', body = '', business_name = NULL, phones = '{}', emails = '{}',
       photo_key = NULL, thumb_key = NULL, photo_hash = NULL, open_votes = 0, filled_votes = 0, comment_count = 0
     WHERE id = $1`,
    [noticeId],
  );
}
