import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Notice} from '@/api/generated/api';
import {MAX_SAVED_NOTICE_COUNT} from '@/atoms/savedNotices';

import {createTestApp, renderApp} from '../support/renderApp';
import {listRequestBodies, pressButton} from '../support/steps';
import {acceptSocket, findCard, sendMessage, serveNotices} from './browseSteps';
import {
  buildComment,
  COMMENTS_URL,
  notice,
  openNotice,
  type OpenOptions,
  profile,
} from './noticeDetailApp';

const VOTE_URL = `/notices/${notice.id}/vote`;

describe('opening', () => {
  test('shows the list’s copy before the server answers', async () => {
    const app = await createTestApp();
    serveNotices(app, [notice]);
    app.server
      .onGet(`/notices/${notice.id}`)
      .reply(() => new Promise(() => undefined));
    renderApp(app);

    fireEvent.press(await findCard(notice.title));

    expect(await screen.findByText(notice.body)).toBeVisible();
  });

  test('a removal while it is open says so', async () => {
    const socket = await acceptSocket(await openNotice());

    sendMessage(socket, {
      type: 'notice.updated',
      noticeId: notice.id,
      status: null,
      notice: null,
    });

    expect(
      await screen.findByText('This sign is no longer available'),
    ).toBeVisible();
  });

  test('subscribes to the notice with the session token', async () => {
    const socket = await acceptSocket(await openNotice({user: profile}));

    expect(socket.sentMessages.at(-1)).toMatchObject({
      noticeIds: [notice.id],
      token: 'token',
    });
  });
});

test('a bookmark past the limit is refused with the reason', async () => {
  const savedNotices = Array.from(
    {length: MAX_SAVED_NOTICE_COUNT},
    (_, index) => ({id: String(index), title: 'Job'}),
  );
  await openNotice({
    prepare: ({adapters}) =>
      adapters.storage.setString('savedNotices', JSON.stringify(savedNotices)),
  });

  await pressButton('Save this job');

  expect(await screen.findByText(/up to 100 saved jobs/)).toBeOnTheScreen();
});

describe('contacts', () => {
  test('Call asks which of several numbers to dial', async () => {
    const {adapters} = await openNotice({
      overrides: {phones: ['+36301234567', '+48501234567']},
    });

    await pressButton('Call');
    await pressButton('+48 501 234 567');

    expect(adapters.device.openedUrls).toEqual(['tel:+48501234567']);
  });

  test('a device without a dialler says so', async () => {
    const {adapters} = await openNotice();
    adapters.device.canOpenUrls = false;

    await pressButton('Call');

    expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
  });

  test('a notice without contacts says to ask inside', async () => {
    await openNotice({overrides: {phones: [], emails: []}});

    expect(screen.getByText('Ask inside')).toBeVisible();
  });

  test('Share link shares the public address', async () => {
    const {adapters} = await openNotice();

    await pressButton('More options');
    await pressButton('Share link');

    expect(adapters.device.sharedUrls).toEqual([notice.shareUrl]);
  });
});

describe('voting', () => {
  test('an offline vote counts at once and is sent once on reconnection', async () => {
    const app = await openNotice({user: profile});
    const {adapters, server} = app;
    server.onPut(VOTE_URL).reply(200, {
      notice: {...notice, openVotes: 4, myVote: 'open'},
      xpGain: {confirm: 2, streak: 1},
      profile,
    });
    act(() => adapters.setOnline(false));

    await pressButton('Still open · 0');
    expect(await screen.findByText('Still open · 1')).toBeVisible();
    expect(screen.getByText(/Will be sent when/)).toBeVisible();
    act(() => adapters.setOnline(true));

    expect(await screen.findByText('Still open · 4')).toBeVisible();
    expect(listRequestBodies(app, 'put', VOTE_URL)).toMatchObject([
      {value: 'open'},
    ]);
  });

  test('a refused vote is taken back and explained in place', async () => {
    const {server} = await openNotice({user: profile});
    server.onPut(VOTE_URL).reply(409, {code: 'noticeClosed', message: ''});

    await pressButton('Filled · 0');

    expect(await screen.findByText(/^Not sent\. This job/)).toBeVisible();
    expect(screen.getByText('Filled · 0')).toBeVisible();
  });

  test('a guest is sent to sign-in', async () => {
    await openNotice();

    await pressButton('Still open · 0');

    expect(await screen.findByText('Sign in or join')).toBeVisible();
  });

  test.each<[string, Partial<Notice>]>([
    ['one’s own', {posterId: profile.id}],
    ['a Filled', {status: 'Filled'}],
    ['an Expired', {status: 'Expired'}],
  ])('%s notice takes no vote', async (_description, overrides) => {
    await openNotice({user: profile, overrides});

    expect(screen.queryByText('Still open · 0')).toBeNull();
  });
});

describe('claims', () => {
  const ownerOptions: OpenOptions = {
    user: profile,
    overrides: {
      verified: true,
      claimOwnerId: profile.id,
      posterId: 'author',
      commentCount: 1,
    },
    prepare: ({server}) =>
      server
        .onGet(COMMENTS_URL)
        .reply(200, {items: [buildComment('Ask for Éva')], nextCursor: null}),
  };

  test('the form starts with the account’s address', async () => {
    await openNotice({user: profile});
    await pressButton('More options');

    await pressButton('Claim this listing');

    expect(
      await screen.findByLabelText('Work e-mail address'),
    ).toHaveDisplayValue(profile.email);
  });

  test('the owner can neither report the notice nor block its poster', async () => {
    await openNotice(ownerOptions);

    await pressButton('More options');

    await screen.findByRole('button', {name: 'Edit'});
    expect(screen.queryByText('Report')).toBeNull();
    expect(screen.queryByText('Block poster')).toBeNull();
  });

  test('the owner cannot block the poster from a comment', async () => {
    await openNotice(ownerOptions);

    await pressButton('Options for the comment by Réka');

    await screen.findByRole('button', {name: 'Report comment'});
    expect(screen.queryByText('Block author')).toBeNull();
  });
});
