import type {
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {MapAssetUrls} from '@/adapters/mapTypes';

import {overviewLayers} from './overviewLayers';
import {streetLayers} from './streetLayers';
import {mapColor, OVERVIEW_SOURCE_ID, STREET_SOURCE_ID} from './styleTokens';

function createArchiveSource(archiveUrl: string): SourceSpecification {
  return {type: 'vector', url: `pmtiles://${archiveUrl}`};
}

export function createMapStyle({
  bundleUrl,
  overviewArchiveUrl,
  streetArchiveUrl,
}: MapAssetUrls): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    glyphs: `${bundleUrl}fonts/{fontstack}/{range}.pbf`,
    sprite: `${bundleUrl}map/pins`,
    sources: {[OVERVIEW_SOURCE_ID]: createArchiveSource(overviewArchiveUrl)},
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: {'background-color': mapColor.land},
      },
      ...overviewLayers,
    ],
  };
  if (streetArchiveUrl !== null) {
    style.sources[STREET_SOURCE_ID] = createArchiveSource(streetArchiveUrl);
    style.layers.push(...streetLayers);
  }
  return style;
}
