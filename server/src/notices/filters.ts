import {addMilliseconds, HOUR_MS} from '../utils/time.js';
import {CATEGORIES, type Category} from '../vocabulary/categories.js';

/** The date and category filters of the feed, search and the map, with their defaults applied. */
export interface NoticeFilter {
  createdSince: Date;
  categories: readonly Category[];
}

export function createNoticeFilter(
  {maxAgeHours, categories}: {maxAgeHours?: number; categories?: Category[]},
  now: Date,
): NoticeFilter {
  return {
    createdSince: maxAgeHours
      ? addMilliseconds(now, -maxAgeHours * HOUR_MS)
      : new Date(0),
    categories: categories?.length ? [...new Set(categories)] : CATEGORIES,
  };
}

/** Returns the SQL of the array of users whom the viewer blocks. A scan tests it without a join. */
export function buildBlockedIds(viewerId: string): string {
  return `ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId})`;
}
