import {createRequire} from 'node:module';
import {Piscina} from 'piscina';
import sharp, {type Metadata, type Sharp} from 'sharp';
import {ApiError} from '../http/errors.js';
import {MAX_PHOTO_PIXELS} from './schemas.js';

const PHOTO_SIDE = 2048;
const THUMBNAIL_SIDE = 400;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const HEIC_TIMEOUT_MS = 60_000;

interface DecodedHeic {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

// No photo is processed twice, so the cache of libvips would only hold memory.
sharp.cache(false);

// sharp has no HEVC decoder. heic-decode blocks its thread, and its memory is freed only when that thread exits.
const heicDecoder = new Piscina<{buffer: Buffer}, DecodedHeic>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5000,
});

async function inspectUpload(upload: Buffer): Promise<Metadata> {
  if (upload.length === 0) {
    throw new ApiError('photoEmpty');
  }
  const metadata = await sharp(upload, {limitInputPixels: false})
    .metadata()
    .catch((error: Error) => {
      // sharp's errors carry no code.
      throw new ApiError(
        error.message.includes('unsupported image format')
          ? 'photoUnsupported'
          : 'photoCorrupt',
      );
    });
  const {format, width, height} = metadata;
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('photoUnsupported');
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError('photoTooManyPixels', {
      message: `photo has ${width}×${height} pixels; the limit is ${MAX_PHOTO_PIXELS}.`,
    });
  }
  return metadata;
}

async function openUpright(
  upload: Buffer,
  {compression}: Metadata,
): Promise<Sharp> {
  if (compression !== 'hevc') {
    // The default level, 'warning', refuses the slightly malformed JPEGs that some phones write.
    return sharp(upload, {autoOrient: true, failOn: 'error'});
  }
  const {width, height, data} = await heicDecoder.run(
    {buffer: upload},
    {signal: AbortSignal.timeout(HEIC_TIMEOUT_MS)},
  );
  return sharp(data, {raw: {width, height, channels: 4}});
}

/** Re-encodes an upload as an upright sRGB JPEG without metadata, or throws the 4xx that names its fault. */
export async function preparePhoto(upload: Buffer): Promise<Buffer> {
  const metadata = await inspectUpload(upload);
  try {
    const image = await openUpright(upload, metadata);
    return await image
      .resize(PHOTO_SIDE, PHOTO_SIDE, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: 85})
      .toBuffer();
  } catch (cause) {
    const isTimeout = cause instanceof Error && cause.name === 'AbortError';
    throw new ApiError(isTimeout ? 'serviceUnavailable' : 'photoCorrupt', {
      cause,
    });
  }
}

export function createThumbnail(photo: Buffer): Promise<Buffer> {
  return sharp(photo)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg({quality: 75})
    .toBuffer();
}
