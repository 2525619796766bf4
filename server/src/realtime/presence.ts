import type {Pool} from 'pg';
import {ApiError} from '../http/errors.js';
import type {Connection} from './connection.js';
import {upsertPresences} from './repository.js';

export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Tells the push gateway that the signed-in connections are open, and closes those whose session has ended. */
export async function renewPresences(
  pool: Pool,
  connections: Iterable<Connection>,
): Promise<void> {
  const presences = [...connections].flatMap(connection =>
    connection.user
      ? [
          {
            connection,
            socketId: connection.id,
            sessionId: connection.user.sessionId,
          },
        ]
      : [],
  );
  const validSocketIds = new Set(
    await upsertPresences(pool, presences, 2 * HEARTBEAT_INTERVAL_MS),
  );
  for (const {connection, socketId, sessionId} of presences) {
    // The client can have subscribed with another token during the query.
    if (
      !validSocketIds.has(socketId) &&
      connection.user?.sessionId === sessionId
    ) {
      connection.refuse(new ApiError('invalidToken'));
    }
  }
}
