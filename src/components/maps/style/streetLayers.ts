import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {
  createLabelPaint,
  MAP_FONT,
  mapColor,
  STREET_SOURCE_ID,
} from './styleTokens';

type ZoomStop = [zoom: number, value: number];

interface Road {
  name: string;
  classes: string[];
  color: string;
  casingColor: string;
  widths: ZoomStop[];
}

/** In drawing order. */
const ROADS: Road[] = [
  {
    name: 'service',
    classes: ['service', 'path'],
    color: '#ffffff',
    casingColor: '#e2ded5',
    widths: [
      [14, 1],
      [18, 7],
    ],
  },
  {
    name: 'minor',
    classes: ['minor'],
    color: '#ffffff',
    casingColor: '#dedad0',
    widths: [
      [12, 0.6],
      [14, 2.5],
      [18, 16],
    ],
  },
  {
    name: 'secondary',
    classes: ['secondary', 'tertiary'],
    color: '#ffffff',
    casingColor: '#d3cec2',
    widths: [
      [9, 0.6],
      [14, 4.5],
      [18, 22],
    ],
  },
  {
    name: 'primary',
    classes: ['primary', 'trunk'],
    color: '#fdf0c4',
    casingColor: '#e2cd94',
    widths: [
      [6, 0.4],
      [10, 1.6],
      [14, 6],
      [18, 26],
    ],
  },
  {
    name: 'motorway',
    classes: ['motorway'],
    color: '#f9d79b',
    casingColor: '#dcb26c',
    widths: [
      [5, 0.5],
      [10, 2.2],
      [14, 7],
      [18, 28],
    ],
  },
];

function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat()];
}

function matchClass(classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

function createLayerBase(
  sourceLayer: string,
  name = sourceLayer,
): Pick<FillLayerSpecification, 'id' | 'source' | 'source-layer'> {
  return {
    id: `streets-${name}`,
    source: STREET_SOURCE_ID,
    'source-layer': sourceLayer,
  };
}

function createRoadLayer(road: Road): LineLayerSpecification {
  return {
    ...createLayerBase('transportation', road.name),
    type: 'line',
    filter: matchClass(road.classes),
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': road.color,
      'line-opacity': ['case', ['==', ['get', 'brunnel'], 'tunnel'], 0.35, 1],
      'line-width': interpolateByZoom(...road.widths),
    },
  };
}

function createCasingLayer(road: Road): LineLayerSpecification {
  return createRoadLayer({
    ...road,
    name: `${road.name}-casing`,
    color: road.casingColor,
    widths: road.widths.map(([zoom, width]) => [
      zoom,
      width + (zoom < 14 ? 0.7 : 1.6),
    ]),
  });
}

/** Labels show the local name, as street signs do, in the bundled glyphs. */
const labelLayout: SymbolLayerSpecification['layout'] = {
  'text-field': ['get', 'name:latin'],
  'text-font': MAP_FONT,
  'text-max-width': 7,
};

const placeLayout: SymbolLayerSpecification['layout'] = {
  ...labelLayout,
  'text-size': 11.5,
  'symbol-sort-key': ['coalesce', ['get', 'rank'], 20],
};

/** One polygon per tile, which masks the overview. A stock archive has none. */
const coverageLayer: FillLayerSpecification = {
  ...createLayerBase('coverage'),
  type: 'fill',
  paint: {'fill-color': mapColor.land, 'fill-antialias': false},
};

const terrainLayers: LayerSpecification[] = [
  {
    ...createLayerBase('landuse'),
    type: 'fill',
    paint: {
      'fill-color': [
        'match',
        ['get', 'class'],
        'cemetery',
        '#dde8d5',
        'hospital',
        '#f6e8e6',
        '#edeae3',
      ],
      'fill-antialias': false,
    },
  },
  {
    ...createLayerBase('landcover'),
    type: 'fill',
    paint: {
      'fill-color': ['match', ['get', 'class'], 'wood', '#d3e5c8', '#deecd1'],
      'fill-antialias': false,
    },
  },
  {
    ...createLayerBase('waterway'),
    type: 'line',
    paint: {
      'line-color': mapColor.water,
      'line-width': interpolateByZoom([6, 0.8], [16, 3]),
    },
  },
  {
    ...createLayerBase('water'),
    type: 'fill',
    paint: {'fill-color': mapColor.water},
  },
];

const roadLayers = ROADS.map(createRoadLayer);

export const COVERAGE_LAYER_ID = coverageLayer.id;

/** A feature of one of these shows that a street tile is present. */
export const STREET_CONTENT_LAYER_IDS = [...terrainLayers, ...roadLayers].map(
  layer => layer.id,
);

/** Layers for an archive in the OpenMapTiles schema. */
export const streetGeometryLayers: LayerSpecification[] = [
  coverageLayer,
  ...terrainLayers,
  {
    ...createLayerBase('building'),
    type: 'fill',
    minzoom: 14,
    paint: {'fill-color': '#e7e2d9', 'fill-outline-color': '#d9d3c7'},
  },
  ...ROADS.map(createCasingLayer),
  ...roadLayers,
  {
    ...createLayerBase('transportation', 'rail'),
    type: 'line',
    filter: matchClass(['rail', 'transit']),
    paint: {
      'line-color': '#c9c5bf',
      'line-width': interpolateByZoom([10, 0.5], [18, 1.6]),
    },
  },
  {
    ...createLayerBase('boundary'),
    type: 'line',
    filter: ['==', ['get', 'admin_level'], 2],
    paint: {'line-color': mapColor.boundary, 'line-width': 1},
  },
];

export const streetLabelLayers: SymbolLayerSpecification[] = [
  {
    ...createLayerBase('transportation_name'),
    type: 'symbol',
    minzoom: 13,
    layout: {
      ...labelLayout,
      'symbol-placement': 'line',
      'text-size': interpolateByZoom([13, 10], [18, 14]),
    },
    paint: createLabelPaint('#5c5850'),
  },
  {
    ...createLayerBase('poi', 'station'),
    type: 'symbol',
    minzoom: 14,
    filter: matchClass(['railway']),
    layout: {...labelLayout, 'text-size': 11, 'text-padding': 14},
    paint: createLabelPaint('#3b6ea5'),
  },
  {
    ...createLayerBase('place', 'district'),
    type: 'symbol',
    minzoom: 11,
    maxzoom: 15,
    filter: matchClass(['suburb', 'quarter', 'village']),
    layout: {...placeLayout, 'text-padding': 16},
    paint: createLabelPaint(mapColor.districtLabel),
  },
  {
    ...createLayerBase('place', 'town'),
    type: 'symbol',
    minzoom: 8,
    maxzoom: 14,
    filter: matchClass(['town']),
    layout: {...placeLayout, 'text-padding': 8},
    paint: createLabelPaint(mapColor.townLabel),
  },
  {
    ...createLayerBase('place', 'city'),
    type: 'symbol',
    minzoom: 3.5,
    maxzoom: 13,
    filter: matchClass(['city']),
    layout: {
      ...placeLayout,
      'text-size': interpolateByZoom([4, 11], [12, 18]),
      'text-padding': 6,
    },
    paint: createLabelPaint(mapColor.cityLabel),
  },
];
