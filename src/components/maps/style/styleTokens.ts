import type {SymbolLayerSpecification} from '@maplibre/maplibre-gl-style-spec';

export const OVERVIEW_SOURCE_ID = 'overview';
export const STREET_SOURCE_ID = 'streets';

/** From this zoom on, street tiles replace the overview wherever they exist. */
export const MIN_STREET_DETAIL_ZOOM = 10;

export const MAP_FONT = ['NotoSans'];

export const mapColor = {
  land: '#f6f4ef',
  water: '#b5d6ea',
  boundary: '#b3a9bd',
  cityLabel: '#33302b',
  townLabel: '#55514a',
  districtLabel: '#6f677c',
  userPosition: '#3B8BFF',
};

export function createLabelPaint(
  textColor: string,
): SymbolLayerSpecification['paint'] {
  return {
    'text-color': textColor,
    'text-halo-color': '#ffffff',
    'text-halo-width': 1.3,
  };
}
