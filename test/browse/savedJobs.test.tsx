import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {BlockList, ListBlocksParams, Profile} from '@/api/generated/api';
import {createAppStore} from '@/atoms/createAppStore';
import {savedNoticesAtom} from '@/atoms/savedNotices';

import {buildNotice, buildProfile} from '../support/fixtures';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {pressButton} from '../support/steps';
import {findCard, serveNotices} from './browseSteps';

const barista = buildNotice();
const driver = buildNotice({id: 'driver', title: 'Driver'});

async function saveBarista(profile?: Profile): Promise<TestApp> {
  const app = await createTestApp({profile});
  app.server.onGet('/blocks').reply(200, {items: [], nextCursor: null});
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

describe('a block made on another device', () => {
  const buildPage = (
    blockedId: string,
    nextCursor: string | null,
  ): BlockList => ({
    items: [{blockedId, displayName: null, createdAt: barista.createdAt}],
    nextCursor,
  });

  /** Lists the poster on the second page of blocks. */
  function blockPosterOnServer(app: TestApp): void {
    serveNotices(app, []);
    app.server
      .onGet('/blocks')
      .reply(({params}) => [
        200,
        (params as ListBlocksParams).cursor === undefined
          ? buildPage('other user', 'second page')
          : buildPage(barista.posterId, null),
      ]);
  }

  test('removes the saved job when the list is opened', async () => {
    blockPosterOnServer(await saveBarista(buildProfile()));

    await pressButton('Saved jobs');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('removes the saved job and the cached notices at the next start', async () => {
    const app = await saveBarista(buildProfile());
    await waitFor(() =>
      expect(app.adapters.storage.getString('queryCache')).toContain(
        driver.title,
      ),
    );
    screen.unmount();
    blockPosterOnServer(app);
    app.server.onGet('/notices').networkError();

    renderApp(app);

    await waitFor(() =>
      expect(createAppStore(app.adapters).get(savedNoticesAtom)).toEqual([]),
    );
    await waitFor(() =>
      expect(app.adapters.storage.getString('queryCache')).not.toContain(
        driver.title,
      ),
    );
  });

  test('of another user keeps the title of a removed job', async () => {
    const app = await saveBarista(buildProfile());
    serveNotices(app, []);
    app.server.onGet('/blocks').reply(200, buildPage('other user', null));

    await pressButton('Saved jobs');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.getByText(barista.title)).toBeOnTheScreen();
  });
});
