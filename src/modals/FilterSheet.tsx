import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  DEFAULT_FILTERS,
  filtersAtom,
  MAX_AGE_OPTIONS_HOURS,
  RADIUS_OPTIONS_KM,
} from '@/atoms/filters';
import ActionBar from '@/components/ActionBar';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import CategoryFilterChips from '@/components/filters/CategoryFilterChips';
import {formatMaxAge} from '@/components/filters/formatMaxAge';
import ChipGroup from '@/components/form/ChipGroup';
import {useFormatters} from '@/hooks/useFormatters';

import Sheet, {type SheetControlProps} from './Sheet';

interface FilterSheetProps extends SheetControlProps {
  /** The map takes its area from the viewport. */
  isDistanceHidden?: boolean;
}

/** Each choice applies at once, so closing the sheet in any way keeps it. */
export default function FilterSheet({
  isDistanceHidden = false,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatRadius} = useFormatters();
  const [filters, setFilters] = useAtom(filtersAtom);

  const clearFilters = (): void =>
    setFilters(
      isDistanceHidden
        ? {...DEFAULT_FILTERS, radiusKm: filters.radiusKm}
        : DEFAULT_FILTERS,
    );

  return (
    <Sheet {...sheetProps} title={t('feed.filters.title')}>
      <View className="gap-3 px-5 pb-4">
        {!isDistanceHidden && (
          <ChipGroup role="radiogroup" label={t('feed.filters.distance')}>
            {RADIUS_OPTIONS_KM.map(radiusKm => (
              <Chip
                key={radiusKm}
                role="radio"
                label={formatRadius(radiusKm)}
                isSelected={filters.radiusKm === radiusKm}
                onPress={() => setFilters({...filters, radiusKm})}
              />
            ))}
          </ChipGroup>
        )}
        <ChipGroup role="radiogroup" label={t('feed.filters.date')}>
          {[...MAX_AGE_OPTIONS_HOURS, null].map(maxAgeHours => (
            <Chip
              key={maxAgeHours}
              role="radio"
              label={formatMaxAge(t, maxAgeHours)}
              isSelected={filters.maxAgeHours === maxAgeHours}
              onPress={() => setFilters({...filters, maxAgeHours})}
            />
          ))}
        </ChipGroup>
        <ChipGroup role="group" label={t('feed.filters.category')}>
          <CategoryFilterChips />
        </ChipGroup>
      </View>
      <ActionBar className="flex-row pb-0">
        <Button
          variant="secondary"
          label={t('feed.filters.clear')}
          onPress={clearFilters}
        />
        <Button
          label={t('feed.filters.apply')}
          onPress={sheetProps.onClose}
          className="flex-1"
        />
      </ActionBar>
    </Sheet>
  );
}
