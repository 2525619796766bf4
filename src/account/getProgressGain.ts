import type {Profile, Rank} from '@/api/generated/api';

export interface ProgressGain {
  points: number;
  /** The streak's length when it gained a day. */
  streakDayCount: number | null;
  newRank: Rank | null;
}

/** Null unless XP rose between two states of one profile. */
export function getProgressGain(
  previous: Profile,
  current: Profile,
): ProgressGain | null {
  if (current.xp <= previous.xp) {
    return null;
  }
  const hasNewStreakDay =
    current.lastActiveDay !== previous.lastActiveDay &&
    current.streakCurrent > 0;
  return {
    points: current.xp - previous.xp,
    streakDayCount: hasNewStreakDay ? current.streakCurrent : null,
    newRank: current.rank === previous.rank ? null : current.rank,
  };
}
