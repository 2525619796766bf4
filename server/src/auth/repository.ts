import {
  type Database,
  queryExists,
  queryOptionalRow,
  type Transaction,
} from '../database/queries.js';
import type {SessionUser} from '../http/route.js';
import type {Language} from '../profiles/schemas.js';

export type CodePurpose = 'signIn' | 'claim';

export interface CodeKey {
  emailHash: string;
  purpose: CodePurpose;
}

interface CodeRow {
  codeHash: string;
  language: Language;
  sentAt: Date;
  expiresAt: Date;
}

export interface SessionPassword {
  passwordHash: string | null;
  codeVerifiedAt: Date | null;
}

interface NewSession {
  userId: string;
  tokenHash: string;
  codeVerifiedAt: Date | null;
  createdAt: Date;
}

/** Replaces the address's code, unless that was sent after `resendCutoff`. Returns whether it did. */
export function upsertCode(
  database: Database,
  key: CodeKey,
  code: CodeRow,
  resendCutoff: Date,
): Promise<boolean> {
  return queryExists(
    database,
    `INSERT INTO email_codes (email_hash, purpose, code_hash, language, sent_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (email_hash, purpose) DO UPDATE
     SET code_hash = $3, language = $4, sent_at = $5, expires_at = $6, attempt_count = 0
     WHERE email_codes.sent_at <= $7`,
    [
      key.emailHash,
      key.purpose,
      code.codeHash,
      code.language,
      code.sentAt,
      code.expiresAt,
      resendCutoff,
    ],
  );
}

export function findCodeSendTime(
  database: Database,
  key: CodeKey,
): Promise<{sentAt: Date} | null> {
  return queryOptionalRow(
    database,
    'SELECT sent_at AS "sentAt" FROM email_codes WHERE email_hash = $1 AND purpose = $2',
    [key.emailHash, key.purpose],
  );
}

export function countCodeAttempt(
  database: Database,
  key: CodeKey,
): Promise<(CodeRow & {attemptCount: number}) | null> {
  return queryOptionalRow(
    database,
    `UPDATE email_codes SET attempt_count = attempt_count + 1 WHERE email_hash = $1 AND purpose = $2
     RETURNING code_hash AS "codeHash", language, sent_at AS "sentAt", expires_at AS "expiresAt",
       attempt_count AS "attemptCount"`,
    [key.emailHash, key.purpose],
  );
}

export function deleteCode(
  database: Database,
  key: CodeKey,
  codeHash: string,
): Promise<boolean> {
  return queryExists(
    database,
    'DELETE FROM email_codes WHERE email_hash = $1 AND purpose = $2 AND code_hash = $3',
    [key.emailHash, key.purpose, codeHash],
  );
}

export function isAccountRecentlyDeleted(
  database: Database,
  emailHash: string,
  now: Date,
): Promise<boolean> {
  return queryExists(
    database,
    'SELECT FROM deleted_accounts WHERE email_hash = $1 AND expires_at > $2',
    [emailHash, now],
  );
}

export async function insertSession(
  database: Database,
  session: NewSession,
): Promise<void> {
  await database.query(
    'INSERT INTO sessions (user_id, token_hash, code_verified_at, created_at) VALUES ($1, $2, $3, $4)',
    [
      session.userId,
      session.tokenHash,
      session.codeVerifiedAt,
      session.createdAt,
    ],
  );
}

export async function findSessionUser(
  database: Database,
  tokenHash: string,
): Promise<SessionUser | null> {
  // Named, so that each connection plans this per-request statement once.
  const {rows} = await database.query<SessionUser>({
    name: 'find_session_user',
    text: `SELECT profiles.id, sessions.id AS "sessionId", suspended_at IS NOT NULL AS "isSuspended"
           FROM sessions JOIN profiles ON profiles.id = sessions.user_id
           WHERE token_hash = $1 AND deleted_at IS NULL`,
    values: [tokenHash],
  });
  return rows[0] ?? null;
}

export async function deleteSession(
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  await transaction.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteOtherSessions(
  transaction: Transaction,
  {id, sessionId}: SessionUser,
): Promise<void> {
  await transaction.query(
    'DELETE FROM sessions WHERE user_id = $1 AND id <> $2',
    [id, sessionId],
  );
}

export function findPasswordByEmail(
  database: Database,
  email: string,
): Promise<{userId: string; passwordHash: string | null} | null> {
  return queryOptionalRow(
    database,
    'SELECT id AS "userId", password_hash AS "passwordHash" FROM profiles WHERE email = $1 AND deleted_at IS NULL',
    [email],
  );
}

export function findPasswordBySession(
  database: Database,
  sessionId: string,
): Promise<SessionPassword | null> {
  return queryOptionalRow(
    database,
    `SELECT password_hash AS "passwordHash", code_verified_at AS "codeVerifiedAt"
     FROM sessions JOIN profiles ON profiles.id = sessions.user_id WHERE sessions.id = $1`,
    [sessionId],
  );
}

export async function savePasswordHash(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await transaction.query(
    'UPDATE profiles SET password_hash = $2 WHERE id = $1',
    [userId, passwordHash],
  );
}
