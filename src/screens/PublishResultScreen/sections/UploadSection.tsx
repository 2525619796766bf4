import {useAtomValue, useSetAtom} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@/components/Button';
import {useIsOnline} from '@/hooks/useIsOnline';
import {retryActionAtom} from '@/offline/queue/actionAtoms';
import {queueActivityAtom} from '@/offline/queue/activityAtoms';
import type {PublishAction} from '@/offline/types';

import ExitButtons from '../components/ExitButtons';
import ResultLayout from '../components/ResultLayout';

interface UploadSectionProps {
  action: PublishAction;
  photoUri: string | null;
}

export default function UploadSection({
  action,
  photoUri,
}: UploadSectionProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const activity = useAtomValue(queueActivityAtom);
  const retryAction = useSetAtom(retryActionAtom);
  const layoutProps = {
    photoUri,
    category: action.values.category,
    actions: <ExitButtons />,
  };

  if (!isOnline || activity.status === 'backoff') {
    return (
      <ResultLayout
        {...layoutProps}
        tone="uncertain"
        icon={CloudOff}
        title={t('review.result.saved.title')}
        description={t(
          isOnline
            ? 'review.result.saved.unreachable'
            : 'review.result.saved.offline',
        )}>
        {isOnline && (
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={() => retryAction(action.id)}
          />
        )}
      </ResultLayout>
    );
  }

  const percent =
    activity.status === 'sending' && activity.actionId === action.id
      ? Math.round(activity.progress * 100)
      : 0;
  return (
    <ResultLayout
      {...layoutProps}
      tone="brand"
      title={t('review.result.uploading.title')}
      description={t('review.result.uploading.description')}>
      <View
        accessible
        role="progressbar"
        aria-label={t('review.result.uploading.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="mt-3 h-2 w-56 overflow-hidden rounded-full bg-border">
        <View
          className="h-2 min-w-2 rounded-full bg-brand"
          style={{width: `${percent}%`}}
        />
      </View>
    </ResultLayout>
  );
}
