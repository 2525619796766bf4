import type {RecognizedLine} from '../adapters/inference/types.js';
import {type Database, queryOptionalRow} from '../database/queries.js';

export interface PhotoIdentity {
  userId: string;
  /** The server's hash of the uploaded bytes. */
  photoHash: string;
}

export async function findRecognizedLines(
  database: Database,
  {userId, photoHash}: PhotoIdentity,
  now: Date,
): Promise<RecognizedLine[] | null> {
  const row = await queryOptionalRow<{lines: RecognizedLine[]}>(
    database,
    'SELECT lines FROM recognized_texts WHERE user_id = $1 AND photo_hash = $2 AND expires_at > $3',
    [userId, photoHash, now],
  );
  return row?.lines ?? null;
}

export async function saveRecognizedLines(
  database: Database,
  {userId, photoHash}: PhotoIdentity,
  lines: RecognizedLine[],
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO recognized_texts (user_id, photo_hash, lines, expires_at)
     SELECT id, $2, $3, $4 FROM profiles WHERE id = $1 AND deleted_at IS NULL
     ON CONFLICT (user_id, photo_hash) DO UPDATE SET lines = $3, expires_at = $4`,
    [userId, photoHash, JSON.stringify(lines), expiresAt],
  );
}
