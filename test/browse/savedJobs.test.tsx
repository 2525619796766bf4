import {fireEvent, screen} from '@testing-library/react-native';

import type {Profile} from '@/api/generated/api';

import {buildNotice, buildProfile} from '../support/fixtures';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {pressButton} from '../support/steps';
import {findCard, serveNotices} from './browseSteps';

const barista = buildNotice();
const driver = buildNotice({id: 'driver', title: 'Driver'});

async function saveBarista(profile?: Profile): Promise<TestApp> {
  const app = await createTestApp({profile});
  serveNotices(app, [barista, driver]);
  renderApp(app);
  fireEvent.press(await findCard(barista.title));
  await pressButton('Save this job');
  await pressButton('Back');
  return app;
}

test('a saved job shows its current status to a guest', async () => {
  serveNotices(await saveBarista(), [{...barista, status: 'Filled'}]);

  await pressButton('Saved jobs');

  expect(await screen.findByText('Filled')).toBeOnTheScreen();
});

test('a saved job says when its notice was removed', async () => {
  serveNotices(await saveBarista(), []);

  await pressButton('Saved jobs');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('blocking a poster from another notice removes their saved job', async () => {
  const app = await saveBarista(buildProfile());
  app.server.onPut(`/blocks/${barista.posterId}`).reply(() => {
    serveNotices(app, []);
    return [204];
  });
  fireEvent.press(await findCard(driver.title));
  await pressButton('More options');
  await pressButton('Block poster');
  await pressButton('Block');

  await pressButton('Saved jobs');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
