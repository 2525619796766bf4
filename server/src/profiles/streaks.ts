import {countElapsedDays, getLocalDay} from '../utils/time.js';
import type {ProfileRow} from './repository.js';

interface StreakDay {
  day: string;
  length: number;
}

function countInactiveDays(
  {lastActiveDay, lastActiveTimeZone, timeZone}: ProfileRow,
  instant: Date,
): number {
  return lastActiveDay === null
    ? Infinity
    : countElapsedDays(lastActiveDay, instant, [
        lastActiveTimeZone ?? timeZone,
        timeZone,
      ]);
}

export function getCurrentStreak(profile: ProfileRow, instant: Date): number {
  return countInactiveDays(profile, instant) > 1 ? 0 : profile.streakCurrent;
}

/** Returns the streak day that an action at `instant` earns, or null if that day or a later one is already counted. */
export function getNextStreakDay(
  profile: ProfileRow,
  instant: Date,
): StreakDay | null {
  if (countInactiveDays(profile, instant) < 1) {
    return null;
  }
  return {
    day: getLocalDay(instant, profile.timeZone),
    length: getCurrentStreak(profile, instant) + 1,
  };
}
