import type {Category} from '@/api/generated/api';

import {createPersistedAtom} from './createPersistedAtom';

export interface Filters {
  radiusKm: number;
  /** Null applies no date filter. */
  maxAgeHours: number | null;
  /** Empty means every category. */
  categories: Category[];
}

export const DEFAULT_FILTERS: Filters = {
  radiusKm: 10,
  maxAgeHours: null,
  categories: [],
};

export const filtersAtom = createPersistedAtom<Filters>(
  'filters',
  () => DEFAULT_FILTERS,
);
