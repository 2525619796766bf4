import {useAtomValue} from 'jotai';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';

import {filtersAtom} from '@/atoms/filters';
import Chip from '@/components/Chip';
import {useFormatters} from '@/hooks/useFormatters';
import FilterSheet from '@/modals/FilterSheet';

import CategoryFilterChips from './CategoryFilterChips';
import {formatMaxAge} from './formatMaxAge';

/** The summary chip that opens the filter sheet, then one chip per category. */
export default function FilterBar(): ReactElement {
  const {t} = useTranslation();
  const {formatRadius} = useFormatters();
  const {radiusKm, maxAgeHours, categories} = useAtomValue(filtersAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const summary = [
    formatRadius(radiusKm),
    maxAgeHours !== null && formatMaxAge(t, maxAgeHours),
    categories.length > 0 &&
      t('feed.filters.categoryCount', {count: categories.length}),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 pb-0.5 pt-2">
        <Chip
          role="button"
          icon={SlidersHorizontal}
          label={summary}
          accessibilityLabel={`${t('feed.filters.title')}: ${summary}`}
          isSelected
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
        />
        <CategoryFilterChips />
      </ScrollView>
      <FilterSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
