import {act, screen} from '@testing-library/react-native';

import type {Profile} from '@/api/generated/api';

import {buildProfile} from '../support/fixtures';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {
  fillField,
  listRequestBodies,
  openTab,
  pressButton,
} from '../support/steps';

const EMAIL = 'hunter@example.com';

async function renderGuestApp(
  profile: Profile = buildProfile(),
): Promise<TestApp> {
  const app = await createTestApp();
  app.server
    .onPost('/auth/code')
    .reply(200, {resendAfterSeconds: 60, expiresInSeconds: 600});
  app.server.onPost('/auth/verify').reply(200, {token: 'token', profile});
  app.server.onPost('/auth/password').reply(200, {token: 'token', profile});
  app.server.onGet('/me').reply(200, profile);
  app.server.onPatch('/me').reply(200, profile);
  renderApp(app);
  return app;
}

async function openSignIn(): Promise<void> {
  await openTab('Profile');
  await pressButton('Sign in');
}

async function requestCode(email = EMAIL): Promise<void> {
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

async function signInByCode(code = '123456'): Promise<void> {
  await requestCode();
  await fillField('Six-digit code', code);
}

test('a code pasted with spaces signs the user in and returns to the starting screen', async () => {
  const app = await renderGuestApp();
  await openSignIn();

  await signInByCode(' 123 456 ');

  expect(await screen.findByText('Test hunter')).toBeOnTheScreen();
  expect(listRequestBodies(app, 'post', '/auth/verify')).toEqual([
    {email: EMAIL, code: '123456'},
  ]);
});

test('the tapped action continues after sign-in, on a signed-in route too', async () => {
  await renderGuestApp();
  await pressButton('Notifications');

  await signInByCode();

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});

test('backing out drops the tapped action', async () => {
  await renderGuestApp();
  await pressButton('Notifications');
  await pressButton('Back');
  await openSignIn();

  await signInByCode();

  expect(await screen.findByText('Test hunter')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing new yet')).not.toBeOnTheScreen();
});

test('the first sign-in asks for a name before the action continues', async () => {
  const app = await renderGuestApp(buildProfile({displayName: null}));
  await pressButton('Notifications');
  await signInByCode();

  await fillField('Display name', ' Kasia ');
  await pressButton('Continue');

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
  expect(listRequestBodies(app, 'patch', '/me')).toEqual([
    {displayName: 'Kasia'},
  ]);
});

test('a name that was never set is asked for at the next start', async () => {
  renderApp(await createTestApp({profile: buildProfile({displayName: null})}));

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

test('an incomplete address gets an inline error', async () => {
  await renderGuestApp();
  await openSignIn();

  await requestCode('hunter@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter a full address/,
  );
});

test.each([
  ['codeInvalid', /That code isn’t right/],
  ['codeExpired', /That code has expired/],
])('%s gets an inline error', async (code, expected) => {
  const {server} = await renderGuestApp();
  server.onPost('/auth/verify').reply(400, {code, message: code});
  await openSignIn();

  await signInByCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('a refused code is cleared, so that the next one can be entered', async () => {
  const {server} = await renderGuestApp();
  server
    .onPost('/auth/verify')
    .reply(400, {code: 'codeInvalid', message: 'codeInvalid'});
  await openSignIn();

  await signInByCode();

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('an unreachable server leaves the user a guest', async () => {
  const {server, adapters} = await renderGuestApp();
  server.onPost('/auth/verify').networkError();
  await openSignIn();

  await signInByCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /can’t reach Vitrina/,
  );
  expect(adapters.device.storedSecrets.size).toBe(0);
});

test('a new code cannot be requested during the delay', async () => {
  await renderGuestApp();
  await openSignIn();

  await requestCode();

  expect(await screen.findByText(/^New code in \d+ s$/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Send a new code'}),
  ).not.toBeOnTheScreen();
});

test('a new code can be requested after the delay', async () => {
  const app = await renderGuestApp();
  app.server
    .onPost('/auth/code')
    .reply(200, {resendAfterSeconds: 0, expiresInSeconds: 600});
  await openSignIn();
  await requestCode();

  await pressButton('Send a new code');

  expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
  expect(listRequestBodies(app, 'post', '/auth/code')).toHaveLength(2);
});

test('a code that was mailed moments ago can still be entered', async () => {
  const {server} = await renderGuestApp();
  server.onPost('/auth/code').reply(429, {
    code: 'codeResendTooSoon',
    message: 'too soon',
    retryAfterSeconds: 40,
  });
  await openSignIn();

  await requestCode();

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('the back button returns from the code to the typed address', async () => {
  const {adapters} = await renderGuestApp();
  await openSignIn();
  await requestCode();
  await screen.findByLabelText('Six-digit code');

  act(() => void adapters.pressBackButton());

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
});

test('a password signs the user in', async () => {
  const app = await renderGuestApp();
  await openSignIn();
  await fillField('E-mail address', EMAIL);
  await pressButton('Use a password instead');

  await fillField('Password', ' with spaces ');
  await pressButton('Sign in');

  expect(await screen.findByText('Test hunter')).toBeOnTheScreen();
  expect(listRequestBodies(app, 'post', '/auth/password')).toEqual([
    {email: EMAIL, password: ' with spaces '},
  ]);
});

test('a forgotten password is replaced after a code, without the current one', async () => {
  await renderGuestApp(buildProfile({hasPassword: true}));
  await openSignIn();
  await fillField('E-mail address', EMAIL);
  await pressButton('Use a password instead');

  await pressButton('Forgot it? Use a code');
  await fillField('Six-digit code', '123456');

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
});
