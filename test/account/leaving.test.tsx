import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {createAppStore} from '@/atoms/createAppStore';
import {restoreSessionAtom, startSessionAtom} from '@/atoms/session';
import {outboxAtom} from '@/offline/outboxAtoms';
import {enqueueVoteAtom} from '@/offline/queue/actionAtoms';
import type {QueuedAction} from '@/offline/types';

import {openMapTab} from '../map/renderMapScreen';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {fillField, openTab, pressButton} from '../support/steps';
import {notice, openProfile, profile, renderSignedInApp} from './signedInApp';

const INVALID_TOKEN = {code: 'invalidToken', message: ''};
const SESSION_URL = '/auth/session';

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

function listStoredActions({adapters}: TestApp): QueuedAction[] {
  return createAppStore(adapters).get(outboxAtom).actions;
}

async function openSettings(): Promise<void> {
  await openProfile();
  await pressButton('Settings');
}

async function waitForSessionEnd({adapters}: TestApp): Promise<void> {
  await waitFor(() => expect(adapters.device.storedSecrets.size).toBe(0));
}

/** Restarts the app against a server that refuses the session's token. */
async function revokeSession(app: TestApp): Promise<void> {
  screen.unmount();
  app.server.onGet('/me').reply(401, INVALID_TOKEN);
  renderApp(app);
  await waitForSessionEnd(app);
}

describe('sign-out', () => {
  async function signOut(): Promise<void> {
    await openSettings();
    await pressButton('Sign out');
    const sheet = within(await screen.findByLabelText('Sign out?'));
    fireEvent.press(sheet.getByRole('button', {name: 'Sign out'}));
  }

  test('warns about queued actions', async () => {
    await renderWithQueuedVote();
    await openSettings();

    await pressButton('Sign out');

    expect(
      await screen.findByText(/^1 item hasn’t been sent yet/),
    ).toBeOnTheScreen();
  });

  async function signOutOffline(): Promise<TestApp> {
    const app = await renderSignedInApp({isOnline: false});
    app.server.onDelete(SESSION_URL).reply(204);
    await signOut();
    await waitFor(() =>
      expect(screen.queryByText('Delete account')).toBeNull(),
    );
    return app;
  }

  function listRevokedAuthorizations({server}: TestApp): unknown[] {
    return server.history.delete
      .filter(request => request.url === SESSION_URL)
      .map((request): unknown => request.headers?.Authorization);
  }

  test('offline keeps the token in encrypted storage only', async () => {
    const app = await signOutOffline();

    const {storedSecrets, storedValues} = app.adapters.device;
    expect([...storedSecrets.values()]).toEqual(['["token"]']);
    expect([...storedValues.values()].join()).not.toContain('token');
    expect(listRevokedAuthorizations(app)).toEqual([]);
  });

  test('offline ends the session on reconnect', async () => {
    const app = await signOutOffline();

    act(() => app.adapters.setOnline(true));

    await waitForSessionEnd(app);
    expect(listRevokedAuthorizations(app)).toEqual(['Bearer token']);
  });

  test('offline ends only that session after a restart with another account', async () => {
    const app = await signOutOffline();
    screen.unmount();
    await createAppStore(app.adapters).set(startSessionAtom, {
      token: 'second',
      userId: 'second user',
    });
    app.adapters.setOnline(true);

    renderApp(app);

    await waitFor(() =>
      expect([...app.adapters.device.storedSecrets.values()]).toEqual([
        'second',
      ]),
    );
    expect(listRevokedAuthorizations(app)).toEqual(['Bearer token']);
  });

  test('is repeated after a lost reply, until the token is refused', async () => {
    const app = await renderSignedInApp();
    app.server.onDelete(SESSION_URL).networkErrorOnce();
    app.server.onDelete(SESSION_URL).replyOnce(401, INVALID_TOKEN);

    await signOut();

    await waitForSessionEnd(app);
    expect(listRevokedAuthorizations(app)).toHaveLength(2);
  });

  test('leaves an opened map usable', async () => {
    const app = await createTestApp({profile});
    app.server.onGet('/map').reply(200, {pins: [], clusters: []});
    app.server.onDelete(SESSION_URL).reply(204);
    renderApp(app);
    await openMapTab();

    await signOut();
    await waitForSessionEnd(app);
    await pressButton('Back');
    await openTab('Map');

    expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
  });

  test('drops the cached replies of the account, offline too', async () => {
    const app = await createTestApp({profile});
    app.server
      .onGet('/notices')
      .reply(200, {items: [notice], nextCursor: null});
    renderApp(app);
    await screen.findByText(notice.title);
    app.server.onGet('/notices').networkError();

    await signOut();

    await waitFor(() =>
      expect(
        screen.queryByText(notice.title, {includeHiddenElements: true}),
      ).toBeNull(),
    );
  });

  test('by the server keeps the queue', async () => {
    const app = await renderWithQueuedVote();
    await openProfile();

    await revokeSession(app);

    expect(listStoredActions(app)).toHaveLength(1);
  });
});

describe('account deletion', () => {
  async function typeConfirmation(text: string): Promise<void> {
    await openSettings();
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', text);
  }

  async function deleteAccount(): Promise<void> {
    await typeConfirmation('delete');
    await pressButton('Delete my account');
  }

  test('needs the confirmation word', async () => {
    await renderSignedInApp();

    await typeConfirmation('yes');

    expect(
      screen.getByRole('button', {name: 'Delete my account'}),
    ).toBeDisabled();
  });

  test('clears the queue', async () => {
    const app = await renderWithQueuedVote();
    app.server.onDelete('/me').reply(200, profile);

    await deleteAccount();

    expect(
      await screen.findByText('Your account is deleted.'),
    ).toBeOnTheScreen();
    expect(listStoredActions(app)).toEqual([]);
  });

  test('whose reply was lost clears the queue once the token is refused', async () => {
    const app = await renderWithQueuedVote();
    app.server.onDelete('/me').networkError();
    await deleteAccount();
    await screen.findByRole('alert');

    await revokeSession(app);

    expect(listStoredActions(app)).toEqual([]);
  });

  test('that never arrived leaves the queue alone at a later revocation', async () => {
    const app = await renderWithQueuedVote();
    app.server.onDelete('/me').networkError();
    await deleteAccount();
    await screen.findByRole('alert');
    screen.unmount();
    app.server.onGet('/me').reply(200, {...profile, displayName: 'Reloaded'});
    renderApp(app);
    await openTab('Profile');
    await screen.findByText('Reloaded');

    await revokeSession(app);

    expect(listStoredActions(app)).toHaveLength(1);
  });

  test('that fails keeps the session and says why', async () => {
    const {server, adapters} = await renderSignedInApp();
    server.onDelete('/me').networkError();

    await deleteAccount();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /can’t reach Vitrina/,
    );
    expect(adapters.device.storedSecrets.size).toBe(1);
  });
});
