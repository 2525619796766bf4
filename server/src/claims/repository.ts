import {type Cursor, PAGE_SIZE} from '../database/pagination.js';
import {
  type Database,
  queryColumn,
  queryExists,
  queryRow,
  queryRows,
  type Transaction,
} from '../database/queries.js';
import type {Claim, NewClaim} from './schemas.js';

export interface ClaimRow
  extends Omit<Claim, 'notice' | 'createdAt' | 'decidedAt'> {
  createdAt: Date;
  decidedAt: Date | null;
}

export interface NewClaimRow
  extends Pick<NewClaim, 'businessName' | 'role' | 'proofType'> {
  noticeId: string;
  claimantId: string;
  proofValue: string;
}

interface ChangedClaim {
  claimantId: string;
  state: Claim['state'];
  /** The key of a proof photo that the claim no longer refers to. */
  releasedKey: string | null;
}

const CLAIM_COLUMNS = `id, notice_id AS "noticeId", business_name AS "businessName", role, proof_type AS "proofType",
  state, created_at AS "createdAt", decided_at AS "decidedAt"`;

export function insertClaim(
  transaction: Transaction,
  claim: NewClaimRow,
  now: Date,
): Promise<ClaimRow> {
  return queryRow(
    transaction,
    `INSERT INTO claims (notice_id, claimant_id, business_name, role, proof_type, proof_value, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${CLAIM_COLUMNS}`,
    [
      claim.noticeId,
      claim.claimantId,
      claim.businessName,
      claim.role,
      claim.proofType,
      claim.proofValue,
      now,
    ],
  );
}

export function findClaims(
  database: Database,
  claimantId: string,
  cursor: Cursor,
): Promise<ClaimRow[]> {
  return queryRows(
    database,
    `SELECT ${CLAIM_COLUMNS} FROM claims WHERE claimant_id = $1 AND (created_at, id) < ($2, $3)
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    [claimantId, cursor.createdAt, cursor.id],
  );
}

export function hasPendingClaim(
  transaction: Transaction,
  noticeId: string,
  claimantId: string,
): Promise<boolean> {
  return queryExists(
    transaction,
    `SELECT FROM claims WHERE notice_id = $1 AND claimant_id = $2 AND state = 'Pending'`,
    [noticeId, claimantId],
  );
}

export async function findApprovedClaimantId(
  transaction: Transaction,
  noticeId: string,
): Promise<string | null> {
  const [claimantId] = await queryColumn<string>(
    transaction,
    `SELECT claimant_id FROM claims WHERE notice_id = $1 AND state = 'Approved'`,
    [noticeId],
  );
  return claimantId ?? null;
}

export async function saveClaimOwner(
  transaction: Transaction,
  noticeId: string,
  ownerId: string | null,
): Promise<void> {
  await transaction.query(
    'UPDATE notices SET claim_owner_id = $2 WHERE id = $1',
    [noticeId, ownerId],
  );
}

export async function rejectPendingClaims(
  transaction: Transaction,
  noticeId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE claims SET state = 'Rejected' WHERE notice_id = $1 AND state = 'Pending'`,
    [noticeId],
  );
}

/** Marks the notice's newly decided claims as applied, and returns them to the first caller only. */
export function takeChangedClaims(
  transaction: Transaction,
  noticeId: string,
  now: Date,
): Promise<ChangedClaim[]> {
  return queryRows(
    transaction,
    `WITH changed AS (
       SELECT id, CASE proof_type WHEN 'photo' THEN proof_value END AS photo_key
       FROM claims WHERE notice_id = $1 AND state <> applied_state FOR NO KEY UPDATE
     )
     UPDATE claims SET applied_state = state,
       decided_at = CASE WHEN state <> 'Pending' THEN $2::timestamptz END,
       proof_value = CASE proof_type WHEN 'email' THEN proof_value END
     FROM changed WHERE claims.id = changed.id
     RETURNING claimant_id AS "claimantId", state, photo_key AS "releasedKey"`,
    [noticeId, now],
  );
}
