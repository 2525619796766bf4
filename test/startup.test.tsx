import {screen, userEvent} from '@testing-library/react-native';

import {buildNotice, buildProfile} from './support/fixtures';
import {createTestApp, renderApp} from './support/renderApp';
import {TAB_ROLE} from './support/tabRole';

test('the first start uses the first supported device language', async () => {
  renderApp(await createTestApp({device: {languageCodes: ['de', 'pl']}}));

  expect(await screen.findByRole(TAB_ROLE, {name: 'Oferty'})).toBeSelected();
});

test('a token that outlived an uninstall is not used', async () => {
  const app = await createTestApp({profile: buildProfile()});
  app.adapters.storage.remove('sessionUserId');
  renderApp(app);

  await userEvent.press(await screen.findByRole(TAB_ROLE, {name: 'Profile'}));

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
});

describe('a screen that throws while it renders', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  async function openBrokenMap(): ReturnType<typeof createTestApp> {
    const app = await createTestApp();
    const notice = buildNotice();
    app.server.onGet(`/notices/${notice.id}`).reply(200, notice);
    app.adapters.device.initialUrl = notice.shareUrl;
    app.adapters.map.MapView = () => {
      throw new Error('MapView failed');
    };
    renderApp(app);
    await screen.findByText('Something went wrong');
    return app;
  }

  test('is reported', async () => {
    const {adapters} = await openBrokenMap();

    expect(adapters.device.reportedErrors).toEqual([
      new Error('MapView failed'),
    ]);
  });

  test('offers a way back to the feed, also when a link opened it', async () => {
    await openBrokenMap();

    await userEvent.press(
      screen.getByRole('button', {name: 'Back to the feed'}),
    );

    expect(await screen.findByRole(TAB_ROLE, {name: 'Feed'})).toBeSelected();
  });
});
