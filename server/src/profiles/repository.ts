import {
  type Database,
  queryOptionalRow,
  queryRow,
  type Transaction,
} from '../database/queries.js';
import type {Language} from './schemas.js';

export interface ProfileRow {
  id: string;
  email: string;
  displayName: string | null;
  xp: number;
  streakCurrent: number;
  streakBest: number;
  lastActiveDay: string | null;
  lastActiveTimeZone: string | null;
  language: Language;
  timeZone: string;
  notifyRadiusKm: number;
  homeLat: number | null;
  homeLng: number | null;
  pushNearby: boolean;
  pushReplies: boolean;
  hasPassword: boolean;
  isSuspended: boolean;
  createdAt: Date;
}

interface DailyCounter {
  day: string;
  timeZone: string;
  count: number;
}

const PROFILE_COLUMNS = `id, email, display_name AS "displayName", xp, streak_current AS "streakCurrent",
  streak_best AS "streakBest", last_active_day AS "lastActiveDay", last_active_time_zone AS "lastActiveTimeZone",
  language, time_zone AS "timeZone", notify_radius_km AS "notifyRadiusKm", home_lat AS "homeLat",
  home_lng AS "homeLng", push_nearby AS "pushNearby", push_replies AS "pushReplies",
  password_hash IS NOT NULL AS "hasPassword", suspended_at IS NOT NULL AS "isSuspended", created_at AS "createdAt"`;

const SELECT_PROFILE = `SELECT ${PROFILE_COLUMNS} FROM profiles WHERE id = $1 AND deleted_at IS NULL`;

export function findProfile(
  database: Database,
  userId: string,
): Promise<ProfileRow | null> {
  return queryOptionalRow(database, SELECT_PROFILE, [userId]);
}

/** Serializes changes to the user's XP, streak and daily counters. Returns null for a deleted account. */
export function lockProfile(
  transaction: Transaction,
  userId: string,
): Promise<ProfileRow | null> {
  return queryOptionalRow(transaction, `${SELECT_PROFILE} FOR NO KEY UPDATE`, [
    userId,
  ]);
}

/** Returns the profile of the address, creating it on first use. */
export function upsertProfile(
  database: Database,
  email: string,
  language: Language,
  now: Date,
): Promise<ProfileRow> {
  return queryRow(
    database,
    `INSERT INTO profiles (email, language, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET language = profiles.language RETURNING ${PROFILE_COLUMNS}`,
    [email, language, now],
  );
}

export async function savePreferences(
  transaction: Transaction,
  profile: ProfileRow,
): Promise<void> {
  await transaction.query(
    `UPDATE profiles SET display_name = $2, language = $3, time_zone = $4, notify_radius_km = $5,
       home_lat = $6, home_lng = $7, push_nearby = $8, push_replies = $9
     WHERE id = $1`,
    [
      profile.id,
      profile.displayName,
      profile.language,
      profile.timeZone,
      profile.notifyRadiusKm,
      profile.homeLat,
      profile.homeLng,
      profile.pushNearby,
      profile.pushReplies,
    ],
  );
}

export function findDailyCounter(
  transaction: Transaction,
  userId: string,
  kind: string,
): Promise<DailyCounter | null> {
  return queryOptionalRow(
    transaction,
    'SELECT day, time_zone AS "timeZone", count FROM daily_counters WHERE user_id = $1 AND kind = $2',
    [userId, kind],
  );
}

export async function saveDailyCounter(
  transaction: Transaction,
  userId: string,
  kind: string,
  {day, timeZone, count}: DailyCounter,
): Promise<void> {
  await transaction.query(
    `INSERT INTO daily_counters (user_id, kind, day, time_zone, count) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, kind) DO UPDATE SET day = $3, time_zone = $4, count = $5`,
    [userId, kind, day, timeZone, count],
  );
}
