import {findOffensiveFields} from '../http/offensiveFields.js';
import {
  type Database,
  runTransaction,
  type Transaction,
} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError, assertNoFieldErrors} from '../http/errors.js';
import {isTimeZone} from '../utils/time.js';
import {getRankProgress} from './ranks.js';
import {
  findProfile,
  lockProfile,
  type ProfileRow,
  savePreferences,
} from './repository.js';
import type {Profile, ProfileUpdate} from './schemas.js';
import {getCurrentStreak} from './streaks.js';

export function serializeProfile(row: ProfileRow, now: Date): Profile {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    xp: row.xp,
    ...getRankProgress(row.xp),
    streakCurrent: getCurrentStreak(row, now),
    streakBest: row.streakBest,
    lastActiveDay: row.lastActiveDay,
    language: row.language,
    timeZone: row.timeZone,
    notifyRadiusKm: row.notifyRadiusKm,
    homeLat: row.homeLat,
    homeLng: row.homeLng,
    pushNearby: row.pushNearby,
    pushReplies: row.pushReplies,
    hasPassword: row.hasPassword,
    isSuspended: row.isSuspended,
    createdAt: row.createdAt.toISOString(),
  };
}

// The account can be deleted between authentication and the query.
function requireProfile(row: ProfileRow | null): ProfileRow {
  if (!row) {
    throw new ApiError('invalidToken');
  }
  return row;
}

export async function getCallerProfile(
  database: Database,
  userId: string,
  now: Date,
): Promise<Profile> {
  return serializeProfile(
    requireProfile(await findProfile(database, userId)),
    now,
  );
}

export async function lockCallerProfile(
  transaction: Transaction,
  userId: string,
): Promise<ProfileRow> {
  return requireProfile(await lockProfile(transaction, userId));
}

function validateUpdate({
  displayName,
  timeZone,
  homeLat,
  homeLng,
}: ProfileUpdate): void {
  const fieldErrors = findOffensiveFields({displayName});
  if (timeZone !== undefined && !isTimeZone(timeZone)) {
    fieldErrors.timeZone = 'invalid';
  }
  // Both are numbers, both null, or both absent.
  if (typeof homeLat !== typeof homeLng) {
    fieldErrors[
      homeLat === undefined || typeof homeLng === 'number'
        ? 'homeLat'
        : 'homeLng'
    ] = 'required';
  }
  assertNoFieldErrors(fieldErrors);
}

/** 0.01° is about 1 km. */
function roundCoordinate(degrees: number | null): number | null {
  return degrees === null ? null : Math.round(degrees * 100) / 100;
}

export async function updateProfile(
  {pool, clock}: Dependencies,
  userId: string,
  update: ProfileUpdate,
): Promise<Profile> {
  validateUpdate(update);
  return runTransaction(pool, async transaction => {
    const profile = {
      ...(await lockCallerProfile(transaction, userId)),
      ...update,
    };
    profile.homeLat = roundCoordinate(profile.homeLat);
    profile.homeLng = roundCoordinate(profile.homeLng);
    await savePreferences(transaction, profile);
    return serializeProfile(profile, clock.now());
  });
}
