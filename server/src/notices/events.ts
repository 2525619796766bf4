import {type NoticeEvent, publishEvent} from '../database/events.js';
import type {Transaction} from '../database/queries.js';
import type {NoticeRecord} from './repository.js';
import {isPublicStatus} from './serialization.js';

/** `notice` carries the position and status that decide who hears of it: pass its public side of a transition. */
export function publishNoticeEvent(
  transaction: Transaction,
  type: NoticeEvent['type'],
  {
    id,
    posterId,
    lat,
    lng,
    status,
  }: Pick<NoticeRecord, 'id' | 'posterId' | 'lat' | 'lng' | 'status'>,
): Promise<void> {
  return publishEvent(transaction, {
    type,
    noticeId: id,
    posterId,
    lat,
    lng,
    isBroadcast: isPublicStatus(status),
  });
}
