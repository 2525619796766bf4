import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {listRequestBodies, pressButton, pressControl} from '../support/steps';
import {
  buildComment,
  COMMENTS_URL,
  openNotice,
  profile,
} from './noticeDetailApp';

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
