import {type Database, queryColumn, queryRows} from '../database/queries.js';
import type {VoteValue} from '../notices/schemas.js';

interface Presence {
  socketId: string;
  sessionId: string;
}

/** Records or renews the presences. Returns the socket ids of those whose session still exists. */
export function upsertPresences(
  database: Database,
  presences: Presence[],
  lifetimeMs: number,
): Promise<string[]> {
  return queryColumn(
    database,
    `INSERT INTO socket_presences (id, session_id, expires_at)
     SELECT presence.id, sessions.id, now() + $3 * interval '1 millisecond'
     FROM unnest($1::uuid[], $2::uuid[]) AS presence (id, session_id)
     JOIN sessions ON sessions.id = presence.session_id FOR KEY SHARE OF sessions
     ON CONFLICT (id) DO UPDATE SET session_id = excluded.session_id, expires_at = excluded.expires_at
     RETURNING id`,
    [
      presences.map(({socketId}) => socketId),
      presences.map(({sessionId}) => sessionId),
      lifetimeMs,
    ],
  );
}

export async function deletePresences(
  database: Database,
  socketIds: string[],
): Promise<void> {
  await database.query('DELETE FROM socket_presences WHERE id = ANY($1)', [
    socketIds,
  ]);
}

export async function deleteExpiredPresences(
  database: Database,
): Promise<void> {
  await database.query('DELETE FROM socket_presences WHERE expires_at < now()');
}

export async function findVotesByUser(
  database: Database,
  noticeId: string,
): Promise<Map<string, VoteValue>> {
  const rows = await queryRows<{userId: string; value: VoteValue}>(
    database,
    'SELECT user_id AS "userId", value FROM votes WHERE notice_id = $1',
    [noticeId],
  );
  return new Map(rows.map(({userId, value}) => [userId, value]));
}
