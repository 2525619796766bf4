import {createPage, parseCursor} from '../database/pagination.js';
import type {Database, Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {readPhoto} from '../photos/storage.js';
import {isSignedQueryValid, type SignedQuery} from './photoLinks.js';
import {
  findOwnNotices,
  findPhotoKeys,
  findVisibleNotice,
  findVisibleNotices,
  lockNotice,
  type NoticeRecord,
} from './repository.js';
import type {Notice, NoticeList, PhotoVariant} from './schemas.js';
import {isPhotoPublic, serializeNotice} from './serialization.js';

/** Throws notFound unless the viewer can see the notice. Inside a transaction, pass it as `database`. */
export async function getNotice(
  dependencies: Dependencies,
  viewerId: string | null,
  noticeId: string,
  database: Database = dependencies.pool,
): Promise<Notice> {
  const row = await findVisibleNotice(database, viewerId, noticeId);
  if (!row) {
    throw new ApiError('notFound');
  }
  return serializeNotice(dependencies, row);
}

/** Locks a notice for a user's action, or throws notFound unless that user can see it. */
export async function lockVisibleNotice(
  transaction: Transaction,
  userId: string,
  noticeId: string,
): Promise<NoticeRecord> {
  const notice = await lockNotice(transaction, noticeId);
  if (!notice || !(await findVisibleNotice(transaction, userId, noticeId))) {
    throw new ApiError('notFound');
  }
  return notice;
}

export async function listNoticesById(
  dependencies: Dependencies,
  viewerId: string | null,
  noticeIds: string[],
): Promise<NoticeList> {
  const rows = await findVisibleNotices(dependencies.pool, viewerId, noticeIds);
  return {
    items: rows.map(row => serializeNotice(dependencies, row)),
    nextCursor: null,
  };
}

export async function listOwnNotices(
  dependencies: Dependencies,
  posterId: string,
  cursor: string | undefined,
): Promise<NoticeList> {
  const rows = await findOwnNotices(
    dependencies.pool,
    posterId,
    parseCursor(cursor),
  );
  return createPage(rows, row => serializeNotice(dependencies, row));
}

export async function readNoticePhoto(
  dependencies: Dependencies,
  noticeId: string,
  variant: PhotoVariant,
  query: SignedQuery,
): Promise<Buffer> {
  const {pool, settings, clock} = dependencies;
  const notice = await findPhotoKeys(pool, noticeId);
  const isPublic = notice && isPhotoPublic(notice);
  const isAllowed =
    isPublic || isSignedQueryValid(settings, noticeId, query, clock.now());
  const key = variant === 'photo.jpg' ? notice?.photoKey : notice?.thumbKey;
  return readPhoto(dependencies, isAllowed ? key : null);
}
