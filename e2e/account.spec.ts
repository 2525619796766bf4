import {expect} from '@playwright/test';

import {getProfile} from '@/api/generated/api';

import {
  fillField,
  openSettings,
  openTab,
  pressSheetButton,
  requestCode,
  setStreak,
} from './support/accountSteps';
import {createUser, publishNotice} from './support/apiActions';
import {getNoticeCard, pressButton} from './support/browseActions';
import {test} from './support/test';

test('check 8: a confirmation extends a streak of 3 to 4 and earns 2 + 4 XP', async ({
  server,
  openPhone,
}) => {
  const notice = await publishNotice(await createUser(server));
  const user = await createUser(server);
  await setStreak(server, user, 3);
  const page = await openPhone({user});
  await openTab(page, 'Profile');
  await expect(page.getByText('3-day streak')).toBeVisible();
  await openTab(page, 'Feed');
  await getNoticeCard(page, notice.title).click();

  await page.getByRole('button', {name: 'Still open'}).click();

  await expect(
    page.getByRole('status').filter({hasText: '+6 XP'}),
  ).toContainText('4-day streak');
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await expect(
    page.getByRole('progressbar', {name: '6 XP, 94 XP to Scout'}),
  ).toBeVisible();
  expect(await getProfile(user.api)).toMatchObject({xp: 6, streakCurrent: 4});
});

test('check 11: deleting an account with 5 notices removes them from another phone and ends sign-in', async ({
  server,
  openPhone,
  t,
}) => {
  const user = await createUser(server);
  for (let number = 1; number <= 5; number++) {
    await publishNotice(user, {title: `Job ${number}`});
  }
  const otherPage = await openPhone();
  const cards = otherPage.getByRole('button', {name: /^Job \d/});
  await expect(cards).toHaveCount(5);
  const page = await openPhone({user});
  await openSettings(page, t);
  await pressButton(page, 'Delete account');

  await fillField(page, 'Type DELETE to confirm', 'delete');
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(cards).toHaveCount(0);
  await expect.poll(() => server.query('SELECT id FROM notices')).toEqual([]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign in');
  await requestCode(page, t, user.email);
  await fillField(
    page,
    'Six-digit code',
    await server.getMailedCode(user.email),
  );
  await expect(page.getByText('This account was deleted.')).toBeVisible();
});

test('check 12: with the language set to Polish, every label of the signed-in Settings is Polish', async ({
  server,
  openPhone,
  t,
}) => {
  const user = await createUser(server);
  const page = await openPhone({user});
  await openSettings(page, t);

  await page.getByRole('radio', {name: 'Polski'}).click();

  await expect
    .poll(async () => (await page.locator('body').innerText()).split('\n'))
    .toEqual([
      'Ustawienia',
      ...['Język', 'English', 'Magyar', 'Polski'],
      ...['Jednostka odległości', 'Kilometry', 'Mile'],
      ...['Zasięg powiadomień', '1 km', '3 km', '5 km', '10 km', '25 km'],
      'Ustawienia powiadomień',
      'Zablokowane osoby',
      'Ustaw hasło',
      'O aplikacji',
      'Wyloguj się',
      'Usuń konto',
      `Zalogowano jako ${user.email}`,
    ]);
});

test('a nearby notice arrives as a push that opens it', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const page = await openPhone({
    user,
    device: {permissions: {notifications: 'granted'}},
  });
  await expect
    .poll(() =>
      server.query(
        'SELECT 1 FROM push_devices JOIN profiles ON profiles.id = user_id WHERE home_lat IS NOT NULL',
      ),
    )
    .toHaveLength(1);

  const notice = await publishNotice(await createUser(server));
  await page
    .getByRole('complementary', {name: 'System notification'})
    .getByText(notice.title)
    .click();

  await expect(page.getByRole('heading', {name: notice.title})).toBeVisible();
});

test('opening a notification clears the count on the bell', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const page = await openPhone({user});
  await expect
    .poll(async () => (await getProfile(user.api)).homeLat)
    .not.toBeNull();
  await publishNotice(await createUser(server));
  await pressButton(page, 'Notifications, 1 unread');

  await page.getByRole('button', {name: 'Unread, New job near you'}).click();
  await page.getByRole('button', {name: 'Still open'}).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', {name: 'Notifications', exact: true}),
  ).toBeVisible();
});

test('deleting a sign from the profile takes its XP back', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const notice = await publishNotice(user);
  const page = await openPhone({user});
  await openTab(page, 'Profile');
  await pressButton(page, `Options for ${notice.title}`);
  await pressSheetButton(page, 'Delete');

  await page
    .getByRole('dialog', {name: 'Delete this sign?'})
    .getByRole('button', {name: 'Delete'})
    .click();

  await expect(page.getByText('No signs yet')).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: '1 XP, 99 XP to Scout'}),
  ).toBeVisible();
});
