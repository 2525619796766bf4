import {screen} from '@testing-library/react-native';

import {createTestApp, renderApp} from './support/renderApp';

test('the first start uses the device language', async () => {
  renderApp(await createTestApp({device: {languageCodes: ['de', 'pl']}}));

  expect(await screen.findByRole('tab', {name: 'Oferty'})).toBeSelected();
});
