import {randomUUID} from 'node:crypto';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {WebSocket} from 'ws';
import type {ApiError} from '../http/errors.js';
import type {SessionUser} from '../http/route.js';
import type {ServerMessage, SubscribeMessage} from './schemas.js';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const SEND_CHUNK_SIZE = 200;

export function encodeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** One client's socket and what it has subscribed to. */
export class Connection {
  readonly id = randomUUID();
  subscription: Omit<SubscribeMessage, 'token'> | null = null;
  user: SessionUser | null = null;
  /** Since the last heartbeat. */
  receivedFrameCount = 0;
  missedHeartbeatCount = 0;

  constructor(readonly socket: WebSocket) {}

  /** Drops a client that does not keep up; it refetches after reconnecting. */
  send(encodedMessage: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else if (this.socket.readyState === WebSocket.OPEN) {
      this.socket.send(encodedMessage, {binary: false});
    }
  }

  refuse(error: ApiError): void {
    this.send(encodeMessage({type: 'error', error: error.body}));
    this.socket.close(error.code === 'invalidToken' ? 4401 : 4400, error.code);
  }
}

/** Visits the connections in chunks, so that a broadcast to thousands does not stall HTTP requests. */
export async function visitInChunks(
  connections: Iterable<Connection>,
  visit: (connection: Connection) => void,
): Promise<void> {
  let visitCount = 0;
  for (const connection of connections) {
    visit(connection);
    visitCount += 1;
    if (visitCount % SEND_CHUNK_SIZE === 0) {
      await yieldToEventLoop();
    }
  }
}

export function broadcastMessage(
  connections: Iterable<Connection>,
  message: ServerMessage,
): Promise<void> {
  const encodedMessage = encodeMessage(message);
  return visitInChunks(connections, connection =>
    connection.send(encodedMessage),
  );
}
