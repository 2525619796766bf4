import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {Feature, GeoJsonProperties, Point} from 'geojson';

import type {MapOverlay} from '@/adapters/mapTypes';
import type {Coordinates} from '@/adapters/types';
import {MAX_ZOOM} from '@/components/maps/mapCamera';
import {MAP_FONT, mapColor} from '@/components/maps/style/styleTokens';
import {color} from '@/constant/theme';
import type {MapMarkers, PinMarker} from '@/hooks/useMapContent';

export const MARKER_OVERLAY_ID = 'markers';
const SELECTION_OVERLAY_ID = 'selection';
const POSITION_OVERLAY_ID = 'position';

/** The sprites are drawn at the size of a selected pin. */
const UNSELECTED_PIN_SCALE = 0.72;

const noticeCount: ExpressionSpecification = ['get', 'noticeCount'];
const isPin: ExpressionSpecification = ['has', 'noticeId'];

/**
 * A pin counts 1 and a server cluster its own count, so a client-side cluster
 * shows the sum instead of `point_count`. Clustering lasts to the maximum zoom,
 * where pins at one position remain a cluster that opens them all.
 */
const markerSourceOptions: MapOverlay['sourceOptions'] = {
  cluster: true,
  clusterRadius: 48,
  clusterMaxZoom: MAX_ZOOM,
  maxzoom: MAX_ZOOM + 1,
  clusterProperties: {
    noticeCount: [['+', ['accumulated'], noticeCount], noticeCount],
  },
};

function createPinLayer(
  source: string,
  scale: number,
): MapOverlay['layers'][number] {
  return {
    id: `${source}-pin`,
    type: 'symbol',
    source,
    filter: isPin,
    layout: {
      'icon-image': ['get', 'icon'],
      'icon-size': scale,
      'icon-allow-overlap': true,
    },
  };
}

const markerLayers: MapOverlay['layers'] = [
  createPinLayer(MARKER_OVERLAY_ID, UNSELECTED_PIN_SCALE),
  {
    id: 'markers-cluster',
    type: 'circle',
    source: MARKER_OVERLAY_ID,
    filter: ['!', isPin],
    paint: {
      'circle-color': color.primary,
      'circle-radius': ['step', noticeCount, 17, 10, 19, 100, 21, 1000, 23],
      'circle-stroke-color': color.white,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'markers-cluster-count',
    type: 'symbol',
    source: MARKER_OVERLAY_ID,
    filter: ['!', isPin],
    layout: {
      'text-field': ['to-string', noticeCount],
      'text-font': MAP_FONT,
      'text-size': ['step', noticeCount, 14, 10_000, 12, 100_000, 11],
      'text-allow-overlap': true,
    },
    // The bundled font has no bold weight; a halo of the same colour thickens it.
    paint: {
      'text-color': color.white,
      'text-halo-color': color.white,
      'text-halo-width': 0.4,
    },
  },
];

const selectionLayers = [createPinLayer(SELECTION_OVERLAY_ID, 1)];

const positionLayers: MapOverlay['layers'] = [
  {
    id: 'position-dot',
    type: 'circle',
    source: POSITION_OVERLAY_ID,
    paint: {
      'circle-color': mapColor.userPosition,
      'circle-radius': 7.5,
      'circle-stroke-color': color.white,
      'circle-stroke-width': 2.5,
    },
  },
];

function createPoint(
  {lat, lng}: Coordinates,
  properties: GeoJsonProperties,
): Feature<Point> {
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lng, lat]},
    properties,
  };
}

function createPinPoint(pin: PinMarker): Feature<Point> {
  return createPoint(pin, {
    noticeId: pin.id,
    noticeCount: 1,
    icon: `${pin.status}-${pin.category}`,
  });
}

export function createMarkerOverlay({pins, clusters}: MapMarkers): MapOverlay {
  const features = [
    ...pins.map(createPinPoint),
    ...clusters.map(cluster =>
      createPoint(cluster, {noticeCount: cluster.count}),
    ),
  ];
  return {
    id: MARKER_OVERLAY_ID,
    data: {type: 'FeatureCollection', features},
    sourceOptions: markerSourceOptions,
    layers: markerLayers,
  };
}

/** A source of its own, so that selecting a pin does not resend every marker. */
export function createSelectionOverlay(pin: PinMarker | undefined): MapOverlay {
  return {
    id: SELECTION_OVERLAY_ID,
    data: {
      type: 'FeatureCollection',
      features: pin ? [createPinPoint(pin)] : [],
    },
    layers: selectionLayers,
  };
}

export function createPositionOverlay(
  position: Coordinates | undefined,
): MapOverlay {
  const features = position ? [createPoint(position, {})] : [];
  return {
    id: POSITION_OVERLAY_ID,
    data: {type: 'FeatureCollection', features},
    layers: positionLayers,
  };
}
