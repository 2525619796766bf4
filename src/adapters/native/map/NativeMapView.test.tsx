import {Camera, GeoJSONSource, Map} from '@maplibre/maplibre-react-native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {Feature} from 'geojson';
import type * as React from 'react';
import {createRef, type ReactNode, type Ref} from 'react';

import type {MapHandle, MapViewProps} from '@/adapters/mapTypes';

import NativeMapView from './NativeMapView';

const viewState = {center: [19, 47.5], zoom: 13, bounds: [18, 47, 20, 48]};
const expectedViewport = {
  lat: 47.5,
  lng: 19,
  zoom: 13,
  bounds: {west: 18, south: 47, east: 20, north: 48},
};
const cluster: Feature = {
  type: 'Feature',
  geometry: {type: 'Point', coordinates: [19, 47.5]},
  properties: {cluster_id: 7, point_count: 3},
};

const mockMethods = {
  getViewState: () => Promise.resolve(viewState),
  getCenter: () => Promise.resolve(viewState.center),
  project: () => Promise.resolve([200, 300]),
  queryRenderedFeatures: jest.fn(),
  setSourceVisibility: jest.fn(),
  easeTo: jest.fn(),
  getClusterLeaves: jest.fn(),
};

jest.mock('@maplibre/maplibre-react-native', () => {
  const react = jest.requireActual<typeof React>('react');
  const createStub = () =>
    function Stub(props: {ref: Ref<unknown>; children: ReactNode}): ReactNode {
      react.useImperativeHandle(props.ref, () => mockMethods);
      return props.children;
    };
  return {
    Map: createStub(),
    Camera: createStub(),
    GeoJSONSource: createStub(),
    Layer: createStub(),
  };
});

const handle = createRef<MapHandle>();
const props: MapViewProps = {
  ref: handle,
  mapStyle: {version: 8, sources: {}, layers: []},
  camera: {lat: 47.5, lng: 19, zoom: 13},
  cameraDurationMs: 400,
  minZoom: 2,
  maxZoom: 18,
  isInteractive: true,
  isEmbedded: false,
  overlays: [
    {
      id: 'markers',
      data: {type: 'FeatureCollection', features: []},
      layers: [],
    },
  ],
  onViewportChange: jest.fn(),
  onIdle: jest.fn(),
  onPress: jest.fn(),
};
const warsaw = {lat: 52.2, lng: 21, zoom: 15};

const emitMapEvent = (name: string, nativeEvent?: object): Promise<void> =>
  act(() => {
    fireEvent(screen.UNSAFE_getByType(Map), name, {nativeEvent});
    return Promise.resolve();
  });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<NativeMapView {...props} />);
});

afterEach(() => jest.useRealTimers());

test('the first camera is the initial view state, longitude first', () => {
  expect(screen.UNSAFE_getByType(Camera).props.initialViewState).toEqual({
    center: [19, 47.5],
    zoom: 13,
  });
});

test('the viewport is reported once the map has loaded', async () => {
  await emitMapEvent('didFinishLoadingMap');

  expect(props.onViewportChange).toHaveBeenCalledWith(expectedViewport);
});

test('a region change before the map has loaded is ignored', async () => {
  await emitMapEvent('regionDidChange', {...viewState, center: [0, 0]});

  expect(props.onViewportChange).not.toHaveBeenCalled();
});

test('a region change after the map has loaded is reported', async () => {
  await emitMapEvent('didFinishLoadingMap');
  await emitMapEvent('regionDidChange', {...viewState, zoom: 14});

  expect(props.onViewportChange).toHaveBeenLastCalledWith({
    ...expectedViewport,
    zoom: 14,
  });
});

test('a camera set during loading is applied after it', async () => {
  screen.rerender(<NativeMapView {...props} camera={warsaw} />);
  expect(mockMethods.easeTo).not.toHaveBeenCalled();

  await emitMapEvent('didFinishLoadingMap');

  expect(mockMethods.easeTo.mock.calls).toEqual([
    [{center: [21, 52.2], zoom: 15, duration: 400}],
  ]);
});

test('the viewport of a replaced camera is not reported', async () => {
  screen.rerender(<NativeMapView {...props} camera={warsaw} />);

  await emitMapEvent('didFinishLoadingMap');

  expect(props.onViewportChange).not.toHaveBeenCalled();
});

test('a run of frames is followed by one idle event', async () => {
  await emitMapEvent('didFinishLoadingMap');

  await emitMapEvent('didFinishRenderingFrameFully');
  await emitMapEvent('didFinishRenderingFrameFully');
  jest.runAllTimers();

  expect(props.onIdle).toHaveBeenCalledTimes(1);
});

test('a frame before the map has loaded is not idleness', async () => {
  await emitMapEvent('didFinishRenderingFrameFully');
  jest.runAllTimers();

  expect(props.onIdle).not.toHaveBeenCalled();
});

test('a source has the press handler that enables hit testing', () => {
  expect(screen.UNSAFE_getByType(GeoJSONSource).props.onPress).toBeDefined();
});

test.each([
  ['a source', {features: [cluster]}, [cluster]],
  ['the bare map', {}, []],
])('a press on %s reports its features', async (_name, event, expected) => {
  await emitMapEvent('press', {...event, lngLat: [19, 47.5]});

  expect(props.onPress).toHaveBeenCalledWith(expected, [19, 47.5]);
});

test('the centre query is a box around the projected centre', async () => {
  await handle.current?.queryCenterFeatures(['roads'], 10);

  expect(mockMethods.queryRenderedFeatures).toHaveBeenCalledWith(
    [
      [190, 290],
      [210, 310],
    ],
    {layers: ['roads']},
  );
});

test('every leaf of a cluster is requested', async () => {
  await handle.current?.getClusterLeaves('markers', cluster);

  expect(mockMethods.getClusterLeaves).toHaveBeenCalledWith(7, 3, 0);
});

test('source visibility takes the flag before the id', async () => {
  await handle.current?.setSourceVisibility('overview', false);

  expect(mockMethods.setSourceVisibility).toHaveBeenCalledWith(
    false,
    'overview',
  );
});
