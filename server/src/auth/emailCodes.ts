import {randomInt} from 'node:crypto';
import type {Settings} from '../configuration.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {consumeRateLimit} from '../http/rateLimits.js';
import type {Language} from '../profiles/schemas.js';
import {areHashesEqual, computeKeyedHash} from '../utils/hashes.js';
import {addMilliseconds, MINUTE_MS, SECOND_MS} from '../utils/time.js';
import {composeCodeMessage} from './codeMessages.js';
import {
  type CodeKey,
  type CodePurpose,
  countCodeAttempt,
  deleteCode,
  findCodeSendTime,
  upsertCode,
} from './repository.js';
import type {CodeDelivery} from './schemas.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_INTERVAL_MS = MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

export function hashEmail({authSecret}: Settings, email: string): string {
  return computeKeyedHash(authSecret, 'email', email);
}

function hashCode(
  {authSecret}: Settings,
  {emailHash, purpose}: CodeKey,
  code: string,
): string {
  return computeKeyedHash(
    authSecret,
    'code',
    `${purpose} ${emailHash} ${code}`,
  );
}

/** Mails within the request and not by a job, so that the code is never stored in clear and the user learns of a failure. */
export async function sendEmailCode(
  dependencies: Dependencies,
  purpose: CodePurpose,
  email: string,
  language: Language,
): Promise<CodeDelivery> {
  const {pool, clock, mailer, settings} = dependencies;
  const now = clock.now();
  const key = {emailHash: hashEmail(settings, email), purpose};
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = hashCode(settings, key, code);

  const point = await consumeRateLimit(dependencies, 'codesPerAddress', email);
  const row = {
    codeHash,
    language,
    sentAt: now,
    expiresAt: addMilliseconds(now, CODE_LIFETIME_MS),
  };
  if (
    !(await upsertCode(
      pool,
      key,
      row,
      addMilliseconds(now, -RESEND_INTERVAL_MS),
    ))
  ) {
    await point.refund();
    const sentAt = (await findCodeSendTime(pool, key))?.sentAt ?? now;
    const remainingMs = sentAt.getTime() + RESEND_INTERVAL_MS - now.getTime();
    throw new ApiError('codeResendTooSoon', {
      retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
    });
  }

  try {
    await mailer.send(composeCodeMessage(email, purpose, language, code));
  } catch (cause) {
    await deleteCode(pool, key, codeHash);
    await point.refund();
    throw new ApiError('mailUnavailable', {cause});
  }
  return {
    resendAfterSeconds: RESEND_INTERVAL_MS / SECOND_MS,
    expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS,
  };
}

/** Checks the code, then runs `write` in the transaction that uses it up. If `write` throws, the code stays valid. */
export async function redeemEmailCode<Result>(
  dependencies: Dependencies,
  {purpose, email, code}: {purpose: CodePurpose; email: string; code: string},
  write: (transaction: Transaction, language: Language) => Promise<Result>,
): Promise<Result> {
  const {pool, clock, settings} = dependencies;
  const key = {emailHash: hashEmail(settings, email), purpose};

  // Both counters rise before the comparison, so that parallel guesses cannot exceed them.
  const failure = await consumeRateLimit(
    dependencies,
    'codeFailuresPerAddress',
    email,
  );
  const stored = await countCodeAttempt(pool, key);
  if (!stored || stored.expiresAt <= clock.now()) {
    await failure.refund();
    throw new ApiError('codeExpired');
  }
  if (stored.attemptCount > MAX_ATTEMPT_COUNT) {
    await failure.refund();
    throw new ApiError('codeAttemptsExceeded');
  }
  if (!areHashesEqual(stored.codeHash, hashCode(settings, key, code))) {
    throw new ApiError('codeInvalid');
  }
  await failure.refund();

  return runTransaction(pool, async transaction => {
    // The code is locked last, because account deletion locks the profile and then the code.
    const result = await write(transaction, stored.language);
    if (!(await deleteCode(transaction, key, stored.codeHash))) {
      throw new ApiError('codeExpired');
    }
    return result;
  });
}
