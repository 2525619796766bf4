import {runTransaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError, assertNoFieldErrors} from '../http/errors.js';
import {findOffensiveFields} from '../http/offensiveFields.js';
import {getCurrencyCode} from '../ocr/photoLocale.js';
import {haveSameContacts, normalizeContacts} from './contacts.js';
import {deleteOpenVotes, saveContent} from './contentRepository.js';
import {publishNoticeEvent} from './events.js';
import {
  type NoticeContent,
  type NoticeRecord,
  recountNotice,
} from './repository.js';
import type {Notice, NoticeUpdate} from './schemas.js';
import {getNotice, lockVisibleNotice} from './service.js';
import {applyFilledThreshold, removeNotice} from './transitions.js';

function assertEditable(
  {posterId, claimOwnerId, status}: NoticeRecord,
  userId: string,
): void {
  if (userId !== (claimOwnerId ?? posterId)) {
    throw new ApiError(userId === posterId ? 'noticeVerified' : 'forbidden');
  }
  // A moderator must see a Hidden notice as it was reported.
  if (status === 'Hidden' || status === 'Rejected') {
    throw new ApiError('noticeClosed');
  }
}

function applyUpdate(
  notice: NoticeContent,
  {region = '', ...update}: NoticeUpdate,
): NoticeContent {
  const content = {...notice, ...update};
  const {lat, lng} = content;
  const typedContacts = normalizeContacts(update, {region, lat, lng});
  return {
    ...content,
    businessName: content.businessName || null,
    phones: update.phones ? typedContacts.phones : notice.phones,
    emails: update.emails ? typedContacts.emails : notice.emails,
    currency: getCurrencyCode(lat, lng) ?? notice.currency,
  };
}

function assertInoffensive({
  title,
  body,
  businessName,
  emails = [],
}: NoticeUpdate): void {
  const emailFields = Object.fromEntries(
    emails.map((email, index) => [`emails.${index}`, email]),
  );
  assertNoFieldErrors(
    findOffensiveFields({title, body, businessName, ...emailFields}),
  );
}

export function updateNotice(
  dependencies: Dependencies,
  userId: string,
  noticeId: string,
  update: NoticeUpdate,
): Promise<Notice> {
  return runTransaction(dependencies.pool, async transaction => {
    const notice = await lockVisibleNotice(transaction, userId, noticeId);
    assertEditable(notice, userId);
    assertInoffensive(update);

    const content = applyUpdate(notice, update);
    await saveContent(transaction, noticeId, content);
    // The open votes confirmed the old contacts. A claim owner's edit keeps them.
    if (notice.claimOwnerId === null && !haveSameContacts(notice, content)) {
      await deleteOpenVotes(transaction, noticeId);
      await applyFilledThreshold(
        transaction,
        await recountNotice(transaction, noticeId),
      );
    }
    // Both positions, in case the pin moved. PostgreSQL drops the second event if it is identical.
    await publishNoticeEvent(transaction, 'notice.updated', notice);
    await publishNoticeEvent(transaction, 'notice.updated', {
      ...notice,
      ...content,
    });
    return getNotice(dependencies, userId, noticeId, transaction);
  });
}

export function deleteNotice(
  {pool, clock}: Dependencies,
  userId: string,
  noticeId: string,
): Promise<void> {
  return runTransaction(pool, async transaction => {
    const notice = await lockVisibleNotice(transaction, userId, noticeId);
    if (notice.posterId !== userId) {
      throw new ApiError('forbidden');
    }
    await removeNotice(transaction, notice, clock.now());
  });
}
