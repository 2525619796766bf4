import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Notice, ServerMessage} from '@/api/generated/api';
import * as noticeBadges from '@/components/notice/noticeBadges';

import {buildNotice, buildProfile} from '../support/fixtures';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {pressButton, pressControl} from '../support/steps';
import {
  acceptSocket,
  findCard,
  listRequestParams,
  sendMessage,
  serveNotices,
} from './browseSteps';

const barista = buildNotice();
const driver = buildNotice({
  id: 'driver',
  title: 'Driver',
  category: 'driving',
});

const createArrival = (notice: Notice): ServerMessage => ({
  type: 'notice.active',
  noticeId: notice.id,
  notice,
});

async function openFeed(
  options?: Parameters<typeof createTestApp>[0],
): Promise<TestApp> {
  const app = await createTestApp(options);
  serveNotices(app, [barista, driver]);
  renderApp(app);
  await findCard(barista.title);
  return app;
}

async function restartOffline(
  app: TestApp,
  prepareStorage?: () => void,
): Promise<void> {
  await waitFor(() =>
    expect(app.adapters.storage.getString('queryCache')).toContain(barista.id),
  );
  screen.unmount();
  prepareStorage?.();
  app.adapters.setOnline(false);
  app.server.resetHandlers();
  app.server.onAny().networkError();
  renderApp(app);
}

afterEach(() => {
  jest.restoreAllMocks();
  act(() => focusManager.setFocused(undefined));
});

test('a device origin follows the GPS position on return to the foreground', async () => {
  const app = await createTestApp({isOnboarded: false});
  renderApp(app);
  await pressButton('Skip');
  await pressButton('Use my location');
  await screen.findByLabelText('Budapest, change location');

  act(() => focusManager.setFocused(false));
  app.adapters.device.position = {lat: 52.2297, lng: 21.0122};
  act(() => focusManager.setFocused(true));

  expect(
    await screen.findByLabelText('Warszawa, change location'),
  ).toBeVisible();
});

describe('filters', () => {
  test('default to 10 km, any date and every category', async () => {
    const app = await openFeed();

    expect(listRequestParams(app, '/notices')[0]).toMatchObject({
      radiusKm: 10,
      maxAgeHours: undefined,
      categories: [],
    });
  });

  test('a chosen distance reaches the request and the subscription', async () => {
    const app = await openFeed();
    const socket = await acceptSocket(app);

    await pressButton('Filters: 10 km');
    await pressControl('radio', '3 km');

    await waitFor(() =>
      expect(listRequestParams(app, '/notices').at(-1)).toMatchObject({
        radiusKm: 3,
      }),
    );
    expect(socket.sentMessages.at(-1)).toMatchObject({radiusKm: 3});
  });

  test('persist across a restart', async () => {
    const app = await openFeed();
    await pressControl('checkbox', 'Driving');

    screen.unmount();
    renderApp(app);

    expect(
      await screen.findByRole('checkbox', {name: 'Driving'}),
    ).toBeChecked();
  });

  test('a region that uses miles shows miles', async () => {
    await openFeed({device: {region: 'GB'}});

    expect(screen.getByLabelText('Filters: 6.2 mi')).toBeVisible();
  });
});

describe('live updates', () => {
  test('an arrival appears at once at the top of the feed', async () => {
    const socket = await acceptSocket(await openFeed());

    sendMessage(socket, createArrival(buildNotice({id: 'new', title: 'Cook'})));

    expect(await findCard('Cook')).toBeOnTheScreen();
  });

  test('an arrival waits behind the pill while the feed is scrolled', async () => {
    const socket = await acceptSocket(await openFeed());
    fireEvent.scroll(screen.getByTestId('feed-list'), {
      nativeEvent: {
        contentOffset: {x: 0, y: 50},
        contentSize: {width: 400, height: 2000},
        layoutMeasurement: {width: 400, height: 900},
      },
    });

    sendMessage(socket, createArrival(buildNotice({id: 'new', title: 'Cook'})));

    expect(await screen.findByText('1 new job')).toBeVisible();
    expect(screen.queryByText('Cook')).toBeNull();
  });

  test('one vote renders one card', async () => {
    const socket = await acceptSocket(await openFeed());
    // Each card calls this once per render.
    const badgeSpy = jest.spyOn(noticeBadges, 'getAvailabilityBadge');

    sendMessage(socket, {
      type: 'vote.changed',
      noticeId: driver.id,
      status: 'Active',
      openVotes: 7,
      filledVotes: 0,
      myVote: null,
      lastConfirmedAt: driver.lastConfirmedAt,
    });

    await screen.findByLabelText(/7 still open/);
    expect(badgeSpy.mock.calls.map(([, {id}]) => id)).toEqual([driver.id]);
  });

  test('the socket closes in the background, and the foreground catches up', async () => {
    const app = await openFeed();
    const socket = await acceptSocket(app);

    act(() => focusManager.setFocused(false));
    expect(socket.readyState).not.toBe(socket.OPEN);
    serveNotices(app, [buildNotice({id: 'missed', title: 'Cook'})]);
    act(() => focusManager.setFocused(true));
    await acceptSocket(app);

    expect(await findCard('Cook')).toBeOnTheScreen();
  });
});

test('pulling to refresh offline keeps the loaded pages', async () => {
  const app = await createTestApp();
  app.server
    .onGet('/notices')
    .reply(({params}) => [
      200,
      (params as {cursor?: string}).cursor === 'next'
        ? {items: [driver], nextCursor: null}
        : {items: [barista], nextCursor: 'next'},
    ]);
  renderApp(app);
  fireEvent(await findCard(barista.title), 'endReached');
  const driverCard = await findCard(driver.title);
  app.server.onGet('/notices').networkError();
  act(() => app.adapters.setOnline(false));

  fireEvent(driverCard, 'refresh');

  await waitFor(() =>
    expect(listRequestParams(app, '/notices')).toHaveLength(3),
  );
  expect(await findCard(driver.title)).toBeOnTheScreen();
});

describe('after an offline restart', () => {
  test('the cached feed shows with the time of its last update', async () => {
    await restartOffline(await openFeed());

    expect(await findCard(barista.title)).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent(
      /Offline.*Updated just now/,
    );
  });

  test('a category filters the cached feed', async () => {
    await restartOffline(await openFeed());

    await pressControl('checkbox', 'Driving');

    expect(await findCard(driver.title)).toBeOnTheScreen();
    expect(screen.queryByText(barista.title)).toBeNull();
  });

  test('another account’s cache is not shown', async () => {
    const app = await openFeed({profile: buildProfile()});

    await restartOffline(app, () =>
      app.adapters.storage.setString('sessionUserId', '"another user"'),
    );

    expect(await screen.findByText('No connection')).toBeVisible();
  });
});

describe('search', () => {
  async function typeSearch(text: string): Promise<void> {
    fireEvent.changeText(
      await screen.findByPlaceholderText('Search jobs or businesses'),
      text,
    );
  }

  test('keeps the previous results while the next ones load', async () => {
    const app = await openFeed();
    await pressButton('Search jobs or businesses');
    await typeSearch('bar');
    await findCard(barista.title);
    app.server.onGet('/notices').reply(() => new Promise(() => undefined));

    await typeSearch(' baris\ud83d ');

    await waitFor(() =>
      expect(listRequestParams(app, '/notices').at(-1)).toMatchObject({
        q: 'baris',
      }),
    );
    expect(await findCard(barista.title)).toBeOnTheScreen();
  });

  test('remembers a search whose result was opened', async () => {
    await openFeed();
    await pressButton('Search jobs or businesses');
    await typeSearch('barista');
    fireEvent.press(await findCard(barista.title));
    await pressButton('Back');

    await pressButton('Clear the search');

    expect(await screen.findByLabelText('Remove “barista”')).toBeVisible();
  });
});
