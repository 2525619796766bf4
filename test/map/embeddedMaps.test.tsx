import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {I18nextProvider} from 'react-i18next';

import {AdaptersContext} from '@/adapters/AdaptersContext';
import type {Coordinates} from '@/adapters/types';
import {OVERVIEW_ZOOM, STREET_ZOOM} from '@/components/maps/mapCamera';
import MiniMap from '@/components/maps/MiniMap';
import PinPickerMap from '@/components/maps/PinPickerMap';
import {createI18n} from '@/locales/createI18n';
import {getDistanceKm} from '@/utils/distance';

import {
  createMemoryAdapters,
  type MemoryAdapters,
} from '../support/createMemoryAdapters';
import {BUDAPEST} from '../support/fixtures';

const WARSAW = {lat: 52.2319, lng: 21.0067};
const NO_STREETS_NOTE = 'No street map for this area';

const onChange = jest.fn<void, [Coordinates]>();
let adapters: MemoryAdapters;

beforeEach(() => {
  onChange.mockClear();
  adapters = createMemoryAdapters();
});

function Providers({children}: {children: ReactNode}): ReactElement {
  const [i18n] = useState(() => createI18n('en'));
  const [queryClient] = useState(
    () => new QueryClient({defaultOptions: {queries: {retry: false}}}),
  );
  return (
    <AdaptersContext value={adapters}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </I18nextProvider>
    </AdaptersContext>
  );
}

async function renderMap(element: ReactElement): Promise<void> {
  render(element, {wrapper: Providers});
  await screen.findByTestId('map-view');
}

const finishDrawing = (): Promise<void> =>
  act(() => Promise.resolve(adapters.map.getViewProps().onIdle()));

describe('MiniMap', () => {
  const miniMap = (
    <MiniMap coordinates={BUDAPEST} category="care" pinStatus="verified" />
  );

  test('the label states the pin status', async () => {
    await renderMap(miniMap);

    expect(screen.getByRole('img', {name: /Verified/})).toBeVisible();
  });

  test('the map data is credited', async () => {
    await renderMap(miniMap);

    expect(
      screen.getByText('© OpenMapTiles © OpenStreetMap contributors'),
    ).toBeVisible();
  });

  test('a street tile keeps the street zoom and shows no note', async () => {
    adapters.map.renderedLayerIds = ['streets-coverage'];
    await renderMap(miniMap);

    await finishDrawing();

    expect(screen.queryByText(NO_STREETS_NOTE)).toBeNull();
    expect(adapters.map.getViewProps().camera.zoom).toBe(STREET_ZOOM);
  });

  test('without a street tile it zooms out to the overview, with a note', async () => {
    await renderMap(miniMap);

    await finishDrawing();

    expect(screen.getByText(NO_STREETS_NOTE)).toBeVisible();
    expect(adapters.map.getViewProps().camera.zoom).toBe(OVERVIEW_ZOOM);
  });

  test('a street archive without a coverage layer hides the overview', async () => {
    adapters.map.renderedLayerIds = ['streets-minor'];
    await renderMap(miniMap);

    await finishDrawing();

    expect([...adapters.map.hiddenSourceIds]).toEqual(['overview']);
  });

  test('the overview returns where such an archive ends', async () => {
    adapters.map.renderedLayerIds = ['streets-minor'];
    await renderMap(miniMap);
    await finishDrawing();
    adapters.map.renderedLayerIds = [];

    await finishDrawing();

    expect([...adapters.map.hiddenSourceIds]).toEqual([]);
  });

  test('a failure to prepare the assets can be retried', async () => {
    jest
      .spyOn(adapters.map, 'resolveAssetUrls')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    render(miniMap, {wrapper: Providers});

    fireEvent.press(await screen.findByRole('button', {name: 'Try again'}));

    expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
  });
});

describe('PinPickerMap', () => {
  const createPicker = (value: Coordinates | null): ReactElement => (
    <PinPickerMap
      value={value}
      fallbackCenter={WARSAW}
      category={null}
      onChange={onChange}
    />
  );

  test('showing the fallback centre does not place the pin', async () => {
    await renderMap(createPicker(null));

    await finishDrawing();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('the pin can be placed at the fallback centre', async () => {
    await renderMap(createPicker(null));

    fireEvent.press(screen.getByRole('button', {name: 'Place the pin here'}));

    expect(onChange).toHaveBeenCalledWith(WARSAW);
  });

  test('a drag reports the new centre', async () => {
    await renderMap(createPicker(BUDAPEST));

    act(() => adapters.map.dragTo({lat: 47.51, lng: 19.07, zoom: 15}));

    expect(onChange.mock.calls).toEqual([[{lat: 47.51, lng: 19.07}]]);
  });

  test('a drag onto another copy of the world wraps the longitude', async () => {
    await renderMap(createPicker(BUDAPEST));

    act(() => adapters.map.dragTo({lat: 47, lng: 379, zoom: 2}));

    expect(onChange).toHaveBeenCalledWith({lat: 47, lng: 19});
  });

  test('a new value moves the map without reporting a change', async () => {
    await renderMap(createPicker(null));

    screen.rerender(createPicker(BUDAPEST));

    expect(adapters.map.getViewProps().camera).toMatchObject(BUDAPEST);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('zooming in on the overview is not undone', async () => {
    await renderMap(createPicker(BUDAPEST));
    await finishDrawing();

    fireEvent.press(screen.getByRole('button', {name: 'Zoom in'}));
    await finishDrawing();

    expect(adapters.map.getViewProps().camera.zoom).toBe(OVERVIEW_ZOOM + 1);
  });

  test('a screen reader action moves the pin 20 m', async () => {
    await renderMap(createPicker(BUDAPEST));

    fireEvent(screen.getByRole('img'), 'accessibilityAction', {
      nativeEvent: {actionName: 'east'},
    });

    const [position = BUDAPEST] = onChange.mock.lastCall ?? [];
    expect(getDistanceKm(BUDAPEST, position)).toBeCloseTo(0.02, 3);
  });
});
