import {
  findReplay,
  type IdempotentRequest,
  runOncePerKey,
} from '../database/idempotency.js';
import {enqueueJob} from '../database/jobQueue.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {consumeRateLimit} from '../http/rateLimits.js';
import {getCurrencyCode} from '../ocr/photoLocale.js';
import {createThumbnail, preparePhoto} from '../photos/preparePhoto.js';
import {discardPhotosOnRefusal, storePhoto} from '../photos/storage.js';
import {consumeDailyLimit} from '../profiles/dailyLimits.js';
import {lockCallerProfile} from '../profiles/service.js';
import {computeContentHash} from '../utils/hashes.js';
import {resolvePerformedAt} from '../xp/service.js';
import {normalizeContacts} from './contacts.js';
import {findNoticeByIdempotencyKey, insertNotice} from './contentRepository.js';
import type {NoticeContent} from './repository.js';
import type {NewNotice, Notice} from './schemas.js';
import {getNotice} from './service.js';

/** For a position that lies in no country. */
const FALLBACK_CURRENCY = 'EUR';

interface StoredPhoto {
  photoKey: string;
  thumbKey: string;
  photoHash: string;
}

function createContent(input: NewNotice): NoticeContent {
  const {title, body = '', category, lat, lng} = input;
  return {
    title,
    body,
    category,
    lat,
    lng,
    businessName: input.businessName || null,
    currency: getCurrencyCode(lat, lng) ?? FALLBACK_CURRENCY,
    ...normalizeContacts(input, input),
  };
}

async function storeUpload(
  dependencies: Dependencies,
  upload: Buffer,
): Promise<StoredPhoto> {
  const [photo, photoHash] = await Promise.all([
    preparePhoto(upload),
    computeContentHash(upload),
  ]);
  const [photoKey, thumbKey] = await Promise.all([
    storePhoto(dependencies, photo),
    createThumbnail(photo).then(thumbnail =>
      storePhoto(dependencies, thumbnail),
    ),
  ]);
  return {photoKey, thumbKey, photoHash};
}

async function insertPendingNotice(
  transaction: Transaction,
  request: IdempotentRequest,
  notice: NoticeContent & StoredPhoto & {performedAt: Date},
  now: Date,
): Promise<string> {
  const profile = await lockCallerProfile(transaction, request.userId);
  if (!(await consumeDailyLimit(transaction, profile, 'notice', now))) {
    throw new ApiError('noticeLimitReached');
  }
  const {id} = await insertNotice(transaction, {
    ...notice,
    posterId: request.userId,
    idempotencyKey: request.key,
    createdAt: now,
  });
  await enqueueJob(transaction, 'moderateNotice', {noticeId: id});
  return id;
}

/** Also finds a replay whose idempotency record has expired; that gets the notice's current state. */
async function findPublishedNotice(
  dependencies: Dependencies,
  request: IdempotentRequest,
): Promise<Notice | null> {
  const notice = await findNoticeByIdempotencyKey(
    dependencies.pool,
    request.userId,
    request.key,
  );
  const replay = await findReplay<Notice>(dependencies.pool, request);
  return (
    replay ?? (notice && getNotice(dependencies, request.userId, notice.id))
  );
}

export async function publishNotice(
  dependencies: Dependencies,
  userId: string,
  key: string,
  input: NewNotice,
): Promise<Notice> {
  const {pool, clock} = dependencies;
  const request = {userId, key, operation: 'createNotice'};
  const published = await findPublishedNotice(dependencies, request);
  if (published) {
    return published;
  }

  const content = createContent(input);
  await consumeRateLimit(dependencies, 'uploadsPerUser', userId);
  const photo = await storeUpload(dependencies, input.photo);
  const keys = [photo.photoKey, photo.thumbKey];

  const now = clock.now();
  const performedAt = resolvePerformedAt(input.performedAt, now);
  let isInserted = false;
  const notice = await discardPhotosOnRefusal(dependencies, keys, () =>
    runTransaction(pool, transaction =>
      runOncePerKey(transaction, request, now, async () => {
        const noticeId = await insertPendingNotice(
          transaction,
          request,
          {...content, ...photo, performedAt},
          now,
        );
        isInserted = true;
        return {
          noticeId,
          response: await getNotice(
            dependencies,
            userId,
            noticeId,
            transaction,
          ),
        };
      }),
    ),
  );
  // A concurrent attempt with the same key has won.
  if (!isInserted) {
    await enqueueJob(pool, 'deleteMediaFiles', {keys});
  }
  return notice;
}
