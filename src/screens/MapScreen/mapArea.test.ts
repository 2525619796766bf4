import type {MapViewport} from '@/adapters/mapTypes';

import {containsPoint, needsSearch, wrapBounds} from './mapArea';

const area: MapViewport = {
  lat: 47.5,
  lng: 19,
  zoom: 10,
  bounds: {west: 18, south: 47, east: 20, north: 48},
};
const zoomedIn: MapViewport = {
  ...area,
  zoom: 11,
  bounds: {west: 18.5, south: 47.25, east: 19.5, north: 47.75},
};
const pacific = {west: 170, south: -20, east: 190, north: -10};

test('bounds across the antimeridian wrap so that west exceeds east', () => {
  expect(wrapBounds(pacific)).toEqual({...pacific, east: -170});
});

test('bounds wider than the world become the whole world', () => {
  expect(wrapBounds({...pacific, west: -200})).toMatchObject({
    west: -180,
    east: 180,
  });
});

test.each([pacific, wrapBounds(pacific)])(
  'bounds %j contain only the longitudes around the antimeridian',
  bounds => {
    const longitudes = [175, -175, 0].filter(lng =>
      containsPoint(bounds, {lat: -15, lng}),
    );

    expect(longitudes).toEqual([175, -175]);
  },
);

test('a view that leaves the searched area needs a search', () => {
  expect(needsSearch(area, zoomedIn, false)).toBe(true);
});

test('zooming in on a complete set of pins needs no search', () => {
  expect(needsSearch(zoomedIn, area, false)).toBe(false);
});

test('zooming in on server clusters needs a search', () => {
  expect(needsSearch(zoomedIn, area, true)).toBe(true);
});
