import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Comment, Notice, Notification} from '@/api/generated/api';

import {
  acceptSocket,
  findCard,
  sendMessage,
  serveNotices,
} from './browse/browseSteps';
import {getOverlayFeatures, renderMapScreen} from './map/renderMapScreen';
import {buildNotice, buildProfile} from './support/fixtures';
import {createTestApp, renderApp, type TestApp} from './support/renderApp';
import {
  fillField,
  listRequestBodies,
  openTab,
  pressButton,
} from './support/steps';

/** An enum value that only a newer server knows. */
const UNKNOWN = 'unknown' as never;

const profile = buildProfile();
const notice = buildNotice({category: UNKNOWN, posterId: profile.id});

async function createAppWithNotices(notices: Notice[]): Promise<TestApp> {
  const app = await createTestApp({profile});
  serveNotices(app, notices);
  return app;
}

describe('an unknown category', () => {
  test('is Other on the card and in the detail', async () => {
    renderApp(await createAppWithNotices([notice]));

    const card = await findCard(notice.title);
    expect(card).toHaveTextContent(/Other/);
    fireEvent.press(card);

    await screen.findByRole('button', {name: 'More options'});
    expect(screen.getByText('Other')).toBeOnTheScreen();
  });

  test('is Other in a live event', async () => {
    const app = await createAppWithNotices([]);
    renderApp(app);

    sendMessage(await acceptSocket(app), {
      type: 'notice.active',
      noticeId: notice.id,
      notice,
    });

    expect(await findCard(notice.title)).toHaveTextContent(/Other/);
  });

  test('has the pin of Other', async () => {
    const app = await renderMapScreen({notices: [notice]});

    expect(getOverlayFeatures(app)).toMatchObject([
      {properties: {icon: 'uncertain-other'}},
    ]);
  });

  test('is Other in the edit form, and an edit does not overwrite it', async () => {
    const app = await createAppWithNotices([notice]);
    const url = `/notices/${notice.id}`;
    app.server.onPatch(url).reply(200, notice);
    renderApp(app);
    fireEvent.press(await findCard(notice.title));
    await pressButton('More options');
    await pressButton(/^Edit/);

    expect(await screen.findByRole('radio', {name: 'Other'})).toBeChecked();
    await fillField('Title', 'Cook wanted');
    await pressButton('Save');

    await waitFor(() =>
      expect(listRequestBodies(app, 'patch', url)).toEqual([
        {title: 'Cook wanted', region: 'HU'},
      ]),
    );
  });
});

test('an unknown rank is shown as the highest known rank', async () => {
  renderApp(
    await createTestApp({
      profile: {...profile, rank: UNKNOWN, nextRank: UNKNOWN},
    }),
  );

  await openTab('Profile');

  expect(await screen.findByText(/Master/)).toBeOnTheScreen();
});

test('a comment of an unknown kind is shown as a tip', async () => {
  const app = await createAppWithNotices([notice]);
  const comment: Comment = {
    id: 'comment',
    noticeId: notice.id,
    authorId: notice.posterId,
    author: notice.poster,
    kind: UNKNOWN,
    text: 'Ask for Anna',
    salaryAmount: null,
    salaryPeriod: null,
    currency: null,
    createdAt: notice.createdAt,
  };
  app.server
    .onGet(`/notices/${notice.id}/comments`)
    .reply(200, {items: [comment], nextCursor: null});
  renderApp(app);

  fireEvent.press(await findCard(notice.title));

  await screen.findByText(comment.text);
  expect(screen.getByText('Tip')).toBeOnTheScreen();
});

test('a notification of an unknown kind has a generic headline and opens its notice', async () => {
  const app = await createAppWithNotices([notice]);
  const notification: Notification = {
    id: 'notification',
    kind: UNKNOWN,
    noticeId: notice.id,
    noticeTitle: notice.title,
    actorName: null,
    commentText: null,
    rejectionReason: null,
    isRead: true,
    createdAt: notice.createdAt,
  };
  app.server
    .onGet('/notifications')
    .reply(200, {items: [notification], nextCursor: null, unreadCount: 0});
  renderApp(app);
  await pressButton('Notifications');

  await pressButton(/^News about a job, Barista wanted/);

  expect(await screen.findByText(notice.body)).toBeOnTheScreen();
});
