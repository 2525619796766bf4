import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';

import {createMapStyle} from '@/components/maps/style/createMapStyle';
import {CATEGORIES} from '@/constant/categories';
import type {PinMarker} from '@/hooks/useMapContent';

import sprites from '../../../map-assets/map/pins@2x.json';
import {
  createMarkerOverlay,
  createPositionOverlay,
  createSelectionOverlay,
} from './mapOverlays';

const pin: PinMarker = {
  id: 'notice',
  lat: 47.5,
  lng: 19,
  title: 'Barista wanted',
  category: 'hospitality',
  status: 'open',
};

test('the overlays are valid on top of the style', () => {
  const style = createMapStyle({
    bundleUrl: 'asset://',
    overviewArchiveUrl: 'asset://map/overview.pmtiles',
    streetArchiveUrl: 'asset://map/streets.pmtiles',
  });
  for (const {id, data, sourceOptions, layers} of [
    createPositionOverlay(pin),
    createMarkerOverlay({pins: [pin], clusters: []}),
    createSelectionOverlay(pin),
  ]) {
    style.sources[id] = {type: 'geojson', data, ...sourceOptions};
    style.layers.push(...layers);
  }

  expect(validateStyleMin(style)).toEqual([]);
});

test('a pin counts one notice and a server cluster all of its notices', () => {
  const {data} = createMarkerOverlay({
    pins: [pin],
    clusters: [{lat: 52, lng: 21, count: 40}],
  });

  expect(
    data.features.map(({properties}): unknown => properties?.noticeCount),
  ).toEqual([1, 40]);
});

test('every status and category has a sprite', () => {
  const pins = (['verified', 'open', 'uncertain'] as const).flatMap(status =>
    CATEGORIES.map(category => ({...pin, status, category})),
  );

  const {data} = createMarkerOverlay({pins, clusters: []});

  expect(
    data.features.map(({properties}): unknown => properties?.icon).sort(),
  ).toEqual(Object.keys(sprites).sort());
});
