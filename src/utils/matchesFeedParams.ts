import type {ListNoticesParams, Notice} from '@/api/generated/api';

import {getDistanceKm} from './distance';
import {matchesContentFilters} from './matchesContentFilters';

/** Whether the server would list `notice` in the feed for `params`. */
export function matchesFeedParams(
  notice: Notice,
  params: ListNoticesParams,
): boolean {
  return (
    matchesContentFilters(notice, params) &&
    getDistanceKm(params, notice) <= params.radiusKm
  );
}
