import {expect, type Page} from '@playwright/test';

import {deleteNotice} from '@/api/generated/api';

import {createUser, publishNotice} from '../support/apiActions';
import {getNoticeLink, pressButton} from '../support/browseActions';
import {test} from '../support/screenshotTest';
import {updateDevice} from '../support/simulatedDevice';

const LIST_URL = /\/notices\?/;
const EMPTY_COUNTRYSIDE = {lat: 46.2, lng: 17.2};

const getCards = (page: Page): ReturnType<Page['locator']> =>
  page.getByRole('button', {name: /\d km, /});

test('onboarding', async ({openPhone, captureScreen, t}) => {
  const page = await openPhone({
    isOnboarded: false,
    device: {promptAnswers: {location: 'blocked'}},
  });
  for (const current of [1, 2, 3]) {
    await page
      .getByRole('img', {name: t('onboarding.progress', {current, total: 3})})
      .waitFor();
    await captureScreen(page, `onboarding-${current}`);
    await pressButton(
      page,
      t(current < 3 ? 'onboarding.next' : 'onboarding.start'),
    );
  }
  await captureScreen(page, 'onboarding-location');
  await pressButton(page, t('onboarding.location.use'));
  await page.getByRole('textbox').waitFor();
  await captureScreen(page, 'onboarding-city');
  await page.getByRole('textbox').fill('xqzw');
  await captureScreen(page, 'onboarding-city-empty');
});

test('feed', async ({server, openPhone, captureScreen, t}) => {
  const page = await openPhone();
  await getCards(page).first().waitFor();
  await captureScreen(page, 'feed');

  await page.getByRole('button', {name: t('feed.filters.title')}).click();
  await captureScreen(page, 'feed-filters');
  await pressButton(page, t('feed.filters.apply'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await getCards(page)
    .nth(2)
    .evaluate(card => card.scrollIntoView());
  await publishNotice(await createUser(server));
  await page.getByText(t('feed.newJobs', {count: 1})).waitFor();
  await captureScreen(page, 'feed-new-jobs');

  await pressButton(page, t('feed.newJobs', {count: 1}));
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'feed-offline');
});

test('feed without notices', async ({openPhone, captureScreen, t}) => {
  const page = await openPhone({device: {position: EMPTY_COUNTRYSIDE}});
  await page.getByText(t('feed.empty')).waitFor();
  await captureScreen(page, 'feed-empty');

  await page.getByRole('checkbox').first().click();
  await page.getByText(t('feed.filteredEmpty')).waitFor();
  await captureScreen(page, 'feed-filtered-empty');

  await page.route(LIST_URL, () => undefined);
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'feed-loading');

  await page.route(LIST_URL, route => route.abort());
  await page.getByRole('checkbox').first().click();
  await page.getByText(t('common.noConnection')).waitFor();
  await captureScreen(page, 'feed-error');
});

test('crash', async ({server, openPhone, captureScreen, t}) => {
  const notice = await publishNotice(await createUser(server), {
    lat: 48.1,
    lng: 20.78,
  });
  const page = await openPhone({device: {position: EMPTY_COUNTRYSIDE}});
  await page.getByText(t('feed.empty')).waitFor();
  // React throws on an object where the card renders text.
  await page.route(LIST_URL, route =>
    route.fulfill({
      json: {items: [{...notice, title: {}}], nextCursor: null},
    }),
  );
  await page.getByRole('checkbox').first().click();
  await page.getByText(t('common.crash.title'), {exact: true}).waitFor();
  await captureScreen(page, 'crash');
});

test('origin', async ({openPhone, captureScreen, t}) => {
  const page = await openPhone();
  await pressButton(page, t('feed.changeOrigin', {name: 'Budapest'}));
  await captureScreen(page, 'origin');

  await updateDevice(page, {position: null});
  await pressButton(page, t('onboarding.location.use'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'origin-no-fix');

  await updateDevice(page, {permissions: {location: 'blocked'}});
  await pressButton(page, t('onboarding.location.use'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'origin-blocked');
});

test('search', async ({openPhone, captureScreen, t}) => {
  const page = await openPhone();
  await pressButton(page, t('common.searchPlaceholder'));
  await captureScreen(page, 'search');

  const field = page.getByRole('textbox');
  await field.fill('keres');
  await field.press('Enter');
  await getCards(page).first().waitFor();
  await captureScreen(page, 'search-results');

  await field.fill('astronaut');
  await field.press('Enter');
  await page.getByText(t('search.emptyTitle')).waitFor();
  await captureScreen(page, 'search-empty');

  await pressButton(page, t('search.clearText'));
  await captureScreen(page, 'search-recent');
});

test('saved jobs', async ({server, openPhone, captureScreen, t}) => {
  const poster = await createUser(server);
  const removedNotice = await publishNotice(poster, EMPTY_COUNTRYSIDE);
  const page = await openPhone();
  await pressButton(page, t('feed.saved.title'));
  await captureScreen(page, 'saved-empty');

  await pressButton(page, t('common.back'));
  await getCards(page).first().click();
  await pressButton(page, t('notice.save'));
  await pressButton(page, t('common.back'));
  await page.evaluate(
    link => window.simulatedDevice.deliverLink(link),
    getNoticeLink(removedNotice),
  );
  await pressButton(page, t('notice.save'));
  await deleteNotice(removedNotice.id, poster.api);
  await page.reload();
  await pressButton(page, t('feed.saved.title'));
  await page.getByText(t('feed.saved.removed')).waitFor();
  await captureScreen(page, 'saved');
});
