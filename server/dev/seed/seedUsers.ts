import {randomUUID} from 'node:crypto';
import {runTransaction} from '../../src/database/queries.js';
import type {Dependencies} from '../../src/dependencies.js';
import {savePreferences, upsertProfile} from '../../src/profiles/repository.js';
import {
  addMilliseconds,
  DAY_MS,
  getWeekStart,
  HOUR_MS,
} from '../../src/utils/time.js';
import {insertXpEvent} from '../../src/xp/repository.js';
import type {SampleCity, SampleUser} from './sampleCity.js';

const SHARE_POINTS = 10;
const HISTORY_END_MS = 30 * DAY_MS;
const HISTORY_INTERVAL_MS = 12 * HOUR_MS;

export function getEmail({login}: SampleUser): string {
  return `${login}@example.com`;
}

/** Creates the profile with share events that add up to `earlierXp`, and returns its id. */
export function seedUser(
  {pool, clock}: Dependencies,
  user: SampleUser,
  {language, timeZone}: SampleCity,
): Promise<string> {
  const eventCount = user.earlierXp / SHARE_POINTS;
  const startTime = addMilliseconds(
    clock.now(),
    -HISTORY_END_MS - eventCount * HISTORY_INTERVAL_MS,
  );
  return runTransaction(pool, async transaction => {
    const profile = await upsertProfile(
      transaction,
      getEmail(user),
      language,
      startTime,
    );
    await savePreferences(transaction, {
      ...profile,
      displayName: user.displayName,
      timeZone,
    });
    for (let index = profile.xp / SHARE_POINTS; index < eventCount; index++) {
      const createdAt = addMilliseconds(startTime, index * HISTORY_INTERVAL_MS);
      await insertXpEvent(transaction, {
        userId: profile.id,
        reason: 'share',
        points: SHARE_POINTS,
        noticeId: randomUUID(),
        weekStart: getWeekStart(createdAt),
        createdAt,
      });
    }
    return profile.id;
  });
}
