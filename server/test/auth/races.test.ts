import type {Response} from 'supertest';
import {expect, it} from 'vitest';
import {runTransaction} from '../../src/database/queries.js';
import {requestSignIn} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

/** Starts the requests so that they wait for the profile's lock in the given order, then releases it. */
async function raceForProfile(
  userId: string,
  requests: (() => Promise<Response>)[],
): Promise<Response[]> {
  const responses: Promise<Response>[] = [];
  await runTransaction(server.pool, async transaction => {
    await transaction.query(
      'SELECT FROM profiles WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    );
    for (const sendRequest of requests) {
      responses.push(sendRequest().then());
      await expect
        .poll(() =>
          server.query(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
          ),
        )
        .toHaveLength(responses.length);
    }
  });
  return Promise.all(responses);
}

it('refuses a sign-in that races with the deletion of the account', async () => {
  const user = await createUser(server);

  const [deletion, signIn] = await raceForProfile(user.id, [
    () => server.request(user).delete('/me'),
    () => requestSignIn(server, user.email),
  ]);

  expect([deletion?.status, signIn?.body.code]).toEqual([
    200,
    'accountDeleted',
  ]);
});

it('refuses a password change from a session that another change has just ended', async () => {
  const user = await createUser(server);
  const {body: otherSession} = await requestSignIn(server, user.email);

  const responses = await raceForProfile(
    user.id,
    [user, otherSession].map(
      session => () =>
        server
          .request(session)
          .put('/me/password')
          .send({password: 'a long password'}),
    ),
  );

  expect(responses.map(({status}) => status)).toEqual([200, 401]);
});
