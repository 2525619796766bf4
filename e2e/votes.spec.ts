import {expect, type Page} from '@playwright/test';

import {getNotice, type Notice} from '@/api/generated/api';

import {
  createUser,
  publishNotice,
  type TestUser,
  voteOnNotice,
} from './support/apiActions';
import {
  getNoticeCard,
  getNoticeLink,
  pressButton,
} from './support/browseActions';
import {updateDevice} from './support/simulatedDevice';
import {test} from './support/test';
import type {TestServer} from './support/testServer';

const PENDING_TEXT = 'Will be sent when you’re back online';

let notice: Notice;
let voter: TestUser;

test.beforeEach(async ({server}) => {
  notice = await publishNotice(await createUser(server));
  voter = await createUser(server);
});

async function countStoredRows(server: TestServer): Promise<unknown> {
  const [counts] = await server.query(
    `SELECT (SELECT count(*)::int FROM votes) AS votes,
            (SELECT count(*)::int FROM xp_events WHERE reason = 'confirm') AS confirms`,
  );
  return counts;
}

async function voteOffline(page: Page): Promise<void> {
  await getNoticeCard(page, notice.title).click();
  await updateDevice(page, {isOnline: false});
  await pressButton(page, 'Still open · 0');
  await expect(page.getByText(PENDING_TEXT)).toBeVisible();
}

async function expectDeliveredVote(page: Page): Promise<void> {
  await expect(page.getByText('Your vote: Still open')).toBeVisible();
  await expect(page.getByText(PENDING_TEXT)).toBeHidden();
  await expect(page.getByText('Sending…')).toBeHidden();
  await expect(
    page.getByRole('button', {name: 'Still open · 1'}),
  ).toBeVisible();
}

test('check 5: a guest who votes signs in and returns to the notice', async ({
  server,
  openPhone,
}) => {
  const email = 'seeker@example.com';
  const page = await openPhone();
  await getNoticeCard(page, notice.title).click();

  await pressButton(page, 'Still open · 0');
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByRole('textbox', {name: 'Six-digit code'});
  await codeField.waitFor();
  await codeField.fill(await server.getMailedCode(email));
  await page.getByRole('textbox', {name: 'Display name'}).fill('Job seeker');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', {name: notice.title})).toBeVisible();
  await expectDeliveredVote(page);
});

test('check 6: three Filled votes close the notice and take it off the feed', async ({
  server,
  openPhone,
}) => {
  const guestPage = await openPhone();
  await expect(getNoticeCard(guestPage, notice.title)).toBeVisible();
  await voteOnNotice(await createUser(server), notice.id, 'filled');
  await voteOnNotice(await createUser(server), notice.id, 'filled');
  const page = await openPhone({user: voter, link: getNoticeLink(notice)});

  await pressButton(page, 'Filled · 2');

  await expect(page.getByText('This job has been filled')).toBeVisible();
  expect((await getNotice(notice.id, voter.api)).status).toBe('Filled');
  await expect(getNoticeCard(guestPage, notice.title)).toBeHidden();
});

test('check 9: an offline vote is stored once after reconnecting', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({user: voter});
  await voteOffline(page);

  await updateDevice(page, {isOnline: true});

  await expectDeliveredVote(page);
  expect(await countStoredRows(server)).toEqual({votes: 1, confirms: 1});
});

test('an offline vote counts once after two online events and a restart before the response', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({user: voter});
  await voteOffline(page);
  // Until the restart, the server gets each request and the app no response.
  let hasRestarted = false;
  page.once('framenavigated', () => {
    hasRestarted = true;
  });
  await page.route('**/vote', route =>
    hasRestarted ? route.fallback() : route.fetch(),
  );

  await updateDevice(page, {isOnline: true});
  await expect.poll(() => countStoredRows(server)).toMatchObject({votes: 1});
  await updateDevice(page, {isOnline: false});
  await updateDevice(page, {isOnline: true});
  await page.reload();
  await getNoticeCard(page, notice.title).click();

  await expectDeliveredVote(page);
  expect(await countStoredRows(server)).toEqual({votes: 1, confirms: 1});
});

test('a salary comment reaches another phone without a refresh', async ({
  openPhone,
}) => {
  const link = getNoticeLink(notice);
  const guestPage = await openPhone({link});
  const page = await openPhone({user: voter, link});

  await pressButton(page, 'Add a tip, the pay or an update');
  await page.getByRole('radio', {name: 'Pay'}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('2 400');
  await page.getByRole('textbox', {name: 'Comment'}).fill('Tips are shared.');
  await pressButton(page, 'Post');

  await expect(guestPage.getByText('HUF 2,400 / hour')).toBeVisible();
  await expect(page.getByText('Tips are shared.')).toHaveCount(1);
});
