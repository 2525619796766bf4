import {publishEvents} from '../database/events.js';
import {enqueueJobs} from '../database/jobQueue.js';
import {createPage, parseCursor} from '../database/pagination.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import type {SessionUser} from '../http/route.js';
import {MAX_NOTIFY_RADIUS_KM} from '../profiles/schemas.js';
import {lockCallerProfile} from '../profiles/service.js';
import {getEnclosingBounds} from '../utils/geometry.js';
import {isPushedKind} from './pushMessages.js';
import {
  countUnreadNotifications,
  deletePushDevice,
  findActiveNoticePosition,
  findNotifications,
  type InsertedNotification,
  insertNearbyNotifications,
  insertNotification,
  markRead,
  type NewNotification,
  type NotificationRow,
  upsertPushDevice,
} from './repository.js';
import type {
  DevicePlatform,
  Notification,
  NotificationKind,
  NotificationList,
} from './schemas.js';

// One notice can cause thousands of pushes, which must not delay moderation.
export const NOTIFICATION_JOB_PRIORITY = 10;

async function announceNotifications(
  transaction: Transaction,
  kind: NotificationKind,
  inserted: InsertedNotification[],
): Promise<void> {
  await publishEvents(
    transaction,
    inserted.map(({id, userId}) => ({
      type: 'notification.created',
      userId,
      notificationId: id,
    })),
  );
  if (isPushedKind(kind)) {
    const payloads = inserted
      .filter(({hasPushDevice}) => hasPushDevice)
      .map(({id}) => ({notificationId: id}));
    await enqueueJobs(transaction, 'sendPush', payloads, {
      priority: NOTIFICATION_JOB_PRIORITY,
    });
  }
}

/** Stores an in-app notification, announces it on the user's sockets and enqueues its push. */
export async function createNotification(
  transaction: Transaction,
  notification: NewNotification,
  now: Date,
): Promise<void> {
  await announceNotifications(
    transaction,
    notification.kind,
    await insertNotification(transaction, notification, now),
  );
}

export async function createNearbyNotifications(
  transaction: Transaction,
  noticeId: string,
  now: Date,
): Promise<void> {
  const position = await findActiveNoticePosition(transaction, noticeId);
  if (position) {
    const bounds = getEnclosingBounds(position, MAX_NOTIFY_RADIUS_KM);
    await announceNotifications(
      transaction,
      'nearbyNotice',
      await insertNearbyNotifications(transaction, noticeId, bounds, now),
    );
  }
}

function serializeNotification(row: NotificationRow): Notification {
  return {
    id: row.id,
    kind: row.kind,
    noticeId: row.noticeId,
    noticeTitle: row.noticeTitle,
    actorName: row.actorName,
    commentText: row.commentText,
    rejectionReason: row.rejectionReason,
    isRead: row.isRead,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listNotifications(
  {pool}: Dependencies,
  userId: string,
  cursor: string | undefined,
): Promise<NotificationList> {
  const rows = await findNotifications(pool, userId, parseCursor(cursor));
  return {
    ...createPage(rows, serializeNotification),
    unreadCount: await countUnreadNotifications(pool, userId),
  };
}

export async function markNotificationsRead(
  {pool}: Dependencies,
  userId: string,
  ids: string[] | undefined,
): Promise<{unreadCount: number}> {
  await markRead(pool, userId, ids);
  return {unreadCount: await countUnreadNotifications(pool, userId)};
}

export async function registerPushDevice(
  {pool, clock, pushGateway}: Dependencies,
  user: SessionUser,
  token: string,
  platform: DevicePlatform,
): Promise<void> {
  await pushGateway.register(token);
  await runTransaction(pool, async transaction => {
    // The profile before the session, as account deletion locks them.
    await lockCallerProfile(transaction, user.id);
    if (
      !(await upsertPushDevice(transaction, user, token, platform, clock.now()))
    ) {
      throw new ApiError('invalidToken');
    }
  });
}

export function unregisterPushDevice(
  {pool}: Dependencies,
  userId: string,
  token: string,
): Promise<void> {
  return deletePushDevice(pool, userId, token);
}
