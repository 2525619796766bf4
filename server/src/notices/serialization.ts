import type {Dependencies} from '../dependencies.js';
import {getRank} from '../profiles/ranks.js';
import {createSignedQuery} from './photoLinks.js';
import type {NoticeRow} from './repository.js';
import type {Notice, NoticeStatus} from './schemas.js';

export function isPublicStatus(status: NoticeStatus): boolean {
  return status === 'Active' || status === 'Filled' || status === 'Expired';
}

export function isPhotoPublic({
  status,
  isPosterSuspended,
}: Pick<NoticeRow, 'status' | 'isPosterSuspended'>): boolean {
  return isPublicStatus(status) && !isPosterSuspended;
}

/** `row` must be visible to the recipient: for a notice that is not public, the result grants access to its photo. */
export function serializeNotice(
  {settings, clock}: Dependencies,
  row: NoticeRow,
): Notice {
  const mediaUrl = `${settings.publicUrl}/media/${row.id}`;
  const query = isPhotoPublic(row)
    ? ''
    : createSignedQuery(settings, row.id, clock.now());
  return {
    id: row.id,
    posterId: row.posterId,
    poster: {
      id: row.posterId,
      displayName: row.posterName,
      rank: getRank(row.posterXp),
    },
    title: row.title,
    body: row.body,
    businessName: row.businessName,
    category: row.category,
    phones: row.phones,
    emails: row.emails,
    lat: row.lat,
    lng: row.lng,
    currency: row.currency,
    photoUrl: row.photoKey && `${mediaUrl}/photo.jpg${query}`,
    thumbUrl: row.photoKey && `${mediaUrl}/thumb.jpg${query}`,
    shareUrl: `${settings.publicUrl}/n/${row.id}`,
    status: row.status,
    rejectionReason: row.rejectionReason,
    isAwaitingModerator: row.status === 'Pending' && row.flagReason !== null,
    verified: row.claimOwnerId !== null,
    claimOwnerId: row.claimOwnerId,
    openVotes: row.openVotes,
    filledVotes: row.filledVotes,
    myVote: row.myVote,
    commentCount: row.commentCount,
    lastConfirmedAt: row.lastConfirmedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt?.toISOString() ?? null,
  };
}
