import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView} from 'react-native';

import SearchIllustration from '@/assets/illustrations/search.svg';
import StorefrontIllustration from '@/assets/illustrations/storefront.svg';
import EmptyState from '@/components/EmptyState';
import ErrorState from '@/components/ErrorState';
import ListSkeleton from '@/components/ListSkeleton';
import {useFilterRelaxation} from '@/hooks/useFilterRelaxation';

import type {Feed} from '../hooks/useFeed';

/** What the feed shows without notices: loading, failed, filtered out or empty. */
export default function EmptySection({feed}: {feed: Feed}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clearAction, widenAction} = useFilterRelaxation();
  const {data, error, isFetching} = feed.query;

  const renderState = (): ReactElement => {
    if (data === undefined) {
      return error === null || isFetching ? (
        <ListSkeleton leading="photo" />
      ) : (
        <ErrorState error={error} onRetry={feed.refreshFeed} />
      );
    }
    return clearAction ? (
      <EmptyState
        illustration={SearchIllustration}
        title={t('feed.filteredEmpty')}
        action={clearAction}
        secondaryAction={widenAction}
      />
    ) : (
      <EmptyState
        illustration={StorefrontIllustration}
        title={t('feed.empty')}
        action={{
          label: t('feed.snapSign'),
          icon: Camera,
          onPress: () => navigation.navigate('Main', {screen: 'Capture'}),
        }}
        secondaryAction={widenAction}
      />
    );
  };

  return (
    <ScrollView
      contentContainerClassName="grow"
      refreshControl={
        <RefreshControl
          refreshing={feed.isRefreshing}
          onRefresh={feed.refreshFeed}
        />
      }>
      {renderState()}
    </ScrollView>
  );
}
