import {useSetAtom} from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {listNoticesQueryQMax} from '@/api/generated/validators';
import BrandHeader from '@/components/BrandHeader';
import FilterChipRow from '@/components/filters/FilterChipRow';
import IconButton from '@/components/IconButton';
import KeyboardAvoidingArea from '@/components/KeyboardAvoidingArea';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import SearchField from '@/components/SearchField';
import type {RootScreenProps} from '@/navigation/types';

import {recordSearchAtom} from './recentSearches';
import RecentSection from './sections/RecentSection';
import ResultsSection from './sections/ResultsSection';

/** Under the `u` flag this matches only unpaired surrogates, on which URL encoding throws. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

export default function SearchScreen({
  navigation,
}: RootScreenProps<'Search'>): ReactElement {
  const {t} = useTranslation();
  const recordSearch = useSetAtom(recordSearchAtom);
  const [text, setText] = useState('');
  const searchText = text.replace(LONE_SURROGATES, '').trim();

  return (
    <SafeAreaScreen safeEdges={['bottom']} statusBarStyle="light-content">
      <BrandHeader>
        <View className="-ml-3 flex-row items-center gap-1 pt-1">
          <IconButton
            icon={ChevronLeft}
            iconColor="white"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <View className="flex-1">
            <SearchField
              autoFocus
              label={t('common.searchPlaceholder')}
              value={text}
              onChangeText={setText}
              onSubmitEditing={() => recordSearch(searchText)}
              maxLength={listNoticesQueryQMax}
            />
          </View>
        </View>
      </BrandHeader>
      <FilterChipRow />
      <KeyboardAvoidingArea>
        {searchText === '' ? (
          <RecentSection onSelect={setText} />
        ) : (
          <ResultsSection searchText={searchText} />
        )}
      </KeyboardAvoidingArea>
    </SafeAreaScreen>
  );
}
