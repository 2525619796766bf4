import {setTimeout as delay} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';
import {EVENT_CHANNEL} from './events.js';
import {CONNECTION_OPTIONS} from './pool.js';

const RECONNECT_DELAY_MS = 500;

interface EventHandlers {
  onEvent(payload: string): void;
  /** Events published while the connection was down are lost. */
  onReconnect(): void;
}

/** Keeps a LISTEN connection open. Resolves, once it listens, to the function that stops it. */
export async function listenForEvents(
  connectionString: string | undefined,
  logger: Logger,
  handlers: EventHandlers,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let reconnection = Promise.resolve();

  function forwardEvent({payload = ''}: pg.Notification): void {
    try {
      handlers.onEvent(payload);
    } catch (error) {
      // Any database role can send a NOTIFY, and an exception here would end the process.
      logger.warn({error}, 'A malformed event was ignored');
    }
  }

  async function connectClient(): Promise<pg.Client> {
    const newClient = new pg.Client({...CONNECTION_OPTIONS, connectionString});
    newClient.on('error', error =>
      logger.warn({error}, 'The LISTEN connection failed'),
    );
    newClient.on('notification', forwardEvent);
    try {
      await newClient.connect();
      await newClient.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      await newClient.end();
      throw error;
    }
    newClient.once('end', () => {
      reconnection = reconnectClient();
    });
    return newClient;
  }

  async function reconnectClient(): Promise<void> {
    while (!isStopped) {
      try {
        client = await connectClient();
        handlers.onReconnect();
        return;
      } catch (error) {
        logger.debug({error}, 'The LISTEN connection cannot be reopened yet');
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  let client = await connectClient();
  return async () => {
    isStopped = true;
    await reconnection;
    await client.end();
  };
}
