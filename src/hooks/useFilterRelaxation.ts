import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {DEFAULT_FILTERS, filtersAtom, MAX_RADIUS_KM} from '@/atoms/filters';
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
  const {radiusKm, maxAgeHours, categories} = filters;
  const clearAction = {
    label: t('feed.clearFilters'),
    onPress: () => setFilters({...DEFAULT_FILTERS, radiusKm}),
  };
  const widenAction = {
    label: t('feed.widen', {radius: formatRadius(MAX_RADIUS_KM)}),
    onPress: () => setFilters({...filters, radiusKm: MAX_RADIUS_KM}),
  };
  return {
    clearAction:
      maxAgeHours !== null || categories.length > 0 ? clearAction : undefined,
    widenAction: radiusKm < MAX_RADIUS_KM ? widenAction : undefined,
  };
}
