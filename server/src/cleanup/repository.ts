import {type Database, queryColumn, queryRow} from '../database/queries.js';

/** The condition under which a row of each table has expired at the time $1. */
const EXPIRY_CONDITIONS = {
  email_codes: 'expires_at <= $1',
  deleted_accounts: 'expires_at <= $1',
  recognized_texts: 'expires_at <= $1',
  rate_limits: 'expire <= extract(epoch FROM $1::timestamptz) * 1000',
  idempotency_records: "created_at <= $1::timestamptz - interval '30 days'",
  notifications: "created_at <= $1::timestamptz - interval '90 days'",
};

type ExpiringTable = keyof typeof EXPIRY_CONDITIONS;

export const EXPIRING_TABLES = Object.keys(
  EXPIRY_CONDITIONS,
) as ExpiringTable[];

/** Returns the number of deleted rows. It skips locked ones, so that it cannot deadlock with a request. */
export async function deleteExpiredBatch(
  database: Database,
  table: ExpiringTable,
  now: Date,
  limit: number,
): Promise<number> {
  const {rowCount} = await database.query(
    `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
       SELECT ctid FROM ${table} WHERE ${EXPIRY_CONDITIONS[table]} LIMIT $2 FOR UPDATE SKIP LOCKED
     ))`,
    [now, limit],
  );
  return rowCount ?? 0;
}

/** A scheduled job has one attempt, and graphile-worker would keep its row forever after a failure. */
export async function deleteFailedScheduledJobs(
  database: Database,
): Promise<void> {
  await database.query(
    `SELECT graphile_worker.complete_jobs(array(
       SELECT id FROM graphile_worker.jobs WHERE max_attempts = 1 AND attempts = 1 AND locked_at IS NULL
     ))`,
  );
}

export async function getDatabaseCreationTime(
  database: Database,
): Promise<Date> {
  const {createdAt} = await queryRow<{createdAt: Date}>(
    database,
    'SELECT min(run_on)::timestamptz AS "createdAt" FROM migrations',
  );
  return createdAt;
}

export function findUnreferencedKeys(
  database: Database,
  keys: string[],
): Promise<string[]> {
  return queryColumn(
    database,
    `SELECT unnest($1::text[])
     EXCEPT SELECT photo_key FROM notices WHERE photo_key = ANY($1)
     EXCEPT SELECT thumb_key FROM notices WHERE thumb_key = ANY($1)
     EXCEPT SELECT proof_value FROM claims WHERE proof_type = 'photo' AND proof_value = ANY($1)`,
    [keys],
  );
}
