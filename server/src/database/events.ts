import type {PushPayload} from '../adapters/push/types.js';
import type {Database} from './queries.js';

export const EVENT_CHANNEL = 'vitrina_events';

export interface NoticeEvent {
  type: 'notice.active' | 'notice.updated' | 'vote.changed';
  noticeId: string;
  // These choose the recipients, also when the row no longer exists.
  posterId: string;
  lat: number;
  lng: number;
  /** False when the notice was public neither before nor after the change. */
  isBroadcast: boolean;
}

export type UserEvent = {userId: string} & (
  | {type: 'xp.changed'; points: number; reason: 'share' | 'confirm' | 'streak'}
  | {type: 'notification.created'; notificationId: string}
  | {type: 'push'; sessionIds: string[]; payload: PushPayload}
  /** Closes the user's sockets whose session no longer exists. */
  | {type: 'sessions.ended'}
);

/** Mostly ids, because a NOTIFY payload must stay under 8,000 bytes. */
export type DatabaseEvent = NoticeEvent | UserEvent;

/** Reaches every server process, in order, when the transaction commits. */
export async function publishEvents(
  database: Database,
  events: DatabaseEvent[],
): Promise<void> {
  await database.query(
    'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
    [EVENT_CHANNEL, events.map(event => JSON.stringify(event))],
  );
}

export function publishEvent(
  database: Database,
  event: DatabaseEvent,
): Promise<void> {
  return publishEvents(database, [event]);
}
