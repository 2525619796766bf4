import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {ServerMessage} from '@/api/generated/api';

import {BUDAPEST, buildNotice} from '../support/fixtures';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {pressButton} from '../support/steps';
import {TAB_ROLE} from '../support/tabRole';
import {
  getMapRequests,
  getOverlayFeatures,
  openMapTab,
  pressMap,
  renderMapScreen,
} from './renderMapScreen';

const WARSAW = {lat: 52.2319, lng: 21.0067};
const barista = buildNotice({id: 'barista', title: 'Barista wanted'});
const cook = buildNotice({
  id: 'cook',
  title: 'Cook wanted',
  category: 'kitchen',
});

const getIcons = (app: TestApp): unknown[] =>
  getOverlayFeatures(app).map(({properties}): unknown => properties?.icon);

function sendMessages({adapters}: TestApp, ...messages: ServerMessage[]): void {
  const socket = adapters.device.sockets.at(-1);
  act(() => {
    socket?.acceptConnection();
    messages.forEach(message => socket?.receiveMessage(message));
  });
}

describe('searching', () => {
  test('the map is not loaded until its tab is opened', async () => {
    const app = await createTestApp();
    const resolveAssetUrls = jest.spyOn(app.adapters.map, 'resolveAssetUrls');

    renderApp(app);
    await screen.findByRole(TAB_ROLE, {name: 'Map'});

    expect(resolveAssetUrls).not.toHaveBeenCalled();
  });

  test('the first view is searched without a tap', async () => {
    const app = await renderMapScreen({notices: [barista, cook]});

    expect(getIcons(app)).toEqual([
      'uncertain-hospitality',
      'uncertain-kitchen',
    ]);
  });

  test('the map label sums pins and server clusters', async () => {
    await renderMapScreen({
      notices: [barista],
      clusters: [{...BUDAPEST, count: 40}],
    });

    expect(screen.getByRole('img', {name: 'Map with 41 jobs'})).toBeVisible();
  });

  test('"Search this area" requests the dragged view', async () => {
    const app = await renderMapScreen();
    act(() => app.adapters.map.dragTo({...WARSAW, zoom: 10.5}));

    await pressButton('Search this area');

    await waitFor(() =>
      expect(getMapRequests(app).at(-1)?.west).toBeCloseTo(20.88),
    );
  });

  test('a category filter is applied to the search', async () => {
    const app = await renderMapScreen();

    await pressButton('Filters');
    fireEvent.press(await screen.findByRole('checkbox', {name: 'Trades'}));

    await waitFor(() =>
      expect(getMapRequests(app).at(-1)?.categories).toEqual(['trades']),
    );
  });

  test('an empty area offers a wider search', async () => {
    const app = await renderMapScreen();

    await pressButton('Zoom out');

    await waitFor(() => expect(getMapRequests(app).at(-1)?.zoom).toBe(11));
  });

  test('a failed search can be retried', async () => {
    const app = await renderMapScreen({
      prepareServer: server =>
        server.onGet('/map').reply(429, {code: 'rateLimited'}),
    });
    app.server.onGet('/map').reply(200, {pins: [barista], clusters: []});

    await pressButton('Try again');

    expect(
      await screen.findByRole('img', {name: 'Map with 1 job'}),
    ).toBeVisible();
  });

  test('offline, the last pins stay and are marked as old', async () => {
    const app = await renderMapScreen({notices: [barista]});
    fireEvent.press(screen.getByRole(TAB_ROLE, {name: 'Feed'}));
    app.server.onGet('/map').networkError();
    act(() => app.adapters.setOnline(false));

    await openMapTab();

    expect(await screen.findByText(/pins may be out of date/)).toBeVisible();
    expect(getIcons(app)).toHaveLength(1);
  });
});

describe('pins', () => {
  test('a pin opens its preview card', async () => {
    const app = await renderMapScreen({notices: [barista]});

    await pressMap(app, getOverlayFeatures(app));

    expect(
      await screen.findByRole('button', {name: /Barista wanted.*Uncertain/}),
    ).toBeVisible();
  });

  test('the back button clears the selection', async () => {
    const app = await renderMapScreen({notices: [barista]});
    await pressMap(app, getOverlayFeatures(app));

    act(() => void app.adapters.pressBackButton());

    expect(getOverlayFeatures(app, 'selection')).toEqual([]);
  });

  test('each of the pins at one position can be opened', async () => {
    const app = await renderMapScreen({notices: [barista, cook]});
    const pins = getOverlayFeatures(app);
    app.adapters.map.clusterLeaves = pins;
    await pressMap(
      app,
      pins.map(pin => ({...pin, properties: {cluster: true, noticeCount: 2}})),
    );

    await pressButton('Next job');

    expect(
      await screen.findByRole('button', {name: /Cook wanted/}),
    ).toBeVisible();
  });

  test('a server cluster zooms in and searches again', async () => {
    const app = await renderMapScreen({clusters: [{...BUDAPEST, count: 40}]});

    await pressMap(app, getOverlayFeatures(app));

    await waitFor(() => expect(getMapRequests(app).at(-1)?.zoom).toBe(15));
  });

  test('the list names each pin with its status for screen readers', async () => {
    await renderMapScreen({notices: [{...cook, verified: true}]});

    await pressButton('List the jobs on the map');

    expect(
      await screen.findByRole('button', {
        name: 'Cook wanted, Kitchen, Verified, 0.0 km',
      }),
    ).toBeOnTheScreen();
  });

  test('a live arrival adds a pin', async () => {
    const app = await renderMapScreen();

    sendMessages(app, {type: 'notice.active', noticeId: cook.id, notice: cook});

    await waitFor(() => expect(getIcons(app)).toEqual(['uncertain-kitchen']));
  });

  test('a live arrival survives the older reply of a search in flight', async () => {
    const app = await renderMapScreen();
    let sendReply: (() => void) | undefined;
    app.server.onGet('/map').reply(async () => {
      await new Promise<void>(resolve => (sendReply = resolve));
      return [200, {pins: [barista], clusters: []}];
    });
    sendMessages(app, {type: 'resync'});
    sendMessages(app, {type: 'notice.active', noticeId: cook.id, notice: cook});
    await waitFor(() => expect(getIcons(app)).toHaveLength(1));

    sendReply?.();

    await waitFor(() => expect(getIcons(app)).toHaveLength(2));
  });

  test('a removed notice closes its preview card', async () => {
    const app = await renderMapScreen({notices: [barista]});
    await pressMap(app, getOverlayFeatures(app));
    await screen.findByText('Barista wanted');

    sendMessages(app, {
      type: 'notice.updated',
      noticeId: barista.id,
      status: null,
      notice: null,
    });

    await waitFor(() =>
      expect(screen.queryByText('Barista wanted')).toBeNull(),
    );
  });

  test('a vote that changes no colour does not redraw the markers', async () => {
    const app = await renderMapScreen({notices: [{...barista, openVotes: 1}]});
    await pressMap(app, getOverlayFeatures(app));
    await screen.findByRole('button', {name: /1 still open/});
    const drawnFeatures = getOverlayFeatures(app);

    sendMessages(app, {
      type: 'vote.changed',
      noticeId: barista.id,
      status: 'Active',
      openVotes: 2,
      filledVotes: 0,
      myVote: null,
      lastConfirmedAt: barista.lastConfirmedAt,
    });
    await screen.findByRole('button', {name: /2 still open/});

    expect(getOverlayFeatures(app)).toBe(drawnFeatures);
  });
});

describe('my location', () => {
  test('the map moves to the position once permission is granted', async () => {
    const app = await renderMapScreen({
      device: {position: WARSAW, permissions: {location: 'requestable'}},
    });

    await pressButton('Show my location');

    await waitFor(() =>
      expect(app.adapters.map.getViewProps().camera).toMatchObject(WARSAW),
    );
  });

  test('a blocked permission leads to the system settings', async () => {
    const app = await renderMapScreen({
      device: {permissions: {location: 'blocked'}},
    });

    await pressButton('Show my location');
    await pressButton('Open phone settings');

    expect(app.adapters.device.settingsOpenCount).toBe(1);
  });

  test('a missing fix is explained', async () => {
    await renderMapScreen({device: {position: null}});

    await pressButton('Show my location');

    expect(
      await screen.findByText(/We couldn’t find your location/),
    ).toBeOnTheScreen();
  });
});
