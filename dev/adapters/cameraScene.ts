import type {LocalPhoto} from '@/adapters/types';

import type {CameraScene} from '../device/deviceSettings';
import {getCameraFile} from '../device/deviceStore';
import {SAMPLE_SIGN_URLS} from '../signs/sampleSigns';
import {createLocalPhoto, readPhotoBlob} from './photoBlobs';

// Loaded at start, so that the camera works after the browser goes offline.
const sampleSignBlobs = new Map(
  Object.entries(SAMPLE_SIGN_URLS).map(([name, uri]) => [
    name,
    readPhotoBlob({uri}),
  ]),
);

export async function photographScene(scene: CameraScene): Promise<LocalPhoto> {
  const blob = await (scene === 'file'
    ? getCameraFile()
    : sampleSignBlobs.get(scene));
  if (blob === undefined) {
    throw new Error(`The camera has no picture for cameraScene "${scene}"`);
  }
  return createLocalPhoto(blob);
}
