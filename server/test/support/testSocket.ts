import {once} from 'node:events';
import {onTestFinished} from 'vitest';
import {WebSocket} from 'ws';
import type {
  ServerMessage,
  SubscribeMessage,
} from '../../src/realtime/schemas.js';
import {BUDAPEST} from './factories.js';

type MessageType = ServerMessage['type'];
type MessageOfType<Type extends MessageType> = Extract<
  ServerMessage,
  {type: Type}
>;

/** A /realtime client that records its messages, and closes when the test ends. */
export class TestSocket {
  readonly socket: WebSocket;
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  /** Those that `takeMessage` has not returned yet. */
  readonly messages: ServerMessage[] = [];

  constructor(serverUrl: string) {
    this.socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/realtime`);
    this.socket.on('message', (data: Buffer) =>
      this.messages.push(JSON.parse(data.toString())),
    );
    this.closed = new Promise(resolve => this.socket.once('close', resolve));
    onTestFinished(() => this.socket.terminate());
  }

  /** Waits for the oldest message of `type` and removes it from `messages`. */
  async takeMessage<Type extends MessageType>(
    type: Type,
  ): Promise<MessageOfType<Type>> {
    for (;;) {
      const index = this.messages.findIndex(message => message.type === type);
      if (index >= 0) {
        return this.messages.splice(index, 1)[0] as MessageOfType<Type>;
      }
      await once(this.socket, 'message');
    }
  }

  /** Subscribes to 10 km around Budapest unless told otherwise. */
  sendSubscription(subscription: Partial<SubscribeMessage> = {}): void {
    this.socket.send(
      JSON.stringify({
        type: 'subscribe',
        ...BUDAPEST,
        radiusKm: 10,
        ...subscription,
      }),
    );
  }
}

export async function openSocket(server: {url: string}): Promise<TestSocket> {
  const client = new TestSocket(server.url);
  await once(client.socket, 'open');
  return client;
}

export async function openSubscription(
  server: {url: string},
  subscription?: Partial<SubscribeMessage>,
): Promise<TestSocket> {
  const client = await openSocket(server);
  client.sendSubscription(subscription);
  await client.takeMessage('subscribed');
  return client;
}
