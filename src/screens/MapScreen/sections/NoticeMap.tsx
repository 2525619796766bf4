import type {Feature} from 'geojson';
import {type ReactElement, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';

import type {MapHandle} from '@/adapters/mapTypes';
import BaseMap from '@/components/maps/BaseMap';
import {useIsShortScreen} from '@/hooks/useIsShortScreen';
import type {MapMarkers} from '@/hooks/useMapContent';

import {getSelectionCamera} from '../getSelectionCamera';
import type {MapNavigation} from '../hooks/useMapNavigation';
import type {PinSelection} from '../hooks/usePinSelection';
import {useUserPosition} from '../hooks/useUserPosition';
import {
  createMarkerOverlay,
  createPositionOverlay,
  createSelectionOverlay,
} from '../mapOverlays';
import {resolveMapPress} from '../resolveMapPress';

const CAMERA_DURATION_MS = 400;

interface NoticeMapProps {
  markers: MapMarkers;
  visibleNoticeCount: number;
  navigation: MapNavigation;
  selection: PinSelection;
  onStreetCheck: (areStreetsMissing: boolean) => void;
}

export default function NoticeMap({
  markers,
  visibleNoticeCount,
  navigation: {camera, viewport, moveTo, handleViewportChange},
  selection: {selectedPin, select},
  onStreetCheck,
}: NoticeMapProps): ReactElement {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const isShortScreen = useIsShortScreen();
  const mapRef = useRef<MapHandle>(null);
  const position = useUserPosition();

  const positionOverlay = useMemo(
    () => createPositionOverlay(position),
    [position],
  );
  const markerOverlay = useMemo(() => createMarkerOverlay(markers), [markers]);
  const selectionOverlay = useMemo(
    () => createSelectionOverlay(selectedPin),
    [selectedPin],
  );

  const handlePress = async (
    features: Feature[],
    [lng, lat]: [number, number],
  ): Promise<void> => {
    if (!viewport || !mapRef.current) {
      return;
    }
    const result = await resolveMapPress(
      features,
      {lat, lng},
      viewport,
      mapRef.current,
    );
    if (result.type === 'zoom') {
      select([]);
      moveTo(result.camera);
      return;
    }
    select(result.noticeIds);
    const pin = markers.pins.find(({id}) => result.noticeIds.includes(id));
    const selectionCamera =
      pin && getSelectionCamera(pin, viewport, isShortScreen);
    if (selectionCamera) {
      moveTo(selectionCamera);
    }
  };

  return (
    <BaseMap
      label={t('map.label', {count: visibleNoticeCount})}
      mapRef={mapRef}
      camera={camera}
      cameraDurationMs={isMotionReduced ? 0 : CAMERA_DURATION_MS}
      isInteractive
      isEmbedded={false}
      overlays={[positionOverlay, markerOverlay, selectionOverlay]}
      onViewportChange={nextViewport =>
        handleViewportChange(nextViewport, markers.clusters.length > 0)
      }
      onStreetCheck={onStreetCheck}
      onPress={(features, lngLat) => void handlePress(features, lngLat)}
    />
  );
}
