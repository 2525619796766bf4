import {randomUUID} from 'node:crypto';
import {enqueueJob} from '../database/jobQueue.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';

function throwUnavailable(cause: unknown): never {
  throw new ApiError('serviceUnavailable', {cause});
}

export function isPhotoKey(key: string): boolean {
  return /^[0-9a-f-]{36}\.jpg$/.test(key);
}

/** Returns the new key. Call it before the transaction; a file whose transaction fails is an orphan. */
export async function storePhoto(
  {mediaStorage}: Dependencies,
  jpeg: Buffer,
): Promise<string> {
  const key = `${randomUUID()}.jpg`;
  await mediaStorage.write(key, jpeg).catch(throwUnavailable);
  return key;
}

/** Throws notFound without a key or a file. */
export async function readPhoto(
  {mediaStorage}: Dependencies,
  key: string | null | undefined,
): Promise<Buffer> {
  const photo = key && (await mediaStorage.read(key).catch(throwUnavailable));
  if (!photo) {
    throw new ApiError('notFound');
  }
  return photo;
}

/** Deletes the files if `write` refuses the request. After any other error its commit may have succeeded, so they stay. */
export async function discardPhotosOnRefusal<Result>(
  {pool}: Dependencies,
  keys: string[],
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof ApiError) {
      await enqueueJob(pool, 'deleteMediaFiles', {keys});
    }
    throw error;
  }
}

export async function deleteMediaFiles(
  {mediaStorage}: Dependencies,
  {keys}: {keys: string[]},
): Promise<void> {
  for (const key of keys) {
    await mediaStorage.delete(key);
  }
}
