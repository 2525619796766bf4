import {
  queryExists,
  queryOptionalRow,
  type Transaction,
} from '../database/queries.js';
import type {XpReason} from './schemas.js';

export interface XpEvent {
  userId: string;
  reason: XpReason;
  points: number;
  noticeId?: string;
  streakDay?: string;
  weekStart: string;
  createdAt: Date;
}

/** Inserts the event and adds it to both totals. Returns false if this award or reversal already exists. */
export function insertXpEvent(
  transaction: Transaction,
  event: XpEvent,
): Promise<boolean> {
  return queryExists(
    transaction,
    `WITH event AS (
       INSERT INTO xp_events (user_id, reason, points, ref_id, streak_day, week_start, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING *
     ), weekly_total AS (
       INSERT INTO weekly_xp (user_id, week_start, points, last_event_at)
       SELECT user_id, week_start, points, created_at FROM event
       ON CONFLICT (user_id, week_start) DO UPDATE
       SET points = weekly_xp.points + excluded.points,
         last_event_at = greatest(weekly_xp.last_event_at, excluded.last_event_at)
     )
     UPDATE profiles SET xp = xp + event.points, last_xp_at = greatest(last_xp_at, event.created_at)
     FROM event WHERE profiles.id = event.user_id`,
    [
      event.userId,
      event.reason,
      event.points,
      event.noticeId,
      event.streakDay,
      event.weekStart,
      event.createdAt,
    ],
  );
}

export function findAward(
  transaction: Transaction,
  userId: string,
  reason: XpReason,
  noticeId: string,
): Promise<{points: number; weekStart: string} | null> {
  return queryOptionalRow(
    transaction,
    `SELECT points, week_start AS "weekStart" FROM xp_events
     WHERE user_id = $1 AND reason = $2 AND ref_id = $3 AND points > 0`,
    [userId, reason, noticeId],
  );
}

export async function saveStreak(
  transaction: Transaction,
  userId: string,
  day: string,
  length: number,
): Promise<void> {
  await transaction.query(
    `UPDATE profiles SET streak_current = $3, streak_best = greatest(streak_best, $3),
       last_active_day = $2, last_active_time_zone = time_zone
     WHERE id = $1`,
    [userId, day, length],
  );
}
