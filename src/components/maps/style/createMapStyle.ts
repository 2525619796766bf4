import type {
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {MapAssetUrls} from '@/adapters/mapTypes';

import {
  createOverviewLabelLayers,
  overviewTerrainLayers,
} from './overviewLayers';
import {streetGeometryLayers, streetLabelLayers} from './streetLayers';
import {
  mapColor,
  MIN_STREET_DETAIL_ZOOM,
  OVERVIEW_SOURCE_ID,
  STREET_SOURCE_ID,
} from './styleTokens';

const MAX_STYLE_ZOOM = 24;

function createArchiveSource(archiveUrl: string): SourceSpecification {
  return {type: 'vector', url: `pmtiles://${archiveUrl}`};
}

export function createMapStyle({
  bundleUrl,
  overviewArchiveUrl,
  streetArchiveUrl,
}: MapAssetUrls): StyleSpecification {
  const hasStreets = streetArchiveUrl !== null;
  return {
    version: 8,
    glyphs: `${bundleUrl}fonts/{fontstack}/{range}.pbf`,
    sprite: `${bundleUrl}map/pins`,
    sources: {
      [OVERVIEW_SOURCE_ID]: createArchiveSource(overviewArchiveUrl),
      ...(hasStreets && {
        [STREET_SOURCE_ID]: createArchiveSource(streetArchiveUrl),
      }),
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: {'background-color': mapColor.land},
      },
      ...overviewTerrainLayers,
      // Zoomed in, the overview's labels lie under the street tiles' mask.
      ...createOverviewLabelLayers(MIN_STREET_DETAIL_ZOOM, MAX_STYLE_ZOOM),
      ...(hasStreets ? streetGeometryLayers : []),
      // Zoomed out, they lie over the roads and yield to the streets' labels.
      ...createOverviewLabelLayers(0, MIN_STREET_DETAIL_ZOOM),
      ...(hasStreets ? streetLabelLayers : []),
    ],
  };
}
