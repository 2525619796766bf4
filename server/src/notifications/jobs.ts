import type {PushPayload} from '../adapters/push/types.js';
import type {JobPayloads} from '../database/jobQueue.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {consumeDailyLimit, refundDailyLimit} from '../profiles/dailyLimits.js';
import {lockProfile} from '../profiles/repository.js';
import {composePush} from './pushMessages.js';
import {takeForPush} from './repository.js';
import {createNearbyNotifications} from './service.js';

export function notifyNearbyUsers(
  {pool, clock}: Dependencies,
  {noticeId}: JobPayloads['notifyNearbyUsers'],
): Promise<void> {
  return runTransaction(pool, transaction =>
    createNearbyNotifications(transaction, noticeId, clock.now()),
  );
}

async function reservePush(
  transaction: Transaction,
  notificationId: string,
  now: Date,
): Promise<{userId: string; payload: PushPayload} | null> {
  const notification = await takeForPush(transaction, notificationId);
  const profile =
    notification && (await lockProfile(transaction, notification.userId));
  if (!profile) {
    return null;
  }
  const isEnabled =
    notification.kind === 'nearbyNotice'
      ? profile.pushNearby
      : profile.pushReplies;
  const payload = composePush(notification, profile.language);
  if (
    !isEnabled ||
    !payload ||
    !(await consumeDailyLimit(transaction, profile, 'push', now))
  ) {
    return null;
  }
  return {userId: profile.id, payload};
}

/** Tries once: the in-app notification is the fallback. The limit is charged first, so that no race can exceed it. */
export async function sendPush(
  {pool, clock, logger, pushGateway}: Dependencies,
  {notificationId}: JobPayloads['sendPush'],
): Promise<void> {
  const now = clock.now();
  const push = await runTransaction(pool, transaction =>
    reservePush(transaction, notificationId, now),
  );
  if (!push) {
    return;
  }
  const isDelivered = await pushGateway
    .send(push.userId, push.payload)
    .catch((error: unknown) => {
      logger.warn({error}, 'The push gateway failed');
      return false;
    });
  if (!isDelivered) {
    await runTransaction(pool, transaction =>
      refundDailyLimit(transaction, push.userId, 'push', now),
    );
  }
}
