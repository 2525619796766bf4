import {describe, expect, it} from 'vitest';
import type {VoteResult} from '../../src/votes/schemas.js';
import {getProfile, publishNotice, requestVote} from '../support/actions.js';
import {createNotice, createUser, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

// Today is 2027-01-13 unless a test sets the clock.
const server = useTestServer();

function createUserWithStreak(
  length: number,
  lastActiveDay: string,
  timeZone = 'UTC',
): Promise<TestUser> {
  return createUser(server, {
    streak_current: length,
    streak_best: length,
    last_active_day: lastActiveDay,
    time_zone: timeZone,
  });
}

async function confirmNotice(
  user: TestUser,
  performedAt?: string,
): Promise<VoteResult> {
  return (
    await requestVote(server, user, (await createNotice(server)).id, 'open', {
      performedAt,
    })
  ).body;
}

describe('a streak', () => {
  it('of 3 becomes 4 the next day, for 2 + 4 XP', async () => {
    const {profile} = await confirmNotice(
      await createUserWithStreak(3, '2027-01-12'),
    );

    expect(profile).toMatchObject({streakCurrent: 4, streakBest: 4, xp: 6});
  });

  it('continues after a 23-hour day', async () => {
    server.clock.set('2027-03-28T22:15:00Z');

    const {profile} = await confirmNotice(
      await createUserWithStreak(3, '2027-03-28', 'Europe/Warsaw'),
    );

    expect(profile).toMatchObject({
      streakCurrent: 4,
      lastActiveDay: '2027-03-29',
      xp: 6,
    });
  });

  it('keeps growing while its XP is capped at 7', async () => {
    const result = await confirmNotice(
      await createUserWithStreak(11, '2027-01-12'),
    );

    expect(result).toMatchObject({
      profile: {streakCurrent: 12},
      xpGain: {streak: 7},
    });
  });

  it('counts a day once', async () => {
    const user = await createUser(server);
    await publishNotice(server, user);

    expect((await confirmNotice(user)).xpGain.streak).toBe(0);
  });

  it.each([
    ['2027-01-12', 5],
    ['2027-01-11', 0],
  ])('last active on %s reads as %i', async (lastActiveDay, streakCurrent) => {
    expect(
      await getProfile(server, await createUserWithStreak(5, lastActiveDay)),
    ).toMatchObject({streakCurrent, streakBest: 5});
  });

  it('restarts after a missed day, and keeps the best', async () => {
    expect(
      (await confirmNotice(await createUserWithStreak(5, '2027-01-11')))
        .profile,
    ).toMatchObject({streakCurrent: 1, streakBest: 5});
  });

  it('earns no second day by a move to a zone where it is already tomorrow', async () => {
    const user = await createUser(server);
    await confirmNotice(user);
    await server
      .request(user)
      .patch('/me')
      .send({timeZone: 'Pacific/Kiritimati'});

    expect(await confirmNotice(user)).toMatchObject({
      profile: {streakCurrent: 1},
      xpGain: {streak: 0},
    });
  });
});

describe('a queued action', () => {
  it('counts on the day of a vote within the last 24 hours', async () => {
    const {profile} = await confirmNotice(
      await createUserWithStreak(3, '2027-01-11'),
      '2027-01-12T19:00:00+01:00',
    );

    expect(profile).toMatchObject({
      streakCurrent: 4,
      lastActiveDay: '2027-01-12',
    });
  });

  it('counts on the day of a share within the last 24 hours', async () => {
    const user = await createUserWithStreak(3, '2027-01-11');

    await publishNotice(server, user, {
      fields: {performedAt: '2027-01-12T18:00:00Z'},
    });

    expect(await getProfile(server, user)).toMatchObject({
      streakCurrent: 4,
      lastActiveDay: '2027-01-12',
    });
  });

  it.each(['2027-01-12T11:59:00Z', '2027-01-14T12:00:00Z'])(
    'counts today when performedAt is %s',
    async performedAt => {
      expect(
        (await confirmNotice(await createUser(server), performedAt)).profile
          .lastActiveDay,
      ).toBe('2027-01-13');
    },
  );

  it('never moves lastActiveDay back', async () => {
    const result = await confirmNotice(
      await createUserWithStreak(1, '2027-01-13'),
      '2027-01-12T18:00:00Z',
    );

    expect(result).toMatchObject({
      profile: {lastActiveDay: '2027-01-13', streakCurrent: 1},
      xpGain: {streak: 0},
    });
  });
});
