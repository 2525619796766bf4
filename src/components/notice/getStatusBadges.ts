import type {TFunction} from 'i18next';

import type {Notice} from '@/api/generated/api';
import type {BadgeProps} from '@/components/Badge';

import {getStatusBadge, getVerifiedBadge} from './noticeBadges';

/** The notice's state, followed by Verified where it applies. */
export function getStatusBadges(t: TFunction, notice: Notice): BadgeProps[] {
  const statusBadge = getStatusBadge(t, notice);
  return notice.verified ? [statusBadge, getVerifiedBadge(t)] : [statusBadge];
}
