import {expect, type Page} from '@playwright/test';

import {POSITIONS} from '../dev/device/deviceSettings';
import {createUser, publishNotice} from './support/apiActions';
import {dragMap, openMap, pressMapCenter} from './support/mapActions';
import {test} from './support/test';

const expectJobCount = (page: Page, name: string): Promise<void> =>
  expect(page.getByRole('img', {name, exact: true})).toBeVisible();

test('two pins at one position can each be opened', async ({
  server,
  openPhone,
  t,
}) => {
  const poster = await createUser(server);
  await publishNotice(poster, {title: 'Barista wanted'});
  await publishNotice(poster, {title: 'Cook wanted', category: 'kitchen'});
  const page = await openPhone();
  await openMap(page, t);
  const nextButton = page.getByRole('button', {name: t('map.preview.next')});
  const card = page.getByRole('button', {name: /wanted/});

  await pressMapCenter(page, nextButton);
  const firstLabel = await card.getAttribute('aria-label');
  await nextButton.click();

  await expect(card).not.toHaveAttribute('aria-label', firstLabel ?? '');
});

test('a notice published in view appears without a refresh', async ({
  server,
  openPhone,
  t,
}) => {
  const page = await openPhone();
  await openMap(page, t);
  await expect(page.getByText(t('map.empty'))).toBeVisible();

  await publishNotice(await createUser(server));

  await expectJobCount(page, t('map.label', {count: 1}));
});

test('"Search this area" finds a notice beyond the first view', async ({
  server,
  openPhone,
  t,
}) => {
  const {lat, lng} = POSITIONS.budapest;
  await publishNotice(await createUser(server), {lat, lng: lng + 0.025});
  const page = await openPhone();
  await openMap(page, t);
  await expect(page.getByText(t('map.empty'))).toBeVisible();

  await dragMap(page, -180);
  await page.getByRole('button', {name: t('map.searchArea')}).click();

  await expectJobCount(page, t('map.label', {count: 1}));
});
