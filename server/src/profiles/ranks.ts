import type {Profile, Rank} from './schemas.js';

interface RankThreshold {
  rank: Rank;
  xp: number;
}

const RANKS: [RankThreshold, ...RankThreshold[]] = [
  {rank: 'Rookie', xp: 0},
  {rank: 'Scout', xp: 100},
  {rank: 'Tracker', xp: 500},
  {rank: 'Hunter', xp: 1500},
  {rank: 'Master', xp: 5000},
];

function getReachedThreshold(xp: number): RankThreshold {
  return RANKS.findLast(threshold => threshold.xp <= xp) ?? RANKS[0];
}

export function getRank(xp: number): Rank {
  return getReachedThreshold(xp).rank;
}

export function getRankProgress(
  xp: number,
): Pick<Profile, 'rank' | 'rankXp' | 'nextRank' | 'nextRankXp'> {
  const reached = getReachedThreshold(xp);
  const next = RANKS.find(threshold => threshold.xp > xp);
  return {
    rank: reached.rank,
    rankXp: reached.xp,
    nextRank: next?.rank ?? null,
    nextRankXp: next?.xp ?? null,
  };
}
