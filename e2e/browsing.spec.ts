import {expect} from '@playwright/test';

import {createUser, publishNotice} from './support/apiActions';
import {
  getNoticeCard,
  getNoticeLink,
  insertNoticeCopies,
  pressButton,
  waitForPersistedText,
} from './support/browseActions';
import {getDeviceEvents, updateDevice} from './support/simulatedDevice';
import {test} from './support/test';

test('check 1: a guest who allows location sees the empty feed', async ({
  openPhone,
}) => {
  const page = await openPhone({isOnboarded: false});

  await pressButton(page, 'Next');
  await expect(page.getByRole('img', {name: 'Step 2 of 3'})).toBeVisible();
  await pressButton(page, 'Skip');
  await pressButton(page, 'Use my location');

  await expect(
    page.getByText('No jobs spotted nearby yet – be the first.'),
  ).toBeVisible();
});

test('a guest finds a job by search and calls the employer', async ({
  server,
  openPhone,
}) => {
  await publishNotice(await createUser(server), {title: 'Eladót keresünk'});
  const page = await openPhone();

  await pressButton(page, 'Search jobs or businesses');
  await page.getByRole('textbox').fill('elado');
  await getNoticeCard(page, 'Eladót keresünk').click();
  await pressButton(page, 'Call');

  expect(await getDeviceEvents(page)).toMatchObject([
    {type: 'openUrl', url: 'tel:+36301234567'},
  ]);
});

test('a share link opens its notice before onboarding', async ({
  server,
  openPhone,
}) => {
  const notice = await publishNotice(await createUser(server));

  const page = await openPhone({
    isOnboarded: false,
    link: getNoticeLink(notice),
  });

  await expect(page.getByRole('heading', {name: notice.title})).toBeVisible();
});

test('an arrival waits behind a pill while the feed is scrolled', async ({
  server,
  openPhone,
}) => {
  const poster = await createUser(server);
  await insertNoticeCopies(server, await publishNotice(poster), 15);
  const page = await openPhone();
  const visibleCard = getNoticeCard(page, 'Job 5');
  await visibleCard.evaluate(card => card.scrollIntoView());
  const positionBefore = await visibleCard.boundingBox();

  await publishNotice(poster, {title: 'Cook wanted'});

  await expect(page.getByRole('button', {name: '1 new job'})).toBeVisible();
  expect(await visibleCard.boundingBox()).toEqual(positionBefore);
  await pressButton(page, '1 new job');
  await expect(getNoticeCard(page, 'Cook wanted')).toBeInViewport();
});

test('the feed pages to its last notice', async ({server, openPhone}) => {
  const notice = await publishNotice(await createUser(server));
  await insertNoticeCopies(server, notice, 45);
  const page = await openPhone();
  await getNoticeCard(page, 'Job 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getNoticeCard(page, 'Job 45')).toBeVisible({timeout: 500});
  }).toPass();
});

test('the feed and its notices stay readable after an offline restart', async ({
  server,
  openPhone,
}) => {
  const notice = await publishNotice(await createUser(server));
  const page = await openPhone();
  await waitForPersistedText(page, notice.id);

  await updateDevice(page, {isOnline: false});
  await page.reload();

  await expect(page.getByText('Offline', {exact: true})).toBeVisible();
  await getNoticeCard(page, notice.title).click();
  await expect(page.getByText('+36 30 123 4567')).toBeVisible();
});
