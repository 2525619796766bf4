import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import ClosedIllustration from '@/assets/illustrations/closed.svg';
import EmptyState from '@/components/EmptyState';
import ErrorState from '@/components/ErrorState';
import OfflineBanner from '@/components/OfflineBanner';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useNotice} from '@/hooks/useNotice';
import type {RootScreenProps} from '@/navigation/types';
import {useRealtimeNotices} from '@/realtime/useRealtimeNotices';

import NoticeSkeleton from './components/NoticeSkeleton';
import ContentSection from './sections/ContentSection';

export default function NoticeDetailScreen({
  navigation,
  route,
}: RootScreenProps<'NoticeDetail'>): ReactElement {
  const {t} = useTranslation();
  const {noticeId} = route.params;
  const query = useNotice(noticeId);
  const notice = query.data;
  useRealtimeNotices(useMemo(() => [noticeId], [noticeId]));

  if (notice) {
    return (
      <ContentSection
        notice={notice}
        banner={
          <OfflineBanner
            updatedAt={query.dataUpdatedAt}
            hasFailed={query.isError}
          />
        }
      />
    );
  }

  const renderState = (): ReactElement => {
    if (notice === null) {
      return (
        <EmptyState
          illustration={ClosedIllustration}
          title={t('notice.removed.title')}
          description={t('notice.removed.description')}
          action={{
            label: t('notice.browse'),
            onPress: () => navigation.popToTop(),
          }}
        />
      );
    }
    return query.isError ? (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    ) : (
      <NoticeSkeleton />
    );
  };

  return (
    <SafeAreaScreen>
      <ScreenHeader />
      <ScrollView contentContainerClassName="grow">{renderState()}</ScrollView>
    </SafeAreaScreen>
  );
}
