import {hashEmail} from '../auth/emailCodes.js';
import {publishEvent} from '../database/events.js';
import {enqueueJob} from '../database/jobQueue.js';
import {runTransaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {clearRateLimits} from '../http/rateLimits.js';
import {publishPosterEvents} from '../notices/events.js';
import type {Profile} from '../profiles/schemas.js';
import {lockCallerProfile, serializeProfile} from '../profiles/service.js';
import {addMilliseconds, DAY_MS} from '../utils/time.js';
import {closeAccount} from './repository.js';

const SIGN_IN_REFUSAL_MS = 30 * DAY_MS;

export function deleteAccount(
  {pool, clock, settings}: Dependencies,
  userId: string,
): Promise<Profile> {
  const now = clock.now();
  return runTransaction(pool, async transaction => {
    const profile = await lockCallerProfile(transaction, userId);
    await closeAccount(
      transaction,
      userId,
      hashEmail(settings, profile.email),
      now,
      addMilliseconds(now, SIGN_IN_REFUSAL_MS),
    );
    await clearRateLimits(transaction, settings, [userId, profile.email]);
    await publishEvent(transaction, {type: 'sessions.ended', userId});
    await publishPosterEvents(transaction, 'notice.updated', userId);
    await enqueueJob(transaction, 'purgeAccount', {userId});
    return serializeProfile(profile, now);
  });
}
