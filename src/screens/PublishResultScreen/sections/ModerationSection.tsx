import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Badge from '@/components/Badge';
import Button from '@/components/Button';
import {SHARE_XP} from '@/constant/xp';

import ExitButtons from '../components/ExitButtons';
import ResultLayout from '../components/ResultLayout';
import {useModeratedNotice} from '../hooks/useModeratedNotice';

export default function ModerationSection({
  noticeId,
}: {
  noticeId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {notice, isChecking} = useModeratedNotice(noticeId);

  const layoutProps = {
    photoUri: notice?.thumbUrl ?? null,
    category: notice?.category ?? 'other',
    actions: <ExitButtons />,
  };

  if (isChecking) {
    return (
      <ResultLayout
        {...layoutProps}
        tone="brand"
        title={t('common.status.Pending')}
        description={t('review.result.checking')}
      />
    );
  }
  if (!notice || notice.status === 'Rejected') {
    return (
      <ResultLayout
        {...layoutProps}
        tone="danger"
        icon={X}
        title={t('common.status.Rejected')}
        description={
          notice?.rejectionReason
            ? t(`profile.rejectionReason.${notice.rejectionReason}`)
            : t('errors.api.notFound')
        }
      />
    );
  }
  if (notice.status === 'Pending' || notice.status === 'Hidden') {
    return (
      <ResultLayout
        {...layoutProps}
        tone="uncertain"
        icon={Hourglass}
        title={t('common.status.awaitingModerator')}
        description={t('review.result.awaitingModerator')}
      />
    );
  }
  return (
    <ResultLayout
      {...layoutProps}
      tone="open"
      icon={Check}
      title={t('review.result.live.title')}
      description={t('review.result.live.description')}>
      <Badge
        tone="accent"
        className="mt-1 px-3 py-1.5"
        label={t('review.result.live.xp', {points: SHARE_XP})}
      />
      <Button
        variant="link"
        label={t('review.result.live.open')}
        onPress={() => navigation.navigate('NoticeDetail', {noticeId})}
      />
    </ResultLayout>
  );
}
