import {atom, useAtomValue} from 'jotai';

import type {ListNoticesParams} from '@/api/generated/api';
import {filtersAtom} from '@/atoms/filters';
import {originAtom} from '@/atoms/origin';

const noticeListParamsAtom = atom((get): ListNoticesParams => {
  const origin = get(originAtom);
  if (origin === null) {
    throw new Error('originAtom is null: onboarding has not finished');
  }
  const {radiusKm, maxAgeHours, categories} = get(filtersAtom);
  return {
    lat: origin.lat,
    lng: origin.lng,
    radiusKm,
    maxAgeHours: maxAgeHours ?? undefined,
    categories,
  };
});

/** The origin and filters that Feed and Search share, as request parameters. */
export function useNoticeListParams(): ListNoticesParams {
  return useAtomValue(noticeListParamsAtom);
}
