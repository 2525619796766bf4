import type {Notice, NoticeUpdate} from '@/api/generated/api';
import {listChangedFields} from '@/offline/drafts/draftRules';
import type {ValidNoticeValues} from '@/offline/types';
import {formatPhoneNumber} from '@/utils/formatPhoneNumber';

export function getNoticeValues(notice: Notice): ValidNoticeValues {
  return {
    title: notice.title,
    body: notice.body,
    businessName: notice.businessName ?? '',
    category: notice.category,
    phones: notice.phones.map(formatPhoneNumber),
    emails: notice.emails,
    position: {lat: notice.lat, lng: notice.lng},
  };
}

/** Holds only the changed fields, so that it undoes no edit from another device. */
export function createNoticeUpdate(
  before: ValidNoticeValues,
  after: ValidNoticeValues,
): NoticeUpdate {
  return listChangedFields(before, after).reduce<NoticeUpdate>(
    (update, name) => ({
      ...update,
      ...(name === 'position' ? after.position : {[name]: after[name]}),
    }),
    {},
  );
}
