import {createReader} from 'exifreader/core';
import {avif, heic, jpeg, png, webp} from 'exifreader/formats';
import {exif, gps} from 'exifreader/groups';

import type {Coordinates, PositionFix} from '@/adapters/types';
import type {DraftPosition} from '@/offline/drafts/draftAtoms';

const MAX_ACCURACY_METERS = 100;
const MAX_FIX_AGE_MS = 30_000;

export function convertFix(
  fix: PositionFix | undefined,
  capturedAt: number,
): DraftPosition {
  if (fix === undefined) {
    return {position: null, isPositionUncertain: false};
  }
  return {
    position: {lat: fix.lat, lng: fix.lng},
    isPositionUncertain:
      fix.accuracyMeters > MAX_ACCURACY_METERS ||
      Math.abs(capturedAt - fix.timestamp) > MAX_FIX_AGE_MS,
  };
}

/** Null without usable GPS tags. Android's picker overwrites them with zeros. */
export async function readExifPosition(
  bytes: ArrayBuffer,
): Promise<Coordinates | null> {
  const tags = await createReader({
    formats: [jpeg, heic, avif, png, webp],
    groups: [exif, gps],
  })
    .load(bytes)
    .catch(() => null);
  const {Latitude: lat = NaN, Longitude: lng = NaN} = tags?.gps ?? {};
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? {lat, lng} : null;
}
