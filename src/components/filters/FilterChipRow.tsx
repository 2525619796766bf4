import {useAtomValue} from 'jotai';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {filtersAtom} from '@/atoms/filters';
import AppText from '@/components/AppText';
import Chip from '@/components/Chip';
import {useFormatters} from '@/hooks/useFormatters';
import FilterSheet from '@/modals/FilterSheet';

import CategoryFilterChips from './CategoryFilterChips';
import {formatMaxAge} from './formatMaxAge';

/** The summary chip that opens the filter sheet, then one chip per category. */
export default function FilterChipRow(): ReactElement {
  const {t} = useTranslation();
  const {formatRadius} = useFormatters();
  const {radiusKm, maxAgeHours, categories} = useAtomValue(filtersAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const summary = [formatRadius(radiusKm)]
    .concat(maxAgeHours === null ? [] : formatMaxAge(t, maxAgeHours))
    .join(' · ');
  const hasCategories = categories.length > 0;
  const categorySuffix = hasCategories
    ? `, ${t('feed.filters.categoryCount', {count: categories.length})}`
    : '';

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 pb-0.5 pt-2">
        <View>
          <Chip
            role="button"
            icon={SlidersHorizontal}
            label={summary}
            accessibilityLabel={`${t(
              'feed.filters.title',
            )}: ${summary}${categorySuffix}`}
            isSelected
            onPress={() => setIsSheetVisible(true)}
          />
          {/* A count in the label would widen the chip and shift the one just tapped. */}
          {hasCategories && (
            <View
              aria-hidden
              pointerEvents="none"
              className="absolute -right-1.5 -top-0.5 h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
              <AppText variant="badge" allowFontScaling={false}>
                {categories.length}
              </AppText>
            </View>
          )}
        </View>
        <CategoryFilterChips />
      </ScrollView>
      <FilterSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
