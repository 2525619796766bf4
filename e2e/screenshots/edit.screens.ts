import {expect} from '@playwright/test';

import {claimByPhoto, decideClaim, openTab} from '../support/accountSteps';
import {createUser, publishNotice, voteOnNotice} from '../support/apiActions';
import {getNoticeLink, pressButton} from '../support/browseActions';
import {test} from '../support/screenshotTest';

// Outside the feed's radius, so that no list holds a copy of the notice.
const PECS = {lat: 46.076, lng: 18.228};

test('edit', async ({server, openPhone, captureScreen, t}) => {
  const user = await createUser(server);
  const notice = await publishNotice(user, {lat: 47.5056, lng: 19.0634});
  await voteOnNotice(await createUser(server), notice.id, 'open');
  const page = await openPhone({user, link: getNoticeLink(notice)});
  await pressButton(page, t('common.more'));
  await pressButton(page, t('common.edit'));
  await page.getByText(t('review.edit.photoFixed')).waitFor();
  await captureScreen(page, 'edit-notice');

  await page
    .getByRole('textbox', {name: t('review.form.phones.label')})
    .fill('06 30 765 4321');
  await captureScreen(page, 'edit-notice-contact-changed');
});

test('edit without a notice', async ({server, openPhone, captureScreen, t}) => {
  const user = await createUser(server);
  const notice = await publishNotice(await createUser(server), PECS);
  const claim = await claimByPhoto(user, notice.id);
  await decideClaim(server, claim.id, 'Approved');
  const page = await openPhone({user});
  const noticeUrl = `${server.url}/notices/${notice.id}`;
  await openTab(page, t('common.tab.Profile'));
  await pressButton(page, t('claims.title'));

  await page.route(noticeUrl, () => undefined);
  await pressButton(page, t('claims.editContacts'));
  await captureScreen(page, 'edit-notice-loading');
  await pressButton(page, t('common.back'));

  await page.route(noticeUrl, route => route.abort());
  await pressButton(page, t('claims.editContacts'));
  await page.getByText(t('common.noConnection')).waitFor();
  await captureScreen(page, 'edit-notice-error');

  await page.route(noticeUrl, route =>
    route.fulfill({status: 404, json: {code: 'notFound'}}),
  );
  await pressButton(page, t('common.retry'));
  await page.getByText(t('review.edit.unavailable')).waitFor();
  await captureScreen(page, 'edit-notice-unavailable');
});

test('edit with offensive words', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  const user = await createUser(server);
  const notice = await publishNotice(user, PECS);
  const page = await openPhone({user, link: getNoticeLink(notice)});
  await pressButton(page, t('common.more'));
  await pressButton(page, t('common.edit'));
  const bodyField = page.getByRole('textbox', {name: t('review.form.body')});
  const titleField = page.getByRole('textbox', {name: t('review.form.title')});
  const error = page.getByText(t('errors.field.offensiveText'));

  await bodyField.fill('No fucking idiots');
  await titleField.click();
  await pressButton(page, t('common.save'));
  await expect(error).toBeInViewport({ratio: 1});
  await captureScreen(page, 'edit-notice-offensive-text');

  const emailField = page.getByRole('textbox', {
    name: t('review.form.emails.label'),
  });
  await emailField.fill('fucking@example.com');
  await bodyField.fill('Weekend shifts');
  await pressButton(page, t('common.save'));
  await expect(emailField).toBeFocused();
  await expect(error).toBeInViewport({ratio: 1});
  await captureScreen(page, 'edit-notice-offensive-address');
});
