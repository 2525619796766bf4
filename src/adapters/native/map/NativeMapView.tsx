import {
  Camera,
  type CameraRef,
  type GeoJSONSourceRef,
  Map as MapLibreMap,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type {MapViewport, MapViewProps} from '@/adapters/mapTypes';

import NativeMapOverlay from './NativeMapOverlay';

/** MapLibre Native reports frames, not idleness: this long without one is idle. */
const IDLE_DELAY_MS = 150;

function toViewport({center, zoom, bounds}: ViewState): MapViewport {
  const [lng, lat] = center;
  const [west, south, east, north] = bounds;
  return {lat, lng, zoom, bounds: {west, south, east, north}};
}

export default function NativeMapView({
  ref,
  mapStyle,
  camera,
  cameraDurationMs,
  minZoom,
  maxZoom,
  isInteractive,
  isEmbedded,
  overlays,
  onViewportChange,
  onIdle,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const idleTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [sourceRefs] = useState(new Map<string, GeoJSONSourceRef | null>());
  const [initialCamera] = useState(camera);
  const appliedCamera = useRef(initialCamera);
  const [isLoaded, setIsLoaded] = useState(false);

  useImperativeHandle(ref, () => ({
    async queryCenterFeatures(layerIds, radiusPoints) {
      const map = mapRef.current;
      if (!map) {
        return [];
      }
      const [x, y] = await map.project(await map.getCenter());
      return map.queryRenderedFeatures(
        [
          [x - radiusPoints, y - radiusPoints],
          [x + radiusPoints, y + radiusPoints],
        ],
        {layers: layerIds},
      );
    },
    async getClusterLeaves(overlayId, {properties}) {
      const leaves = await sourceRefs
        .get(overlayId)
        ?.getClusterLeaves(
          Number(properties?.cluster_id),
          Number(properties?.point_count),
          0,
        );
      return leaves ?? [];
    },
    async setSourceVisibility(sourceId, isVisible) {
      await mapRef.current?.setSourceVisibility(isVisible, sourceId);
    },
  }));

  // The camera's methods throw, or are ignored, until the map has loaded.
  useEffect(() => {
    if (isLoaded && camera !== appliedCamera.current) {
      appliedCamera.current = camera;
      cameraRef.current?.easeTo({
        center: [camera.lng, camera.lat],
        zoom: camera.zoom,
        duration: cameraDurationMs,
      });
    }
  }, [camera, cameraDurationMs, isLoaded]);

  useEffect(() => () => clearTimeout(idleTimeout.current), []);

  function scheduleIdle(): void {
    clearTimeout(idleTimeout.current);
    idleTimeout.current = setTimeout(onIdle, IDLE_DELAY_MS);
  }

  async function handleLoad(): Promise<void> {
    setIsLoaded(true);
    scheduleIdle();
    // A camera that changed during loading reports its viewport when applied.
    if (camera === appliedCamera.current && mapRef.current) {
      onViewportChange(toViewport(await mapRef.current.getViewState()));
    }
  }

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and lags behind a ScrollView.
      androidView={isEmbedded ? 'texture' : 'surface'}
      // On Android, `dragPan` also stops a parent ScrollView from intercepting.
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingMap={() => void handleLoad()}
      // Before loading ends, a frame can be complete without any tile.
      onDidFinishRenderingFrameFully={isLoaded ? scheduleIdle : undefined}
      onRegionDidChange={({nativeEvent}) => {
        // Earlier events can describe the default camera at 0, 0.
        if (isLoaded) {
          onViewportChange(toViewport(nativeEvent));
        }
      }}
      onPress={({nativeEvent}) =>
        onPress?.(
          'features' in nativeEvent ? nativeEvent.features : [],
          nativeEvent.lngLat,
        )
      }>
      <Camera
        ref={cameraRef}
        initialViewState={{
          center: [initialCamera.lng, initialCamera.lat],
          zoom: initialCamera.zoom,
        }}
        minZoom={minZoom}
        maxZoom={maxZoom}
      />
      {overlays.map(overlay => (
        <NativeMapOverlay
          key={overlay.id}
          overlay={overlay}
          sourceRefs={sourceRefs}
        />
      ))}
    </MapLibreMap>
  );
}
