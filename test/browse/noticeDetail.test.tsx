import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Comment, Notice, Profile} from '@/api/generated/api';
import {MAX_SAVED_NOTICE_COUNT} from '@/atoms/savedNotices';

import {buildNotice, buildProfile} from '../support/fixtures';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {listRequestBodies, pressButton, pressControl} from '../support/steps';
import {acceptSocket, findCard, sendMessage, serveNotices} from './browseSteps';

const profile = buildProfile();
const notice = buildNotice();
const VOTE_URL = `/notices/${notice.id}/vote`;
const COMMENTS_URL = `/notices/${notice.id}/comments`;

function buildComment(text: string): Comment {
  return {
    id: text,
    noticeId: notice.id,
    authorId: 'author',
    author: {id: 'author', displayName: 'Réka', rank: 'Scout'},
    kind: 'tip',
    text,
    salaryAmount: null,
    salaryPeriod: null,
    currency: null,
    createdAt: notice.createdAt,
  };
}

interface OpenOptions {
  user?: Profile;
  overrides?: Partial<Notice>;
  prepare?: (app: TestApp) => void;
}

async function openNotice({
  user,
  overrides,
  prepare,
}: OpenOptions = {}): Promise<TestApp> {
  const app = await createTestApp({
    profile: user,
    device: {initialUrl: `vitrina://n/${notice.id}`},
  });
  serveNotices(app, [{...notice, ...overrides}]);
  prepare?.(app);
  renderApp(app);
  await screen.findByLabelText('More options');
  return app;
}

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

describe('comments', () => {
  async function postSalary(amountText: string): Promise<void> {
    await pressButton('Add a tip, the pay or an update');
    await pressControl('radio', 'Pay');
    fireEvent.changeText(screen.getByLabelText('Amount'), amountText);
    fireEvent.changeText(screen.getByLabelText('Comment'), ' Plus tips ');
    await pressButton('Post');
  }

  test('load a page at a time', async () => {
    await openNotice({
      prepare: ({server}) =>
        server
          .onGet(COMMENTS_URL)
          .reply(({params}) => [
            200,
            (params as {cursor?: string}).cursor === 'next'
              ? {items: [buildComment('Second page')], nextCursor: null}
              : {items: [buildComment('First page')], nextCursor: 'next'},
          ]),
    });

    await pressButton('Show earlier comments');

    expect(await screen.findByText('Second page')).toBeVisible();
  });

  test('a salary is sent with its period and the notice’s currency', async () => {
    const app = await openNotice({user: profile});
    app.server.onPost(COMMENTS_URL).reply(201, buildComment('Plus tips'));

    await postSalary('2 400');

    await waitFor(() =>
      expect(listRequestBodies(app, 'post', COMMENTS_URL)).toEqual([
        {
          kind: 'salary',
          text: 'Plus tips',
          salaryAmount: 2400,
          salaryPeriod: 'hour',
          currency: 'HUF',
        },
      ]),
    );
  });

  test('an amount without text asks for a few words about the pay', async () => {
    await openNotice({user: profile});
    await pressButton('Add a tip, the pay or an update');
    await pressControl('radio', 'Pay');
    fireEvent.changeText(await screen.findByLabelText('Amount'), '2400');

    await pressButton('Post');

    expect(
      await screen.findByText(/Add a few words about the pay/),
    ).toBeVisible();
  });

  test('an unreadable amount gets an inline error', async () => {
    await openNotice({user: profile});

    await postSalary('lots');

    expect(await screen.findByText(/Write the amount like/)).toBeVisible();
  });

  test('the daily limit is explained and the text is kept for editing', async () => {
    const {server} = await openNotice({user: profile});
    server
      .onPost(COMMENTS_URL)
      .reply(429, {code: 'commentLimitReached', message: ''});

    await postSalary('28.50');
    await screen.findByText(/^Not sent\. You have posted 30 comments today/);
    await pressButton('Edit');

    expect(await screen.findByDisplayValue('Plus tips')).toBeVisible();
  });

  test('blocking an author removes their comments', async () => {
    const {server} = await openNotice({
      user: profile,
      prepare: app =>
        app.server
          .onGet(COMMENTS_URL)
          .replyOnce(200, {items: [buildComment('Rude')], nextCursor: null}),
    });
    server.onPut('/blocks/author').reply(204);

    await pressButton('Options for the comment by Réka');
    await pressButton('Block author');
    await pressButton('Block');

    await waitFor(() =>
      expect(screen.queryByText('Rude')).not.toBeOnTheScreen(),
    );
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
