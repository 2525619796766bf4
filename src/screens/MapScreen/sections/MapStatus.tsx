import {useSetAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@/api/errors';
import {DEFAULT_FILTERS, filtersAtom} from '@/atoms/filters';
import {useIsOnline} from '@/hooks/useIsOnline';

import MapMessage from '../components/MapMessage';
import SearchAreaButton from '../components/SearchAreaButton';
import {useHasMapFilters} from '../useHasMapFilters';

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
  const hasFilters = useHasMapFilters();
  const setFilters = useSetAtom(filtersAtom);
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
    const clearFilters = (): void =>
      setFilters(({radiusKm}) => ({...DEFAULT_FILTERS, radiusKm}));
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
