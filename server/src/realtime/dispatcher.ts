import type {DatabaseEvent} from '../database/events.js';
import type {Dependencies} from '../dependencies.js';
import {broadcastMessage} from './connection.js';
import {dispatchNoticeEvent} from './noticeEvents.js';
import {renewPresences} from './presence.js';
import type {ConnectionRegistry} from './registry.js';
import {dispatchUserEvent} from './userEvents.js';

/** Delivers database events to this process's sockets, one at a time, so that they stay in order. */
export class EventDispatcher {
  private queue = Promise.resolve();
  private readonly queuedKeys = new Set<string>();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly registry: ConnectionRegistry,
  ) {}

  enqueueEvent(payload: string): void {
    const {dependencies, registry} = this;
    const event = JSON.parse(payload) as DatabaseEvent;
    const dispatchEvent = (): Promise<void> =>
      ('userId' in event
        ? dispatchUserEvent(dependencies, registry, event)
        : dispatchNoticeEvent(dependencies, registry, event)
      ).catch((error: unknown) => {
        this.enqueueResync();
        throw error;
      });
    if ('userId' in event) {
      this.enqueue(dispatchEvent);
    } else {
      // A notice event sends the current state, so a burst of votes needs only one broadcast.
      this.enqueueOnce(payload, dispatchEvent);
    }
  }

  /** Tells every client to refetch, after events may have been lost. */
  enqueueResync(): void {
    this.enqueueOnce('resync', async () => {
      await broadcastMessage(this.registry.connections, {type: 'resync'});
      await renewPresences(this.dependencies.pool, this.registry.connections);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue;
  }

  private enqueueOnce(key: string, task: () => Promise<void>): void {
    if (!this.queuedKeys.has(key)) {
      this.queuedKeys.add(key);
      this.enqueue(() => {
        this.queuedKeys.delete(key);
        return task();
      });
    }
  }

  private enqueue(task: () => Promise<void>): void {
    this.queue = this.queue
      .then(task)
      .catch((error: unknown) =>
        this.dependencies.logger.error(
          {error},
          'A realtime event was not delivered',
        ),
      );
  }
}
