import {atom} from 'jotai';

import type {FileAdapter, Unsubscribe} from '@/adapters/types';
import {ApiError} from '@/api/errors';
import {adaptersAtom} from '@/atoms/adapters';
import type {AppStore} from '@/atoms/createAppStore';

import {outboxAtom} from './outboxAtoms';

/** Enough for a 500 kB photo at 14 kbit/s. */
export const UPLOAD_TIMEOUT_MS = 300_000;

/** `ownerId` is the id of a draft, and later of its publish action. */
export const getPhotoFileName = (ownerId: string): string => `${ownerId}.jpg`;

/** A missing file fails like an empty upload, which no retry can fix. */
export async function loadUploadPart(
  files: FileAdapter,
  ownerId: string,
): Promise<Blob> {
  try {
    const photo = await files.getStoredPhoto(getPhotoFileName(ownerId));
    return await files.createUploadPart(photo);
  } catch (cause) {
    throw new ApiError({code: 'photoEmpty', message: String(cause)}, 400);
  }
}

const referencedFileNamesAtom = atom(get => {
  const {actions, drafts} = get(outboxAtom);
  return [...drafts, ...actions.filter(({type}) => type === 'publish')].map(
    ({id}) => getPhotoFileName(id),
  );
});

/**
 * Deletes each photo when its draft or action goes, and at the start those that
 * a killed app left behind.
 */
export function startPhotoCleanup(store: AppStore): Unsubscribe {
  const {files, crashReporter} = store.get(adaptersAtom);
  const reportError = (error: Error): void => crashReporter.reportError(error);

  async function deleteUnreferenced(fileNames: string[]): Promise<void> {
    const referencedFileNames = store.get(referencedFileNamesAtom);
    await Promise.all(
      fileNames
        .filter(fileName => !referencedFileNames.includes(fileName))
        .map(fileName => files.deleteStoredPhoto(fileName)),
    );
  }

  files.listStoredPhotos().then(deleteUnreferenced).catch(reportError);

  let previousFileNames = store.get(referencedFileNamesAtom);
  return store.sub(referencedFileNamesAtom, () => {
    deleteUnreferenced(previousFileNames).catch(reportError);
    previousFileNames = store.get(referencedFileNamesAtom);
  });
}
