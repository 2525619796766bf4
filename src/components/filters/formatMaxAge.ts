import type {TFunction} from 'i18next';

const HOURS_PER_DAY = 24;

export function formatMaxAge(t: TFunction, maxAgeHours: number | null): string {
  if (maxAgeHours === null) {
    return t('feed.filters.anyTime');
  }
  return maxAgeHours > HOURS_PER_DAY
    ? t('feed.filters.days', {count: maxAgeHours / HOURS_PER_DAY})
    : t('feed.filters.hours', {count: maxAgeHours});
}
