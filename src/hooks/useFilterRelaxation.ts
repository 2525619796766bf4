import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {
  clearContentFiltersAtom,
  filtersAtom,
  hasContentFiltersAtom,
  MAX_RADIUS_KM,
} from '@/atoms/filters';
import type {ButtonProps} from '@/components/Button';

import {useFormatters} from './useFormatters';

type Action = Pick<ButtonProps, 'label' | 'onPress'>;

interface FilterRelaxation {
  /** Undefined unless a date or a category is selected. */
  clearAction: Action | undefined;
  /** Undefined at the largest radius. */
  widenAction: Action | undefined;
}

/** The next steps that an empty list can offer. */
export function useFilterRelaxation(): FilterRelaxation {
  const {t} = useTranslation();
  const {formatRadius} = useFormatters();
  const [filters, setFilters] = useAtom(filtersAtom);
  const hasContentFilters = useAtomValue(hasContentFiltersAtom);
  const clearContentFilters = useSetAtom(clearContentFiltersAtom);
  const clearAction = {
    label: t('feed.clearFilters'),
    onPress: clearContentFilters,
  };
  const widenAction = {
    label: t('feed.widen', {radius: formatRadius(MAX_RADIUS_KM)}),
    onPress: () => setFilters({...filters, radiusKm: MAX_RADIUS_KM}),
  };
  return {
    clearAction: hasContentFilters ? clearAction : undefined,
    widenAction: filters.radiusKm < MAX_RADIUS_KM ? widenAction : undefined,
  };
}
