import 'maplibre-gl/dist/maplibre-gl.css';

import {
  type GeoJSONSource,
  type LayerSpecification,
  Map as MapLibreMap,
  type Point,
  type PointLike,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type {MapOverlay, MapViewport, MapViewProps} from '@/adapters/mapTypes';

/** Half of the 44-point hitbox that MapLibre React Native uses. */
const HITBOX_RADIUS_POINTS = 22;

function createBox({x, y}: Point, radius: number): [PointLike, PointLike] {
  return [
    [x - radius, y - radius],
    [x + radius, y + radius],
  ];
}

function getViewport(map: MapLibreMap): MapViewport {
  const {lat, lng} = map.getCenter();
  const bounds = map.getBounds();
  return {
    lat,
    lng,
    zoom: map.getZoom(),
    bounds: {
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    },
  };
}

function drawOverlay(map: MapLibreMap, overlay: MapOverlay): void {
  const {id, data, sourceOptions, layers} = overlay;
  const source = map.getSource<GeoJSONSource>(id);
  if (source) {
    source.setData(data);
    return;
  }
  map.addSource(id, {type: 'geojson', data, ...sourceOptions});
  layers.forEach(layer => map.addLayer(layer as LayerSpecification));
}

export default function BrowserMapView({
  ref,
  mapStyle,
  camera,
  cameraDurationMs,
  minZoom,
  maxZoom,
  isInteractive,
  overlays,
  onViewportChange,
  onIdle,
  onPress,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const appliedCamera = useRef(camera);
  const drawnOverlays = useRef<MapOverlay[]>([]);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useImperativeHandle(ref, () => ({
    queryCenterFeatures: async (layerIds, radiusPoints) =>
      loadedMap?.queryRenderedFeatures(
        createBox(loadedMap.project(loadedMap.getCenter()), radiusPoints),
        {layers: layerIds},
      ) ?? [],
    getClusterLeaves: async (overlayId, {properties}) =>
      loadedMap
        ?.getSource<GeoJSONSource>(overlayId)
        ?.getClusterLeaves(
          Number(properties?.cluster_id),
          Number(properties?.point_count),
          0,
        ) ?? [],
    async setSourceVisibility(sourceId, isVisible) {
      const visibility = isVisible ? 'visible' : 'none';
      mapStyle.layers
        .filter(layer => 'source' in layer && layer.source === sourceId)
        .forEach(({id}) =>
          loadedMap?.setLayoutProperty(id, 'visibility', visibility),
        );
    },
  }));

  const handleMoveEnd = useEffectEvent((map: MapLibreMap) => {
    // A camera that changed during loading reports its viewport when applied.
    if (camera === appliedCamera.current) {
      onViewportChange(getViewport(map));
    }
  });
  const handleIdle = useEffectEvent(onIdle);
  const handleClick = useEffectEvent((map: MapLibreMap, point: Point) =>
    onPress?.(
      map.queryRenderedFeatures(createBox(point, HITBOX_RADIUS_POINTS), {
        layers: overlays.flatMap(({layers}) => layers.map(({id}) => id)),
      }),
      map.unproject(point).toArray(),
    ),
  );
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        // maplibre-gl declares these types in its own copy of the style spec.
        style: mapStyle as StyleSpecification,
        center: [camera.lng, camera.lat],
        zoom: camera.zoom,
        minZoom,
        maxZoom,
        interactive: isInteractive,
        attributionControl: false,
        keyboard: false,
        dragRotate: false,
        touchPitch: false,
      }),
  );

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const map = createMap(containerRef.current);
    map.touchZoomRotate.disableRotation();
    map.getCanvas().tabIndex = -1;
    map.on('load', () => setLoadedMap(map));
    return () => map.remove();
  }, []);

  // Events start only now, because their handlers may call the handle.
  useEffect(() => {
    if (loadedMap) {
      loadedMap.on('moveend', () => handleMoveEnd(loadedMap));
      loadedMap.on('idle', () => handleIdle());
      loadedMap.on('click', ({point}) => handleClick(loadedMap, point));
      handleMoveEnd(loadedMap);
      // The first `idle` event may have passed already.
      loadedMap.triggerRepaint();
    }
  }, [loadedMap]);

  useEffect(() => {
    if (loadedMap && camera !== appliedCamera.current) {
      appliedCamera.current = camera;
      loadedMap.easeTo({
        center: [camera.lng, camera.lat],
        zoom: camera.zoom,
        duration: cameraDurationMs,
      });
    }
  }, [camera, cameraDurationMs, loadedMap]);

  useEffect(() => {
    if (loadedMap) {
      overlays
        .filter(overlay => !drawnOverlays.current.includes(overlay))
        .forEach(overlay => drawOverlay(loadedMap, overlay));
      drawnOverlays.current = overlays;
    }
  }, [loadedMap, overlays]);

  return <div ref={containerRef} style={containerStyle} />;
}

const containerStyle = {position: 'absolute', inset: 0} as const;
