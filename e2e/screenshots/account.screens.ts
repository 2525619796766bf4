import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';

import {createComment, setPassword, updateProfile} from '@/api/generated/api';

import {
  claimByPhoto,
  decideClaim,
  fillField,
  openSettings,
  openTab,
  pressSheetButton,
  setStreak,
} from '../support/accountSteps';
import {createUser, publishNotice} from '../support/apiActions';
import {getNoticeLink, pressButton} from '../support/browseActions';
import {test} from '../support/screenshotTest';
import {updateDevice} from '../support/simulatedDevice';

// Away from the sample cities, whose feeds other screenshots show.
const SZEGED = {lat: 46.253, lng: 20.148};
const LONG_TITLE =
  'Eladót és pénztárost keresünk azonnali kezdéssel, teljes vagy részmunkaidőbe is!';

async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('profile and notifications', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  const user = await createUser(server, 'Kasia');
  const neighbour = await createUser(server, 'Marek');
  await setStreak(server, user, 3);
  await updateProfile({homeLat: SZEGED.lat, homeLng: SZEGED.lng}, user.api);
  const rejected = await publishNotice(user, {...SZEGED, title: LONG_TITLE});
  const notice = await publishNotice(user, {
    ...SZEGED,
    title: 'Baristát keresünk',
  });
  await publishNotice(neighbour, {...SZEGED, title: 'Futárt keresünk'});
  await createComment(
    notice.id,
    {
      kind: 'tip',
      text: 'Délelőtt érdemes menni, akkor van bent az üzletvezető.',
    },
    {'Idempotency-Key': randomUUID()},
    neighbour.api,
  );
  await server.query(
    "UPDATE notices SET status = 'Rejected', rejection_reason = 'reportUpheld', photo_key = NULL, thumb_key = NULL WHERE id = $1",
    [rejected.id],
  );
  await server.query(
    'UPDATE profiles SET xp = 342, streak_best = 11 WHERE id = $1',
    [user.id],
  );
  const page = await openPhone({
    user,
    device: {permissions: {notifications: 'granted'}},
  });

  await page.getByRole('button', {name: t('notifications.title')}).click();
  await page.getByText(t('notifications.kind.nearbyNotice')).waitFor();
  await captureScreen(page, 'notifications');
  await pressButton(page, t('common.back'));

  await openTab(page, t('common.tab.Profile'));
  await page.getByText(LONG_TITLE).waitFor();
  await captureScreen(page, 'profile');
  await pressButton(page, t('profile.signs.options', {title: LONG_TITLE}));
  await captureScreen(page, 'profile-sign-menu');
  await pressSheetButton(page, t('common.delete'));
  await expect(page.getByRole('dialog')).toHaveAccessibleName(
    t('profile.deleteSign.title'),
  );
  await captureScreen(page, 'profile-delete-sign');
  await closeSheet(page);
  await captureScreen(page, 'profile-signs');
});

test('leaderboard and blocks', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  const user = await createUser(server, 'Ola');
  await publishNotice(user, SZEGED);
  const page = await openPhone({user});

  await openTab(page, t('common.tab.Leaderboard'));
  await page.getByText(t('leaderboard.you'), {exact: true}).waitFor();
  await captureScreen(page, 'leaderboard');
  await openTab(page, t('leaderboard.period.allTime'));
  await page
    .getByRole('button', {name: /: Bence, /})
    .first()
    .click();
  await pressSheetButton(page, t('leaderboard.block'));
  await expect(page.getByRole('dialog')).toHaveAccessibleName(
    t('reports.block.title', {name: 'Bence'}),
  );
  await captureScreen(page, 'leaderboard-block');
  await pressSheetButton(page, t('reports.block.confirm'));
  await page.getByText(t('leaderboard.blockedUser')).waitFor();
  await page
    .getByText(t('reports.block.done', {name: 'Bence'}))
    .waitFor({state: 'hidden'});
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'leaderboard-offline');
  await updateDevice(page, {isOnline: true});

  await openSettings(page, t);
  await pressButton(page, t('settings.blocked.title'));
  await page.getByText(t('settings.blocked.unblock'), {exact: true}).waitFor();
  await captureScreen(page, 'settings-blocked');
});

test('empty states', async ({server, openPhone, captureScreen, t}) => {
  const user = await createUser(server, 'Szentgyörgyi Annamária');
  const page = await openPhone({
    user,
    device: {permissions: {notifications: 'blocked'}},
  });

  await pressButton(page, t('notifications.title'));
  await page.getByText(t('notifications.empty.title')).waitFor();
  await captureScreen(page, 'notifications-empty');
  await pressButton(page, t('notifications.settings.title'));
  await captureScreen(page, 'notifications-settings');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  await page.route(`${server.url}/leaderboard*`, () => undefined);
  await openTab(page, t('common.tab.Leaderboard'));
  await captureScreen(page, 'leaderboard-loading');
  await page.route(`${server.url}/leaderboard*`, route =>
    route.fulfill({json: {items: [], me: null}}),
  );
  await openTab(page, t('leaderboard.period.allTime'));
  await page.getByText(t('leaderboard.empty.allTime')).waitFor();
  await captureScreen(page, 'leaderboard-empty');

  await openTab(page, t('common.tab.Profile'));
  await page.getByText(t('profile.signs.empty')).waitFor();
  await captureScreen(page, 'profile-empty');
  await updateDevice(page, {isOnline: false});
  await pressButton(page, t('claims.title'));
  await page.getByText(t('common.noConnection')).waitFor();
  await captureScreen(page, 'claims-error');
  await updateDevice(page, {isOnline: true});
  await page.getByText(t('claims.empty.title')).waitFor();
  await captureScreen(page, 'claims-empty');
});

test('settings', async ({server, openPhone, captureScreen, t}) => {
  const user = await createUser(server);
  await setPassword({password: 'a long password'}, user.api);
  const page = await openPhone({user});
  const goBack = (): Promise<void> => pressButton(page, t('common.back'));

  await openSettings(page, t);
  await captureScreen(page, 'settings');
  await pressButton(page, t('settings.blocked.title'));
  await page.getByText(t('settings.blocked.empty')).waitFor();
  await captureScreen(page, 'settings-blocked-empty');
  await goBack();
  await pressButton(page, t('settings.password.change'));
  await fillField(page, t('settings.password.new'), 'short');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'settings-password');
  await goBack();
  await pressButton(page, t('settings.signOut.action'));
  await captureScreen(page, 'settings-sign-out');
  await closeSheet(page);
  await pressButton(page, t('settings.deleteAccount.title'));
  await captureScreen(page, 'settings-delete-account');
});

test('reports, claims and a new rank', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  const poster = await createUser(server);
  const user = await createUser(server, 'Kasia');
  const notice = await publishNotice(poster, {
    ...SZEGED,
    title: 'Baristát keresünk',
  });
  const otherNotice = await publishNotice(poster, {
    ...SZEGED,
    title: LONG_TITLE,
  });
  await decideClaim(
    server,
    (
      await claimByPhoto(user, otherNotice.id)
    ).id,
    'Rejected',
  );
  await decideClaim(
    server,
    (
      await claimByPhoto(user, otherNotice.id)
    ).id,
    'Approved',
  );
  await server.query('UPDATE profiles SET xp = 99 WHERE id = $1', [user.id]);
  const page = await openPhone({user, link: getNoticeLink(notice)});

  await pressButton(page, t('common.more'));
  await pressSheetButton(page, t('notice.menu.report'));
  await page.getByRole('radio', {name: t('reports.reason.scam')}).click();
  await captureScreen(page, 'report');
  await pressButton(page, t('common.back'));

  await page.getByRole('button', {name: t('notice.vote.open')}).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'profile-new-rank');
  await closeSheet(page);

  await pressButton(page, t('common.more'));
  await pressSheetButton(page, t('notice.menu.claim'));
  await fillField(page, t('claims.form.businessName'), 'Szilva Kávézó');
  await captureScreen(page, 'claim-form');
  await fillField(page, t('claims.form.role'), 'Üzletvezető');
  await page
    .getByRole('radio', {name: t('claims.form.proofType.photo')})
    .click();
  await pressButton(page, t('claims.form.submit'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'claim-form-photo');
  await page
    .getByRole('radio', {name: t('claims.form.proofType.email')})
    .click();
  await fillField(page, t('claims.form.email'), 'owner@gmail.com');
  await pressButton(page, t('auth.email.submit'));
  await expect(page.getByText(t('errors.field.freeMailDomain'))).toBeInViewport(
    {ratio: 1},
  );
  await captureScreen(page, 'claim-form-free-mail');
  const email = `owner-${randomUUID().slice(0, 4)}@szilva.example`;
  await fillField(page, t('claims.form.email'), email);
  await pressButton(page, t('auth.email.submit'));
  await page.getByLabel(t('auth.code.label')).waitFor();
  await fillField(
    page,
    t('auth.code.label'),
    await server.getMailedCode(email),
  );
  await page.getByText(t('claims.explanation.Pending')).waitFor();
  await page.getByText(t('claims.form.sent')).waitFor({state: 'hidden'});
  await captureScreen(page, 'claims');
  await pressButton(page, t('claims.markFilled.action'));
  await captureScreen(page, 'claims-mark-filled');
});
