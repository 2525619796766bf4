import {useAtom} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import SearchIllustration from '@/assets/illustrations/search.svg';
import AppText from '@/components/AppText';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import MenuRow from '@/components/MenuRow';

import {recentSearchesAtom} from '../recentSearches';

export default function RecentSection({
  onSelect,
}: {
  onSelect: (searchText: string) => void;
}): ReactElement {
  const {t} = useTranslation();
  const [searches, setSearches] = useAtom(recentSearchesAtom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow">
      {searches.length === 0 ? (
        <EmptyState
          illustration={SearchIllustration}
          title={t('search.introTitle')}
          description={t('search.introDescription')}
        />
      ) : (
        <AppText role="heading" variant="heading" className="px-5 pb-1 pt-4">
          {t('search.recent')}
        </AppText>
      )}
      {searches.map(search => (
        <View key={search} className="flex-row items-center pr-2">
          <MenuRow
            icon={Clock}
            label={search}
            hasChevron={false}
            onPress={() => onSelect(search)}
            className="min-h-12 flex-1 pr-0"
          />
          <IconButton
            icon={X}
            iconColor="tertiary"
            label={t('search.removeRecent', {search})}
            onPress={() =>
              setSearches(searches.filter(other => other !== search))
            }
          />
        </View>
      ))}
    </ScrollView>
  );
}
