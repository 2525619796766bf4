import type {UserEvent} from '../database/events.js';
import type {Dependencies} from '../dependencies.js';
import {findProfile} from '../profiles/repository.js';
import {serializeProfile} from '../profiles/service.js';
import {broadcastMessage} from './connection.js';
import {renewPresences} from './presence.js';
import type {ConnectionRegistry} from './registry.js';

export async function dispatchUserEvent(
  {pool, clock}: Dependencies,
  registry: ConnectionRegistry,
  event: UserEvent,
): Promise<void> {
  const connections = registry.listByUser(event.userId);
  if (connections.length === 0) {
    return;
  }
  switch (event.type) {
    case 'xp.changed': {
      const {type, points, reason} = event;
      const row = await findProfile(pool, event.userId);
      if (row) {
        await broadcastMessage(connections, {
          type,
          points,
          reason,
          profile: serializeProfile(row, clock.now()),
        });
      }
      return;
    }
    case 'notification.created':
      return broadcastMessage(connections, {
        type: event.type,
        notificationId: event.notificationId,
      });
    case 'push':
      return broadcastMessage(
        connections.filter(
          ({user}) => user && event.sessionIds.includes(user.sessionId),
        ),
        {type: event.type, ...event.payload},
      );
    case 'sessions.ended':
      return renewPresences(pool, connections);
  }
}
