import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {currentMinuteAtom} from '@/atoms/clock';
import {distanceUnitAtom} from '@/atoms/preferences';
import {convertDistance} from '@/utils/distance';

interface Formatters {
  /** `0.3 km`, always with one decimal. */
  formatDistance: (km: number) => string;
  /** `3 km` or `1.9 mi`, without a trailing zero. */
  formatRadius: (km: number) => string;
  /** `12 min ago`; the calling component renders again as time passes. */
  formatAge: (time: string | number) => string;
}

function formatAge(t: TFunction, time: string | number): string {
  const now = dayjs();
  const minuteCount = now.diff(time, 'minute');
  if (minuteCount < 1) {
    return t('common.age.now');
  }
  if (minuteCount < 60) {
    return t('common.age.minutes', {count: minuteCount});
  }
  const hourCount = now.diff(time, 'hour');
  if (hourCount < 24) {
    return t('common.age.hours', {count: hourCount});
  }
  const dayCount = now.startOf('day').diff(dayjs(time).startOf('day'), 'day');
  return dayCount <= 1
    ? t('common.age.yesterday')
    : t('common.age.days', {count: dayCount});
}

export function useFormatters(): Formatters {
  const {t} = useTranslation();
  const unit = useAtomValue(distanceUnitAtom);
  useAtomValue(currentMinuteAtom);
  return useMemo(
    () => ({
      formatDistance: km =>
        t(`common.distance.${unit}`, {value: convertDistance(km, unit)}),
      formatRadius: km =>
        t(`common.radius.${unit}`, {value: convertDistance(km, unit)}),
      formatAge: time => formatAge(t, time),
    }),
    [t, unit],
  );
}
