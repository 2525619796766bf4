import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type {FileAdapter} from '@/adapters/types';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const nativeFiles: FileAdapter = {
  readBytes: async ({uri}) => (await fetch(uri)).arrayBuffer(),

  // The final rename is atomic, so an interrupted copy leaves no truncated
  // photo. iOS neither copies nor moves onto an existing file.
  async storePhoto({uri}, fileName) {
    const temporaryPath = `${CachesDirectoryPath}/${fileName}.partial`;
    await deleteIfPresent(temporaryPath);
    await copyFile(uri, temporaryPath);
    await mkdir(PHOTO_DIRECTORY);
    await deleteIfPresent(getPhotoPath(fileName));
    await moveFile(temporaryPath, getPhotoPath(fileName));
  },

  async getStoredPhoto(fileName) {
    const path = getPhotoPath(fileName);
    if (!(await exists(path))) {
      throw new Error(`No stored photo has fileName "${fileName}"`);
    }
    return {uri: `file://${path}`};
  },

  listStoredPhotos: async () =>
    (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [],

  deleteStoredPhoto: fileName => deleteIfPresent(getPhotoPath(fileName)),

  // React Native's FormData takes this descriptor where the web's takes a Blob.
  // The server detects the real format from the bytes.
  createUploadPart: ({uri}) =>
    Promise.resolve({
      uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    } as unknown as Blob),
};
