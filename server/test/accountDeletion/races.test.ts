import {expect, it} from 'vitest';
import {createUser, createUsers} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

it('purges accounts that refer to each other without a deadlock', async () => {
  const users = await createUsers(server, 6);
  await server.query(
    `INSERT INTO blocks (blocker_id, blocked_id)
     SELECT blocker.id, blocked.id FROM profiles blocker JOIN profiles blocked ON blocker.id <> blocked.id`,
  );
  for (const user of users) {
    await server.request(user).delete('/me').expect(200);
  }

  await server.drainJobs(users.length);

  expect(await server.query('SELECT FROM profiles')).toEqual([]);
});

it.each(['/me', '/auth/session'])(
  'answers 401 to a device registration that DELETE %s overtakes',
  async path => {
    const client = server.request(await createUser(server));
    server.fakes.registerPushToken.mockImplementation(async () => {
      await client.delete(path);
    });

    const {status} = await client
      .put('/me/push-devices/installation')
      .send({platform: 'ios'});

    expect(status).toBe(401);
  },
);
