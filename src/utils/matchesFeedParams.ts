import dayjs from 'dayjs';

import type {ListNoticesParams, Notice} from '@/api/generated/api';

import {getDistanceKm} from './distance';

/** Whether the server would list `notice` in the feed for `params`. */
export function matchesFeedParams(
  notice: Notice,
  params: ListNoticesParams,
): boolean {
  const {radiusKm, maxAgeHours, categories = []} = params;
  return (
    notice.status === 'Active' &&
    (categories.length === 0 || categories.includes(notice.category)) &&
    (maxAgeHours === undefined ||
      dayjs().diff(notice.createdAt, 'hour', true) <= maxAgeHours) &&
    getDistanceKm(params, notice) <= radiusKm
  );
}
