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

/** Returns the SQL of one period's scores. $2 is the Monday of the week, or NULL for all time. */
function buildScores(weekStart: string | null): string {
  return weekStart
    ? 'SELECT user_id, points, last_event_at FROM weekly_xp WHERE week_start = $2 AND points > 0'
    : `SELECT id AS user_id, xp AS points, last_xp_at AS last_event_at FROM profiles
       WHERE $2::date IS NULL AND xp > 0`;
}

const IS_RANKED = 'profile.deleted_at IS NULL AND profile.suspended_at IS NULL';

const SCORE_COLUMNS = `profile.id AS "userId", profile.display_name AS "displayName", profile.xp, score.points,
  EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = profile.id) AS "isBlocked"`;

export function findTopScores(
  database: Database,
  viewerId: string | null,
  weekStart: string | null,
): Promise<ScoreRow[]> {
  return queryRows(
    database,
    `SELECT ${SCORE_COLUMNS} FROM (${buildScores(
      weekStart,
    )}) score JOIN profiles profile ON profile.id = score.user_id
     WHERE ${IS_RANKED} ORDER BY -score.points, score.last_event_at, score.user_id LIMIT ${TOP_COUNT}`,
    [viewerId, weekStart],
  );
}

export function findOwnScore(
  database: Database,
  viewerId: string,
  weekStart: string | null,
): Promise<(ScoreRow & {position: number}) | null> {
  return queryOptionalRow(
    database,
    `SELECT ${SCORE_COLUMNS}, (
       SELECT count(*)::integer + 1 FROM (${buildScores(
         weekStart,
       )}) rival JOIN profiles profile ON profile.id = rival.user_id
       WHERE ${IS_RANKED} AND (-rival.points, rival.last_event_at, rival.user_id) < (-score.points, score.last_event_at, score.user_id)
     ) AS position
     FROM (${buildScores(
       weekStart,
     )}) score JOIN profiles profile ON profile.id = score.user_id
     WHERE ${IS_RANKED} AND score.user_id = $1`,
    [viewerId, weekStart],
  );
}
