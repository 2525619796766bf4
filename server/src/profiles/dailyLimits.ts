import type {Transaction} from '../database/queries.js';
import {countElapsedDays, getLocalDay} from '../utils/time.js';
import {
  findDailyCounter,
  lockProfile,
  type ProfileRow,
  saveDailyCounter,
} from './repository.js';

export const DAILY_LIMITS = {notice: 20, comment: 30, confirm: 20, push: 5};

type DailyLimitKind = keyof typeof DAILY_LIMITS;

/** Counts one use on the user's local day, or returns false at the limit. `profile` must be locked. */
export async function consumeDailyLimit(
  transaction: Transaction,
  profile: ProfileRow,
  kind: DailyLimitKind,
  now: Date,
): Promise<boolean> {
  const {id, timeZone} = profile;
  const stored = await findDailyCounter(transaction, id, kind);
  const counter =
    stored && countElapsedDays(stored.day, now, [stored.timeZone, timeZone]) < 1
      ? stored
      : {day: getLocalDay(now, timeZone), timeZone, count: 0};
  if (counter.count >= DAILY_LIMITS[kind]) {
    return false;
  }
  await saveDailyCounter(transaction, id, kind, {
    ...counter,
    count: counter.count + 1,
  });
  return true;
}

/** Takes back a use that was counted at `consumedAt`, unless the counter has since moved to a new day. */
export async function refundDailyLimit(
  transaction: Transaction,
  userId: string,
  kind: DailyLimitKind,
  consumedAt: Date,
): Promise<void> {
  await lockProfile(transaction, userId);
  const counter = await findDailyCounter(transaction, userId, kind);
  if (
    counter &&
    countElapsedDays(counter.day, consumedAt, [counter.timeZone]) >= 0
  ) {
    await saveDailyCounter(transaction, userId, kind, {
      ...counter,
      count: counter.count - 1,
    });
  }
}
