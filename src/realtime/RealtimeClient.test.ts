import type {ServerMessage, SubscribeMessage} from '@/api/generated/api';

import {FakeWebSocket} from '../../test/support/FakeWebSocket';
import {RealtimeClient} from './RealtimeClient';

const subscription: SubscribeMessage = {
  type: 'subscribe',
  lat: 47.5,
  lng: 19.06,
  radiusKm: 10,
};

let sockets: FakeWebSocket[];
let messageTypes: ServerMessage['type'][];
let client: RealtimeClient;

const getSocket = (): FakeWebSocket => sockets.at(-1)!;

function completeHandshake(): void {
  getSocket().acceptConnection();
  getSocket().receiveMessage({type: 'subscribed'});
}

function measureReconnectDelayMs(): number {
  const droppedAt = Date.now();
  getSocket().dropConnection();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  messageTypes = [];
  client = new RealtimeClient(() => {
    sockets.push(new FakeWebSocket('ws://localhost/realtime'));
    return getSocket() as unknown as WebSocket;
  });
  client.addListener(({type}) => messageTypes.push(type));
  client.setSubscription(subscription);
  client.start();
});

afterEach(() => {
  client.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('sends a changed subscription on the same socket', () => {
  completeHandshake();

  client.setSubscription({...subscription, radiusKm: 3});

  expect(sockets.map(socket => socket.sentMessages)).toEqual([
    [subscription, {...subscription, radiusKm: 3}],
  ]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('doubles the backoff up to a limit, with jitter %d', (jitter, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);

  expect(expected.map(measureReconnectDelayMs)).toEqual(expected);
});

test('resets the backoff once subscribed', () => {
  measureReconnectDelayMs();
  measureReconnectDelayMs();
  completeHandshake();

  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1000);
});

test('emits resync after the first connection and after a reconnection', () => {
  completeHandshake();
  measureReconnectDelayMs();
  completeHandshake();

  expect(messageTypes).toEqual([
    'subscribed',
    'resync',
    'subscribed',
    'resync',
  ]);
});

test('keeps a socket that receives heartbeats', () => {
  completeHandshake();

  for (let count = 0; count < 5; count += 1) {
    jest.advanceTimersByTime(30_000);
    getSocket().receiveMessage({type: 'heartbeat'});
  }

  expect(sockets).toHaveLength(1);
});

test('replaces a socket that has missed two heartbeats', () => {
  completeHandshake();

  jest.advanceTimersByTime(72_000);

  expect(sockets).toHaveLength(2);
});

test('replaces a socket that never opens', () => {
  jest.advanceTimersByTime(17_000);

  expect(sockets).toHaveLength(2);
});

test('does not reconnect after stop', () => {
  getSocket().dropConnection();

  client.stop();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('ignores a frame that is not JSON', () => {
  getSocket().onmessage?.({type: 'message', data: '<html>'});

  expect(messageTypes).toEqual([]);
});
