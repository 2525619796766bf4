import type {
  CircleLayerSpecification,
  GeoJSONSourceSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {Feature, FeatureCollection} from 'geojson';
import type {ComponentType, Ref} from 'react';

export interface MapAssetUrls {
  /** Directory that holds the `map/` sprites and the `fonts/` glyphs. */
  bundleUrl: string;
  overviewArchiveUrl: string;
  /** Null when the build has no street archive. */
  streetArchiveUrl: string | null;
}

export interface MapCamera {
  lat: number;
  lng: number;
  zoom: number;
}

/** Longitudes may lie outside ±180 when the view spans the antimeridian. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapViewport extends MapCamera {
  bounds: MapBounds;
}

/** A GeoJSON source and its layers. Only `data` may change after mounting. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  sourceOptions?: Pick<
    GeoJSONSourceSpecification,
    | 'cluster'
    | 'clusterMaxZoom'
    | 'clusterProperties'
    | 'clusterRadius'
    | 'maxzoom'
  >;
  layers: (CircleLayerSpecification | SymbolLayerSpecification)[];
}

export interface MapHandle {
  /** Features drawn within `radiusPoints` of the view's centre. */
  queryCenterFeatures(
    layerIds: string[],
    radiusPoints: number,
  ): Promise<Feature[]>;
  /** The source features that the pressed client-side `cluster` merges. */
  getClusterLeaves(overlayId: string, cluster: Feature): Promise<Feature[]>;
  setSourceVisibility(sourceId: string, isVisible: boolean): Promise<void>;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  /** Must not change after mounting. */
  mapStyle: StyleSpecification;
  /** The view moves to each new object; gestures move it freely in between. */
  camera: MapCamera;
  cameraDurationMs: number;
  minZoom: number;
  maxZoom: number;
  isInteractive: boolean;
  /** The view is clipped by, or scrolls with, its parent. */
  isEmbedded: boolean;
  /** Drawn in order above the style. The set of ids must not change. */
  overlays: MapOverlay[];
  /** Called once the map has loaded, then at the end of every movement. */
  onViewportChange: (viewport: MapViewport) => void;
  /** Called when the visible tiles are drawn and nothing is moving. */
  onIdle: () => void;
  /** Receives the overlay features under the finger, if any. */
  onPress?: (features: Feature[], lngLat: [number, number]) => void;
}

export interface MapAdapter {
  resolveAssetUrls(): Promise<MapAssetUrls>;
  /** Fills its parent. North is always up. */
  MapView: ComponentType<MapViewProps>;
}
