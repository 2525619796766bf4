import {
  type Database,
  queryOptionalRow,
  queryRows,
} from '../database/queries.js';

const TOP_COUNT = 100;

export interface ScoreRow {
  userId: string;
  displayName: string | null;
  xp: number;
  points: number;
  isBlocked: boolean;
}

/** The Monday of a week as YYYY-MM-DD, or null for all time. */
type Period = string | null;

const WEEKLY_SCORES =
  '(SELECT user_id, points, last_event_at FROM weekly_xp WHERE week_start = $2 AND points > 0)';
const ALL_TIME_SCORES =
  '(SELECT id AS user_id, xp AS points, last_xp_at AS last_event_at FROM profiles WHERE xp > 0)';

const IS_UNRANKED =
  '(profile.deleted_at IS NOT NULL OR profile.suspended_at IS NOT NULL)';

const SCORE_COLUMNS = `profile.id AS "userId", profile.display_name AS "displayName", profile.xp, score.points,
  EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = profile.id) AS "isBlocked"`;

function getScoreSource(
  viewerId: string | null,
  period: Period,
): {scores: string; values: unknown[]} {
  return period
    ? {scores: WEEKLY_SCORES, values: [viewerId, period]}
    : {scores: ALL_TIME_SCORES, values: [viewerId]};
}

function buildSortKey(score: string): string {
  return `-${score}.points, ${score}.last_event_at, ${score}.user_id`;
}

export function findTopScores(
  database: Database,
  viewerId: string | null,
  period: Period,
): Promise<ScoreRow[]> {
  const {scores, values} = getScoreSource(viewerId, period);
  return queryRows(
    database,
    `SELECT ${SCORE_COLUMNS} FROM ${scores} score JOIN profiles profile ON profile.id = score.user_id
     WHERE NOT ${IS_UNRANKED} ORDER BY ${buildSortKey(
      'score',
    )} LIMIT ${TOP_COUNT}`,
    values,
  );
}

export function findOwnScore(
  database: Database,
  viewerId: string,
  period: Period,
): Promise<(ScoreRow & {position: number}) | null> {
  const {scores, values} = getScoreSource(viewerId, period);
  const isAhead = `(${buildSortKey('other_score')}) < (${buildSortKey(
    'score',
  )})`;
  // Subtracting the few unranked users spares the large count a join.
  return queryOptionalRow(
    database,
    `SELECT ${SCORE_COLUMNS}, 1 + (SELECT count(*)::integer FROM ${scores} other_score WHERE ${isAhead}) - (
       SELECT count(*)::integer FROM profiles profile
       WHERE ${IS_UNRANKED} AND (SELECT ${isAhead} FROM ${scores} other_score WHERE other_score.user_id = profile.id)
     ) AS position
     FROM ${scores} score JOIN profiles profile ON profile.id = score.user_id
     WHERE score.user_id = $1 AND NOT ${IS_UNRANKED}`,
    values,
  );
}
