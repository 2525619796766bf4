import {createStore, del, get, keys, set} from 'idb-keyval';

import type {FileAdapter} from '@/adapters/types';

import {createLocalPhoto, readPhotoBlob} from './photoBlobs';

const photoStore = createStore('stored-photos', 'photos');

export const browserFiles: FileAdapter = {
  readBytes: async photo => (await readPhotoBlob(photo)).arrayBuffer(),
  storePhoto: async (photo, fileName) =>
    set(fileName, await readPhotoBlob(photo), photoStore),
  async getStoredPhoto(fileName) {
    const blob = await get<Blob>(fileName, photoStore);
    if (blob === undefined) {
      throw new Error(`No stored photo has fileName "${fileName}"`);
    }
    return createLocalPhoto(blob);
  },
  listStoredPhotos: () => keys<string>(photoStore),
  deleteStoredPhoto: fileName => del(fileName, photoStore),
  createUploadPart: readPhotoBlob,
};
