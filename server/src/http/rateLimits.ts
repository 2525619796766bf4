import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Settings} from '../configuration.js';
import type {Database} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {computeKeyedHash} from '../utils/hashes.js';
import {ApiError} from './errors.js';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const RATE_LIMITS = {
  // Generous, because a mobile carrier puts many users behind one IP address.
  authRequestsPerIp: {points: 600, duration: 600},
  codesPerAddress: {points: 20, duration: DAY_SECONDS},
  codeFailuresPerAddress: {points: 20, duration: DAY_SECONDS},
  passwordFailuresPerAddress: {points: 20, duration: DAY_SECONDS},
  passwordChangesPerUser: {points: 20, duration: HOUR_SECONDS},
  recognitionsPerUser: {points: 300, duration: HOUR_SECONDS},
  reportsPerUser: {points: 100, duration: DAY_SECONDS},
  claimCodesPerUser: {points: 20, duration: DAY_SECONDS},
  claimsPerUser: {points: 50, duration: DAY_SECONDS},
  uploadsPerUser: {points: 300, duration: HOUR_SECONDS},
};

type RateLimitName = keyof typeof RATE_LIMITS;

interface ConsumedPoint {
  /** Returns the point, for a limit that counts only failures or only successes. */
  refund(): Promise<void>;
}

function getKey({authSecret}: Settings, name: string, subject: string): string {
  return `${name}:${computeKeyedHash(authSecret, name, subject)}`;
}

/** Counts one event for `subject` across all server processes, or throws rateLimited. */
export async function consumeRateLimit(
  {pool, settings}: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<ConsumedPoint> {
  const limiter = new RateLimiterPostgres({
    ...RATE_LIMITS[name],
    keyPrefix: '',
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  const key = getKey(settings, name, subject);
  try {
    await limiter.consume(key);
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError('rateLimited', {
        retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
      });
    }
    throw error;
  }
  return {
    async refund() {
      await limiter.reward(key);
    },
  };
}

export async function clearRateLimits(
  database: Database,
  settings: Settings,
  subjects: string[],
): Promise<void> {
  const keys = Object.keys(RATE_LIMITS).flatMap(name =>
    subjects.map(subject => getKey(settings, name, subject)),
  );
  await database.query('DELETE FROM rate_limits WHERE key = ANY($1)', [keys]);
}
