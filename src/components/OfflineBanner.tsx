import {useAtomValue} from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {color} from '@/constant/theme';
import {useFormatters} from '@/hooks/useFormatters';
import {useIsOnline} from '@/hooks/useIsOnline';
import {queuedActionsAtom} from '@/offline/outboxAtoms';
import {isPending} from '@/offline/queue/actionRules';
import {mergeClassNames} from '@/utils/mergeClassNames';

import AppText from './AppText';

interface OfflineBannerProps {
  /** A query's `dataUpdatedAt`, which is 0 without data. */
  updatedAt?: number;
  /** Shows the banner online too, when a refetch of the data on screen failed. */
  hasFailed?: boolean;
  className?: string;
}

export default function OfflineBanner({
  updatedAt = 0,
  hasFailed = false,
  className,
}: OfflineBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const isOnline = useIsOnline();
  const pendingCount = useAtomValue(queuedActionsAtom).filter(isPending).length;
  if (isOnline && !hasFailed) {
    return null;
  }
  const details = [
    updatedAt > 0 && t('feed.offline.updated', {age: formatAge(updatedAt)}),
    pendingCount > 0 && t('feed.offline.waiting', {count: pendingCount}),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className={mergeClassNames(
        'min-h-10 flex-row items-center gap-2.5 rounded-input bg-primary px-3.5 py-2',
        className,
      )}>
      <WifiOff size={18} color={color.white} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText variant="label" color="white">
          {t(isOnline ? 'feed.offline.refreshFailed' : 'feed.offline.title')}
        </AppText>
        <AppText variant="caption" color="white" className="shrink">
          {details}
        </AppText>
      </View>
    </View>
  );
}
