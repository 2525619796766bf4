import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import BookmarkIllustration from '@/assets/illustrations/bookmark.svg';
import {savedNoticesAtom} from '@/atoms/savedNotices';
import EmptyState from '@/components/EmptyState';
import NoticeSeparator from '@/components/notice/NoticeSeparator';
import OfflineBanner from '@/components/OfflineBanner';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import type {RootScreenProps} from '@/navigation/types';

import SavedRow from './components/SavedRow';
import {useSavedNoticeSync} from './hooks/useSavedNoticeSync';

export default function SavedScreen({
  navigation,
}: RootScreenProps<'Saved'>): ReactElement {
  const {t} = useTranslation();
  const savedNotices = useAtomValue(savedNoticesAtom);
  const sync = useSavedNoticeSync(savedNotices);
  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('feed.saved.title')} />
      {savedNotices.length === 0 ? (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            illustration={BookmarkIllustration}
            title={t('feed.saved.emptyTitle')}
            description={t('feed.saved.emptyDescription')}
            action={{
              label: t('notice.browse'),
              onPress: () => navigation.goBack(),
            }}
          />
        </ScrollView>
      ) : (
        <>
          <OfflineBanner
            updatedAt={sync.dataUpdatedAt}
            hasFailed={sync.isError}
            className="mx-5"
          />
          <FlashList
            data={savedNotices}
            keyExtractor={({id}) => id}
            ItemSeparatorComponent={NoticeSeparator}
            renderItem={({item}) => (
              <SavedRow savedNotice={item} isSyncing={sync.isFetching} />
            )}
          />
        </>
      )}
    </SafeAreaScreen>
  );
}
