import {fireEvent, screen} from '@testing-library/react-native';

import {createTestApp, renderApp} from '../support/renderApp';
import {pressButton, pressControl} from '../support/steps';

test('a denied location leads to the city picker, which sets the origin', async () => {
  const app = await createTestApp({
    isOnboarded: false,
    device: {permissions: {location: 'requestable'}, promptAnswer: 'blocked'},
  });
  renderApp(app);

  await pressButton('Skip');
  await pressButton('Use my location');
  fireEvent.changeText(
    await screen.findByLabelText('Search for a city'),
    'lodz',
  );
  await pressButton(/^Łódź, /);

  expect(await screen.findByLabelText('Łódź, change location')).toBeVisible();
});

test('a missing GPS fix is explained above the cities', async () => {
  renderApp(
    await createTestApp({isOnboarded: false, device: {position: null}}),
  );

  await pressButton('Skip');
  await pressButton('Use my location');

  expect(await screen.findByText(/couldn’t find your location/)).toBeVisible();
});

test('the language picker translates the slides', async () => {
  renderApp(await createTestApp({isOnboarded: false}));

  await pressControl('radio', 'Polski');

  expect(await screen.findByRole('button', {name: 'Dalej'})).toBeVisible();
});
