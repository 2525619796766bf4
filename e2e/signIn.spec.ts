import {expect, type Page} from '@playwright/test';

import {getProfile, setPassword} from '@/api/generated/api';

import {
  fillField,
  openSettings,
  openTab,
  pressSheetButton,
  requestCode,
} from './support/accountSteps';
import {createUser} from './support/apiActions';
import {pressButton} from './support/browseActions';
import {updateDevice} from './support/simulatedDevice';
import {test} from './support/test';

async function openSignIn(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign in');
}

async function signInByPassword(
  page: Page,
  email: string,
  password: string,
): Promise<void> {
  await openSignIn(page);
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Use a password instead');
  await fillField(page, 'Password', password);
  await page.keyboard.press('Enter');
}

test('a new user signs in by code, sets a name and stays signed in after a restart', async ({
  server,
  openPhone,
  t,
}) => {
  const page = await openPhone();
  await openSignIn(page);

  await requestCode(page, t, ' Kasia@Example.com ');
  const code = await server.getMailedCode('kasia@example.com');
  await fillField(
    page,
    'Six-digit code',
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );
  await fillField(page, 'Display name', 'Kasia');
  await pressButton(page, 'Continue');
  await expect(
    page.getByRole('button', {name: 'Edit name: Kasia'}),
  ).toBeVisible();
  await page.reload();
  await openTab(page, 'Profile');

  await expect(
    page.getByRole('button', {name: 'Edit name: Kasia'}),
  ).toBeVisible();
});

test('a password that was set in Settings signs the user in after signing out', async ({
  server,
  openPhone,
  t,
}) => {
  const user = await createUser(server, 'Kasia');
  const page = await openPhone({user});
  await openSettings(page, t);
  await pressButton(page, 'Set a password');
  await fillField(page, 'New password', 'a long password');
  await pressButton(page, 'Save');
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  await signInByPassword(page, user.email, 'a long password');

  await expect(
    page.getByRole('button', {name: 'Edit name: Kasia'}),
  ).toBeVisible();
});

test('a wrong password gets an inline error', async ({server, openPhone}) => {
  const user = await createUser(server);
  await setPassword({password: 'a long password'}, user.api);
  const page = await openPhone();

  await signInByPassword(page, user.email, 'another password');

  await expect(page.getByRole('alert')).toHaveText(
    'The e-mail address or the password is wrong.',
  );
});

test('a signed-in user replaces a forgotten password with a code', async ({
  server,
  openPhone,
  t,
}) => {
  const user = await createUser(server);
  await setPassword({password: 'the forgotten one'}, user.api);
  await server.query('UPDATE sessions SET code_verified_at = NULL');
  const page = await openPhone({user});
  await openSettings(page, t);
  await pressButton(page, 'Change password');

  await pressButton(page, 'Forgot it? Use a code');
  await page.getByLabel('Six-digit code').waitFor();
  await fillField(
    page,
    'Six-digit code',
    await server.getMailedCode(user.email),
  );
  await fillField(page, 'New password', 'a long password');
  await pressButton(page, 'Save');

  await expect(page.getByText('Your password is saved.')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
});

test('signing out offline ends the session and its push registration after a restart', async ({
  server,
  openPhone,
  t,
}) => {
  const user = await createUser(server);
  const page = await openPhone({
    user,
    device: {permissions: {notifications: 'granted'}},
  });
  const listPushDevices = (): Promise<unknown[]> =>
    server.query('SELECT token FROM push_devices');
  await expect.poll(listPushDevices).toHaveLength(1);
  await openSettings(page, t);
  await updateDevice(page, {isOnline: false});
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  expect(await listPushDevices()).toHaveLength(1);

  await updateDevice(page, {isOnline: true});

  await expect.poll(listPushDevices).toEqual([]);
  await expect(getProfile(user.api)).rejects.toMatchObject({
    code: 'invalidToken',
  });
});
