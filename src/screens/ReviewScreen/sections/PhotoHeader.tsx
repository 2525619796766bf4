import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ZoomablePhoto from '@/components/notice/ZoomablePhoto';
import {color} from '@/constant/theme';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useDraftRecognition} from '@/offline/drafts/useDraftRecognition';
import {getFailureMessage} from '@/offline/queue/actionRules';
import type {Draft} from '@/offline/types';
import {useStoredPhoto} from '@/offline/useStoredPhoto';

const statusIcons = {
  reading: <ActivityIndicator aria-hidden size={18} color={color.brand} />,
  read: <ScanText size={18} color={color.open} />,
  readWithoutContacts: <ScanText size={18} color={color.open} />,
  noText: <PencilLine size={18} color={color.uncertain} />,
  offline: <WifiOff size={18} color={color.uncertain} />,
  unavailable: <CircleAlert size={18} color={color.uncertain} />,
  badPhoto: <CircleAlert size={18} color={color.danger} />,
  skipped: <PencilLine size={18} color={color.brand} />,
};

function getRecognitionStatus(
  {recognition, suggestion}: Draft,
  isOnline: boolean,
  hasFailed: boolean,
): keyof typeof statusIcons {
  switch (recognition.status) {
    case 'pending':
      if (!isOnline) {
        return 'offline';
      }
      return hasFailed ? 'unavailable' : 'reading';
    case 'done':
      if (!recognition.hasText) {
        return 'noText';
      }
      return suggestion.phones.length + suggestion.emails.length > 0
        ? 'read'
        : 'readWithoutContacts';
    case 'failed':
      return 'badPhoto';
    case 'skipped':
      return 'skipped';
  }
}

interface PhotoHeaderProps {
  draft: Draft;
  onRetake: () => void;
}

export default function PhotoHeader({
  draft,
  onRetake,
}: PhotoHeaderProps): ReactElement {
  const {t} = useTranslation();
  const uri = useStoredPhoto(draft.id);
  const isOnline = useIsOnline();
  const {isError, isFetching, refetch} = useDraftRecognition(draft);
  const status = getRecognitionStatus(draft, isOnline, isError && !isFetching);

  return (
    <View className="-mb-2 flex-row items-start gap-3.5">
      <ZoomablePhoto
        uri={uri}
        category={draft.values.category ?? 'other'}
        size={84}
        label={t('review.zoomPhoto')}
      />
      <View className="flex-1">
        <View aria-live="polite" className="gap-0.5 pt-1">
          <View className="flex-row items-center gap-1.5">
            {statusIcons[status]}
            <AppText variant="bodyStrong" className="shrink">
              {t(`review.recognition.${status}.title`)}
            </AppText>
          </View>
          <AppText variant="caption" color="secondary">
            {t(`review.recognition.${status}.description`, {
              reason:
                draft.recognition.status === 'failed' &&
                getFailureMessage(t, draft.recognition.failure),
            })}
          </AppText>
        </View>
        <View className="flex-row flex-wrap gap-x-5">
          <Button
            variant="link"
            label={t('review.retake')}
            className="px-0"
            onPress={onRetake}
          />
          {status === 'unavailable' && (
            <Button
              variant="link"
              label={t('review.readAgain')}
              className="px-0"
              onPress={() => void refetch()}
            />
          )}
        </View>
      </View>
    </View>
  );
}
