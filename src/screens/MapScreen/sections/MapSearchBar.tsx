import {useAtomValue} from 'jotai';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasContentFiltersAtom} from '@/atoms/filters';
import IconButton from '@/components/IconButton';
import SearchButton from '@/components/SearchButton';
import {floatingShadow} from '@/constant/theme';
import FilterSheet from '@/modals/FilterSheet';

export default function MapSearchBar(): ReactElement {
  const {t} = useTranslation();
  const hasFilters = useAtomValue(hasContentFiltersAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View
      style={floatingShadow}
      className="flex-row items-center self-stretch rounded-input bg-white pr-1">
      <SearchButton className="flex-1 pr-0" />
      <IconButton
        icon={SlidersHorizontal}
        iconColor={hasFilters ? 'brand' : 'primary'}
        label={t(hasFilters ? 'map.activeFilters' : 'map.filters')}
        onPress={() => setIsSheetVisible(true)}>
        {hasFilters && (
          <View className="absolute right-1.5 top-1.5 size-2.5 rounded-full border border-white bg-brand" />
        )}
      </IconButton>
      <FilterSheet
        isDistanceHidden
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
