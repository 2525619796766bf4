import type {Notice, VoteValue} from '@/api/generated/api';

interface NoticePermissions {
  canShare: boolean;
  /** Also covers blocking the poster, which would hide the notice. */
  canReport: boolean;
  canClaim: boolean;
  canEdit: boolean;
  canMarkFilled: boolean;
  canDelete: boolean;
}

/** Only its poster and its claim owner can open a notice in any other status. */
export function isPublic({status}: Notice): boolean {
  return status === 'Active' || status === 'Filled' || status === 'Expired';
}

/** `userId` is null for a guest, who is offered what signing in would allow. */
export function getNoticePermissions(
  notice: Notice,
  userId: string | null,
): NoticePermissions {
  const isPoster = notice.posterId === userId;
  const isClaimOwner = userId !== null && notice.claimOwnerId === userId;
  const isActive = notice.status === 'Active';
  const isEditor = notice.verified ? isClaimOwner : isPoster;
  return {
    canShare: isPublic(notice),
    canReport: !isPoster && !isClaimOwner,
    canClaim: isActive && !notice.verified,
    canEdit: isEditor && (isPublic(notice) || notice.status === 'Pending'),
    canMarkFilled: isClaimOwner && isActive,
    canDelete: isPoster,
  };
}

/** The counts once the server has replaced the user's vote with `value`. */
export function applyVote(notice: Notice, value: VoteValue): Notice {
  const getChange = (counted: VoteValue): number =>
    Number(value === counted) - Number(notice.myVote === counted);
  return {
    ...notice,
    myVote: value,
    openVotes: notice.openVotes + getChange('open'),
    filledVotes: notice.filledVotes + getChange('filled'),
  };
}
