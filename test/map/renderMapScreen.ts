import {act, screen, waitFor} from '@testing-library/react-native';
import type {Feature} from 'geojson';

import type {
  GetMapContentParams,
  MapCluster,
  MapContent,
  Notice,
} from '@/api/generated/api';

import type {MemoryDeviceOptions} from '../support/memoryDevice';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {openTab} from '../support/steps';

interface MapScreenOptions {
  notices?: Notice[];
  clusters?: MapCluster[];
  device?: MemoryDeviceOptions;
  /** Adds handlers that take precedence over the default ones. */
  prepareServer?: (server: TestApp['server']) => void;
}

export async function openMapTab(): Promise<void> {
  await openTab('Map');
  await screen.findByTestId('map-view');
}

/** Opens the Map tab and waits for its first search to finish. */
export async function renderMapScreen({
  notices = [],
  clusters = [],
  device,
  prepareServer,
}: MapScreenOptions = {}): Promise<TestApp> {
  const app = await createTestApp({device});
  const content: MapContent = {pins: notices, clusters};
  app.server.onGet('/map').reply(200, content);
  notices.forEach(notice =>
    app.server.onGet(`/notices/${notice.id}`).reply(200, notice),
  );
  prepareServer?.(app.server);
  renderApp(app);
  await openMapTab();
  await waitFor(() => {
    expect(getMapRequests(app)).not.toEqual([]);
    expect(screen.queryByText('Looking for jobs…')).toBeNull();
  });
  return app;
}

export function getMapRequests({server}: TestApp): GetMapContentParams[] {
  return server.history.get
    .filter(request => request.url === '/map')
    .map(request => request.params as GetMapContentParams);
}

export function getOverlayFeatures(
  {adapters}: TestApp,
  overlayId: 'markers' | 'selection' | 'position' = 'markers',
): Feature[] {
  const {overlays} = adapters.map.getViewProps();
  return overlays.find(({id}) => id === overlayId)?.data.features ?? [];
}

export async function pressMap(
  {adapters}: TestApp,
  features: Feature[],
): Promise<void> {
  const {camera, onPress} = adapters.map.getViewProps();
  await act(() =>
    Promise.resolve(onPress?.(features, [camera.lng, camera.lat])),
  );
}
