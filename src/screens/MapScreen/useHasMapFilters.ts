import {useAtomValue} from 'jotai';

import {filtersAtom} from '@/atoms/filters';

/** The distance filter does not apply to the map. */
export function useHasMapFilters(): boolean {
  const {maxAgeHours, categories} = useAtomValue(filtersAtom);
  return maxAgeHours !== null || categories.length > 0;
}
