import {describe, expect, it} from 'vitest';
import {getNotice, requestComment, requestVote} from '../support/actions.js';
import {createNotice, createUser, createUsers} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('PUT /notices/{id}/vote', () => {
  it.each(['open', 'filled'] as const)(
    'counts a vote of %s and rewards it',
    async value => {
      const {id} = await createNotice(server);

      const {body} = await requestVote(
        server,
        await createUser(server),
        id,
        value,
      );

      expect(body).toMatchObject({
        notice: {[`${value}Votes`]: 1, myVote: value},
        xpGain: {confirm: 2, streak: 1},
        profile: {xp: 3},
      });
    },
  );

  it('replaces the earlier vote, without XP', async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server);
    await requestVote(server, user, id, 'open');

    const {body} = await requestVote(server, user, id, 'filled');

    expect(body).toMatchObject({
      notice: {openVotes: 0, filledVotes: 1},
      xpGain: {confirm: 0, streak: 0},
    });
  });

  it.each([
    [0, 2, 'Active'],
    [0, 3, 'Filled'],
    [1, 3, 'Filled'],
    [2, 4, 'Active'],
    [2, 5, 'Filled'],
  ])(
    'with %i open and %i filled votes leaves the notice %s',
    async (openVotes, filledVotes, status) => {
      const {id} = await createNotice(server);

      for (const [index, user] of (
        await createUsers(server, openVotes + filledVotes)
      ).entries()) {
        await requestVote(
          server,
          user,
          id,
          index < openVotes ? 'open' : 'filled',
        );
      }

      expect(await getNotice(server, id)).toMatchObject({
        status,
        openVotes,
        filledVotes,
      });
    },
  );

  it("refuses the caller's own notice", async () => {
    const user = await createUser(server);

    expect(
      (
        await requestVote(
          server,
          user,
          (
            await createNotice(server, user)
          ).id,
          'open',
        )
      ).body.code,
    ).toBe('ownContent');
  });

  it.each(['Filled', 'Expired'])(
    'refuses a notice that is %s',
    async status => {
      const {id} = await createNotice(server, undefined, {status});

      expect(
        (await requestVote(server, await createUser(server), id, 'open')).body
          .code,
      ).toBe('noticeClosed');
    },
  );
});

describe('simultaneous votes', () => {
  it('give exact counts for 50 users', async () => {
    const {id} = await createNotice(server);
    const users = await createUsers(server, 50);

    // Two filled votes cannot close the notice in any order.
    await Promise.all(
      users.map((user, index) =>
        requestVote(server, user, id, index < 2 ? 'filled' : 'open'),
      ),
    );

    expect(await getNotice(server, id)).toMatchObject({
      openVotes: 48,
      filledVotes: 2,
    });
  });

  it('stop counting at the Filled threshold', async () => {
    const {id} = await createNotice(server);

    await Promise.all(
      (
        await createUsers(server, 20)
      ).map(user => requestVote(server, user, id, 'filled')),
    );

    expect(await getNotice(server, id)).toMatchObject({
      status: 'Filled',
      filledVotes: 3,
    });
  });

  it('of one user under different keys are rewarded once', async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server);

    await Promise.all(
      Array.from({length: 10}, () => requestVote(server, user, id, 'open')),
    );

    expect(
      await server.query('SELECT reason FROM xp_events ORDER BY reason'),
    ).toEqual([{reason: 'confirm'}, {reason: 'streak'}]);
  });
});

describe('replaying a vote', () => {
  it('stores one vote and one confirm event, and repeats the response', async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => requestVote(server, user, id, 'open', {key: 'key'})),
    );

    expect(new Set(responses.map(({text}) => text)).size).toBe(1);
    expect(await server.query('SELECT FROM votes')).toHaveLength(1);
    expect(
      await server.query("SELECT FROM xp_events WHERE reason = 'confirm'"),
    ).toHaveLength(1);
  });

  it('does not undo a later vote', async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server);
    await requestVote(server, user, id, 'open', {key: 'key'});
    await requestVote(server, user, id, 'filled');

    await requestVote(server, user, id, 'open', {key: 'key'});

    expect((await getNotice(server, id, user)).myVote).toBe('filled');
  });

  it('is told apart from another operation under the same key', async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server);
    await requestComment(server, user, id, {}, 'key');

    expect(
      (await requestVote(server, user, id, 'open', {key: 'key'})).body.code,
    ).toBe('idempotencyKeyReused');
  });
});
