import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';

import {
  blockUser,
  createComment,
  getNotice,
  type Notice,
} from '@/api/generated/api';

import {
  claimByPhoto,
  decideClaim,
  fillField,
  openSettings,
  openTab,
  pressSheetButton,
} from './support/accountSteps';
import {
  createUser,
  getSampleSignPath,
  publishNotice,
  type TestUser,
} from './support/apiActions';
import {
  getNoticeCard,
  getNoticeLink,
  pressButton,
} from './support/browseActions';
import {test} from './support/test';

let poster: TestUser;
let user: TestUser;
let notice: Notice;

test.beforeEach(async ({server}) => {
  poster = await createUser(server, 'Anna');
  user = await createUser(server, 'Bence');
  notice = await publishNotice(poster, {
    body: 'Tel:06-30/123-4567, ask for Éva',
  });
});

async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await pressButton(page, 'More options');
  await pressSheetButton(page, name);
}

async function fillClaimant(page: Page): Promise<void> {
  await chooseMenuItem(page, 'Claim this listing');
  await fillField(page, 'Business name', 'Szilva Kávézó');
  await fillField(page, 'Your role', 'Owner');
}

test('check 7: the notices and comments of a blocked user leave the feed, the map and other notices', async ({
  server,
  openPhone,
}) => {
  const otherNotice = await publishNotice(await createUser(server), {
    title: 'Cook wanted',
    lat: notice.lat + 0.002,
  });
  await createComment(
    otherNotice.id,
    {kind: 'tip', text: 'Go before noon.'},
    {'Idempotency-Key': randomUUID()},
    poster.api,
  );
  const page = await openPhone({user});
  await getNoticeCard(page, otherNotice.title).click();
  await expect(page.getByText('Go before noon.')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Map');
  await expect(page.getByLabel('Map with 2 jobs')).toBeVisible();
  await openTab(page, 'Feed');
  await getNoticeCard(page, notice.title).click();

  await chooseMenuItem(page, 'Block poster');
  await pressSheetButton(page, 'Block');

  await expect(getNoticeCard(page, otherNotice.title)).toBeVisible();
  await expect(getNoticeCard(page, notice.title)).toBeHidden();
  await openTab(page, 'Map');
  await expect(page.getByLabel('Map with 1 job')).toBeVisible();
  await openTab(page, 'Feed');
  await getNoticeCard(page, otherNotice.title).click();
  await expect(page.getByText('No comments yet.')).toBeVisible();
  await expect(page.getByText('Go before noon.')).toBeHidden();
});

test('unblocking in Settings brings the notices back', async ({
  openPhone,
  t,
}) => {
  await blockUser(poster.id, user.api);
  const page = await openPhone({user});
  await openSettings(page, t);
  await pressButton(page, 'Blocked users');

  await pressButton(page, 'Unblock Anna');

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Feed');
  await expect(getNoticeCard(page, notice.title)).toBeVisible();
});

test('check 10: the owner of an approved claim marks the notice Filled, and it shows as Verified', async ({
  server,
  openPhone,
}) => {
  const claim = await claimByPhoto(user, notice.id);
  const page = await openPhone({user});
  await openTab(page, 'Profile');
  await pressButton(page, 'My claims');
  await expect(page.getByText('Pending', {exact: true})).toBeVisible();
  await decideClaim(server, claim.id, 'Approved');

  await pressButton(page, 'Mark as filled');
  await pressSheetButton(page, 'Yes, it’s filled');

  await pressButton(page, `${notice.title}, Filled, Verified`);
  await expect(page.getByText('This job has been filled')).toBeVisible();
  await expect(
    page.getByText('Verified', {exact: true}).filter({visible: true}),
  ).toBeVisible();
  expect(await getNotice(notice.id, poster.api)).toMatchObject({
    status: 'Filled',
    verified: true,
  });
});

test('an employer corrects a misread number, and a job seeker sees the new one', async ({
  server,
  openPhone,
}) => {
  const claim = await claimByPhoto(user, notice.id);
  await decideClaim(server, claim.id, 'Approved');
  const seekerPage = await openPhone({link: getNoticeLink(notice)});
  await seekerPage.getByText('+36 30 123 4567').waitFor();
  const page = await openPhone({user});
  await openTab(page, 'Profile');
  await pressButton(page, 'My claims');
  await pressButton(page, 'Edit contacts');

  await page.getByRole('textbox', {name: 'Phone'}).fill('06 30 765 4321');
  await pressButton(page, 'Save');

  await expect(
    seekerPage.getByText('+36 30 765 4321', {exact: true}),
  ).toBeVisible();
  await expect(
    seekerPage
      .getByText('Tel:+36 30 765 4321, ask for Éva')
      .filter({visible: true}),
  ).toBeVisible();
  await expect(seekerPage.getByText(/123.4567/)).toHaveCount(0);
});

test('a claim with a confirmed work address is Pending', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({user, link: getNoticeLink(notice)});
  await fillClaimant(page);
  await fillField(page, 'Work e-mail address', 'owner@szilva.example');
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();

  await fillField(
    page,
    'Six-digit code',
    await server.getMailedCode('owner@szilva.example'),
  );

  await expect(
    page.getByText('A moderator is checking your proof.'),
  ).toBeVisible();
});

test('a free-mail address is refused with a hint, and a photo is accepted instead', async ({
  openPhone,
}) => {
  const page = await openPhone({user, link: getNoticeLink(notice)});
  await fillClaimant(page);
  await fillField(page, 'Work e-mail address', 'owner@gmail.com');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('or send a photo');

  await page.getByRole('radio', {name: 'Photo'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(getSampleSignPath('english'));
  await page.getByRole('img', {name: 'Your proof photo'}).first().waitFor();
  await pressButton(page, 'Send claim');

  await expect(
    page.getByText('A moderator is checking your proof.'),
  ).toBeVisible();
});

test('a report reaches the moderators with its reason and note', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({user, link: getNoticeLink(notice)});
  await chooseMenuItem(page, 'Report');

  await page.getByRole('radio', {name: 'A scam, or asks for money'}).click();
  await fillField(page, 'Note (optional)', 'They asked for a deposit.');
  await pressButton(page, 'Send report');

  await expect(page.getByRole('heading', {name: notice.title})).toBeVisible();
  expect(await server.query('SELECT reason, note FROM reports')).toEqual([
    {reason: 'scam', note: 'They asked for a deposit.'},
  ]);
});

test('a block made on another phone removes the poster’s saved job', async ({
  openPhone,
}) => {
  const page = await openPhone({user, link: getNoticeLink(notice)});
  await pressButton(page, 'Save this job');
  await pressButton(page, 'Back');

  await blockUser(poster.id, user.api);
  await pressButton(page, 'Saved jobs');

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
