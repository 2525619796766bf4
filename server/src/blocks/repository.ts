import {type Cursor, PAGE_SIZE} from '../database/pagination.js';
import {
  type Database,
  queryColumn,
  queryExists,
  queryRows,
} from '../database/queries.js';

interface BlockRow extends Cursor {
  displayName: string | null;
}

/** Returns false when the user to block does not exist. */
export function insertBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<boolean> {
  return queryExists(
    database,
    `WITH target AS (SELECT id FROM profiles WHERE id = $2 AND deleted_at IS NULL),
     inserted AS (
       INSERT INTO blocks (blocker_id, blocked_id, created_at) SELECT $1, id, $3 FROM target ON CONFLICT DO NOTHING
     )
     SELECT FROM target`,
    [blockerId, blockedId, now],
  );
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [blockerId, blockedId],
  );
}

export function findBlocks(
  database: Database,
  blockerId: string,
  cursor: Cursor,
): Promise<BlockRow[]> {
  return queryRows(
    database,
    `SELECT blocked.id, blocked.display_name AS "displayName", blocks.created_at AS "createdAt"
     FROM blocks JOIN profiles blocked ON blocked.id = blocks.blocked_id
     WHERE blocker_id = $1 AND blocked.deleted_at IS NULL AND (blocks.created_at, blocked.id) < ($2, $3)
     ORDER BY blocks.created_at DESC, blocked.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [blockerId, cursor.createdAt, cursor.id],
  );
}

export function findBlockerIds(
  database: Database,
  blockedId: string,
): Promise<string[]> {
  return queryColumn(
    database,
    'SELECT blocker_id FROM blocks WHERE blocked_id = $1',
    [blockedId],
  );
}
