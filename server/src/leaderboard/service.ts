import type {Dependencies} from '../dependencies.js';
import {getRank} from '../profiles/ranks.js';
import {getWeekStart} from '../utils/time.js';
import {findOwnScore, findTopScores, type ScoreRow} from './repository.js';
import type {
  Leaderboard,
  LeaderboardEntry,
  LeaderboardPeriod,
} from './schemas.js';

function serializeEntry(
  {userId, displayName, isBlocked, xp, points}: ScoreRow,
  position: number,
): LeaderboardEntry {
  return {
    position,
    userId,
    displayName: isBlocked ? null : displayName,
    isBlocked,
    rank: getRank(xp),
    points,
  };
}

export async function getLeaderboard(
  {pool, clock}: Dependencies,
  viewerId: string | null,
  period: LeaderboardPeriod,
): Promise<Leaderboard> {
  const weekStart = period === 'weekly' ? getWeekStart(clock.now()) : null;
  const rows = await findTopScores(pool, viewerId, weekStart);
  const items = rows.map((row, index) => serializeEntry(row, index + 1));

  const ownItem = items.find(item => item.userId === viewerId);
  if (!viewerId || ownItem) {
    return {items, me: ownItem ?? null};
  }
  const ownRow = await findOwnScore(pool, viewerId, weekStart);
  return {items, me: ownRow && serializeEntry(ownRow, ownRow.position)};
}
