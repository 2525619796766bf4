import type {
  FillLayerSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {
  createLabelPaint,
  MAP_FONT,
  mapColor,
  OVERVIEW_SOURCE_ID,
} from './styleTokens';

const PLACE_LABELS = [
  {
    placeClass: 'village',
    minzoom: 10,
    size: 11.5,
    color: mapColor.districtLabel,
  },
  {placeClass: 'town', minzoom: 7.5, size: 12.5, color: mapColor.townLabel},
  {placeClass: 'city', minzoom: 5, size: 13.5, color: mapColor.cityLabel},
  {placeClass: 'metropolis', minzoom: 2, size: 15, color: mapColor.cityLabel},
];

function createFillLayer(
  sourceLayer: string,
  fillColor: string,
): FillLayerSpecification {
  return {
    id: `overview-${sourceLayer}`,
    type: 'fill',
    source: OVERVIEW_SOURCE_ID,
    'source-layer': sourceLayer,
    paint: {'fill-color': fillColor},
  };
}

export const overviewTerrainLayers: LayerSpecification[] = [
  createFillLayer('sea', mapColor.water),
  createFillLayer('land', mapColor.land),
  createFillLayer('water', mapColor.water),
  {
    id: 'overview-river',
    type: 'line',
    source: OVERVIEW_SOURCE_ID,
    'source-layer': 'river',
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': mapColor.water,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        7,
        1.5,
        14,
        24,
      ],
    },
  },
  {
    id: 'overview-boundary',
    type: 'line',
    source: OVERVIEW_SOURCE_ID,
    'source-layer': 'boundary',
    paint: {'line-color': mapColor.boundary, 'line-width': 1},
  },
];

/** The place labels for the zooms from `minZoom` up to, but excluding, `maxZoom`. */
export function createOverviewLabelLayers(
  minZoom: number,
  maxZoom: number,
): SymbolLayerSpecification[] {
  return PLACE_LABELS.filter(({minzoom}) => minzoom < maxZoom).map(
    ({placeClass, minzoom, size, color}) => ({
      id: `overview-${placeClass}-from-${minZoom}`,
      type: 'symbol',
      source: OVERVIEW_SOURCE_ID,
      'source-layer': 'place',
      minzoom: Math.max(minzoom, minZoom),
      maxzoom: maxZoom,
      filter: ['==', ['get', 'class'], placeClass],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': MAP_FONT,
        'text-size': ['interpolate', ['linear'], ['zoom'], 3, 11, 9, size],
        'text-max-width': 7,
        'text-padding': 8,
        'symbol-sort-key': ['-', 0, ['get', 'population']],
      },
      paint: createLabelPaint(color),
    }),
  );
}
