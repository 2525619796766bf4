import {screen, waitFor} from '@testing-library/react-native';

import {createAppStore} from '@/atoms/createAppStore';
import {outboxAtom} from '@/offline/outboxAtoms';

import {readFormField} from '../support/FakeActionServer';
import {renderApp, type TestApp} from '../support/renderApp';
import {fillField, pressButton} from '../support/steps';
import {
  createCaptureApp,
  listUploads,
  OCR_RESULT,
  photographSign,
  waitForValue,
} from './captureSteps';

const listPhotoNames = ({adapters}: TestApp): string[] => [
  ...adapters.device.storedPhotos.keys(),
];

/** Types a title on Review and opens the camera. The next photo shows another number. */
async function startRetake(): Promise<TestApp> {
  const app = await createCaptureApp();
  renderApp(app);
  await photographSign();
  await waitForValue('Phone', '+36 30 123 4567');
  await fillField('Title', 'Head barista');
  app.server.onPost('/ocr').reply(200, {
    ...OCR_RESULT,
    text: 'Barista wanted\n06 30 765 4321',
    phones: ['+36307654321'],
  });
  await pressButton('Retake');
  await screen.findByTestId('viewfinder');
  return app;
}

test('the new photo is read into the fields that the user has not changed', async () => {
  const app = await startRetake();

  await pressButton('Take photo');
  await waitForValue('Phone', '+36 30 765 4321');
  await pressButton('Publish');
  await pressButton('Yes, publish');

  await screen.findByText('Your sign is live');
  expect(
    ['title', 'body'].map(name => readFormField(listUploads(app)[0], name)),
  ).toEqual(['Head barista', 'Barista wanted\n06 30 765 4321']);
});

test('one draft and only the new photo remain', async () => {
  const app = await startRetake();
  const [previousPhotoName] = listPhotoNames(app);

  await pressButton('Take photo');

  await waitForValue('Phone', '+36 30 765 4321');
  await waitFor(() => expect(listPhotoNames(app)).toHaveLength(1));
  expect(listPhotoNames(app)).not.toContain(previousPhotoName);
  expect(createAppStore(app.adapters).get(outboxAtom).drafts).toHaveLength(1);
});

test('closing the camera returns to the unchanged draft', async () => {
  const app = await startRetake();
  const photoNames = listPhotoNames(app);

  await pressButton('Close');

  await waitForValue('Title', 'Head barista');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+36 30 123 4567');
  expect(listPhotoNames(app)).toEqual(photoNames);
});

test('the draft is offered again when the app is killed in the camera', async () => {
  const app = await startRetake();

  screen.unmount();
  renderApp(app);
  await pressButton('Continue');

  await waitForValue('Title', 'Head barista');
  expect(listPhotoNames(app)).toHaveLength(1);
});
