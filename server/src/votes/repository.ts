import {queryExists, type Transaction} from '../database/queries.js';
import type {VoteValue} from '../notices/schemas.js';

export function hasVoted(
  transaction: Transaction,
  noticeId: string,
  userId: string,
): Promise<boolean> {
  return queryExists(
    transaction,
    'SELECT FROM votes WHERE notice_id = $1 AND user_id = $2',
    [noticeId, userId],
  );
}

export async function upsertVote(
  transaction: Transaction,
  noticeId: string,
  userId: string,
  value: VoteValue,
  now: Date,
): Promise<void> {
  await transaction.query(
    `INSERT INTO votes (notice_id, user_id, value, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (notice_id, user_id) DO UPDATE SET value = $3, created_at = $4`,
    [noticeId, userId, value, now],
  );
}
