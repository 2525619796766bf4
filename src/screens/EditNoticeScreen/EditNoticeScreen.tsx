import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import ClosedIllustration from '@/assets/illustrations/closed.svg';
import {userIdAtom} from '@/atoms/session';
import EmptyState from '@/components/EmptyState';
import ErrorState from '@/components/ErrorState';
import ListSkeleton from '@/components/ListSkeleton';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useNotice} from '@/hooks/useNotice';
import type {RootScreenProps} from '@/navigation/types';
import {getNoticePermissions} from '@/utils/noticeRules';

import EditForm from './sections/EditForm';

export default function EditNoticeScreen({
  route,
  navigation,
}: RootScreenProps<'EditNotice'>): ReactElement {
  const {t} = useTranslation();
  const userId = useAtomValue(userIdAtom);
  const {data: notice, error, refetch} = useNotice(route.params.noticeId);

  function renderContent(): ReactElement {
    if (notice && getNoticePermissions(notice, userId).canEdit) {
      return <EditForm notice={notice} />;
    }
    if (notice === undefined && error === null) {
      return <ListSkeleton leading="photo" />;
    }
    return (
      <ScrollView contentContainerClassName="grow">
        {notice === undefined ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <EmptyState
            illustration={ClosedIllustration}
            title={t('review.edit.unavailable')}
            description={t(
              notice?.verified
                ? 'errors.api.noticeVerified'
                : 'errors.api.notFound',
            )}
            action={{
              label: t('common.back'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('review.edit.title')} />
      {renderContent()}
    </SafeAreaScreen>
  );
}
