import {once} from 'node:events';
import {describe, expect, it} from 'vitest';
import {EVENT_CHANNEL} from '../../src/database/events.js';
import {publishNotice} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {
  openSocket,
  openSubscription,
  type TestSocket,
} from '../support/testSocket.js';

const server = useTestServer();
const ABNORMAL_CLOSURE = 1006;

/** Returns after the server has read the client's pong, because frames are handled in order. */
async function exchangeHeartbeat(client: TestSocket): Promise<void> {
  await server.running.realtime.runHeartbeat();
  await client.takeMessage('heartbeat');
  client.socket.ping();
  await once(client.socket, 'pong');
}

describe('a socket', () => {
  it('with an invalid token gets an error and close code 4401', async () => {
    const client = await openSocket(server);

    client.sendSubscription({token: 'unknown'});

    expect((await client.takeMessage('error')).error.code).toBe('invalidToken');
    expect(await client.closed).toBe(4401);
  });

  it.each([
    ['{', 'malformedRequest'],
    ['null', 'validationFailed'],
    ['{"type":"subscribe"}', 'validationFailed'],
  ])('that sends %s is closed with %s', async (text, code) => {
    const client = await openSocket(server);

    client.socket.send(text);

    expect((await client.takeMessage('error')).error.code).toBe(code);
    expect(await client.closed).toBe(4400);
  });

  it('that sends an oversized message is closed', async () => {
    const client = await openSocket(server);

    client.socket.send('a'.repeat(9000));

    expect(await client.closed).toBe(1009);
  });

  it('is closed when its session ends', async () => {
    const user = await createUser(server);
    const client = await openSubscription(server, {token: user.token});

    await server.request(user).delete('/auth/session');

    expect(await client.closed).toBe(4401);
  });
});

describe('the heartbeat', () => {
  it('keeps a responsive subscriber open', async () => {
    const client = await openSubscription(server);

    for (let count = 0; count < 4; count += 1) {
      await exchangeHeartbeat(client);
    }

    expect(client.socket.readyState).toBe(client.socket.OPEN);
  });

  it('drops a subscriber that stops answering', async () => {
    const client = await openSubscription(server);
    client.socket.pause();

    for (let count = 0; count < 3; count += 1) {
      await server.running.realtime.runHeartbeat();
    }
    client.socket.resume();

    expect(await client.closed).toBe(ABNORMAL_CLOSURE);
  });

  it('drops a client that never subscribes', async () => {
    const client = await openSocket(server);
    await exchangeHeartbeat(client);
    await exchangeHeartbeat(client);

    await server.running.realtime.runHeartbeat();

    expect(await client.closed).toBe(ABNORMAL_CLOSURE);
  });
});

describe('the LISTEN connection', () => {
  it('is reopened after a failure, with a resync and then events', async () => {
    const client = await openSubscription(server);

    await server.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = $1',
      [`LISTEN ${EVENT_CHANNEL}`],
    );
    await client.takeMessage('resync');
    const {id} = await publishNotice(server, await createUser(server));

    expect((await client.takeMessage('notice.active')).noticeId).toBe(id);
  });

  it('survives a payload that is not an event', async () => {
    const client = await openSubscription(server);

    await server.query(`NOTIFY ${EVENT_CHANNEL}`);
    await server.query(`NOTIFY ${EVENT_CHANNEL}, 'test'`);
    const {id} = await publishNotice(server, await createUser(server));

    expect((await client.takeMessage('notice.active')).noticeId).toBe(id);
  });
});
