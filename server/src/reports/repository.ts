import {
  type Database,
  queryColumn,
  queryExists,
  queryOptionalRow,
  queryRow,
  type Transaction,
} from '../database/queries.js';
import type {NewReport, Report, ReportTarget} from './schemas.js';

export interface ReportRow extends Omit<Report, 'createdAt'> {
  createdAt: Date;
}

export interface ReportTally {
  openCount: number;
  isUpheld: boolean;
}

const REPORT_COLUMNS = `id, target_type AS "targetType", target_id AS "targetId", reason, note, state,
  created_at AS "createdAt"`;

// Blocks are ignored, so that a user can block first and report afterwards.
const AUTHOR_QUERIES = {
  notice: `SELECT poster_id FROM notices WHERE id = $1 AND status IN ('Active', 'Filled', 'Expired', 'Hidden')`,
  comment: 'SELECT author_id FROM comments WHERE id = $1 AND NOT hidden',
  user: 'SELECT id FROM profiles WHERE id = $1 AND suspended_at IS NULL',
};

/** Returns the user responsible for the target, or null if there is nothing to report. */
export async function findTargetAuthorId(
  database: Database,
  {targetType, targetId}: ReportTarget,
): Promise<string | null> {
  const [authorId] = await queryColumn<string>(
    database,
    `SELECT id FROM profiles WHERE id = (${AUTHOR_QUERIES[targetType]}) AND deleted_at IS NULL`,
    [targetId],
  );
  return authorId ?? null;
}

export function findReport(
  database: Database,
  reporterId: string,
  {targetType, targetId}: ReportTarget,
): Promise<ReportRow | null> {
  return queryOptionalRow(
    database,
    `SELECT ${REPORT_COLUMNS} FROM reports WHERE reporter_id = $1 AND target_type = $2 AND target_id = $3`,
    [reporterId, targetType, targetId],
  );
}

export function insertReport(
  transaction: Transaction,
  reporterId: string,
  {targetType, targetId, reason, note = ''}: NewReport,
  now: Date,
): Promise<ReportRow> {
  return queryRow(
    transaction,
    `INSERT INTO reports (reporter_id, target_type, target_id, reason, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${REPORT_COLUMNS}`,
    [reporterId, targetType, targetId, reason, note, now],
  );
}

export function tallyReports(
  transaction: Transaction,
  {targetType, targetId}: ReportTarget,
): Promise<ReportTally> {
  return queryRow(
    transaction,
    `SELECT count(*) FILTER (WHERE state = 'Open')::integer AS "openCount",
       count(*) FILTER (WHERE state = 'Upheld') > 0 AS "isUpheld"
     FROM reports WHERE target_type = $1 AND target_id = $2`,
    [targetType, targetId],
  );
}

export async function upholdOpenReports(
  transaction: Transaction,
  {targetType, targetId}: ReportTarget,
): Promise<void> {
  await transaction.query(
    `UPDATE reports SET state = 'Upheld' WHERE target_type = $1 AND target_id = $2 AND state = 'Open'`,
    [targetType, targetId],
  );
}

/** Serializes the decisions on one target, whatever its table. */
export async function lockTarget(
  transaction: Transaction,
  {targetId}: ReportTarget,
): Promise<void> {
  await transaction.query(
    'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    [targetId],
  );
}

export async function findCommentNoticeId(
  transaction: Transaction,
  commentId: string,
): Promise<string | null> {
  const [noticeId] = await queryColumn<string>(
    transaction,
    'SELECT notice_id FROM comments WHERE id = $1',
    [commentId],
  );
  return noticeId ?? null;
}

/** Returns whether that changed anything. */
export function saveCommentHidden(
  transaction: Transaction,
  commentId: string,
  isHidden: boolean,
): Promise<boolean> {
  return queryExists(
    transaction,
    'UPDATE comments SET hidden = $2 WHERE id = $1 AND hidden <> $2',
    [commentId, isHidden],
  );
}

/** Returns whether that changed anything. */
export function saveSuspension(
  transaction: Transaction,
  userId: string,
  suspendedAt: Date | null,
): Promise<boolean> {
  return queryExists(
    transaction,
    'UPDATE profiles SET suspended_at = $2 WHERE id = $1 AND (suspended_at IS NULL) <> ($2::timestamptz IS NULL)',
    [userId, suspendedAt],
  );
}
