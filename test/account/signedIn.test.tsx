import {screen, waitFor} from '@testing-library/react-native';

import type {LeaderboardEntry, Profile} from '@/api/generated/api';
import {createAppStore} from '@/atoms/createAppStore';
import {outboxAtom} from '@/offline/outboxAtoms';
import type {PublishAction} from '@/offline/types';

import {BUDAPEST, buildNotice} from '../support/fixtures';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {listRequestBodies, openTab, receiveMessage} from '../support/steps';
import {notice, openProfile, profile, renderSignedInApp} from './signedInApp';

describe('profile sync', () => {
  test('a new time zone of the device is sent to the server', async () => {
    const app = await renderSignedInApp({timeZone: 'Europe/London'});

    await waitFor(() =>
      expect(listRequestBodies(app, 'patch', '/me')).toEqual([
        {timeZone: 'Europe/London'},
      ]),
    );
  });

  test('a time zone that the server refuses does not hold back the language', async () => {
    const app = await createTestApp({
      profile: {...profile, language: 'hu'},
      device: {timeZone: 'GMT+01:00'},
    });
    app.server.onPatch('/me').reply(400, {
      code: 'validationFailed',
      message: '',
      fieldErrors: {timeZone: 'invalid'},
    });

    renderApp(app);

    await waitFor(() =>
      expect(listRequestBodies(app, 'patch', '/me')).toContainEqual({
        language: 'en',
      }),
    );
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

  test.each([
    {nextCursor: null, expectedHeading: 'My signs 1'},
    {nextCursor: 'second page', expectedHeading: 'My signs'},
  ])(
    'the heading is "$expectedHeading" when nextCursor is $nextCursor',
    async ({nextCursor, expectedHeading}) => {
      const app = await createTestApp({profile});
      app.server.onGet('/me/notices').reply(200, {items: [notice], nextCursor});
      renderApp(app);

      await openProfile();
      await screen.findByText(notice.title);

      expect(
        screen.getByRole('heading', {name: expectedHeading}),
      ).toBeOnTheScreen();
    },
  );

  test('a queued sign is listed before the server has it', async () => {
    const app = await createTestApp({profile, device: {isOnline: false}});
    const action: PublishAction = {
      type: 'publish',
      id: 'action',
      userId: profile.id,
      performedAt: notice.createdAt,
      state: {status: 'waiting'},
      isDuplicateChecked: false,
      region: 'HU',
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
