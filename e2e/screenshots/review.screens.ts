import type {OcrResult} from '@/api/generated/api';

import {createUser, publishNotice} from '../support/apiActions';
import {pressButton} from '../support/browseActions';
import {photographSign, waitForRecognition} from '../support/captureSteps';
import {test} from '../support/screenshotTest';

const EMPTY_OCR_RESULT: OcrResult = {
  text: '',
  phones: [],
  emails: [],
  suggestedTitle: '',
  suggestedCategory: null,
};

test('review of an unreadable photo', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  const page = await openPhone({user: await createUser(server)});
  const ocrUrl = `${server.url}/ocr`;
  await page.route(ocrUrl, route => route.fulfill({json: EMPTY_OCR_RESULT}));
  await photographSign(page, t);
  await page.getByText(t('review.recognition.noText.title')).waitFor();
  await captureScreen(page, 'review-no-text');

  await page.route(ocrUrl, route =>
    route.fulfill({status: 422, json: {code: 'photoCorrupt'}}),
  );
  await pressButton(page, t('review.retake'));
  await pressButton(page, t('capture.shutter'));
  await page.getByText(t('review.recognition.badPhoto.title')).waitFor();
  await captureScreen(page, 'review-bad-photo');
});

test('duplicate of the user’s own notice', async ({
  server,
  openPhone,
  captureScreen,
  t,
}) => {
  const position = {lat: 47.687, lng: 17.635};
  const user = await createUser(server);
  await publishNotice(user, {...position, title: 'Baristát keresünk'});
  const page = await openPhone({user, device: {position}});
  await photographSign(page, t);
  await waitForRecognition(page, t);
  await pressButton(page, t('review.publish'));
  await page.getByText(t('review.duplicate.own.description')).waitFor();
  await captureScreen(page, 'publish-duplicate-own');
});
