import {WebSocket} from 'ws';
import {authenticateToken} from '../auth/service.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {parseInput} from '../http/validation.js';
import {Connection, encodeMessage} from './connection.js';
import {renewPresences} from './presence.js';
import type {ConnectionRegistry} from './registry.js';
import {deletePresences} from './repository.js';
import {subscribeMessageSchema} from './schemas.js';

const MAX_FRAMES_PER_HEARTBEAT = 120;
const TRY_AGAIN_LATER = 1013;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('malformedRequest');
  }
}

async function signOutConnection(
  {pool}: Dependencies,
  registry: ConnectionRegistry,
  connection: Connection,
): Promise<void> {
  if (connection.user) {
    registry.setUser(connection, null);
    await deletePresences(pool, [connection.id]);
  }
}

async function applySubscription(
  dependencies: Dependencies,
  registry: ConnectionRegistry,
  connection: Connection,
  text: string,
): Promise<void> {
  const {token, ...subscription} = parseInput(
    subscribeMessageSchema,
    parseJson(text),
  );
  if (token) {
    registry.setUser(connection, await authenticateToken(dependencies, token));
    await renewPresences(dependencies.pool, [connection]);
  } else {
    await signOutConnection(dependencies, registry, connection);
  }
  connection.subscription = subscription;
  connection.send(encodeMessage({type: 'subscribed'}));
}

/** Serves one socket. Resolves when it has closed and its presence is removed. */
export async function serveSocket(
  dependencies: Dependencies,
  registry: ConnectionRegistry,
  socket: WebSocket,
): Promise<void> {
  const {logger} = dependencies;
  const connection = new Connection(socket);
  // Messages are handled in order, so that the last subscription wins.
  let queue = Promise.resolve();

  function handleFailure(error: unknown): void {
    if (error instanceof ApiError) {
      connection.refuse(error);
    } else {
      logger.error({error}, 'A subscription failed');
      socket.close(TRY_AGAIN_LATER);
    }
  }

  function countFrame(): void {
    connection.receivedFrameCount += 1;
    if (connection.receivedFrameCount > MAX_FRAMES_PER_HEARTBEAT) {
      socket.terminate();
    }
  }

  registry.connections.add(connection);
  // ws closes the socket itself after a protocol error or an oversized message.
  socket.on('error', error => logger.debug({error}, 'A socket failed'));
  socket.on('ping', countFrame);
  socket.on('pong', () => {
    countFrame();
    // A client that answers pings but never subscribes still times out.
    if (connection.subscription) {
      connection.missedHeartbeatCount = 0;
    }
  });
  socket.on('message', (data: Buffer) => {
    countFrame();
    queue = queue
      .then(() =>
        socket.readyState === WebSocket.OPEN
          ? applySubscription(
              dependencies,
              registry,
              connection,
              data.toString(),
            )
          : undefined,
      )
      .catch(handleFailure);
  });

  await new Promise(resolve => socket.once('close', resolve));
  registry.connections.delete(connection);
  await queue;
  await signOutConnection(dependencies, registry, connection).catch(
    (error: unknown) => logger.warn({error}, 'A presence was left to expire'),
  );
}
