import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listItems} from '@/api/paging';
import ClaimIllustration from '@/assets/illustrations/claim.svg';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import type {RootScreenProps} from '@/navigation/types';

import ClaimCard from './components/ClaimCard';
import {useMyClaims} from './hooks/useMyClaims';

export default function MyClaimsScreen({
  navigation,
}: RootScreenProps<'MyClaims'>): ReactElement {
  const {t} = useTranslation();
  const query = useMyClaims();
  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('claims.title')} />
      <QueryList
        query={query}
        items={listItems(query.data)}
        getItemKey={claim => claim.id}
        renderItem={claim => <ClaimCard claim={claim} />}
        skeleton="thumbnail"
        emptyState={
          <EmptyState
            illustration={ClaimIllustration}
            title={t('claims.empty.title')}
            description={t('claims.empty.description')}
            action={{
              label: t('claims.empty.action'),
              onPress: () => navigation.navigate('Search'),
            }}
          />
        }
      />
    </SafeAreaScreen>
  );
}
