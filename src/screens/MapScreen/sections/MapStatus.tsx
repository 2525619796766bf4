import {useAtomValue, useSetAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@/api/errors';
import {clearContentFiltersAtom, hasContentFiltersAtom} from '@/atoms/filters';
import {useIsOnline} from '@/hooks/useIsOnline';

import MapMessage from '../components/MapMessage';
import SearchAreaButton from '../components/SearchAreaButton';

interface MapStatusProps {
  visibleNoticeCount: number;
  isSearchNeeded: boolean;
  isFetching: boolean;
  error: Error | null;
  onSearch: () => void;
  onRetry: () => void;
  /** Null at the minimum zoom. */
  onZoomOut: (() => void) | null;
}

/** The one most relevant state of the search, under the search field. */
export default function MapStatus({
  visibleNoticeCount,
  isSearchNeeded,
  isFetching,
  error,
  onSearch,
  onRetry,
  onZoomOut,
}: MapStatusProps): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const hasFilters = useAtomValue(hasContentFiltersAtom);
  const clearFilters = useSetAtom(clearContentFiltersAtom);
  const isEmpty = visibleNoticeCount === 0;

  if (!isOnline) {
    const text = t(isEmpty ? 'map.offlineEmpty' : 'map.offline');
    return <MapMessage icon={WifiOff} text={text} />;
  }
  if (isSearchNeeded || isFetching) {
    return (
      <SearchAreaButton isSearching={!isSearchNeeded} onPress={onSearch} />
    );
  }
  if (error) {
    return (
      <MapMessage
        icon={CircleAlert}
        text={getErrorMessage(t, error)}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  if (!isEmpty) {
    return null;
  }
  if (hasFilters) {
    return (
      <MapMessage
        icon={SearchX}
        text={t('map.emptyFiltered')}
        action={{label: t('map.clearFilters'), onPress: clearFilters}}
      />
    );
  }
  return (
    <MapMessage
      icon={SearchX}
      text={t('map.empty')}
      action={
        onZoomOut ? {label: t('map.zoomOut'), onPress: onZoomOut} : undefined
      }
    />
  );
}
