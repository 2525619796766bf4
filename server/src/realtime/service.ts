import type {Server} from 'node:http';
import {WebSocketServer} from 'ws';
import {listenForEvents} from '../database/eventListener.js';
import type {Dependencies} from '../dependencies.js';
import {encodeMessage, visitInChunks} from './connection.js';
import {EventDispatcher} from './dispatcher.js';
import {HEARTBEAT_INTERVAL_MS, renewPresences} from './presence.js';
import {ConnectionRegistry} from './registry.js';
import {deleteExpiredPresences} from './repository.js';
import {serveSocket} from './subscriptions.js';

const MAX_MESSAGE_BYTES = 8 * 1024;
const MAX_MISSED_HEARTBEATS = 2;
const CLOSE_TIMEOUT_MS = 2000;
const GOING_AWAY = 1001;

export interface Realtime {
  runHeartbeat(): Promise<void>;
  stop(): Promise<void>;
}

async function runHeartbeat(
  {pool}: Dependencies,
  {connections}: ConnectionRegistry,
): Promise<void> {
  const heartbeat = encodeMessage({type: 'heartbeat'});
  await visitInChunks(connections, connection => {
    if (connection.missedHeartbeatCount >= MAX_MISSED_HEARTBEATS) {
      connection.socket.terminate();
      return;
    }
    connection.missedHeartbeatCount += 1;
    connection.receivedFrameCount = 0;
    connection.socket.ping();
    connection.send(heartbeat);
  });
  await renewPresences(pool, connections);
  await deleteExpiredPresences(pool);
}

/** Serves the WebSocket /realtime on `httpServer`. */
export async function startRealtime(
  dependencies: Dependencies,
  httpServer: Server,
): Promise<Realtime> {
  const {pool, logger} = dependencies;
  const registry = new ConnectionRegistry();
  const dispatcher = new EventDispatcher(dependencies, registry);
  const stopListening = await listenForEvents(
    pool.options.connectionString,
    logger,
    {
      onEvent: payload => dispatcher.enqueueEvent(payload),
      onReconnect: () => dispatcher.enqueueResync(),
    },
  );

  const openSockets = new Set<Promise<void>>();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/realtime',
    maxPayload: MAX_MESSAGE_BYTES,
    clientTracking: false,
  });
  httpServer.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, socket => {
      const served = serveSocket(dependencies, registry, socket).finally(() =>
        openSockets.delete(served),
      );
      openSockets.add(served);
    });
  });

  const timer = setInterval(() => {
    runHeartbeat(dependencies, registry).catch((error: unknown) =>
      logger.warn({error}, 'A heartbeat failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);

  return {
    runHeartbeat: () => runHeartbeat(dependencies, registry),
    async stop() {
      clearInterval(timer);
      socketServer.close();
      await stopListening();
      await dispatcher.waitUntilIdle();
      await visitInChunks(registry.connections, ({socket}) =>
        socket.close(GOING_AWAY),
      );
      // ws would wait 30 seconds for a client that does not answer the close frame.
      const timeout = setTimeout(
        () => registry.connections.forEach(({socket}) => socket.terminate()),
        CLOSE_TIMEOUT_MS,
      );
      await Promise.all(openSockets);
      clearTimeout(timeout);
    },
  };
}
