import {buildAuthorVisibility} from '../blocks/visibility.js';
import {type Cursor, PAGE_SIZE} from '../database/pagination.js';
import {
  type Database,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Transaction,
} from '../database/queries.js';
import type {Comment} from './schemas.js';

export interface CommentRow extends Omit<Comment, 'author' | 'createdAt'> {
  authorName: string | null;
  authorXp: number;
  createdAt: Date;
}

type NewCommentRow = Omit<CommentRow, 'id' | 'authorName' | 'authorXp'> & {
  idempotencyKey: string;
};

const COMMENT_COLUMNS = `comment.id, notice_id AS "noticeId", author_id AS "authorId", kind, text,
  salary_amount::float8 AS "salaryAmount", salary_period AS "salaryPeriod", currency,
  comment.created_at AS "createdAt", author.display_name AS "authorName", author.xp AS "authorXp"`;

const AUTHOR_JOIN = 'JOIN profiles author ON author.id = comment.author_id';

export function insertComment(
  transaction: Transaction,
  comment: NewCommentRow,
): Promise<CommentRow> {
  const {
    noticeId,
    authorId,
    idempotencyKey,
    kind,
    text,
    salaryAmount,
    salaryPeriod,
    currency,
    createdAt,
  } = comment;
  return queryRow(
    transaction,
    `WITH comment AS (
       INSERT INTO comments
         (notice_id, author_id, idempotency_key, kind, text, salary_amount, salary_period, currency, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING *
     )
     SELECT ${COMMENT_COLUMNS} FROM comment ${AUTHOR_JOIN}`,
    [
      noticeId,
      authorId,
      idempotencyKey,
      kind,
      text,
      salaryAmount,
      salaryPeriod,
      currency,
      createdAt,
    ],
  );
}

export function findCommentByIdempotencyKey(
  database: Database,
  authorId: string,
  key: string,
): Promise<CommentRow | null> {
  return queryOptionalRow(
    database,
    `SELECT ${COMMENT_COLUMNS} FROM comments comment ${AUTHOR_JOIN} WHERE author_id = $1 AND idempotency_key = $2`,
    [authorId, key],
  );
}

export function findVisibleComments(
  database: Database,
  viewerId: string | null,
  noticeId: string,
  cursor: Cursor,
): Promise<CommentRow[]> {
  return queryRows(
    database,
    `SELECT ${COMMENT_COLUMNS} FROM comments comment ${AUTHOR_JOIN}
     WHERE notice_id = $2 AND NOT hidden AND ${buildAuthorVisibility(
       'author',
       '$1',
     )}
       AND (comment.created_at, comment.id) < ($3, $4)
     ORDER BY comment.created_at DESC, comment.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [viewerId, noticeId, cursor.createdAt, cursor.id],
  );
}
