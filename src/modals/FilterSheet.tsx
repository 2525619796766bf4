import type {BottomSheetFooterProps} from '@gorhom/bottom-sheet';
import {useAtom} from 'jotai';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  filtersAtom,
  MAX_AGE_OPTIONS_HOURS,
  RADIUS_OPTIONS_KM,
} from '@/atoms/filters';
import Chip from '@/components/Chip';
import CategoryFilterChips from '@/components/filters/CategoryFilterChips';
import {formatMaxAge} from '@/components/filters/formatMaxAge';
import ChipGroup from '@/components/form/ChipGroup';
import {useFormatters} from '@/hooks/useFormatters';

import FilterSheetFooter from './FilterSheetFooter';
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

  // A new component identity would remount the footer and cancel a press.
  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => (
      <FilterSheetFooter {...props} isDistanceHidden={isDistanceHidden} />
    ),
    [isDistanceHidden],
  );

  return (
    <Sheet
      {...sheetProps}
      title={t('feed.filters.title')}
      footerComponent={renderFooter}>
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
    </Sheet>
  );
}
