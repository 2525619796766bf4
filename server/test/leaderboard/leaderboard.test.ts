import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {runTransaction} from '../../src/database/queries.js';
import type {Leaderboard} from '../../src/leaderboard/schemas.js';
import {addMilliseconds, getWeekStart} from '../../src/utils/time.js';
import {insertXpEvent} from '../../src/xp/repository.js';
import {publishNotice} from '../support/actions.js';
import {createUser, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function createScorer(
  displayName: string,
  points: number,
  createdAt: Date = server.clock.now(),
): Promise<TestUser> {
  const user = await createUser(server, {display_name: displayName});
  await runTransaction(server.pool, transaction =>
    insertXpEvent(transaction, {
      userId: user.id,
      reason: 'share',
      points,
      noticeId: randomUUID(),
      weekStart: getWeekStart(createdAt),
      createdAt,
    }),
  );
  return user;
}

async function getLeaderboard(
  period: string,
  user?: TestUser,
): Promise<Leaderboard> {
  return (
    await server.request(user).get('/leaderboard').query({period}).expect(200)
  ).body;
}

async function listNames(period: string): Promise<(string | null)[]> {
  return (await getLeaderboard(period)).items.map(item => item.displayName);
}

describe.each(['weekly', 'allTime'])('%s', period => {
  test('ranks users by points', async () => {
    const second = await createScorer('Second', 10);
    const first = await createScorer('First', 120);

    expect(await getLeaderboard(period)).toEqual({
      items: [
        {
          position: 1,
          userId: first.id,
          displayName: 'First',
          isBlocked: false,
          rank: 'Scout',
          points: 120,
        },
        {
          position: 2,
          userId: second.id,
          displayName: 'Second',
          isBlocked: false,
          rank: 'Rookie',
          points: 10,
        },
      ],
      me: null,
    });
  });

  test('gives a tie to the user whose last event is earlier', async () => {
    await createScorer('Later', 10);
    await createScorer('Earlier', 10, addMilliseconds(server.clock.now(), -1));

    expect(await listNames(period)).toEqual(['Earlier', 'Later']);
  });

  test("repeats the caller's entry", async () => {
    await createScorer('First', 20);
    const {items, me} = await getLeaderboard(
      period,
      await createScorer('Caller', 10),
    );

    expect(me).toEqual(items[1]);
  });

  test('has no entry for a caller without points', async () => {
    expect(await getLeaderboard(period, await createUser(server))).toEqual({
      items: [],
      me: null,
    });
  });

  test('lists 100 users, and positions a caller below them among the ranked users', async () => {
    await Promise.all(
      Array.from({length: 102}, () => createScorer('Ahead', 20)),
    );
    await createScorer(
      'Tied earlier',
      10,
      addMilliseconds(server.clock.now(), -1),
    );
    await createScorer(
      'Tied later',
      10,
      addMilliseconds(server.clock.now(), 1),
    );
    const deleted = await createScorer('Deleted', 30);
    await server.query('UPDATE profiles SET deleted_at = now() WHERE id = $1', [
      deleted.id,
    ]);

    const {items, me} = await getLeaderboard(
      period,
      await createScorer('Caller', 10),
    );

    expect(items).toHaveLength(100);
    expect(me).toMatchObject({
      position: 104,
      displayName: 'Caller',
      points: 10,
    });
  });

  test("keeps a blocked user's position, without the name", async () => {
    const blocked = await createScorer('Blocked', 20);
    const blocker = await createScorer('Blocker', 10);
    await server.request(blocker).put(`/blocks/${blocked.id}`).expect(204);

    expect((await getLeaderboard(period, blocker)).items).toMatchObject([
      {position: 1, displayName: null, isBlocked: true},
      {position: 2, displayName: 'Blocker', isBlocked: false},
    ]);
  });

  test.each(['deleted_at', 'suspended_at'])(
    'drops a user as soon as %s is set',
    async column => {
      const user = await createScorer('Gone', 20);
      await createScorer('Stays', 10);
      await server.query(
        `UPDATE profiles SET ${column} = now() WHERE id = $1`,
        [user.id],
      );

      expect((await getLeaderboard(period)).items).toMatchObject([
        {position: 1, displayName: 'Stays'},
      ]);
    },
  );

  test('subtracts the XP of a deleted notice', async () => {
    const poster = await createUser(server);
    const {id} = await publishNotice(server, poster);
    await server.request(poster).delete(`/notices/${id}`).expect(204);

    expect((await getLeaderboard(period)).items).toMatchObject([{points: 1}]);
  });
});

test('the week starts on Monday at 00:00 UTC', async () => {
  await createScorer('Sunday', 20, new Date('2027-01-10T23:59:59.999Z'));
  await createScorer('Monday', 10, new Date('2027-01-11T00:00:00Z'));

  expect(await listNames('weekly')).toEqual(['Monday']);
  expect(await listNames('allTime')).toEqual(['Sunday', 'Monday']);
});
