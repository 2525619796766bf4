import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';

import type {MapAssetUrls} from '@/adapters/mapTypes';

import {createMapStyle} from './createMapStyle';

const assetUrls: MapAssetUrls = {
  bundleUrl: 'asset://',
  overviewArchiveUrl: 'file:///files/overview.pmtiles',
  streetArchiveUrl: 'file:///files/streets.pmtiles',
};

test('the style with both archives is valid', () => {
  expect(validateStyleMin(createMapStyle(assetUrls))).toEqual([]);
});

test('the style without a street archive is valid', () => {
  const style = createMapStyle({...assetUrls, streetArchiveUrl: null});

  expect(validateStyleMin(style)).toEqual([]);
});

test('the style loads only bundled assets', () => {
  expect(createMapStyle(assetUrls)).toMatchObject({
    glyphs: 'asset://fonts/{fontstack}/{range}.pbf',
    sprite: 'asset://map/pins',
    sources: {
      overview: {url: 'pmtiles://file:///files/overview.pmtiles'},
      streets: {url: 'pmtiles://file:///files/streets.pmtiles'},
    },
  });
});
