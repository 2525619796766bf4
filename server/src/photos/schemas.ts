import {z} from 'zod';

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 65_000_000;

export const photoFile = z.instanceof(Buffer).meta({
  type: 'string',
  format: 'binary',
  description: `JPEG, PNG, WebP, AVIF or HEIC, up to ${MAX_PHOTO_BYTES} bytes and ${MAX_PHOTO_PIXELS} pixels.`,
});
