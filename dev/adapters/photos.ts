import type {LocalPhoto, PhotoAdapter} from '@/adapters/types';

import {getSettings} from '../device/deviceStore';
import {photographScene} from './cameraScene';
import {requestPermission} from './permissions';
import {createLocalPhoto, readPhotoBlob} from './photoBlobs';

const JPEG_QUALITY = 0.85;

function chooseImageFile(): Promise<LocalPhoto | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*,.heic';
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createLocalPhoto(file) : null);
    });
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function isHeic(blob: Blob): Promise<boolean> {
  return /^ftyp(hei[cx]|mif1)$/.test(await blob.slice(4, 12).text());
}

export const browserPhotos: PhotoAdapter = {
  pickFromGallery: chooseImageFile,
  async takeWithSystemCamera() {
    const status = await requestPermission('camera');
    if (status !== 'granted') {
      throw new Error(`The camera permission is ${status}`);
    }
    const {cameraScene} = getSettings();
    return cameraScene === 'unavailable'
      ? chooseImageFile()
      : photographScene(cameraScene);
  },
  async compress(photo, maxSidePixels) {
    const blob = await readPhotoBlob(photo);
    // Phones decode HEIC and Chromium does not; the server accepts it as is.
    if (await isHeic(blob)) {
      return photo;
    }
    const bitmap = await createImageBitmap(blob);
    const longSide = Math.max(bitmap.width, bitmap.height);
    const scale = Math.min(1, maxSidePixels / longSide);
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    canvas
      .getContext('2d')
      ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return createLocalPhoto(
      await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY}),
    );
  },
};
