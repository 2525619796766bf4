import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {findCard, serveNotices} from '../browse/browseSteps';
import {createGpsJpeg} from '../support/createGpsJpeg';
import {readFormField} from '../support/FakeActionServer';
import {buildNotice, buildProfile} from '../support/fixtures';
import {createTestApp, renderApp} from '../support/renderApp';
import {pressButton} from '../support/steps';
import {
  createCaptureApp,
  listUploads,
  openCamera,
  photographSign,
  waitForValue,
} from './captureSteps';

const PICKED_URI = 'file:///cache/picked.jpg';
const PLACE_PIN_LABEL = 'Where is the sign? Place the pin';

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('a guest is invited to sign in', async () => {
  renderApp(await createTestApp());

  await openCamera();

  expect(await screen.findByText('Spotted a hiring sign?')).toBeOnTheScreen();
});

test('a user who was suspended after the start is told instead of seeing the camera', async () => {
  const app = await createCaptureApp();
  const notice = buildNotice();
  serveNotices(app, [notice]);
  renderApp(app);
  await findCard(notice.title);
  app.server.onGet('/me').reply(200, buildProfile({isSuspended: true}));

  await openCamera();

  expect(await screen.findByText(/suspended your account/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});

test('a double tap on the shutter takes one photo', async () => {
  const app = await createCaptureApp();
  renderApp(app);
  await openCamera();
  const shutter = await screen.findByRole('button', {
    name: 'Take photo',
    disabled: false,
  });

  fireEvent.press(shutter);
  fireEvent.press(shutter);

  await waitForValue('Title', 'Barista wanted');
  expect(app.adapters.device.captures).toHaveLength(1);
  expect(app.adapters.device.storedPhotos.size).toBe(1);
});

test('the photo is taken with the flash once it is turned on', async () => {
  const app = await createCaptureApp();
  renderApp(app);
  await openCamera();

  await pressButton('Turn flash on');
  await pressButton('Take photo');

  await screen.findByRole('heading', {name: 'Review & publish'});
  expect(app.adapters.device.captures).toEqual([{isFlashOn: true}]);
});

test('the camera stops in the background', async () => {
  renderApp(await createCaptureApp());
  await openCamera();
  await screen.findByTestId('viewfinder');

  act(() => focusManager.setFocused(false));

  expect(screen.queryByTestId('viewfinder')).not.toBeOnTheScreen();
});

test('the camera stops behind Review', async () => {
  renderApp(await createCaptureApp());

  await photographSign();

  expect(
    screen.queryByTestId('viewfinder', {includeHiddenElements: true}),
  ).toBeNull();
});

test('the first visit asks for the camera', async () => {
  renderApp(await createCaptureApp({permissions: {camera: 'requestable'}}));

  await openCamera();

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

test('a blocked camera leads to the system settings', async () => {
  const app = await createCaptureApp({permissions: {camera: 'blocked'}});
  renderApp(app);
  await openCamera();

  await pressButton('Open phone settings');

  expect(app.adapters.device.settingsOpenCount).toBe(1);
});

test("without the camera, a gallery photo is published at the photo's position", async () => {
  const app = await createCaptureApp({
    permissions: {camera: 'blocked'},
    photoBytes: new Map([[PICKED_URI, createGpsJpeg({lat: 52.25, lng: 21})]]),
  });
  renderApp(app);
  await openCamera();

  await pressButton('Choose from gallery');
  await waitForValue('Title', 'Barista wanted');
  await pressButton('Publish');

  await waitFor(() => expect(listUploads(app)).toHaveLength(1));
  expect(readFormField(listUploads(app)[0], 'lat')).toBe('52.25');
});

test('a gallery photo whose position is 0, 0 asks for a pin', async () => {
  const photoBytes = new Map([[PICKED_URI, createGpsJpeg({lat: 0, lng: 0})]]);
  renderApp(await createCaptureApp({photoBytes}));
  await openCamera();

  await pressButton('Choose from gallery');

  expect(await screen.findByText(PLACE_PIN_LABEL)).toBeOnTheScreen();
});

test('an unreadable file is explained and leaves no photo behind', async () => {
  const app = await createCaptureApp();
  app.adapters.photos.compress = () => Promise.reject(new Error('No image'));
  renderApp(app);
  await openCamera();

  await pressButton('Choose from gallery');

  expect(await screen.findByText(/can’t open that file/)).toBeOnTheScreen();
  expect(app.adapters.device.storedPhotos.size).toBe(0);
});

test('the system camera takes over when the in-app one cannot start', async () => {
  renderApp(await createCaptureApp({cameraPhoto: null}));
  await openCamera();

  await pressButton('Open phone camera');

  await waitForValue('Title', 'Barista wanted');
});

test('an inaccurate fix asks the user to check the pin', async () => {
  renderApp(await createCaptureApp({accuracyMeters: 250}));

  await photographSign();

  expect(await screen.findByText(/Please check the pin/)).toBeOnTheScreen();
});

test('with an inaccurate fix, the first press of Publish only shows the pin', async () => {
  renderApp(await createCaptureApp({accuracyMeters: 250}));
  await photographSign();
  await waitForValue('Title', 'Barista wanted');

  await pressButton('Publish');
  await screen.findByText('Check the pin, then tap Publish again.');
  await pressButton('Publish');

  expect(await screen.findByText('Your sign is live')).toBeOnTheScreen();
});

test('without location, publishing needs a pin', async () => {
  const app = await createCaptureApp({permissions: {location: 'blocked'}});
  renderApp(app);
  await photographSign();
  await waitForValue('Title', 'Barista wanted');

  await pressButton('Publish');

  expect(
    await screen.findByText('Place the pin where you saw the sign.'),
  ).toBeOnTheScreen();
  expect(listUploads(app)).toEqual([]);
});
