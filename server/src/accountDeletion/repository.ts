import {queryColumn, queryRows, type Transaction} from '../database/queries.js';
import type {ReportTarget} from '../reports/schemas.js';

/** Ends sign-in and hides the user's content. Of the address, only `emailHash` remains. */
export async function closeAccount(
  transaction: Transaction,
  userId: string,
  emailHash: string,
  now: Date,
  hashExpiresAt: Date,
): Promise<void> {
  await transaction.query(
    `WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
       deleted_codes AS (DELETE FROM email_codes WHERE email_hash = $2),
       kept_hash AS (
         INSERT INTO deleted_accounts (email_hash, expires_at) VALUES ($2, $4)
         ON CONFLICT (email_hash) DO UPDATE SET expires_at = $4
       )
     UPDATE profiles SET deleted_at = $3, email = NULL, password_hash = NULL, display_name = NULL,
       home_lat = NULL, home_lng = NULL
     WHERE id = $1`,
    [userId, emailHash, now, hashExpiresAt],
  );
}

/** Two purges at once deadlock on the rows that refer to both users, such as mutual blocks. */
export async function lockPurges(transaction: Transaction): Promise<void> {
  await transaction.query(
    "SELECT pg_advisory_xact_lock(hashtextextended('purgeAccount', 0))",
  );
}

/** Locks every notice that the user has touched, and returns the ids of those that other users posted. */
export function lockAffectedNotices(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  return queryColumn(
    transaction,
    `WITH locked AS MATERIALIZED (
       SELECT id, poster_id FROM notices WHERE id IN (
         SELECT id FROM notices WHERE $1 IN (poster_id, claim_owner_id)
         UNION SELECT notice_id FROM votes WHERE user_id = $1
         UNION SELECT notice_id FROM comments WHERE author_id = $1
       ) ORDER BY id FOR NO KEY UPDATE
     )
     SELECT id FROM locked WHERE poster_id <> $1`,
    [userId],
  );
}

/** The user's photos and proofs, and other users' proofs for the user's notices. */
export function findMediaKeys(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  return queryColumn(
    transaction,
    `SELECT key FROM (
       SELECT unnest(ARRAY[photo_key, thumb_key]) FROM notices WHERE poster_id = $1
       UNION SELECT proof_value FROM claims WHERE proof_type = 'photo' AND claimant_id = $1
       UNION SELECT proof_value FROM claims JOIN notices ON notices.id = notice_id
         WHERE proof_type = 'photo' AND poster_id = $1
     ) AS media (key) WHERE key IS NOT NULL`,
    [userId],
  );
}

export function findOpenReportTargets(
  transaction: Transaction,
  userId: string,
): Promise<ReportTarget[]> {
  return queryRows(
    transaction,
    `SELECT target_type AS "targetType", target_id AS "targetId" FROM reports WHERE reporter_id = $1 AND state = 'Open'`,
    [userId],
  );
}

/** Deletes the profile, from which nearly every row cascades, and the rows that refer to the user without a foreign key. */
export async function deleteUserRows(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.query(
    `DELETE FROM reports WHERE target_id IN (
       SELECT $1::uuid
       UNION SELECT id FROM notices WHERE poster_id = $1
       UNION SELECT id FROM comments WHERE author_id = $1
     )`,
    [userId],
  );
  // Other users' stored responses name the user as claimOwnerId.
  await transaction.query(
    `DELETE FROM idempotency_records
     WHERE notice_id IN (SELECT notice_id FROM claims WHERE claimant_id = $1) AND strpos(response::text, $1::text) > 0`,
    [userId],
  );
  await transaction.query('DELETE FROM profiles WHERE id = $1', [userId]);
}
