import type {Transaction} from '../database/queries.js';
import type {NewNotification} from '../notifications/repository.js';
import {createNotification} from '../notifications/service.js';
import type {NoticeRecord} from './repository.js';

export async function notifyPosterAndOwner(
  transaction: Transaction,
  {id: noticeId, posterId, claimOwnerId}: NoticeRecord,
  notification: Omit<NewNotification, 'userId' | 'noticeId'>,
  now: Date,
): Promise<void> {
  for (const userId of new Set([posterId, claimOwnerId ?? posterId])) {
    await createNotification(
      transaction,
      {...notification, userId, noticeId},
      now,
    );
  }
}
