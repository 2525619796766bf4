import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import BadgeCheck from 'lucide-react-native/icons/badge-check';

import type {Notice, NoticeStatus} from '@/api/generated/api';
import type {BadgeProps} from '@/components/Badge';
import {getPinStatus} from '@/utils/getPinStatus';

const statusTones: Record<NoticeStatus, BadgeProps['tone']> = {
  Pending: 'uncertain',
  Active: 'open',
  Rejected: 'danger',
  Hidden: 'uncertain',
  Filled: 'neutral',
  Expired: 'neutral',
};

export function getVerifiedBadge(t: TFunction): BadgeProps {
  return {tone: 'brand', icon: BadgeCheck, label: t('common.status.verified')};
}

/** Where a notice is in its life cycle, as its poster sees it. */
export function getStatusBadge(
  t: TFunction,
  notice: Pick<Notice, 'status' | 'isAwaitingModerator'>,
): BadgeProps {
  const key = notice.isAwaitingModerator ? 'awaitingModerator' : notice.status;
  return {tone: statusTones[notice.status], label: t(`common.status.${key}`)};
}

/** How likely the job is to be open, as a job seeker sees it. */
export function getAvailabilityBadge(t: TFunction, notice: Notice): BadgeProps {
  if (notice.status !== 'Active') {
    return getStatusBadge(t, notice);
  }
  const pinStatus = getPinStatus(notice);
  if (pinStatus === 'verified') {
    return getVerifiedBadge(t);
  }
  const isConfirmedToday =
    pinStatus === 'open' && dayjs().isSame(notice.lastConfirmedAt, 'day');
  const key = isConfirmedToday ? 'confirmedToday' : pinStatus;
  return {tone: pinStatus, label: t(`common.status.${key}`)};
}
