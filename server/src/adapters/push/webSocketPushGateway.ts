import type {Pool} from 'pg';
import {publishEvent} from '../../database/events.js';
import {queryColumn} from '../../database/queries.js';
import type {PushGateway} from './types.js';

/** Delivers over the open WebSockets of the user's registered devices, whichever process holds them. */
export function createWebSocketPushGateway(pool: Pool): PushGateway {
  return {
    // There is no vendor to inform: the push_devices row is the whole registration.
    register: () => Promise.resolve(),

    async send(userId, payload) {
      const sessionIds = await queryColumn<string>(
        pool,
        `SELECT DISTINCT session_id FROM push_devices JOIN socket_presences USING (session_id)
         WHERE user_id = $1 AND expires_at > now() LIMIT 20`,
        [userId],
      );
      if (sessionIds.length === 0) {
        return false;
      }
      await publishEvent(pool, {type: 'push', userId, sessionIds, payload});
      return true;
    },
  };
}
