import type {Feature} from 'geojson';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import {View} from 'react-native';

import type {
  MapAdapter,
  MapCamera,
  MapViewport,
  MapViewProps,
} from '@/adapters/mapTypes';

interface MemoryMapAdapter extends MapAdapter {
  /** The style layers that have features at the centre of the view. */
  renderedLayerIds: string[];
  hiddenSourceIds: Set<string>;
  clusterLeaves: Feature[];
  /** The props of the map view that rendered last. */
  getViewProps(): MapViewProps;
  /** Ends a gesture at `camera`. Call it inside `act`. */
  dragTo(camera: MapCamera): void;
}

/** The viewport of a view that is one 512-point tile wide and high. */
function createViewport({lat, lng, zoom}: MapCamera): MapViewport {
  const halfSpan = 180 / 2 ** zoom;
  return {
    lat,
    lng,
    zoom,
    bounds: {
      west: lng - halfSpan,
      south: lat - halfSpan,
      east: lng + halfSpan,
      north: lat + halfSpan,
    },
  };
}

export function createMemoryMapAdapter(): MemoryMapAdapter {
  let viewProps: MapViewProps | undefined;

  function MemoryMapView(props: MapViewProps): ReactElement {
    viewProps = props;
    useImperativeHandle(props.ref, () => ({
      queryCenterFeatures: async layerIds =>
        layerIds
          .filter(id => adapter.renderedLayerIds.includes(id))
          .map(id => ({
            id,
            type: 'Feature',
            geometry: {type: 'GeometryCollection', geometries: []},
            properties: {},
          })),
      getClusterLeaves: async () => adapter.clusterLeaves,
      async setSourceVisibility(sourceId, isVisible) {
        adapter.hiddenSourceIds[isVisible ? 'delete' : 'add'](sourceId);
      },
    }));
    const reportViewport = useEffectEvent(props.onViewportChange);
    useEffect(() => {
      reportViewport(createViewport(props.camera));
    }, [props.camera]);
    return <View testID="map-view" />;
  }

  const adapter: MemoryMapAdapter = {
    renderedLayerIds: [],
    hiddenSourceIds: new Set(),
    clusterLeaves: [],
    MapView: MemoryMapView,
    resolveAssetUrls: async () => ({
      bundleUrl: 'asset://',
      overviewArchiveUrl: 'asset://map/overview.pmtiles',
      streetArchiveUrl: 'asset://map/streets.pmtiles',
    }),
    getViewProps() {
      if (!viewProps) {
        throw new Error('No map view has rendered.');
      }
      return viewProps;
    },
    dragTo: camera =>
      adapter.getViewProps().onViewportChange(createViewport(camera)),
  };
  return adapter;
}
