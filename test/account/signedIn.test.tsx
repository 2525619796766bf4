import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import type {LeaderboardEntry, Profile} from '@/api/generated/api';
import {createAppStore} from '@/atoms/createAppStore';
import {restoreSessionAtom} from '@/atoms/session';
import {outboxAtom} from '@/offline/outboxAtoms';
import {enqueueVoteAtom} from '@/offline/queue/actionAtoms';
import type {PublishAction} from '@/offline/types';

import {BUDAPEST, buildNotice, buildProfile} from '../support/fixtures';
import type {MemoryDeviceOptions} from '../support/memoryDevice';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {
  fillField,
  listRequestBodies,
  listRequestUrls,
  openTab,
  pressButton,
  receiveMessage,
} from './steps';

const PUSH_DEVICE_URL = /^\/me\/push-devices\/[0-9a-f-]{36}$/;
const profile = buildProfile({xp: 90});
const notice = buildNotice();

async function renderSignedInApp(
  device?: MemoryDeviceOptions,
): Promise<TestApp> {
  const app = await createTestApp({profile, device});
  app.server.onGet(`/notices/${notice.id}`).reply(200, notice);
  renderApp(app);
  return app;
}

async function openProfile(): Promise<void> {
  await openTab('Profile');
  await screen.findByText('Test hunter');
}

async function openSettings(): Promise<void> {
  await openProfile();
  await pressButton('Settings');
}

describe('profile sync', () => {
  test('a new time zone of the device is sent to the server', async () => {
    const app = await renderSignedInApp({timeZone: 'Europe/London'});

    await waitFor(() =>
      expect(listRequestBodies(app, 'patch', '/me')).toEqual([
        {timeZone: 'Europe/London'},
      ]),
    );
  });
});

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

describe('XP', () => {
  async function changeXp(
    app: TestApp,
    changes: Partial<Profile>,
  ): Promise<void> {
    const changedProfile = {...profile, ...changes};
    app.server.onGet('/me').reply(200, changedProfile);
    await receiveMessage(app, {
      type: 'xp.changed',
      points: 2,
      reason: 'confirm',
      profile: changedProfile,
    });
  }

  test('the events of one action show as one gain', async () => {
    const app = await renderSignedInApp();
    await openProfile();

    await changeXp(app, {xp: 96});
    await receiveMessage(app, {
      type: 'xp.changed',
      points: 4,
      reason: 'streak',
      profile,
    });

    expect(await screen.findByText('+6 XP')).toBeOnTheScreen();
    expect(screen.getAllByText(/^\+\d+ XP$/)).toHaveLength(1);
  });

  test('a new rank is celebrated', async () => {
    const app = await renderSignedInApp();
    await openProfile();

    await changeXp(app, {xp: 100, rank: 'Scout'});

    expect(await screen.findByText('New rank!')).toBeOnTheScreen();
  });
});

describe('profile and leaderboard', () => {
  test('a rejected sign shows its reason', async () => {
    const app = await createTestApp({profile});
    const rejected = buildNotice({
      posterId: profile.id,
      status: 'Rejected',
      rejectionReason: 'offensiveText',
    });
    app.server
      .onGet('/me/notices')
      .reply(200, {items: [rejected], nextCursor: null});
    renderApp(app);

    await openProfile();

    expect(
      await screen.findByText(/contains offensive words/),
    ).toBeOnTheScreen();
  });

  test('a queued sign is listed before the server has it', async () => {
    const app = await createTestApp({profile, device: {isOnline: false}});
    const action: PublishAction = {
      type: 'publish',
      id: 'action',
      userId: profile.id,
      performedAt: notice.createdAt,
      state: {status: 'waiting'},
      isDuplicateChecked: false,
      values: {...notice, businessName: '', position: BUDAPEST},
    };
    createAppStore(app.adapters).set(outboxAtom, {
      actions: [action],
      drafts: [],
    });
    renderApp(app);

    await openProfile();

    expect(
      screen.getByRole('button', {name: 'Barista wanted, Waiting to be sent'}),
    ).toBeOnTheScreen();
  });

  test('a blocked user keeps the position without the name', async () => {
    const app = await createTestApp({profile});
    const entry: LeaderboardEntry = {
      position: 1,
      userId: 'blocked',
      displayName: null,
      isBlocked: true,
      rank: 'Scout',
      points: 120,
    };
    app.server.onGet('/leaderboard').reply(200, {items: [entry], me: null});
    renderApp(app);

    await openTab('Leaderboard');

    expect(
      await screen.findByLabelText('Position 1: Blocked user, 120 XP'),
    ).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  async function renderWithQueuedVote(): Promise<TestApp> {
    const app = await createTestApp({profile, device: {isOnline: false}});
    const store = createAppStore(app.adapters);
    await store.set(restoreSessionAtom);
    store.set(enqueueVoteAtom, {
      noticeId: notice.id,
      noticeTitle: notice.title,
      value: 'open',
    });
    renderApp(app);
    return app;
  }

  test('sign-out warns about queued actions', async () => {
    await renderWithQueuedVote();
    await openSettings();

    await pressButton('Sign out');

    expect(
      await screen.findByText(/^1 item hasn’t been sent yet/),
    ).toBeOnTheScreen();
  });

  test('sign-out works without the server', async () => {
    const {server, adapters} = await renderSignedInApp();
    server.onDelete('/auth/session').networkError();
    await openSettings();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    fireEvent.press(
      within(screen.getByLabelText('Sign out?')).getByRole('button', {
        name: 'Sign out',
      }),
    );

    await waitFor(() => expect(adapters.device.storedSecrets.size).toBe(0));
  });

  test('deletion needs the confirmation word', async () => {
    await renderSignedInApp();
    await openSettings();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'yes');

    expect(
      screen.getByRole('button', {name: 'Delete my account'}),
    ).toBeDisabled();
  });

  test('deletion clears the queue', async () => {
    const {server, adapters} = await renderWithQueuedVote();
    server.onDelete('/me').reply(200, profile);
    await openSettings();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'delete');
    await pressButton('Delete my account');

    expect(
      await screen.findByText('Your account is deleted.'),
    ).toBeOnTheScreen();
    expect(createAppStore(adapters).get(outboxAtom).actions).toEqual([]);
  });

  test('a failed deletion keeps the session and says why', async () => {
    const {server, adapters} = await renderSignedInApp();
    server.onDelete('/me').networkError();
    await openSettings();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'delete');
    await pressButton('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /can’t reach Vitrina/,
    );
    expect(adapters.device.storedSecrets.size).toBe(1);
  });
});
