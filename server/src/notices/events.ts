import {
  type NoticeEvent,
  publishEvent,
  publishEvents,
} from '../database/events.js';
import type {Transaction} from '../database/queries.js';
import {findPublicNoticesByPoster, type NoticeRecord} from './repository.js';
import {isPublicStatus} from './serialization.js';

function createEvent(
  type: NoticeEvent['type'],
  {id, posterId, lat, lng, status}: NoticeRecord,
): NoticeEvent {
  return {
    type,
    noticeId: id,
    posterId,
    lat,
    lng,
    isBroadcast: isPublicStatus(status),
  };
}

/** The position and status of `notice` select the recipients. For a transition, pass the state in which the notice is public. */
export function publishNoticeEvent(
  transaction: Transaction,
  type: NoticeEvent['type'],
  notice: NoticeRecord,
): Promise<void> {
  return publishEvent(transaction, createEvent(type, notice));
}

/** For a change to an account that hides or shows all of its notices. */
export async function publishPosterEvents(
  transaction: Transaction,
  type: NoticeEvent['type'],
  posterId: string,
): Promise<void> {
  const notices = await findPublicNoticesByPoster(transaction, posterId);
  await publishEvents(
    transaction,
    notices.map(notice => createEvent(type, notice)),
  );
}
