import {createPage, type Page, parseCursor} from '../database/pagination.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {deleteBlock, findBlocks, insertBlock} from './repository.js';
import type {Block} from './schemas.js';

export async function blockUser(
  {pool, clock}: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new ApiError('ownContent');
  }
  if (!(await insertBlock(pool, blockerId, blockedId, clock.now()))) {
    throw new ApiError('notFound');
  }
}

export function unblockUser(
  {pool}: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return deleteBlock(pool, blockerId, blockedId);
}

export async function listBlocks(
  {pool}: Dependencies,
  blockerId: string,
  cursor: string | undefined,
): Promise<Page<Block>> {
  const rows = await findBlocks(pool, blockerId, parseCursor(cursor));
  return createPage(rows, ({id, displayName, createdAt}) => ({
    blockedId: id,
    displayName,
    createdAt: createdAt.toISOString(),
  }));
}
