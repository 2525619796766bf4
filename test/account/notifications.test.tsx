import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createTestApp, renderApp} from '../support/renderApp';
import {notice, openProfile, profile, renderSignedInApp} from './signedInApp';
import {
  listRequestBodies,
  listRequestUrls,
  pressButton,
  receiveMessage,
} from './steps';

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
