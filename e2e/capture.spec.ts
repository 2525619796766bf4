import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {getNotice, getProfile} from '@/api/generated/api';

import {POSITIONS} from '../dev/device/deviceSettings';
import {createUser, publishNotice} from './support/apiActions';
import {pressButton} from './support/browseActions';
import {
  keepDraftAndCloseCamera,
  openOutbox,
  photographSign,
  renderSign,
  waitForRecognition,
} from './support/captureSteps';
import {setCameraFile, updateDevice} from './support/simulatedDevice';
import {test} from './support/test';

const ACTIVATION_TIMEOUT_MS = 10_000;

async function publishScene(page: Page, t: TFunction): Promise<void> {
  await photographSign(page, t);
  await waitForRecognition(page, t);
  await pressButton(page, t('review.publish'));
}

test('check 2: Review shows the phone number and the e-mail address in editable fields', async ({
  server,
  openPhone,
  t,
}) => {
  const page = await openPhone({user: await createUser(server)});

  await photographSign(page, t);

  const phoneField = page.getByRole('textbox', {name: 'Phone'});
  const emailField = page.getByRole('textbox', {name: 'E-mail'});
  await expect(phoneField).toHaveValue('+36 30 123 4567', {timeout: 60_000});
  await expect(emailField).toHaveValue('allas@example.com');
  await expect(phoneField).toBeEditable();
  await expect(emailField).toBeEditable();
});

test('Retake reads the new photo and keeps typed text', async ({
  server,
  openPhone,
  t,
}) => {
  const page = await openPhone({user: await createUser(server)});
  await photographSign(page, t);
  await waitForRecognition(page, t);
  const titleField = page.getByRole('textbox', {name: 'Title'});
  await titleField.fill('Head barista');

  await updateDevice(page, {cameraScene: 'english'});
  await pressButton(page, 'Retake');
  await pressButton(page, 'Take photo');

  await expect(
    page.getByRole('textbox', {name: 'Text on the sign'}),
  ).toHaveValue(/wanted|hiring/i, {timeout: 60_000});
  await expect(titleField).toHaveValue('Head barista');
  await keepDraftAndCloseCamera(page, t);
  await openOutbox(page, t);
  await expect(
    page.getByRole('button', {name: t('outbox.continue')}),
  ).toHaveCount(1);
});

test('check 3: a published notice reaches a phone 2 km away without a refresh', async ({
  server,
  openPhone,
  t,
}) => {
  const seeker = await openPhone({
    device: {position: POSITIONS.budapestTwoKmAway},
  });
  await expect(seeker.getByText(/No jobs spotted nearby yet/)).toBeVisible();
  const hunter = await openPhone({user: await createUser(server)});

  await publishScene(hunter, t);

  await expect(
    seeker.getByRole('button', {name: /baristát keresünk.*2\.0 km/i}),
  ).toBeVisible({timeout: ACTIVATION_TIMEOUT_MS});
  await expect(hunter.getByText(t('review.result.live.title'))).toBeVisible();
});

test('check 4: a photo that fails moderation is Rejected, with no pin and no XP', async ({
  server,
  openPhone,
  page: blankPage,
  t,
}, testInfo) => {
  const signPath = testInfo.outputPath('offensive.jpg');
  await renderSign(blankPage, ['WAITER WANTED', 'NO FUCKING IDIOTS'], signPath);
  const user = await createUser(server);
  const page = await openPhone({user});
  await setCameraFile(page, signPath);
  await photographSign(page, t);
  await waitForRecognition(page, t);
  // The typed text is harmless, so only the photo can fail.
  await page.getByRole('textbox', {name: 'Title'}).fill('Waiter wanted');
  await page.getByRole('textbox', {name: 'Text on the sign'}).clear();

  await pressButton(page, t('review.publish'));

  await expect(
    page.getByText(t('profile.rejectionReason.offensivePhotoText')).first(),
  ).toBeVisible();
  expect(await server.query('SELECT status FROM notices')).toEqual([
    {status: 'Rejected'},
  ]);
  expect((await getProfile(user.api)).xp).toBe(0);
  await pressButton(page, t('review.result.done'));
  await page.getByRole('tab', {name: t('common.tab.Map')}).click();
  await expect(page.getByText(t('map.empty'))).toBeVisible();
});

test('a sign captured offline is published exactly once after a restart', async ({
  server,
  openPhone,
  t,
}) => {
  const page = await openPhone({
    user: await createUser(server),
    device: {isOnline: false},
  });
  await photographSign(page, t);
  await page.getByRole('textbox', {name: 'Title'}).fill('Barista wanted');
  await page.getByRole('radio', {name: 'Hospitality'}).click();
  await pressButton(page, t('review.publish'));
  await expect(page.getByText(t('review.result.saved.title'))).toBeVisible();

  await page.reload();
  await openOutbox(page, t);
  await expect(
    page.getByRole('button', {name: 'Edit: Barista wanted'}),
  ).toBeVisible();
  await updateDevice(page, {isOnline: true});

  await expect(page.getByText(t('outbox.empty.title'))).toBeVisible();
  await expect
    .poll(() => server.query('SELECT title, status, phones FROM notices'))
    .toEqual([{title: 'Barista wanted', status: 'Active', phones: []}]);
});

test('a lost response neither repeats the notice nor asks "Same sign?"', async ({
  server,
  openPhone,
  t,
}) => {
  const page = await openPhone({user: await createUser(server)});
  // The browser uploads to the real server, and the app never sees the reply.
  const session = await page.context().newCDPSession(page);
  await session.send('Fetch.enable', {
    patterns: [{urlPattern: `${server.url}/notices`, requestStage: 'Response'}],
  });
  session.on('Fetch.requestPaused', ({requestId, request}) => {
    void (request.method === 'POST'
      ? session.send('Fetch.failRequest', {
          requestId,
          errorReason: 'ConnectionReset',
        })
      : session.send('Fetch.continueRequest', {requestId}));
  });
  await publishScene(page, t);
  await expect
    .poll(() => server.query('SELECT status FROM notices'))
    .toEqual([{status: 'Active'}]);

  await session.detach();

  await expect(page.getByText(t('review.result.live.title'))).toBeVisible({
    timeout: 60_000,
  });
  expect(await server.query('SELECT id FROM notices')).toHaveLength(1);
});

test('a draft kept offline is read on reconnect', async ({
  server,
  openPhone,
  t,
}) => {
  const page = await openPhone({
    user: await createUser(server),
    device: {isOnline: false},
  });
  await photographSign(page, t);
  await keepDraftAndCloseCamera(page, t);
  await openOutbox(page, t);

  await updateDevice(page, {isOnline: true});

  await expect(page.getByText(t('outbox.draftStatus.done'))).toBeVisible({
    timeout: 60_000,
  });
  await page.getByRole('button', {name: t('outbox.continue')}).click();
  await expect(page.getByRole('textbox', {name: 'Phone'})).toHaveValue(
    '+36 30 123 4567',
  );
});

test('answering "Same sign?" with yes casts a vote instead of publishing', async ({
  server,
  openPhone,
  t,
}) => {
  const notice = await publishNotice(await createUser(server));
  const user = await createUser(server);
  const page = await openPhone({user});
  await publishScene(page, t);

  await pressButton(page, t('review.duplicate.other.confirm'));

  await expect
    .poll(async () => (await getNotice(notice.id, user.api)).myVote)
    .toBe('open');
  expect(await server.query('SELECT id FROM notices')).toHaveLength(1);
});

test('answering "Same sign?" with no publishes a second notice', async ({
  server,
  openPhone,
  t,
}) => {
  await publishNotice(await createUser(server));
  const page = await openPhone({user: await createUser(server)});
  await publishScene(page, t);

  await pressButton(page, t('review.duplicate.dismiss'));

  await expect(page.getByText(t('review.result.live.title'))).toBeVisible();
  expect(await server.query('SELECT id FROM notices')).toHaveLength(2);
});
