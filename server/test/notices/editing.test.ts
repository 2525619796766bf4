import type {Response} from 'supertest';
import {describe, expect, it} from 'vitest';
import {
  getProfile,
  publishNotice,
  requestComment,
  requestVote,
} from '../support/actions.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  type TestUser,
  WARSAW,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const PHONES = ['+36301234567', '+36201234567'];

function requestEdit(
  user: TestUser,
  noticeId: string,
  update: object,
): Promise<Response> {
  return server.request(user).patch(`/notices/${noticeId}`).send(update).then();
}

async function createVotedNotice(
  columns: object = {},
): Promise<{id: string; poster: TestUser; openVoter: TestUser}> {
  const poster = await createUser(server);
  const openVoter = await createUser(server);
  const {id} = await createNotice(server, poster, {phones: PHONES, ...columns});
  await requestVote(server, openVoter, id, 'open');
  await requestVote(server, await createUser(server), id, 'filled');
  return {id, poster, openVoter};
}

describe('PATCH /notices/{id}', () => {
  it('changes only the given fields', async () => {
    const {id, poster} = await createVotedNotice({business_name: 'Café Duna'});

    const {body} = await requestEdit(poster, id, {
      title: 'Cook wanted',
      businessName: '',
      ...WARSAW,
    });

    expect(body).toMatchObject({
      title: 'Cook wanted',
      businessName: null,
      currency: 'PLN',
      category: 'hospitality',
      phones: PHONES,
      openVotes: 1,
    });
  });

  it('earns no XP and notifies nobody', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster);
    await createUser(server, {home_lat: BUDAPEST.lat, home_lng: BUDAPEST.lng});

    await requestEdit(poster, id, {title: 'Cook wanted'});
    await server.drainJobs();

    expect(
      await server.query(
        'SELECT id FROM xp_events UNION SELECT id FROM notifications',
      ),
    ).toEqual([]);
  });

  it.each([
    [{body: 'fuck you'}, {body: 'offensiveText'}],
    [{emails: ['', 'fuck.you@example.com']}, {'emails.1': 'offensiveText'}],
    [{phones: ['123']}, {'phones.0': 'invalidPhone'}],
  ])('refuses %j', async (update, fieldErrors) => {
    const {id, poster} = await createVotedNotice();

    expect((await requestEdit(poster, id, update)).body.fieldErrors).toEqual(
      fieldErrors,
    );
  });

  it('clears the open votes when a contact changes', async () => {
    const {id, poster} = await createVotedNotice();

    expect(
      (await requestEdit(poster, id, {phones: ['06 70 123 4567']})).body,
    ).toMatchObject({openVotes: 0, filledVotes: 1});
  });

  it('fills the notice when the remaining votes meet the threshold', async () => {
    const {id, poster} = await createVotedNotice();
    for (const value of ['open', 'filled', 'filled'] as const) {
      await requestVote(server, await createUser(server), id, value);
    }

    expect((await requestEdit(poster, id, {phones: []})).body.status).toBe(
      'Filled',
    );
  });

  it('keeps the votes when the same contacts are retyped in another order', async () => {
    const {id, poster} = await createVotedNotice();

    expect(
      (
        await requestEdit(poster, id, {
          phones: ['06 20 123 4567', '06-30/123-4567'],
        })
      ).body.openVotes,
    ).toBe(1);
  });

  it('lets a cleared voter vote again, without XP', async () => {
    const {id, poster, openVoter} = await createVotedNotice();
    await requestEdit(poster, id, {emails: ['job@example.com']});

    const {body} = await requestVote(server, openVoter, id, 'open');

    expect(body).toMatchObject({notice: {openVotes: 1}, xpGain: {confirm: 0}});
  });

  it('refuses another user', async () => {
    const {id, openVoter} = await createVotedNotice();

    expect(
      (await requestEdit(openVoter, id, {title: 'Cook wanted'})).body.code,
    ).toBe('forbidden');
  });

  it('refuses a Hidden notice', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster, {
      status: 'Hidden',
      status_before_hidden: 'Active',
    });

    expect(
      (await requestEdit(poster, id, {title: 'Cook wanted'})).body.code,
    ).toBe('noticeClosed');
  });
});

describe('a verified notice', () => {
  it('is edited by its claim owner, and keeps its votes', async () => {
    const owner = await createUser(server);
    const {id} = await createVotedNotice({claim_owner_id: owner.id});

    expect((await requestEdit(owner, id, {phones: []})).body).toMatchObject({
      phones: [],
      openVotes: 1,
      verified: true,
    });
  });

  it('can be deleted but not edited by its poster', async () => {
    const {id, poster} = await createVotedNotice({
      claim_owner_id: (await createUser(server)).id,
    });

    expect((await requestEdit(poster, id, {phones: []})).body.code).toBe(
      'noticeVerified',
    );
    expect((await server.request(poster).delete(`/notices/${id}`)).status).toBe(
      204,
    );
  });
});

describe('DELETE /notices/{id}', () => {
  it('removes the notice with its text, comments and files', async () => {
    const poster = await createUser(server);
    const {id} = await publishNotice(server, poster, {
      fields: {phones: PHONES},
    });
    await requestComment(server, await createUser(server), id);

    await server.request(poster).delete(`/notices/${id}`).expect(204);
    await server.drainJobs();

    expect((await server.request(poster).get(`/notices/${id}`)).status).toBe(
      404,
    );
    expect(await server.query('SELECT title, phones FROM notices')).toEqual([
      {title: '', phones: []},
    ]);
    expect(await server.query('SELECT FROM comments')).toEqual([]);
    expect(await server.listMediaFiles()).toEqual([]);
  });

  it('keeps a replayed vote from returning the deleted contacts', async () => {
    const poster = await createUser(server);
    const voter = await createUser(server);
    const {id} = await publishNotice(server, poster, {
      fields: {phones: PHONES},
    });
    await requestVote(server, voter, id, 'open', {key: 'vote'});

    await server.request(poster).delete(`/notices/${id}`).expect(204);
    const replay = await requestVote(server, voter, id, 'open', {key: 'vote'});

    expect(replay.status).toBe(404);
  });

  it('reverses the share XP once, even when repeated in parallel', async () => {
    const poster = await createUser(server);
    const {id} = await publishNotice(server, poster);

    await Promise.all(
      [1, 2, 3].map(() => server.request(poster).delete(`/notices/${id}`)),
    );

    expect((await getProfile(server, poster)).xp).toBe(1);
  });

  it('refuses another user', async () => {
    const {id, openVoter} = await createVotedNotice();

    expect(
      (await server.request(openVoter).delete(`/notices/${id}`)).body.code,
    ).toBe('forbidden');
  });
});
