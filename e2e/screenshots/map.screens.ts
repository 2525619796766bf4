import {expect} from '@playwright/test';

import {type Notice, listNotices} from '@/api/generated/api';

import {POSITIONS} from '../../dev/device/deviceSettings';
import {createApi, createUser, publishNotice} from '../support/apiActions';
import {dragMap, openMap, pressMapCenter} from '../support/mapActions';
import {test} from '../support/screenshotTest';
import {updateDevice} from '../support/simulatedDevice';

const MAP_REQUEST_PATTERN = /\/map\?/;

test('map with pins', async ({server, openPhone, captureScreen, t}) => {
  const {items} = await listNotices(
    {...POSITIONS.budapest, radiusKm: 3},
    createApi(server),
  );
  // The southernmost notice is too far from the others to be in a cluster.
  const [{lat, lng, title}] = items.sort((a, b) => a.lat - b.lat) as [Notice];
  const page = await openPhone({device: {position: {lat, lng}}});
  const listButton = page.getByRole('button', {name: t('map.list.open')});
  await openMap(page, t);
  await expect(listButton).toBeVisible();
  await captureScreen(page, 'map');

  await pressMapCenter(page, page.getByRole('button', {name: title}));
  await captureScreen(page, 'map-preview');

  await page.keyboard.press('Escape');
  await dragMap(page, 40);
  await expect(page.getByText(t('map.searchArea'))).toBeVisible();
  await captureScreen(page, 'map-search-area');

  await updateDevice(page, {isOnline: false});
  await expect(page.getByText(t('map.offline'))).toBeVisible();
  await captureScreen(page, 'map-offline');

  await listButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'map-list');
});

test('map with the tallest preview card', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  // Outside the street archive, the footnote has a second row.
  const position = {lat: 46.68, lng: 21.09};
  const poster = await createUser(server);
  for (const title of [
    'Baristát keresünk hétvégi műszakra',
    'Szakácsot keresünk teljes munkaidőbe',
  ]) {
    await publishNotice(poster, {...position, title});
  }
  const page = await openPhone({device: {position}});
  await openMap(page, t);

  await pressMapCenter(
    page,
    page.getByRole('button', {name: t('map.preview.next')}),
  );
  await page.getByRole('button', {name: 'keresünk'}).waitFor();
  await captureScreen(page, 'map-preview-pager');
});

test('map without pins or streets', async ({openPhone, captureScreen, t}) => {
  const szolnok = {lat: 47.17, lng: 20.19};
  const page = await openPhone({
    device: {position: szolnok, permissions: {location: 'blocked'}},
  });
  await page.route(MAP_REQUEST_PATTERN, route => route.abort());
  await openMap(page, t);
  const retryButton = page.getByRole('button', {name: t('common.retry')});
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'map-error');

  await page.unroute(MAP_REQUEST_PATTERN);
  await retryButton.click();
  await page.getByRole('button', {name: t('map.zoomOut')}).click();
  await expect(page.getByText(t('map.noStreets'))).toBeVisible();
  await expect(page.getByText(t('map.empty'))).toBeVisible();
  await captureScreen(page, 'map-empty');

  await page.getByRole('button', {name: t('map.myLocation')}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'map-location-blocked');
});
