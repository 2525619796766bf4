import {publishEvent} from '../database/events.js';
import type {Transaction} from '../database/queries.js';
import {consumeDailyLimit} from '../profiles/dailyLimits.js';
import {lockProfile, type ProfileRow} from '../profiles/repository.js';
import {lockCallerProfile} from '../profiles/service.js';
import {getNextStreakDay} from '../profiles/streaks.js';
import {DAY_MS, getWeekStart} from '../utils/time.js';
import {
  findAward,
  insertXpEvent,
  saveStreak,
  type XpEvent,
} from './repository.js';
import type {XpGain} from './schemas.js';

const SHARE_POINTS = 10;
const CONFIRM_POINTS = 2;
const MAX_STREAK_POINTS = 7;

interface Action {
  userId: string;
  noticeId: string;
  performedAt: Date;
}

/** Returns the client's `performedAt` if it lies within the last 24 hours, else `now`. */
export function resolvePerformedAt(
  performedAt: string | undefined,
  now: Date,
): Date {
  const instant = performedAt ? new Date(performedAt) : now;
  const ageMs = now.getTime() - instant.getTime();
  return ageMs >= 0 && ageMs <= DAY_MS ? instant : now;
}

/** Returns the points recorded: 0 for a repeat. */
async function recordXp(
  transaction: Transaction,
  event: Omit<XpEvent, 'createdAt' | 'weekStart'>,
  now: Date,
  weekStart: string = getWeekStart(now),
): Promise<number> {
  if (
    !(await insertXpEvent(transaction, {...event, weekStart, createdAt: now}))
  ) {
    return 0;
  }
  const {userId, points, reason} = event;
  await publishEvent(transaction, {type: 'xp.changed', userId, points, reason});
  return points;
}

async function advanceStreak(
  transaction: Transaction,
  profile: ProfileRow,
  performedAt: Date,
  now: Date,
): Promise<number> {
  const streak = getNextStreakDay(profile, performedAt);
  if (!streak) {
    return 0;
  }
  await saveStreak(transaction, profile.id, streak.day, streak.length);
  const points = Math.min(streak.length, MAX_STREAK_POINTS);
  return recordXp(
    transaction,
    {userId: profile.id, reason: 'streak', points, streakDay: streak.day},
    now,
  );
}

export async function awardShareXp(
  transaction: Transaction,
  {userId, noticeId, performedAt}: Action,
  now: Date,
): Promise<void> {
  const profile = await lockProfile(transaction, userId);
  if (profile) {
    await recordXp(
      transaction,
      {userId, reason: 'share', points: SHARE_POINTS, noticeId},
      now,
    );
    await advanceStreak(transaction, profile, performedAt, now);
  }
}

export async function reverseShareXp(
  transaction: Transaction,
  userId: string,
  noticeId: string,
  now: Date,
): Promise<void> {
  const award = await findAward(transaction, userId, 'share', noticeId);
  if (award && (await lockProfile(transaction, userId))) {
    await recordXp(
      transaction,
      {userId, reason: 'share', points: -award.points, noticeId},
      now,
      award.weekStart,
    );
  }
}

/** For a vote that replaces none. Past the daily limit it earns no confirm XP, but still counts toward the streak. */
export async function awardConfirmXp(
  transaction: Transaction,
  {userId, noticeId, performedAt}: Action,
  now: Date,
): Promise<XpGain> {
  const profile = await lockCallerProfile(transaction, userId);
  // An edit of the contacts can have cleared an earlier, rewarded vote.
  if (await findAward(transaction, userId, 'confirm', noticeId)) {
    return {confirm: 0, streak: 0};
  }
  const isRewarded = await consumeDailyLimit(
    transaction,
    profile,
    'confirm',
    now,
  );
  return {
    confirm: isRewarded
      ? await recordXp(
          transaction,
          {userId, reason: 'confirm', points: CONFIRM_POINTS, noticeId},
          now,
        )
      : 0,
    streak: await advanceStreak(transaction, profile, performedAt, now),
  };
}
