import {describe, expect, it, vi} from 'vitest';
import {createFakePushGateway} from '../../dev/fakePushGateway.js';
import {createWebSocketPushGateway} from '../../src/adapters/push/webSocketPushGateway.js';
import {DAY_MS} from '../../src/utils/time.js';
import {
  publishNotice,
  requestComment,
  requestSignIn,
} from '../support/actions.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  type TestUser,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {openSubscription} from '../support/testSocket.js';

const server = useTestServer();
const PAYLOAD = {
  title: 'New job near you',
  body: 'Waiter wanted',
  noticeId: '00000000-0000-4000-8000-000000000001',
};

async function createUserWithDevice(columns: object = {}): Promise<TestUser> {
  const user = await createUser(server, {
    home_lat: BUDAPEST.lat,
    home_lng: BUDAPEST.lng,
    ...columns,
  });
  await server
    .request(user)
    .put('/me/push-devices/installation')
    .send({platform: 'android'})
    .expect(204);
  return user;
}

async function receiveComments(poster: TestUser, count: number): Promise<void> {
  const author = await createUser(server, {display_name: 'Béla'});
  const {id} = await createNotice(server, poster);
  await Promise.all(
    Array.from({length: count}, () => requestComment(server, author, id)),
  );
  await server.drainJobs(5);
}

describe('a push', () => {
  it.each([
    ['en', 'New job near you'],
    ['hu', 'Új állás a közeledben'],
    ['pl', 'Nowa oferta w pobliżu'],
  ])('is written in %s', async (language, title) => {
    const user = await createUserWithDevice({language});

    const {id} = await publishNotice(server, await createUser(server));

    expect(server.fakes.sendPush.mock.calls).toEqual([
      [user.id, {title, body: 'Waiter wanted', noticeId: id}],
    ]);
  });

  it.each([
    ['push_nearby', 'Béla: Ask for Anna'],
    ['push_replies', 'Waiter wanted'],
  ])('with %s off is only %j', async (toggle, expectedBody) => {
    const user = await createUserWithDevice({[toggle]: false});

    await publishNotice(server, await createUser(server));
    await receiveComments(user, 1);

    expect(server.fakes.sendPush.mock.calls.map(([, {body}]) => body)).toEqual([
      expectedBody,
    ]);
  });

  it.each(['/me/push-devices/installation', '/auth/session'])(
    'stops after DELETE %s',
    async path => {
      const user = await createUserWithDevice();
      await server.request(user).delete(path).expect(204);

      await receiveComments(user, 1);

      expect(server.fakes.sendPush).not.toHaveBeenCalled();
    },
  );

  it('stops when another account registers the device', async () => {
    const user = await createUserWithDevice();
    await createUserWithDevice();

    await receiveComments(user, 1);

    expect(server.fakes.sendPush).not.toHaveBeenCalled();
  });

  it("goes to a session's latest token only", async () => {
    const user = await createUserWithDevice();

    await server
      .request(user)
      .put('/me/push-devices/renewed')
      .send({platform: 'android'});

    expect(await server.query('SELECT token FROM push_devices')).toEqual([
      {token: 'renewed'},
    ]);
  });

  it('is not repeated with its job', async () => {
    await receiveComments(await createUserWithDevice(), 1);

    for (const {id} of await server.query<{id: string}>(
      'SELECT id FROM notifications',
    )) {
      await server.runJob('sendPush', {notificationId: id});
    }

    expect(server.fakes.sendPush).toHaveBeenCalledOnce();
  });
});

describe('the limit of 5 pushes a day', () => {
  it('holds for parallel jobs, and the rest arrive in the app', async () => {
    const user = await createUserWithDevice();

    await receiveComments(user, 12);

    expect(server.fakes.sendPush).toHaveBeenCalledTimes(5);
    expect(
      (await server.request(user).get('/notifications')).body.unreadCount,
    ).toBe(12);
  });

  it('resets the next day', async () => {
    const user = await createUserWithDevice();
    await receiveComments(user, 6);
    server.clock.advance(DAY_MS);

    await receiveComments(user, 1);

    expect(server.fakes.sendPush).toHaveBeenCalledTimes(6);
  });

  it('does not count a failed or undelivered push', async () => {
    const user = await createUserWithDevice();
    server.fakes.sendPush
      .mockRejectedValueOnce(new Error('The gateway is down'))
      .mockResolvedValueOnce(false);
    await receiveComments(user, 2);

    await receiveComments(user, 6);

    expect(server.fakes.sendPush).toHaveBeenCalledTimes(2 + 5);
  });

  it('is also enforced by the development gateway', async () => {
    const delivery = {
      register: server.fakes.registerPushToken,
      send: server.fakes.sendPush,
    };
    const gateway = createFakePushGateway(delivery, server.clock, vi.fn());

    for (let count = 0; count < 6; count += 1) {
      await gateway.send('user', PAYLOAD);
    }

    expect(server.fakes.sendPush).toHaveBeenCalledTimes(5);
  });
});

describe('the WebSocket gateway', () => {
  it("delivers to the registered device's socket", async () => {
    const user = await createUserWithDevice();
    const client = await openSubscription(server, {token: user.token});

    expect(
      await createWebSocketPushGateway(server.pool).send(user.id, PAYLOAD),
    ).toBe(true);
    expect(await client.takeMessage('push')).toEqual({
      type: 'push',
      ...PAYLOAD,
    });
  });

  it('reports no delivery when only an unregistered device is connected', async () => {
    const user = await createUserWithDevice();
    await openSubscription(server, {
      token: (await requestSignIn(server, user.email)).body.token,
    });

    expect(
      await createWebSocketPushGateway(server.pool).send(user.id, PAYLOAD),
    ).toBe(false);
  });

  it('reports no delivery once the socket has closed', async () => {
    const user = await createUserWithDevice();
    const client = await openSubscription(server, {token: user.token});

    client.socket.close();

    await expect
      .poll(() =>
        createWebSocketPushGateway(server.pool).send(user.id, PAYLOAD),
      )
      .toBe(false);
  });
});
