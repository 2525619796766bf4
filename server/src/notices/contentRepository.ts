import {
  type Database,
  queryOptionalRow,
  queryRow,
  type Transaction,
} from '../database/queries.js';
import type {NoticeContent} from './repository.js';

// The SQL of publishing.ts and editing.ts.

interface NewNoticeRecord extends NoticeContent {
  posterId: string;
  idempotencyKey: string;
  photoKey: string;
  thumbKey: string;
  photoHash: string;
  performedAt: Date;
  createdAt: Date;
}

export function findNoticeByIdempotencyKey(
  database: Database,
  posterId: string,
  key: string,
): Promise<{id: string} | null> {
  return queryOptionalRow(
    database,
    'SELECT id FROM notices WHERE poster_id = $1 AND idempotency_key = $2',
    [posterId, key],
  );
}

function listContentValues(content: NoticeContent): unknown[] {
  const {
    title,
    body,
    businessName,
    category,
    phones,
    emails,
    lat,
    lng,
    currency,
  } = content;
  return [
    title,
    body,
    businessName,
    category,
    phones,
    emails,
    lat,
    lng,
    currency,
  ];
}

export function insertNotice(
  transaction: Transaction,
  notice: NewNoticeRecord,
): Promise<{id: string}> {
  const {
    posterId,
    idempotencyKey,
    photoKey,
    thumbKey,
    photoHash,
    performedAt,
    createdAt,
  } = notice;
  return queryRow(
    transaction,
    `INSERT INTO notices (title, body, business_name, category, phones, emails, lat, lng, currency,
       poster_id, idempotency_key, photo_key, thumb_key, photo_hash, performed_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16) RETURNING id`,
    [
      ...listContentValues(notice),
      posterId,
      idempotencyKey,
      photoKey,
      thumbKey,
      photoHash,
      performedAt,
      createdAt,
    ],
  );
}

export async function saveContent(
  transaction: Transaction,
  noticeId: string,
  content: NoticeContent,
): Promise<void> {
  await transaction.query(
    `UPDATE notices SET (title, body, business_name, category, phones, emails, lat, lng, currency)
       = ($1, $2, $3, $4, $5, $6, $7, $8, $9) WHERE id = $10`,
    [...listContentValues(content), noticeId],
  );
}

export async function deleteOpenVotes(
  transaction: Transaction,
  noticeId: string,
): Promise<void> {
  await transaction.query(
    `DELETE FROM votes WHERE notice_id = $1 AND value = 'open'`,
    [noticeId],
  );
}
