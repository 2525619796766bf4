import dayjs from 'dayjs';

import type {ListNoticesParams, Notice} from '@/api/generated/api';

/** Whether the server would list `notice` in an area that contains it. */
export function matchesContentFilters(
  notice: Notice,
  {
    categories = [],
    maxAgeHours = Infinity,
  }: Pick<ListNoticesParams, 'categories' | 'maxAgeHours'>,
): boolean {
  return (
    notice.status === 'Active' &&
    (categories.length === 0 || categories.includes(notice.category)) &&
    dayjs().diff(notice.createdAt, 'hour', true) <= maxAgeHours
  );
}
