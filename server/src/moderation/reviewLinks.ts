import type {Dependencies} from '../dependencies.js';
import {readPhoto} from '../photos/storage.js';
import {addMilliseconds, DAY_MS} from '../utils/time.js';
import {
  deleteObsoleteReviewLinks,
  findReviewMediaKey,
  insertMissingReviewLinks,
} from './repository.js';

const LINK_LIFETIME_MS = DAY_MS;

/** Gives every photo in the moderators' queues a link with at least half of its lifetime left, and removes the rest. */
export async function refreshReviewLinks({
  pool,
  clock,
  settings,
}: Dependencies): Promise<void> {
  const now = clock.now();
  await insertMissingReviewLinks(pool, {
    baseUrl: `${settings.publicUrl}/review-photos/`,
    validUntil: addMilliseconds(now, LINK_LIFETIME_MS / 2),
    expiresAt: addMilliseconds(now, LINK_LIFETIME_MS),
  });
  await deleteObsoleteReviewLinks(pool, now);
}

export async function readReviewPhoto(
  dependencies: Dependencies,
  token: string,
): Promise<Buffer> {
  const {pool, clock} = dependencies;
  return readPhoto(
    dependencies,
    await findReviewMediaKey(pool, token, clock.now()),
  );
}
