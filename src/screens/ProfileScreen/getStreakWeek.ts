import dayjs from 'dayjs';

import type {Profile} from '@/api/generated/api';

const DAYS_PER_WEEK = 7;

interface StreakDay {
  isInStreak: boolean;
  isToday: boolean;
}

/** Monday to Sunday of the week of `now`, in the device's time zone. */
export function getStreakWeek(
  {
    streakCurrent,
    lastActiveDay,
  }: Pick<Profile, 'streakCurrent' | 'lastActiveDay'>,
  now: Date,
): StreakDay[] {
  const today = dayjs(now).startOf('day');
  // dayjs numbers the days from Sunday.
  const todayIndex = (today.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const lastIndex =
    lastActiveDay === null ? -1 : todayIndex - today.diff(lastActiveDay, 'day');
  return Array.from({length: DAYS_PER_WEEK}, (_, index) => ({
    isInStreak: index <= lastIndex && index > lastIndex - streakCurrent,
    isToday: index === todayIndex,
  }));
}
