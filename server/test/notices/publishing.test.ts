import {describe, expect, it} from 'vitest';
import {getProfile, publishNotice, requestPublish} from '../support/actions.js';
import {createUser, WARSAW} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('POST /notices', () => {
  it('creates a Pending notice that earns nothing yet', async () => {
    const user = await createUser(server);

    const {status, body} = await requestPublish(server, user);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'Pending',
      title: 'Waiter wanted',
      posterId: user.id,
      lastConfirmedAt: null,
    });
    expect((await getProfile(server, user)).xp).toBe(0);
  });

  it('needs no display name', async () => {
    const notice = await publishNotice(
      server,
      await createUser(server, {display_name: null}),
    );

    expect(notice).toMatchObject({
      status: 'Active',
      poster: {displayName: null},
    });
  });

  it("normalizes contacts by the photo's country before the device region", async () => {
    const fields = {
      region: 'DE',
      phones: ['06 30 123 4567', '', '+36301234567'],
      emails: ' Job@Example.com ',
    };

    const {body} = await requestPublish(server, await createUser(server), {
      fields,
    });

    expect(body).toMatchObject({
      phones: ['+36301234567'],
      emails: ['job@example.com'],
    });
  });

  it("takes the currency from the notice's country", async () => {
    const {body} = await requestPublish(server, await createUser(server), {
      fields: {...WARSAW},
    });

    expect(body.currency).toBe('PLN');
  });

  it('cleans control characters, line endings and decomposed accents', async () => {
    const fields = {
      title: '  Elado\u0301t\u0000 \n keresünk\u202E ',
      body: 'One\r\nTwo',
      businessName: ' ',
    };

    const {body} = await requestPublish(server, await createUser(server), {
      fields,
    });

    expect(body).toMatchObject({
      title: 'Eladót keresünk',
      body: 'One\nTwo',
      businessName: null,
    });
  });

  it.each([
    [{title: ''}, {title: 'required'}],
    [{title: 'a😀'}, {title: 'tooShort'}],
    [{title: 'a'.repeat(81)}, {title: 'tooLong'}],
    [{body: 'a'.repeat(2001)}, {body: 'tooLong'}],
    [{body: 'a'.repeat(100_000)}, {body: 'tooLong'}],
    [{category: 'astronaut'}, {category: 'invalid'}],
    [{lat: ''}, {lat: 'required'}],
    [{lat: 91}, {lat: 'outOfRange'}],
    [{phones: ['1', '2', '3', '4']}, {phones: 'tooMany'}],
    [
      {phones: ['06 30 123 4567', '06 70 123 456']},
      {'phones.1': 'invalidPhone'},
    ],
    [{emails: 'job@example'}, {'emails.0': 'invalidEmail'}],
  ])(
    'names the invalid field and stores nothing (%#)',
    async (fields, fieldErrors) => {
      const {status, body} = await requestPublish(
        server,
        await createUser(server),
        {fields},
      );

      expect(status).toBe(400);
      expect(body.fieldErrors).toEqual(fieldErrors);
      expect(await server.listMediaFiles()).toEqual([]);
    },
  );
});

describe('replaying POST /notices', () => {
  it('returns the original response after the notice has changed', async () => {
    const user = await createUser(server);
    const original = await requestPublish(server, user, {key: 'key'});
    await server.drainJobs();

    const replay = await requestPublish(server, user, {key: 'key'});

    expect([replay.status, replay.body]).toEqual([201, original.body]);
  });

  it('keeps one notice and its two files when the attempts race', async () => {
    const user = await createUser(server);

    const responses = await Promise.all(
      Array.from({length: 8}, () => requestPublish(server, user, {key: 'key'})),
    );
    await server.drainJobs();

    expect(await server.query('SELECT id FROM notices')).toEqual([
      {id: responses[0]?.body.id},
    ]);
    expect(responses.map(({status}) => status)).toEqual(Array(8).fill(201));
    expect(await server.listMediaFiles()).toHaveLength(2);
  });

  it('creates nothing after the idempotency record has expired', async () => {
    const user = await createUser(server);
    const notice = await publishNotice(server, user, {key: 'key'});
    await server.query('DELETE FROM idempotency_records');

    const replay = await requestPublish(server, user, {key: 'key'});

    expect(replay.body.id).toBe(notice.id);
  });

  it('does not bring back a deleted notice', async () => {
    const user = await createUser(server);
    const notice = await publishNotice(server, user, {key: 'key'});
    await server.request(user).delete(`/notices/${notice.id}`).expect(204);
    await server.query('DELETE FROM idempotency_records');

    await requestPublish(server, user, {key: 'key'});

    expect(await server.query('SELECT status FROM notices')).toEqual([
      {status: 'Deleted'},
    ]);
  });

  it('scopes the key to the user', async () => {
    const first = await requestPublish(server, await createUser(server), {
      key: 'key',
    });
    const second = await requestPublish(server, await createUser(server), {
      key: 'key',
    });

    expect(second.body.id).not.toBe(first.body.id);
  });

  it('accepts a corrected notice under the key of a refused one', async () => {
    const user = await createUser(server);
    await requestPublish(server, user, {key: 'key', fields: {phones: '12'}});

    expect((await requestPublish(server, user, {key: 'key'})).status).toBe(201);
  });
});
