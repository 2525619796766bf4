import {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  clearContentFiltersAtom,
  DEFAULT_FILTERS,
  filtersAtom,
} from '@/atoms/filters';
import Button from '@/components/Button';

interface FilterSheetFooterProps extends BottomSheetFooterProps {
  /** Whether "Clear" preserves `radiusKm`. */
  isDistanceHidden: boolean;
}

export default function FilterSheetFooter({
  isDistanceHidden,
  ...footerProps
}: FilterSheetFooterProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useBottomSheet();
  const insets = useSafeAreaInsets();
  const setFilters = useSetAtom(filtersAtom);
  const clearContentFilters = useSetAtom(clearContentFiltersAtom);

  const clearFilters = (): void =>
    isDistanceHidden ? clearContentFilters() : setFilters(DEFAULT_FILTERS);

  return (
    <BottomSheetFooter {...footerProps}>
      <View
        className="flex-row gap-2 border-t border-border bg-white px-5 pt-3"
        style={{paddingBottom: insets.bottom + 12}}>
        <Button
          variant="secondary"
          label={t('feed.filters.clear')}
          onPress={clearFilters}
        />
        <Button
          label={t('feed.filters.apply')}
          onPress={() => sheet.close()}
          className="flex-1 px-2"
        />
      </View>
    </BottomSheetFooter>
  );
}
