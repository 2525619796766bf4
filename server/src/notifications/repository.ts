import {buildAuthorVisibility} from '../blocks/visibility.js';
import {type Cursor, PAGE_SIZE} from '../database/pagination.js';
import {
  type Database,
  queryExists,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Transaction,
} from '../database/queries.js';
import type {SessionUser} from '../http/route.js';
import type {Bounds, Position} from '../utils/geometry.js';
import type {
  DevicePlatform,
  Notification,
  NotificationKind,
} from './schemas.js';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  noticeId: string;
  actorId?: string;
  commentId?: string;
  isRead?: boolean;
}

export interface InsertedNotification {
  id: string;
  userId: string;
  hasPushDevice: boolean;
}

export interface NotificationRow extends Omit<Notification, 'createdAt'> {
  userId: string;
  createdAt: Date;
}

const INSERTED_COLUMNS = `id, user_id AS "userId",
  EXISTS (SELECT FROM push_devices WHERE push_devices.user_id = notifications.user_id) AS "hasPushDevice"`;

const NOTIFICATION_COLUMNS = `notification.id, notification.user_id AS "userId", notification.kind,
  notice.id AS "noticeId", notice.title AS "noticeTitle", comment.text AS "commentText",
  CASE WHEN notification.kind = 'comment' THEN actor.display_name END AS "actorName",
  CASE WHEN notification.kind = 'noticeRejected' THEN notice.rejection_reason END AS "rejectionReason",
  notification.is_read AS "isRead", notification.created_at AS "createdAt"`;

// Evaluated on every read, so that a later block, report or deletion also hides what is already stored.
const VISIBLE_NOTIFICATIONS = `notifications notification
  JOIN notices notice ON notice.id = notification.notice_id
  JOIN profiles poster ON poster.id = notice.poster_id
  LEFT JOIN profiles actor ON actor.id = notification.actor_id
  LEFT JOIN comments comment ON comment.id = notification.comment_id
  WHERE notice.status <> 'Deleted'
    AND (notice.status IN ('Active', 'Filled', 'Expired') OR notification.kind <> 'nearbyNotice')
    AND comment.hidden IS NOT TRUE
    AND ${buildAuthorVisibility('poster', 'notification.user_id')}
    AND (actor.id IS NULL OR ${buildAuthorVisibility(
      'actor',
      'notification.user_id',
    )})`;

/** Inserts nothing for the recipient's own action, a blocked actor or a deleted recipient. */
export function insertNotification(
  transaction: Transaction,
  notification: NewNotification,
  now: Date,
): Promise<InsertedNotification[]> {
  const {
    userId,
    kind,
    noticeId,
    actorId,
    commentId,
    isRead = false,
  } = notification;
  return queryRows(
    transaction,
    `INSERT INTO notifications (user_id, kind, notice_id, actor_id, comment_id, is_read, created_at)
     SELECT id, $2, $3, $4, $5, $6, $7 FROM profiles
     WHERE id = $1 AND deleted_at IS NULL AND id IS DISTINCT FROM $4
       AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $4)
     RETURNING ${INSERTED_COLUMNS}`,
    [userId, kind, noticeId, actorId, commentId, isRead, now],
  );
}

export function findActiveNoticePosition(
  database: Database,
  noticeId: string,
): Promise<Position | null> {
  return queryOptionalRow(
    database,
    `SELECT lat, lng FROM notices WHERE id = $1 AND status = 'Active'`,
    [noticeId],
  );
}

/** `bounds` encloses every home origin that can be in range. */
export function insertNearbyNotifications(
  transaction: Transaction,
  noticeId: string,
  bounds: Bounds,
  now: Date,
): Promise<InsertedNotification[]> {
  return queryRows(
    transaction,
    `INSERT INTO notifications (user_id, kind, notice_id, actor_id, created_at)
     SELECT recipient.id, 'nearbyNotice', notice.id, poster.id, $6
     FROM notices notice JOIN profiles poster ON poster.id = notice.poster_id, profiles recipient
     WHERE notice.id = $1 AND recipient.id <> poster.id AND recipient.deleted_at IS NULL
       AND recipient.home_lng BETWEEN $2 AND $4 AND recipient.home_lat BETWEEN $3 AND $5
       AND distance_km(recipient.home_lat, recipient.home_lng, notice.lat, notice.lng) <= recipient.notify_radius_km
       AND ${buildAuthorVisibility('poster', 'recipient.id')}
     ON CONFLICT DO NOTHING RETURNING ${INSERTED_COLUMNS}`,
    [noticeId, bounds.west, bounds.south, bounds.east, bounds.north, now],
  );
}

export function findNotifications(
  database: Database,
  userId: string,
  cursor: Cursor,
): Promise<NotificationRow[]> {
  return queryRows(
    database,
    `SELECT ${NOTIFICATION_COLUMNS} FROM ${VISIBLE_NOTIFICATIONS}
       AND notification.user_id = $1 AND (notification.created_at, notification.id) < ($2, $3)
     ORDER BY notification.created_at DESC, notification.id DESC LIMIT ${
       PAGE_SIZE + 1
     }`,
    [userId, cursor.createdAt, cursor.id],
  );
}

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  const {count} = await queryRow<{count: number}>(
    database,
    `SELECT count(*)::integer FROM ${VISIBLE_NOTIFICATIONS} AND notification.user_id = $1 AND NOT notification.is_read`,
    [userId],
  );
  return count;
}

export async function markRead(
  database: Database,
  userId: string,
  ids: string[] | undefined,
): Promise<void> {
  await database.query(
    'UPDATE notifications SET is_read = true WHERE user_id = $1 AND NOT is_read AND ($2::uuid[] IS NULL OR id = ANY($2))',
    [userId, ids],
  );
}

/** Returns the notification to the first caller only, and only while it is visible. */
export function takeForPush(
  transaction: Transaction,
  notificationId: string,
): Promise<NotificationRow | null> {
  return queryOptionalRow(
    transaction,
    `WITH taken AS (
       UPDATE notifications SET is_push_attempted = true WHERE id = $1 AND NOT is_push_attempted RETURNING id
     )
     SELECT ${NOTIFICATION_COLUMNS} FROM ${VISIBLE_NOTIFICATIONS} AND notification.id = (SELECT id FROM taken)`,
    [notificationId],
  );
}

/** A session has one token, and a token moves to the account that registered it last. Returns false if the session has ended. */
export function upsertPushDevice(
  transaction: Transaction,
  user: SessionUser,
  token: string,
  platform: DevicePlatform,
  now: Date,
): Promise<boolean> {
  return queryExists(
    transaction,
    `WITH replaced AS (DELETE FROM push_devices WHERE session_id = $3 AND token <> $1)
     INSERT INTO push_devices (token, user_id, session_id, platform, updated_at)
     SELECT $1, $2, id, $4, $5 FROM sessions WHERE id = $3 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET user_id = $2, session_id = $3, platform = $4, updated_at = $5`,
    [token, user.id, user.sessionId, platform, now],
  );
}

export async function deletePushDevice(
  database: Database,
  userId: string,
  token: string,
): Promise<void> {
  await database.query(
    'DELETE FROM push_devices WHERE user_id = $1 AND token = $2',
    [userId, token],
  );
}
