import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Notification} from '@/api/generated/api';
import {searchCities} from '@/utils/cities';

import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {
  listRequestBodies,
  listRequestUrls,
  pressButton,
  receiveMessage,
} from '../support/steps';
import {notice, openProfile, profile, renderSignedInApp} from './signedInApp';

const PUSH_DEVICE_URL = /^\/me\/push-devices\/[0-9a-f-]{36}$/;

describe('notification settings', () => {
  async function openNotificationSettings(): Promise<void> {
    await pressButton('Notifications');
    await pressButton('Notification settings');
  }

  test('a radius that cannot be saved reverts, with the cause', async () => {
    const {server} = await renderSignedInApp();
    server.onPatch('/me').networkError();
    await openNotificationSettings();

    fireEvent.press(await screen.findByRole('radio', {name: '10 km'}));

    expect(await screen.findByText(/can’t reach Vitrina/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: '5 km'})).toBeChecked();
  });

  test('the home origin can be the current position', async () => {
    const app = await renderSignedInApp({position: {lat: 52.23, lng: 21.01}});
    await openNotificationSettings();

    await pressButton('Use my current location');

    expect(
      await screen.findByText('Your home area is saved.'),
    ).toBeOnTheScreen();
    expect(listRequestBodies(app, 'patch', '/me')).toEqual([
      {homeLat: 52.23, homeLng: 21.01},
    ]);
  });

  test('the home origin can be a city', async () => {
    const app = await renderSignedInApp();
    await openNotificationSettings();
    await pressButton('Choose a city');

    await pressButton('Warszawa, Poland');

    await screen.findByText('Your home area is saved.');
    const {lat, lng} = searchCities('Warszawa')[0]!;
    expect(listRequestBodies(app, 'patch', '/me')).toEqual([
      {homeLat: lat, homeLng: lng},
    ]);
  });
});

describe('notification list', () => {
  function buildNotification(noticeTitle: string): Notification {
    return {
      id: noticeTitle,
      kind: 'nearbyNotice',
      noticeId: notice.id,
      noticeTitle,
      actorName: null,
      commentText: null,
      rejectionReason: null,
      isRead: false,
      createdAt: notice.createdAt,
    };
  }

  async function openTwoPageList(): Promise<TestApp> {
    const app = await createTestApp({profile});
    app.server.onGet('/notifications').reply(({params}) => {
      const page =
        (params as {cursor?: string}).cursor === 'next'
          ? {items: [buildNotification('Second page')], nextCursor: null}
          : {items: [buildNotification('First page')], nextCursor: 'next'};
      return [200, {...page, unreadCount: 2}];
    });
    renderApp(app);
    await pressButton('Notifications, 2 unread');
    return app;
  }

  test('its end loads the next page', async () => {
    await openTwoPageList();

    fireEvent(await screen.findByText('First page'), 'endReached');

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
  });

  test('"Mark all as read" covers the pages that are not loaded', async () => {
    const app = await openTwoPageList();

    await pressButton('Mark all as read');

    await waitFor(() =>
      expect(listRequestBodies(app, 'post', '/notifications/read')).toEqual([
        {},
      ]),
    );
  });
});

describe('push', () => {
  test('the installation keeps its token across restarts', async () => {
    const app = await renderSignedInApp();
    await waitFor(() => expect(listRequestUrls(app, 'put')).toHaveLength(1));
    screen.unmount();

    renderApp(app);

    await waitFor(() => expect(listRequestUrls(app, 'put')).toHaveLength(2));
    const [firstUrl, secondUrl] = listRequestUrls(app, 'put');
    expect(firstUrl).toMatch(PUSH_DEVICE_URL);
    expect(secondUrl).toBe(firstUrl);
  });

  test('the installation is unregistered without the permission', async () => {
    const app = await renderSignedInApp({
      permissions: {notifications: 'blocked'},
    });

    await waitFor(() =>
      expect(listRequestUrls(app, 'delete')).toEqual([
        expect.stringMatching(PUSH_DEVICE_URL),
      ]),
    );
    expect(listRequestUrls(app, 'put')).toEqual([]);
  });

  test('turning a toggle on asks for the permission and registers', async () => {
    const app = await renderSignedInApp({
      permissions: {notifications: 'requestable'},
    });
    await pressButton('Notifications');

    fireEvent(
      await screen.findByLabelText('Alert me to replies'),
      'valueChange',
      true,
    );

    await waitFor(() =>
      expect(listRequestUrls(app, 'put')).toEqual([
        expect.stringMatching(PUSH_DEVICE_URL),
      ]),
    );
  });

  test('a push event is displayed', async () => {
    const app = await renderSignedInApp();
    const push = {title: 'New job', body: 'Barista', noticeId: notice.id};

    await receiveMessage(app, {type: 'push', ...push});

    expect(app.adapters.device.displayedNotifications).toEqual([
      expect.objectContaining(push),
    ]);
  });

  test('a press on a push opens its notice', async () => {
    const {adapters} = await renderSignedInApp();
    await openProfile();

    act(() => adapters.pressNotification(notice.id));

    expect(await screen.findByText(notice.body)).toBeOnTheScreen();
  });

  test('a new notification raises the count on the bell', async () => {
    const app = await createTestApp({profile});
    const page = {items: [], nextCursor: null};
    app.server
      .onGet('/notifications')
      .replyOnce(200, {...page, unreadCount: 1});
    app.server
      .onGet('/notifications')
      .replyOnce(200, {...page, unreadCount: 2});
    renderApp(app);
    await screen.findByRole('button', {name: 'Notifications, 1 unread'});

    await receiveMessage(app, {
      type: 'notification.created',
      notificationId: 'id',
    });

    expect(
      await screen.findByRole('button', {name: 'Notifications, 2 unread'}),
    ).toBeOnTheScreen();
  });
});
