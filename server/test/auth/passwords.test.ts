import type {Response} from 'supertest';
import {describe, expect, it} from 'vitest';
import {RATE_LIMITS} from '../../src/http/rateLimits.js';
import {HOUR_MS} from '../../src/utils/time.js';
import {requestSignIn} from '../support/actions.js';
import {createUser, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const PASSWORD = 'árvíztűrő tükörfúrógép';

function submitPassword(email: string, password: string): Promise<Response> {
  return server.request().post('/auth/password').send({email, password}).then();
}

function changePassword(
  user: {token: string},
  password: string,
  currentPassword?: string,
): Promise<Response> {
  return server
    .request(user)
    .put('/me/password')
    .send({password, currentPassword})
    .then();
}

/** The user's sign-in code is no longer recent. */
async function createUserWithPassword(): Promise<TestUser> {
  const user = await createUser(server);
  server.clock.advance(HOUR_MS);
  await changePassword(user, PASSWORD);
  return user;
}

describe('signing in by password', () => {
  it('opens a session, however the accents are encoded', async () => {
    const user = await createUserWithPassword();

    const {body} = await submitPassword(
      user.email.toUpperCase(),
      PASSWORD.normalize('NFD'),
    );

    expect(body.profile).toMatchObject({id: user.id, hasPassword: true});
  });

  it('answers alike, and not with 401, for a wrong password, no password and no account', async () => {
    const emails = [
      (await createUserWithPassword()).email,
      (await createUser(server)).email,
      'nobody@example.com',
    ];

    const responses = await Promise.all(
      emails.map(email => submitPassword(email, 'wrong password')),
    );

    expect(responses.map(({status, body}) => [status, body.code])).toEqual(
      Array(3).fill([400, 'invalidCredentials']),
    );
  });

  it('is capped after many failures, while a code still works', async () => {
    const {email} = await createUserWithPassword();
    await Promise.all(
      Array.from({length: RATE_LIMITS.passwordFailuresPerAddress.points}, () =>
        submitPassword(email, 'wrong password'),
      ),
    );

    expect((await submitPassword(email, PASSWORD)).body.code).toBe(
      'rateLimited',
    );
    expect((await requestSignIn(server, email)).status).toBe(200);
  });
});

describe('PUT /me/password', () => {
  it('stores an Argon2id hash', async () => {
    await createUserWithPassword();

    expect(await server.query('SELECT password_hash FROM profiles')).toEqual([
      {password_hash: expect.stringMatching(/^\$argon2id\$/)},
    ]);
  });

  it('needs eight characters', async () => {
    expect(
      (await changePassword(await createUser(server), '1234567')).body
        .fieldErrors,
    ).toEqual({password: 'tooShort'});
  });

  it.each([
    [undefined, 'currentPasswordRequired'],
    ['wrong password', 'currentPasswordWrong'],
  ])(
    'refuses currentPassword %s with 403 %s',
    async (currentPassword, code) => {
      const {status, body} = await changePassword(
        await createUserWithPassword(),
        'new password',
        currentPassword,
      );

      expect([status, body.code]).toEqual([403, code]);
    },
  );

  it('replaces the password, given the current one', async () => {
    const user = await createUserWithPassword();

    await changePassword(user, 'new password', PASSWORD);

    expect((await submitPassword(user.email, PASSWORD)).status).toBe(400);
    expect((await submitPassword(user.email, 'new password')).status).toBe(200);
  });

  it('resets a forgotten password after a sign-in by code', async () => {
    const {body: session} = await requestSignIn(
      server,
      (
        await createUserWithPassword()
      ).email,
    );

    expect((await changePassword(session, 'new password')).status).toBe(200);
  });

  it('does not take a recent sign-in by password for a code', async () => {
    const {body: session} = await submitPassword(
      (
        await createUserWithPassword()
      ).email,
      PASSWORD,
    );

    expect((await changePassword(session, 'new password')).body.code).toBe(
      'currentPasswordRequired',
    );
  });

  it('ends the other sessions only', async () => {
    const user = await createUserWithPassword();
    const {body: otherSession} = await submitPassword(user.email, PASSWORD);

    await changePassword(user, 'new password', PASSWORD);

    expect((await server.request(otherSession).get('/me')).body.code).toBe(
      'invalidToken',
    );
    expect((await server.request(user).get('/me')).status).toBe(200);
  });
});

describe('DELETE /auth/session', () => {
  it('ends that session only', async () => {
    const user = await createUser(server);
    const {body: otherSession} = await requestSignIn(server, user.email);

    await server.request(user).delete('/auth/session').expect(204);

    expect((await server.request(user).get('/me')).status).toBe(401);
    expect((await server.request(otherSession).get('/me')).status).toBe(200);
  });
});
