import {expect, type Page, type Route} from '@playwright/test';

import type {ErrorBody} from '@/api/generated/api';

import {POSITIONS} from '../../dev/device/deviceSettings';
import {createUser, publishNotice} from '../support/apiActions';
import {pressButton} from '../support/browseActions';
import {
  keepDraftAndCloseCamera,
  openOutbox,
  photographSign,
  waitForRecognition,
} from '../support/captureSteps';
import {test} from '../support/screenshotTest';
import {updateDevice} from '../support/simulatedDevice';

const CORS_HEADERS = {'Access-Control-Allow-Origin': '*'};

/** Each test shares a sign at a spot of its own, so that none is a duplicate. */
const getSpot = (index: number): {lat: number; lng: number} => ({
  lat: POSITIONS.budapest.lat + 0.0007 * index,
  lng: POSITIONS.budapest.lng + 0.0011,
});

const refuseRequest = (
  route: Route,
  status: number,
  json: Omit<ErrorBody, 'message'>,
): Promise<void> => route.fulfill({status, json, headers: CORS_HEADERS});

/** Holds the requests to `url` until the returned function is called. */
async function holdRequests(page: Page, url: string): Promise<() => void> {
  let release = (): void => {};
  const released = new Promise<void>(resolve => {
    release = resolve;
  });
  await page.route(url, async route => {
    await released;
    await route.fallback();
  });
  return release;
}

async function waitForText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible({timeout: 60_000});
}

test('camera', async ({server, openPhone, captureScreen, t}) => {
  const guest = await openPhone();
  await guest.getByRole('tab', {name: t('common.tab.Capture')}).click();
  await captureScreen(guest, 'capture-guest');

  const page = await openPhone({
    user: await createUser(server),
    device: {
      permissions: {camera: 'requestable'},
      promptAnswers: {camera: 'requestable'},
    },
  });
  await page.getByRole('tab', {name: t('common.tab.Capture')}).click();
  await waitForText(page, t('capture.permission.title'));
  await captureScreen(page, 'capture-camera-denied');

  await updateDevice(page, {permissions: {camera: 'blocked'}});
  await waitForText(page, t('common.permission.camera.title'));
  await captureScreen(page, 'capture-camera-blocked');

  await updateDevice(page, {permissions: {camera: 'granted'}});
  await waitForText(page, t('capture.location.found'));
  await captureScreen(page, 'capture');

  await updateDevice(page, {permissions: {location: 'blocked'}});
  await pressButton(page, t('capture.flashOn'));
  await waitForText(page, t('capture.location.off'));
  await captureScreen(page, 'capture-location-off');

  await updateDevice(page, {cameraScene: 'unavailable'});
  await waitForText(page, t('capture.unavailable.title'));
  await captureScreen(page, 'capture-camera-unavailable');
});

test('camera of a suspended user', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  const user = await createUser(server);
  const page = await openPhone({user});
  await server.query('UPDATE profiles SET suspended_at = now() WHERE id = $1', [
    user.id,
  ]);

  await page.getByRole('tab', {name: t('common.tab.Capture')}).click();
  await waitForText(page, t('capture.suspended'));
  await captureScreen(page, 'capture-suspended');

  await pressButton(page, t('common.back'));
  await page.getByRole('tab', {name: t('common.tab.Feed')}).waitFor();
});

test('review and publish', async ({server, openPhone, captureScreen, t}) => {
  const page = await openPhone({
    user: await createUser(server),
    device: {position: getSpot(1)},
  });
  const releaseOcr = await holdRequests(page, `${server.url}/ocr`);
  await photographSign(page, t);
  await waitForText(page, t('review.recognition.reading.title'));
  await captureScreen(page, 'review-reading');

  releaseOcr();
  await waitForRecognition(page, t);
  await captureScreen(page, 'review');

  const emailField = page.getByRole('textbox', {
    name: t('review.form.emails.label'),
  });
  await emailField.fill('allas@szilva');
  await pressButton(page, t('review.form.phones.add'));
  await page.keyboard.type('06 70 123');
  await pressButton(page, t('review.publish'));
  await captureScreen(page, 'review-invalid');

  await emailField.fill('allas@example.com');
  await pressButton(
    page,
    t('review.form.removeContact', {contact: '06 70 123'}),
  );
  await page
    .getByRole('textbox', {name: t('review.form.body')})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-bottom');

  await pressButton(page, t('common.back'));
  await captureScreen(page, 'review-leave');

  await page.reload();
  await waitForText(page, t('review.resume.title'));
  await captureScreen(page, 'review-resume');

  await pressButton(page, t('review.resume.confirm'));
  const releaseUpload = await holdRequests(page, `${server.url}/notices`);
  await pressButton(page, t('review.publish'));
  await waitForText(page, t('review.result.uploading.title'));
  await captureScreen(page, 'publish-uploading');

  releaseUpload();
  await waitForText(page, t('review.result.live.title'));
  await captureScreen(page, 'publish-live');
});

test('review without a position or OCR', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  const page = await openPhone({
    user: await createUser(server),
    device: {permissions: {location: 'blocked'}},
  });
  await page.route(`${server.url}/ocr`, route =>
    refuseRequest(route, 503, {code: 'ocrUnavailable'}),
  );
  await photographSign(page, t);
  await waitForText(page, t('review.recognition.unavailable.title'));
  await captureScreen(page, 'review-ocr-failed');

  await page
    .getByRole('textbox', {name: t('review.form.title')})
    .fill('Barista');
  await pressButton(page, t('review.publish'));
  await captureScreen(page, 'review-pin-missing');

  await page.unrouteAll();
  await pressButton(page, t('map.picker.placeHere'));
  await pressButton(page, t('review.readAgain'));
  await waitForRecognition(page, t);
  await pressButton(page, t('review.publish'));
  await captureScreen(page, 'review-contact-check');
});

test('moderation results', async ({server, openPhone, captureScreen, t}) => {
  const user = await createUser(server);
  const page = await openPhone({user, device: {position: getSpot(2)}});
  await page.routeWebSocket(/realtime/, () => {});
  await page.reload();
  const releasePolling = await holdRequests(page, `${server.url}/notices/*-*`);
  await photographSign(page, t);
  await waitForRecognition(page, t);
  await pressButton(page, t('review.publish'));
  await waitForText(page, t('review.result.checking'));
  await captureScreen(page, 'publish-checking');

  await expect
    .poll(() =>
      server.query(
        `UPDATE notices
         SET status = 'Pending', flagged_at = now(), flag_reason = 'uncertainPhoto'
         WHERE poster_id = $1 AND status = 'Active' RETURNING id`,
        [user.id],
      ),
    )
    .toHaveLength(1);
  releasePolling();
  await waitForText(page, t('review.result.awaitingModerator'));
  await captureScreen(page, 'publish-awaiting-moderator');

  await pressButton(page, t('review.result.snapAnother'));
  await pressButton(page, t('capture.shutter'));
  await waitForRecognition(page, t);
  await page
    .getByRole('textbox', {name: t('review.form.title')})
    .fill('No fucking idiots');
  await pressButton(page, t('review.publish'));
  await waitForText(page, t('profile.rejectionReason.offensiveText'));
  await captureScreen(page, 'publish-rejected');
});

test('duplicate and outbox', async ({server, openPhone, captureScreen, t}) => {
  const position = getSpot(3);
  const notice = await publishNotice(await createUser(server), {
    ...position,
    title: 'Baristát keresünk',
  });
  const page = await openPhone({
    user: await createUser(server),
    device: {position},
  });
  await openOutbox(page, t);
  await captureScreen(page, 'outbox-empty');

  await pressButton(page, t('common.tab.Capture'));
  await pressButton(page, t('capture.shutter'));
  await waitForRecognition(page, t);
  await pressButton(page, t('review.publish'));
  await waitForText(page, t('review.duplicate.title'));
  await captureScreen(page, 'publish-duplicate');

  await page.route(`${server.url}/notices`, route =>
    refuseRequest(route, 429, {code: 'noticeLimitReached'}),
  );
  await updateDevice(page, {cameraScene: 'polish'});
  await pressButton(page, t('common.back'));
  await pressButton(page, t('capture.shutter'));
  await waitForRecognition(page, t);
  await pressButton(page, t('review.publish'));
  await waitForText(page, t('review.result.refused.kept'));
  await captureScreen(page, 'publish-refused');

  await updateDevice(page, {isOnline: false, accuracyMeters: 400});
  await pressButton(page, t('review.result.snapAnother'));
  await waitForText(page, t('capture.location.approximate'));
  await pressButton(page, t('capture.shutter'));
  await waitForText(page, t('review.recognition.offline.description'));
  await captureScreen(page, 'review-offline');

  await page
    .getByRole('textbox', {name: t('review.form.title')})
    .fill(
      'Zatrudnimy sprzedawcę na pełny etat, także w weekendy, do piekarni przy dworcu',
    );
  await page.getByRole('radio', {name: t('common.category.retail')}).click();
  await pressButton(page, t('review.publish'));
  await captureScreen(page, 'review-pin-uncertain');

  await pressButton(page, t('review.publish'));
  await waitForText(page, t('review.result.saved.offline'));
  await captureScreen(page, 'publish-saved');

  await pressButton(page, t('review.result.snapAnother'));
  await pressButton(page, t('capture.shutter'));
  await keepDraftAndCloseCamera(page, t);
  await page.getByRole('tab', {name: t('common.tab.Feed')}).click();
  await page.getByRole('button', {name: notice.title}).first().click();
  await page.getByRole('button', {name: t('notice.vote.open')}).click();
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', {name: t('common.tab.Profile')}).click();
  await page
    .getByText(t('profile.signs.unsent.queued'), {exact: true})
    .evaluate(badge => badge.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'profile-unsent-signs');

  await openOutbox(page, t);
  await captureScreen(page, 'outbox');

  await page
    .getByRole('button', {name: t('outbox.continue')})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'outbox-bottom');

  await pressButton(
    page,
    t('outbox.discard.label', {title: t('outbox.untitled')}),
  );
  await captureScreen(page, 'outbox-discard');
});
