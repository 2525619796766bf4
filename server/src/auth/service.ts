import {randomBytes} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import type {Settings} from '../configuration.js';
import {publishEvent} from '../database/events.js';
import {type Database, runTransaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {consumeRateLimit} from '../http/rateLimits.js';
import type {SessionUser} from '../http/route.js';
import {upsertProfile} from '../profiles/repository.js';
import type {Profile} from '../profiles/schemas.js';
import {
  getCallerProfile,
  lockCallerProfile,
  serializeProfile,
} from '../profiles/service.js';
import {computeKeyedHash} from '../utils/hashes.js';
import {addMilliseconds, MINUTE_MS} from '../utils/time.js';
import {hashEmail, redeemEmailCode} from './emailCodes.js';
import {
  deleteOtherSessions,
  deleteSession,
  findPasswordByEmail,
  findPasswordBySession,
  findSessionUser,
  insertSession,
  isAccountRecentlyDeleted,
  savePasswordHash,
  type SessionPassword,
} from './repository.js';
import type {PasswordUpdate, Session} from './schemas.js';

const RECENT_CODE_MS = 15 * MINUTE_MS;

function hashToken({authSecret}: Settings, token: string): string {
  return computeKeyedHash(authSecret, 'session', token);
}

/** Returns the token of the new session. */
export async function openSession(
  {settings, clock}: Pick<Dependencies, 'settings' | 'clock'>,
  database: Database,
  userId: string,
  method: 'code' | 'password',
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  await insertSession(database, {
    userId,
    tokenHash: hashToken(settings, token),
    codeVerifiedAt: method === 'code' ? now : null,
    createdAt: now,
  });
  return token;
}

export async function authenticateToken(
  {pool, settings}: Dependencies,
  token: string,
): Promise<SessionUser> {
  const user = await findSessionUser(pool, hashToken(settings, token));
  if (!user) {
    throw new ApiError('invalidToken');
  }
  return user;
}

export function signInWithCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<Session> {
  const now = dependencies.clock.now();
  return redeemEmailCode(
    dependencies,
    {purpose: 'signIn', email, code},
    async (transaction, language) => {
      // The upsert comes first because it waits for a concurrent deletion of the account.
      const profile = await upsertProfile(transaction, email, language, now);
      if (
        await isAccountRecentlyDeleted(
          transaction,
          hashEmail(dependencies.settings, email),
          now,
        )
      ) {
        throw new ApiError('accountDeleted');
      }
      const token = await openSession(
        dependencies,
        transaction,
        profile.id,
        'code',
      );
      return {token, profile: serializeProfile(profile, now)};
    },
  );
}

export async function signInWithPassword(
  dependencies: Dependencies,
  email: string,
  password: string,
): Promise<Session> {
  const {pool, clock} = dependencies;
  const failure = await consumeRateLimit(
    dependencies,
    'passwordFailuresPerAddress',
    email,
  );
  const account = await findPasswordByEmail(pool, email);
  if (!account?.passwordHash) {
    // Takes as long as a verification, so that the response time does not reveal the account.
    await hash(password);
    throw new ApiError('invalidCredentials');
  }
  if (!(await verify(account.passwordHash, password))) {
    throw new ApiError('invalidCredentials');
  }
  await failure.refund();

  return runTransaction(pool, async transaction => {
    const profile = await lockCallerProfile(transaction, account.userId);
    // A password change during the verification must not leave this session open.
    if (
      (await findPasswordByEmail(transaction, email))?.passwordHash !==
      account.passwordHash
    ) {
      throw new ApiError('invalidCredentials');
    }
    const token = await openSession(
      dependencies,
      transaction,
      profile.id,
      'password',
    );
    return {token, profile: serializeProfile(profile, clock.now())};
  });
}

export function signOut(
  {pool}: Dependencies,
  user: SessionUser,
): Promise<void> {
  return runTransaction(pool, async transaction => {
    await deleteSession(transaction, user.sessionId);
    await publishEvent(transaction, {type: 'sessions.ended', userId: user.id});
  });
}

async function requireSession(
  database: Database,
  sessionId: string,
): Promise<SessionPassword> {
  const session = await findPasswordBySession(database, sessionId);
  if (!session) {
    throw new ApiError('invalidToken');
  }
  return session;
}

async function authorizePasswordChange(
  {pool, clock}: Dependencies,
  user: SessionUser,
  currentPassword: string | undefined,
): Promise<void> {
  const {passwordHash, codeVerifiedAt} = await requireSession(
    pool,
    user.sessionId,
  );
  if (!passwordHash) {
    return;
  }
  if (currentPassword) {
    if (!(await verify(passwordHash, currentPassword))) {
      throw new ApiError('currentPasswordWrong');
    }
  } else if (
    !codeVerifiedAt ||
    addMilliseconds(codeVerifiedAt, RECENT_CODE_MS) < clock.now()
  ) {
    throw new ApiError('currentPasswordRequired');
  }
}

export async function setPassword(
  dependencies: Dependencies,
  user: SessionUser,
  {password, currentPassword}: PasswordUpdate,
): Promise<Profile> {
  await consumeRateLimit(dependencies, 'passwordChangesPerUser', user.id);
  await authorizePasswordChange(dependencies, user, currentPassword);
  // The library's defaults are Argon2id with 19 MiB and 2 passes.
  const passwordHash = await hash(password);
  return runTransaction(dependencies.pool, async transaction => {
    await lockCallerProfile(transaction, user.id);
    // A password change from another session can have ended this one during the hashing.
    await requireSession(transaction, user.sessionId);
    await savePasswordHash(transaction, user.id, passwordHash);
    await deleteOtherSessions(transaction, user);
    await publishEvent(transaction, {type: 'sessions.ended', userId: user.id});
    return getCallerProfile(transaction, user.id, dependencies.clock.now());
  });
}
