import {
  type Database,
  queryColumn,
  type Transaction,
} from '../database/queries.js';

interface ReviewLinkOptions {
  baseUrl: string;
  /** A photo gets a new link when it has none that is valid at this time. */
  validUntil: Date;
  expiresAt: Date;
}

export async function findModeratorDecision(
  transaction: Transaction,
  noticeId: string,
): Promise<'Approved' | 'Rejected' | null> {
  const [decision] = await queryColumn<'Approved' | 'Rejected' | null>(
    transaction,
    'SELECT moderator_decision FROM notices WHERE id = $1',
    [noticeId],
  );
  return decision ?? null;
}

export async function insertMissingReviewLinks(
  database: Database,
  {baseUrl, validUntil, expiresAt}: ReviewLinkOptions,
): Promise<void> {
  await database.query(
    `WITH photo AS (
       SELECT media_key, gen_random_uuid() AS token FROM photos_under_review
       WHERE media_key NOT IN (SELECT media_key FROM review_links WHERE expires_at > $2)
     )
     INSERT INTO review_links (token, media_key, url, expires_at) SELECT token, media_key, $1::text || token, $3 FROM photo`,
    [baseUrl, validUntil, expiresAt],
  );
}

export async function deleteObsoleteReviewLinks(
  database: Database,
  now: Date,
): Promise<void> {
  await database.query(
    'DELETE FROM review_links WHERE expires_at <= $1 OR media_key NOT IN (SELECT media_key FROM photos_under_review)',
    [now],
  );
}

export async function findReviewMediaKey(
  database: Database,
  token: string,
  now: Date,
): Promise<string | null> {
  const [key] = await queryColumn<string>(
    database,
    'SELECT media_key FROM review_links WHERE token = $1 AND expires_at > $2',
    [token, now],
  );
  return key ?? null;
}
