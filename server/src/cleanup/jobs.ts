import {enqueueJob, type JobPayloads} from '../database/jobQueue.js';
import type {Dependencies} from '../dependencies.js';
import {deleteMediaFiles, isPhotoKey} from '../photos/storage.js';
import {addMilliseconds, DAY_MS} from '../utils/time.js';
import {
  deleteExpiredBatch,
  deleteFailedScheduledJobs,
  EXPIRING_TABLES,
  findUnreferencedKeys,
  getDatabaseCreationTime,
} from './repository.js';

// Both jobs do a bounded part of the work and enqueue the next, so that neither delays a shutdown or other jobs.

export const EXPIRY_BATCH_SIZE = 5000;
/** A shard is the keys that start with the same two hexadecimal digits. */
const SHARD_COUNT = 256;
/** A file is written before the transaction that refers to it commits. */
const ORPHAN_GRACE_PERIOD_MS = DAY_MS;
const CONTINUATION_OPTIONS = {priority: 20};

export async function deleteExpiredRows({
  pool,
  clock,
}: Dependencies): Promise<void> {
  await deleteFailedScheduledJobs(pool);
  const rowCounts: number[] = [];
  for (const table of EXPIRING_TABLES) {
    rowCounts.push(
      await deleteExpiredBatch(pool, table, clock.now(), EXPIRY_BATCH_SIZE),
    );
  }
  if (rowCounts.includes(EXPIRY_BATCH_SIZE)) {
    await enqueueJob(pool, 'deleteExpiredRows', {}, CONTINUATION_OPTIONS);
  }
}

async function listOrphanCandidates(
  {pool, clock, mediaStorage}: Dependencies,
  shardIndex: number,
): Promise<string[]> {
  // An older file is not from this database. Without this limit, a wrong DATABASE_URL would delete every photo.
  const earliestTime = await getDatabaseCreationTime(pool);
  const latestTime = addMilliseconds(clock.now(), -ORPHAN_GRACE_PERIOD_MS);
  const prefix = shardIndex.toString(16).padStart(2, '0');
  const keys: string[] = [];
  for await (const {key, modifiedAt} of mediaStorage.list(prefix)) {
    if (
      isPhotoKey(key) &&
      modifiedAt >= earliestTime &&
      modifiedAt <= latestTime
    ) {
      keys.push(key);
    }
  }
  return keys;
}

export async function deleteOrphanedFiles(
  dependencies: Dependencies,
  {shardIndex = 0}: JobPayloads['deleteOrphanedFiles'],
): Promise<void> {
  const {pool} = dependencies;
  const candidates = await listOrphanCandidates(dependencies, shardIndex);
  await deleteMediaFiles(dependencies, {
    keys: await findUnreferencedKeys(pool, candidates),
  });
  if (shardIndex + 1 < SHARD_COUNT) {
    await enqueueJob(
      pool,
      'deleteOrphanedFiles',
      {shardIndex: shardIndex + 1},
      CONTINUATION_OPTIONS,
    );
  }
}
