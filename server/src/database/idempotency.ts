import {ApiError} from '../http/errors.js';
import {type Database, queryOptionalRow, type Transaction} from './queries.js';

export interface IdempotentRequest {
  userId: string;
  key: string;
  /** The operation and its target, such as `castVote <notice id>`. */
  operation: string;
}

/** Returns the original response if the request was already handled. */
export async function findReplay<Response>(
  database: Database,
  {userId, key, operation}: IdempotentRequest,
): Promise<Response | null> {
  const record = await queryOptionalRow<{
    operation: string;
    response: Response;
  }>(
    database,
    'SELECT operation, response FROM idempotency_records WHERE user_id = $1 AND key = $2',
    [userId, key],
  );
  if (record && record.operation !== operation) {
    throw new ApiError('idempotencyKeyReused');
  }
  return record?.response ?? null;
}

/** Runs `write` once per key and stores its response with it. A concurrent replay waits for the first attempt. */
export async function runOncePerKey<Response>(
  transaction: Transaction,
  request: IdempotentRequest,
  now: Date,
  write: () => Promise<{noticeId: string; response: Response}>,
): Promise<Response> {
  const {userId, key, operation} = request;
  await transaction.query(
    'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    [`${userId} ${key}`],
  );
  const replay = await findReplay<Response>(transaction, request);
  if (replay) {
    return replay;
  }
  const {noticeId, response} = await write();
  await transaction.query(
    `INSERT INTO idempotency_records (user_id, key, operation, notice_id, response, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [userId, key, operation, noticeId, JSON.stringify(response), now],
  );
  return response;
}
