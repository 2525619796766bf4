import {atom} from 'jotai';

import type {Category} from '@/api/generated/api';

import {createPersistedAtom} from './createPersistedAtom';

export interface Filters {
  radiusKm: number;
  /** Null applies no date filter. */
  maxAgeHours: number | null;
  /** Empty means every category. */
  categories: Category[];
}

export const MAX_RADIUS_KM = 25;
export const RADIUS_OPTIONS_KM = [1, 3, 10, MAX_RADIUS_KM];
export const MAX_AGE_OPTIONS_HOURS = [24, 7 * 24, 30 * 24];

export const DEFAULT_FILTERS: Filters = {
  radiusKm: 10,
  maxAgeHours: null,
  categories: [],
};

export const filtersAtom = createPersistedAtom<Filters>(
  'filters',
  () => DEFAULT_FILTERS,
);

/** Whether a date or a category is selected. These apply to the map too. */
export const hasContentFiltersAtom = atom(get => {
  const {maxAgeHours, categories} = get(filtersAtom);
  return maxAgeHours !== null || categories.length > 0;
});

/** Keeps the radius. */
export const clearContentFiltersAtom = atom(null, (_get, set) =>
  set(filtersAtom, ({radiusKm}) => ({...DEFAULT_FILTERS, radiusKm})),
);
