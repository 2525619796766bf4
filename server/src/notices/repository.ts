import {buildAuthorVisibility} from '../blocks/visibility.js';
import {type Cursor, PAGE_SIZE} from '../database/pagination.js';
import {
  type Database,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Transaction,
} from '../database/queries.js';
import type {RejectionReason} from '../http/enums.js';
import {getEnclosingBounds, type Position} from '../utils/geometry.js';
import type {Category} from '../vocabulary/categories.js';
import type {NoticeStatus, VoteValue} from './schemas.js';

export type FlagReason = 'uncertainPhoto' | 'checkFailed';

export interface NoticeContent extends Position {
  title: string;
  body: string;
  businessName: string | null;
  category: Category;
  phones: string[];
  emails: string[];
  currency: string;
}

interface NoticeColumns extends NoticeContent, Cursor {
  posterId: string;
  photoKey: string | null;
  status: NoticeStatus;
  rejectionReason: RejectionReason | null;
  flagReason: FlagReason | null;
  claimOwnerId: string | null;
  openVotes: number;
  filledVotes: number;
  commentCount: number;
  lastConfirmedAt: Date | null;
  expiresAt: Date | null;
}

/** A notice as one viewer sees it. */
export interface NoticeRow extends NoticeColumns {
  posterName: string | null;
  posterXp: number;
  isPosterSuspended: boolean;
  myVote: VoteValue | null;
}

/** A notice as services change it, regardless of any viewer. */
export interface NoticeRecord extends NoticeColumns {
  thumbKey: string | null;
  photoHash: string | null;
  statusBeforeHidden: NoticeStatus | null;
  performedAt: Date;
}

const COMMON_COLUMNS = `notice.id, notice.poster_id AS "posterId", notice.title, notice.body,
  notice.business_name AS "businessName", notice.category, notice.phones, notice.emails, notice.lat, notice.lng,
  notice.currency, notice.photo_key AS "photoKey", notice.status, notice.rejection_reason AS "rejectionReason",
  notice.flag_reason AS "flagReason", notice.claim_owner_id AS "claimOwnerId", notice.open_votes AS "openVotes",
  notice.filled_votes AS "filledVotes", notice.comment_count AS "commentCount",
  notice.last_confirmed_at AS "lastConfirmedAt", notice.expires_at AS "expiresAt", notice.created_at AS "createdAt"`;

const RECORD_COLUMNS = `${COMMON_COLUMNS}, notice.thumb_key AS "thumbKey", notice.photo_hash AS "photoHash",
  notice.status_before_hidden AS "statusBeforeHidden", notice.performed_at AS "performedAt"`;

const NOTICES_WITH_POSTERS =
  'notices notice JOIN profiles poster ON poster.id = notice.poster_id';

/** Returns the select list of a NoticeRow, over the aliases `notice` and `poster`. `viewerId` is an SQL expression. */
export function buildNoticeColumns(viewerId: string): string {
  return `${COMMON_COLUMNS}, poster.display_name AS "posterName", poster.xp AS "posterXp",
    poster.suspended_at IS NOT NULL AS "isPosterSuspended",
    (SELECT value FROM votes WHERE notice_id = notice.id AND user_id = ${viewerId}) AS "myVote"`;
}

const IS_PUBLIC = `notice.status IN ('Active', 'Filled', 'Expired')`;

/** The viewer is $1. */
const SELECT_VISIBLE = `SELECT ${buildNoticeColumns(
  '$1',
)} FROM ${NOTICES_WITH_POSTERS}
  WHERE ${buildAuthorVisibility('poster', '$1')} AND (
    ${IS_PUBLIC}
    OR notice.status <> 'Deleted' AND $1 IN (notice.poster_id, notice.claim_owner_id)
  )`;

export async function findVisibleNotice(
  database: Database,
  viewerId: string | null,
  noticeId: string,
): Promise<NoticeRow | null> {
  const {rows} = await database.query<NoticeRow>({
    name: 'find_visible_notice',
    text: `${SELECT_VISIBLE} AND notice.id = $2`,
    values: [viewerId, noticeId],
  });
  return rows[0] ?? null;
}

export function findVisibleNotices(
  database: Database,
  viewerId: string | null,
  noticeIds: string[],
): Promise<NoticeRow[]> {
  return queryRows(
    database,
    `${SELECT_VISIBLE} AND notice.id = ANY($2) ORDER BY array_position($2, notice.id)`,
    [viewerId, noticeIds],
  );
}

export function findOwnNotices(
  database: Database,
  posterId: string,
  cursor: Cursor,
): Promise<NoticeRow[]> {
  return queryRows(
    database,
    `${SELECT_VISIBLE} AND notice.poster_id = $1 AND (notice.created_at, notice.id) < ($2, $3)
     ORDER BY notice.created_at DESC, notice.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [posterId, cursor.createdAt, cursor.id],
  );
}

export function findNearestActiveNotices(
  database: Database,
  viewerId: string | null,
  center: Position,
  radiusKm: number,
): Promise<NoticeRow[]> {
  const {west, south, east, north} = getEnclosingBounds(center, radiusKm);
  return queryRows(
    database,
    `${SELECT_VISIBLE} AND notice.status = 'Active'
       AND point(notice.lng, notice.lat) <@ box(point($5, $6), point($7, $8))
       AND distance_km(notice.lat, notice.lng, $2, $3) <= $4
     ORDER BY distance_km(notice.lat, notice.lng, $2, $3), notice.created_at DESC LIMIT 200`,
    [viewerId, center.lat, center.lng, radiusKm, west, south, east, north],
  );
}

export function findNotice(
  database: Database,
  noticeId: string,
): Promise<NoticeRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${RECORD_COLUMNS} FROM notices notice WHERE id = $1 AND status <> 'Deleted'`,
    [noticeId],
  );
}

export function findPublicNoticesByPoster(
  database: Database,
  posterId: string,
): Promise<NoticeRecord[]> {
  return queryRows(
    database,
    `SELECT ${RECORD_COLUMNS} FROM notices notice WHERE poster_id = $1 AND ${IS_PUBLIC}`,
    [posterId],
  );
}

/** Every change to a notice, its votes or its comments starts with this lock. Returns null for a deleted notice. */
export function lockNotice(
  transaction: Transaction,
  noticeId: string,
): Promise<NoticeRecord | null> {
  return queryOptionalRow(
    transaction,
    `SELECT ${RECORD_COLUMNS} FROM notices notice WHERE id = $1 AND status <> 'Deleted' FOR NO KEY UPDATE`,
    [noticeId],
  );
}

export function lockOverdueNotices(
  transaction: Transaction,
  now: Date,
  limit: number,
): Promise<NoticeRecord[]> {
  return queryRows(
    transaction,
    `SELECT ${RECORD_COLUMNS} FROM notices notice WHERE status = 'Active' AND expires_at <= $1
     ORDER BY expires_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, limit],
  );
}

/** Finds the photo of any notice whose poster's account exists. */
export function findPhotoKeys(
  database: Database,
  noticeId: string,
): Promise<Pick<
  NoticeRecord & NoticeRow,
  'photoKey' | 'thumbKey' | 'status' | 'isPosterSuspended'
> | null> {
  return queryOptionalRow(
    database,
    `SELECT photo_key AS "photoKey", thumb_key AS "thumbKey", status, suspended_at IS NOT NULL AS "isPosterSuspended"
     FROM ${NOTICES_WITH_POSTERS} WHERE notice.id = $1 AND poster.deleted_at IS NULL`,
    [noticeId],
  );
}

/** Sets the vote and comment counts from their rows, without changing the status. The notice must be locked. */
export function recountNotice(
  transaction: Transaction,
  noticeId: string,
): Promise<NoticeRecord> {
  return queryRow(
    transaction,
    `UPDATE notices notice SET
       (open_votes, filled_votes) = (
         SELECT count(*) FILTER (WHERE value = 'open'), count(*) FILTER (WHERE value = 'filled')
         FROM votes WHERE notice_id = $1
       ),
       comment_count = (SELECT count(*) FROM comments WHERE notice_id = $1 AND NOT hidden)
     WHERE id = $1 RETURNING ${RECORD_COLUMNS}`,
    [noticeId],
  );
}
