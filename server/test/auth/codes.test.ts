import type {Response} from 'supertest';
import {describe, expect, it} from 'vitest';
import {hashEmail} from '../../src/auth/emailCodes.js';
import {RATE_LIMITS} from '../../src/http/rateLimits.js';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/utils/time.js';
import {getProfile, requestSignIn} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const EMAIL = 'anna@example.com';

function requestCode(fields: object = {}): Promise<Response> {
  return server
    .request()
    .post('/auth/code')
    .send({email: EMAIL, ...fields})
    .then();
}

function submitCode(
  code: string = server.fakes.getLastCode(EMAIL),
  email: string = EMAIL,
): Promise<Response> {
  return server.request().post('/auth/verify').send({email, code}).then();
}

function submitWrongCodes(count: number): Promise<Response[]> {
  const wrongCode =
    server.fakes.getLastCode(EMAIL) === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({length: count}, () => submitCode(wrongCode)));
}

describe('signing in by code', () => {
  it("creates an account in the code's language, without a display name", async () => {
    await requestCode({language: 'pl'});

    const {body} = await submitCode();

    expect(await getProfile(server, body)).toMatchObject({
      email: EMAIL,
      displayName: null,
      language: 'pl',
      xp: 0,
      notifyRadiusKm: 5,
    });
  });

  it('returns to the existing account', async () => {
    const user = await createUser(server, {email: EMAIL});

    expect((await requestSignIn(server, EMAIL)).body.profile.id).toBe(user.id);
  });

  it('ignores case and spaces in the address and the code', async () => {
    await requestCode({email: ' Anna@Example.COM '});
    const code = server.fakes.getLastCode(EMAIL);

    expect(
      (
        await submitCode(
          ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
          'ANNA@example.com',
        )
      ).status,
    ).toBe(200);
  });

  it('accepts a code once, even when submitted in parallel', async () => {
    await requestCode();

    const responses = await Promise.all([
      submitCode(),
      submitCode(),
      submitCode(),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [10 * MINUTE_MS - 1, undefined],
    [10 * MINUTE_MS, 'codeExpired'],
  ])('after %i ms gives the error %s', async (ageMs, code) => {
    await requestCode();
    server.clock.advance(ageMs);

    expect((await submitCode()).body.code).toBe(code);
  });

  it.each([
    [4, undefined],
    [5, 'codeAttemptsExceeded'],
  ])('after %i wrong codes gives the error %s', async (count, code) => {
    await requestCode();
    await submitWrongCodes(count);

    expect((await submitCode()).body.code).toBe(code);
  });

  it('compares at most five parallel guesses', async () => {
    await requestCode();

    const responses = await submitWrongCodes(15);

    expect(
      responses.filter(({body}) => body.code === 'codeInvalid'),
    ).toHaveLength(5);
  });

  it("caps an address's failed attempts across codes", async () => {
    for (
      let count = 0;
      count < RATE_LIMITS.codeFailuresPerAddress.points;
      count += 5
    ) {
      await requestCode();
      await submitWrongCodes(5);
      server.clock.advance(MINUTE_MS);
    }
    await requestCode();

    expect((await submitCode()).body.code).toBe('rateLimited');
  });

  it('stores neither the code nor the token', async () => {
    await requestCode();
    const codeRows = JSON.stringify(
      await server.query('SELECT * FROM email_codes'),
    );
    const {body} = await submitCode();

    expect(codeRows).not.toContain(server.fakes.getLastCode(EMAIL));
    expect(
      JSON.stringify(await server.query('SELECT * FROM sessions')),
    ).not.toContain(body.token);
  });
});

describe('requesting a code', () => {
  it.each([
    ['en', 'sign-in code'],
    ['hu', 'bejelentkezési kód'],
    ['pl', 'kod logowania'],
  ])('mails it in %s', async (language, subject) => {
    await requestCode({language});

    expect(server.fakes.getLastMail(EMAIL).subject).toContain(subject);
  });

  it('replies the same with and without an account', async () => {
    const user = await createUser(server);

    expect((await requestCode({email: user.email})).text).toBe(
      (await requestCode()).text,
    );
  });

  it.each([
    'anna',
    'anna@example.com, eve@example.com',
    'anna@example.com\r\nBcc: eve@example.com',
  ])('refuses the address %j', async email => {
    expect((await requestCode({email})).body.fieldErrors).toEqual({
      email: 'invalidEmail',
    });
  });

  it('says how long to wait within 60 seconds of the last one', async () => {
    await requestCode();
    server.clock.advance(45 * SECOND_MS);

    expect((await requestCode()).body).toMatchObject({
      code: 'codeResendTooSoon',
      retryAfterSeconds: 15,
    });
  });

  it('gives five new attempts after 60 seconds', async () => {
    await requestCode();
    await submitWrongCodes(5);
    server.clock.advance(MINUTE_MS);
    await requestCode();

    expect((await submitCode()).status).toBe(200);
  });

  it('is capped per address', async () => {
    for (
      let count = 0;
      count < RATE_LIMITS.codesPerAddress.points;
      count += 1
    ) {
      await requestCode();
      server.clock.advance(MINUTE_MS);
    }

    expect((await requestCode()).body.code).toBe('rateLimited');
  });

  it('is capped per IP address, whatever X-Forwarded-For says', async () => {
    await requestCode();
    await server.query(
      "UPDATE rate_limits SET points = $1 WHERE key LIKE 'authRequestsPerIp:%'",
      [RATE_LIMITS.authRequestsPerIp.points],
    );

    const {body} = await server
      .request()
      .post('/auth/code')
      .set('X-Forwarded-For', '192.0.2.1')
      .send({email: 'bela@example.com'});

    expect(body.code).toBe('rateLimited');
  });

  it('can be repeated at once after the mail failed', async () => {
    server.fakes.sendMail.mockRejectedValueOnce(
      new Error('Connection refused'),
    );

    expect((await requestCode()).body.code).toBe('mailUnavailable');
    expect((await requestCode()).status).toBe(200);
  });
});

describe('the address of a deleted account', () => {
  async function recordDeletion(): Promise<void> {
    await server.query('INSERT INTO deleted_accounts VALUES ($1, $2)', [
      hashEmail(server.dependencies.settings, EMAIL),
      addMilliseconds(server.clock.now(), 30 * DAY_MS),
    ]);
  }

  it('learns the reason only after a valid code', async () => {
    await recordDeletion();
    await requestCode();

    expect((await submitWrongCodes(1))[0]?.body.code).toBe('codeInvalid');
    expect((await submitCode()).body.code).toBe('accountDeleted');
    expect(await server.query('SELECT FROM profiles')).toEqual([]);
  });

  it('can sign up again after 30 days', async () => {
    await recordDeletion();
    server.clock.advance(30 * DAY_MS);

    expect((await requestSignIn(server, EMAIL)).status).toBe(200);
  });
});
