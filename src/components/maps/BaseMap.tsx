import {type ReactElement, type ReactNode, type RefObject, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View, type ViewProps} from 'react-native';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {
  MapHandle,
  MapOverlay,
  MapViewport,
  MapViewProps,
} from '@/adapters/mapTypes';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {detectStreetCoverage} from './detectStreetCoverage';
import {MAX_ZOOM, MIN_ZOOM} from './mapCamera';
import {
  MIN_STREET_DETAIL_ZOOM,
  OVERVIEW_SOURCE_ID,
  STREET_SOURCE_ID,
} from './style/styleTokens';
import {useMapStyle} from './useMapStyle';

const NO_OVERLAYS: MapOverlay[] = [];

interface BaseMapProps
  extends Pick<
      MapViewProps,
      'camera' | 'isInteractive' | 'isEmbedded' | 'onPress'
    >,
    Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  label: string;
  mapRef?: RefObject<MapHandle | null>;
  cameraDurationMs?: number;
  overlays?: MapOverlay[];
  onViewportChange?: (viewport: MapViewport) => void;
  /** Reports whether the view is zoomed in where no street tile covers it. */
  onStreetCheck: (areStreetsMissing: boolean) => void;
  /** Drawn over the map once its assets are available. */
  children?: ReactNode;
}

/** The bundled map, filling its parent. The parent also shows `MapFootnote`. */
export default function BaseMap({
  label,
  mapRef,
  cameraDurationMs = 0,
  overlays = NO_OVERLAYS,
  onViewportChange,
  onStreetCheck,
  accessibilityActions,
  onAccessibilityAction,
  children,
  ...viewProps
}: BaseMapProps): ReactElement {
  const {t} = useTranslation();
  const {MapView} = useAdapters().map;
  const {data: mapStyle, isError, refetch} = useMapStyle();
  const ownMapRef = useRef<MapHandle>(null);
  const handleRef = mapRef ?? ownMapRef;
  const zoomRef = useRef(viewProps.camera.zoom);
  const isOverviewVisibleRef = useRef(true);

  if (!mapStyle) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-surface px-5">
        {isError ? (
          <>
            <AppText
              role="alert"
              variant="caption"
              color="secondary"
              className="text-center">
              {t('map.unavailable')}
            </AppText>
            <Button
              variant="link"
              label={t('common.retry')}
              onPress={() => void refetch()}
            />
          </>
        ) : (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            color={color.brand}
          />
        )}
      </View>
    );
  }

  const checkStreets = async (map: MapHandle): Promise<void> => {
    const isZoomedIn = zoomRef.current >= MIN_STREET_DETAIL_ZOOM;
    const coverage =
      isZoomedIn && STREET_SOURCE_ID in mapStyle.sources
        ? await detectStreetCoverage(map)
        : 'none';
    onStreetCheck(isZoomedIn && coverage === 'none');
    // Unmasked, the overview's coarser coasts and its labels would show through.
    const isOverviewVisible = coverage !== 'unmasked';
    if (isOverviewVisible !== isOverviewVisibleRef.current) {
      isOverviewVisibleRef.current = isOverviewVisible;
      await map.setSourceVisibility(OVERVIEW_SOURCE_ID, isOverviewVisible);
    }
  };

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={onAccessibilityAction}
        className={mergeClassNames(
          'absolute inset-0 bg-surface',
          !viewProps.isInteractive && 'pointer-events-none',
        )}>
        <MapView
          {...viewProps}
          ref={handleRef}
          mapStyle={mapStyle}
          cameraDurationMs={cameraDurationMs}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          overlays={overlays}
          onViewportChange={viewport => {
            zoomRef.current = viewport.zoom;
            onViewportChange?.(viewport);
          }}
          onIdle={() => {
            if (handleRef.current) {
              // A native query rejects if the view unmounts while it runs.
              checkStreets(handleRef.current).catch(() => undefined);
            }
          }}
        />
      </View>
      {children}
    </>
  );
}
