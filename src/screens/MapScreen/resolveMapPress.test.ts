import type {Feature, GeoJsonProperties} from 'geojson';

import type {MapViewport} from '@/adapters/mapTypes';
import {MAX_ZOOM} from '@/components/maps/mapCamera';

import {type MapPressResult, resolveMapPress} from './resolveMapPress';

const viewport: MapViewport = {
  lat: 47.5,
  lng: 19,
  zoom: 10,
  bounds: {west: 18.5, south: 47, east: 19.5, north: 48},
};

function createFeature(lng: number, properties: GeoJsonProperties): Feature {
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lng, 47.5]},
    properties,
  };
}

const createPin = (noticeId: string, lng: number): Feature =>
  createFeature(lng, {noticeId, noticeCount: 1});

const clientCluster = createFeature(19, {cluster: true, noticeCount: 2});

function pressFeatures(
  features: Feature[],
  leaves: Feature[] = [],
  zoom = viewport.zoom,
): Promise<MapPressResult> {
  return resolveMapPress(
    features,
    {lat: 47.5, lng: 19},
    {...viewport, zoom},
    {getClusterLeaves: () => Promise.resolve(leaves)},
  );
}

test('the pin nearest to the finger is selected', async () => {
  const pins = [createPin('far', 19.02), createPin('near', 19.01)];

  expect(await pressFeatures(pins)).toEqual({
    type: 'select',
    noticeIds: ['near'],
  });
});

test('a press on the position dot selects nothing', async () => {
  expect(await pressFeatures([createFeature(19, {})])).toEqual({
    type: 'select',
    noticeIds: [],
  });
});

test('a cluster zooms in until its pins span half of the view', async () => {
  const leaves = [createPin('a', 19), createPin('b', 19.0625)];

  expect(await pressFeatures([clientCluster], leaves)).toEqual({
    type: 'zoom',
    camera: {lat: 47.5, lng: 19.03125, zoom: 13},
  });
});

test('a cluster of pins at one position selects them all', async () => {
  const leaves = [createPin('a', 19), createPin('b', 19.00005)];

  expect(await pressFeatures([clientCluster], leaves)).toEqual({
    type: 'select',
    noticeIds: ['a', 'b'],
  });
});

test('a cluster at the maximum zoom selects all of its pins', async () => {
  const leaves = [createPin('a', 19), createPin('b', 19.0003)];

  expect(await pressFeatures([clientCluster], leaves, MAX_ZOOM)).toEqual({
    type: 'select',
    noticeIds: ['a', 'b'],
  });
});

test('a server cluster zooms in two levels', async () => {
  expect(await pressFeatures([createFeature(19, {noticeCount: 40})])).toEqual({
    type: 'zoom',
    camera: {lat: 47.5, lng: 19, zoom: 12},
  });
});
