import {
  InferenceSaturatedError,
  type RecognitionOptions,
  type RecognizedLine,
} from '../adapters/inference/types.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {consumeRateLimit} from '../http/rateLimits.js';
import {preparePhoto} from '../photos/preparePhoto.js';
import {computeContentHash} from '../utils/hashes.js';
import {addMilliseconds, DAY_MS} from '../utils/time.js';
import {extractOcrResult} from './extractOcrResult.js';
import {getLanguageHint} from './photoLocale.js';
import {
  findRecognizedLines,
  type PhotoIdentity,
  saveRecognizedLines,
} from './repository.js';
import type {OcrRequest, OcrResult} from './schemas.js';

const CACHE_LIFETIME_MS = DAY_MS;
const RETRY_AFTER_SECONDS = 5;
// Refusing here spares the decoding of photos that the recognizer's queue would refuse next.
export const MAX_CONCURRENT_REQUESTS = 6;

let activeRequestCount = 0;

/** Returns the cached lines of the photo, or recognizes and caches them. `loadJpeg` runs only on a cache miss. */
export async function getRecognizedLines(
  {pool, clock, textRecognizer}: Dependencies,
  photo: PhotoIdentity,
  loadJpeg: () => Promise<Buffer>,
  options: RecognitionOptions,
): Promise<RecognizedLine[]> {
  const cachedLines = await findRecognizedLines(pool, photo, clock.now());
  if (cachedLines) {
    return cachedLines;
  }
  const lines = await textRecognizer
    .recognizeText(await loadJpeg(), options)
    .catch((cause: unknown) => {
      throw new ApiError('ocrUnavailable', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
        // A full queue is expected under load, and a cause would be logged.
        cause: cause instanceof InferenceSaturatedError ? undefined : cause,
      });
    });
  await saveRecognizedLines(
    pool,
    photo,
    lines,
    addMilliseconds(clock.now(), CACHE_LIFETIME_MS),
  );
  return lines;
}

export async function recognizeSign(
  dependencies: Dependencies,
  userId: string,
  {photo, ...locale}: OcrRequest,
): Promise<OcrResult> {
  if (activeRequestCount >= MAX_CONCURRENT_REQUESTS) {
    throw new ApiError('ocrUnavailable', {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
  activeRequestCount += 1;
  try {
    await consumeRateLimit(dependencies, 'recognitionsPerUser', userId);
    const lines = await getRecognizedLines(
      dependencies,
      {userId, photoHash: await computeContentHash(photo)},
      () => preparePhoto(photo),
      {priority: 'interactive', languageHint: getLanguageHint(locale)},
    );
    return extractOcrResult(lines, locale);
  } finally {
    activeRequestCount -= 1;
  }
}
