import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {readFormField} from '../support/FakeActionServer';
import {buildNotice} from '../support/fixtures';
import {renderApp, type TestApp} from '../support/renderApp';
import {fillField, pressButton} from '../support/steps';
import {
  buildOwnNotice,
  createCaptureApp,
  listUploads,
  OCR_RESULT,
  photographSign,
  waitForValue,
} from './captureSteps';

async function reviewSign(app: TestApp): Promise<void> {
  renderApp(app);
  await photographSign();
  await waitForValue('Phone', '+36 30 123 4567');
}

/** Photographs a sign offline, types its title and lets OCR arrive afterwards. */
async function typeBeforeRecognition(app: TestApp): Promise<void> {
  app.adapters.setOnline(false);
  renderApp(app);
  await photographSign();
  await fillField('Title', 'Head barista');
  act(() => app.adapters.setOnline(true));
  await waitForValue('Phone', '+36 30 123 4567');
}

describe('Review', () => {
  test('a recognised sign is published and reported live', async () => {
    const app = await createCaptureApp();
    await reviewSign(app);

    await pressButton('Publish');

    expect(await screen.findByText('Your sign is live')).toBeOnTheScreen();
    const [upload] = listUploads(app);
    expect(
      ['title', 'body', 'category', 'phones', 'emails'].map(name =>
        readFormField(upload, name),
      ),
    ).toEqual([
      'Barista wanted',
      OCR_RESULT.text,
      'hospitality',
      '+36 30 123 4567',
      'jobs@example.com',
    ]);
  });

  test('a corrected phone number is also corrected in the text', async () => {
    const app = await createCaptureApp();
    await reviewSign(app);

    await fillField('Phone', '06 30 765 4321');
    await pressButton('Publish');

    await screen.findByText('Your sign is live');
    expect(readFormField(listUploads(app)[0], 'body')).toBe(
      'Barista wanted\n+36 30 765 4321',
    );
  });

  test('a phone number removed from a reopened notice leaves the text', async () => {
    const app = await createCaptureApp();
    app.server.onPost('/notices').reply(400, {
      code: 'validationFailed',
      fieldErrors: {'phones.0': 'invalidPhone'},
    });
    await reviewSign(app);
    await pressButton('Publish');
    await pressButton('Fix the details');

    await pressButton('Remove +36 30 123 4567');
    await pressButton('Publish');

    await waitFor(() => expect(listUploads(app)).toHaveLength(2));
    expect(readFormField(listUploads(app)[1], 'body')).toBe('Barista wanted');
  });

  test('an invalid phone number gets an inline error', async () => {
    await reviewSign(await createCaptureApp());

    await fillField('Phone', '06 70 123 456');
    await pressButton('Publish');

    expect(
      await screen.findByText('This isn’t a complete phone number.'),
    ).toBeOnTheScreen();
  });

  test('a list holds at most three phone numbers', async () => {
    await reviewSign(await createCaptureApp());

    for (const label of ['Phone 2', 'Phone 3']) {
      await pressButton('Add another phone number');
      await fillField(label, '06 30 765 4321');
    }

    await waitForValue('Phone 3', '06 30 765 4321');
    expect(screen.queryByLabelText('Add another phone number')).toBeNull();
  });

  test('typed fields can be published when OCR fails', async () => {
    const app = await createCaptureApp();
    app.server.onPost('/ocr').reply(429, {code: 'rateLimited'});
    renderApp(app);
    await photographSign();
    await screen.findByText('We couldn’t read it');

    await fillField('Title', 'Cook wanted');
    fireEvent.press(screen.getByRole('radio', {name: 'Kitchen'}));
    await pressButton('Publish');

    expect(await screen.findByText('Your sign is live')).toBeOnTheScreen();
  });

  test('a late OCR result does not overwrite typed text', async () => {
    await typeBeforeRecognition(await createCaptureApp());

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Head barista');
  });

  test('contacts that arrive late are shown before they are published', async () => {
    const app = await createCaptureApp();
    await typeBeforeRecognition(app);

    await pressButton('Publish');

    expect(await screen.findByText('+36 30 123 4567')).toBeOnTheScreen();
    expect(listUploads(app)).toEqual([]);
    await pressButton('Yes, publish');
    expect(await screen.findByText('Your sign is live')).toBeOnTheScreen();
  });

  test('a Review in progress is offered again after the app is killed', async () => {
    const app = await createCaptureApp();
    await reviewSign(app);
    await fillField('Business name', 'Plum Café');

    screen.unmount();
    renderApp(app);
    await pressButton('Continue');

    await waitForValue('Business name', 'Plum Café');
  });

  test('discarding on the way out deletes the photo', async () => {
    const app = await createCaptureApp();
    await reviewSign(app);

    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByTestId('viewfinder');
    expect(app.adapters.device.storedPhotos.size).toBe(0);
  });
});

describe('the result', () => {
  test('a rejection names its reason', async () => {
    const rejected = buildOwnNotice({
      status: 'Rejected',
      rejectionReason: 'inappropriatePhoto',
    });
    await reviewSign(await createCaptureApp({}, rejected));

    await pressButton('Publish');

    expect(await screen.findByText(/inappropriate content/)).toBeOnTheScreen();
  });

  test('polling finds the result when no live event arrives', async () => {
    const pending = buildOwnNotice({status: 'Pending'});
    const app = await createCaptureApp({}, pending);
    await reviewSign(app);
    await pressButton('Publish');
    await screen.findByRole('heading', {name: 'Checking photo…'});

    app.server
      .onGet(`/notices/${pending.id}`)
      .reply(200, {...pending, isAwaitingModerator: true});

    expect(
      await screen.findByRole('heading', {name: 'Waiting for a moderator'}),
    ).toBeOnTheScreen();
  });

  test('a field that the server refuses is marked in the reopened form', async () => {
    const app = await createCaptureApp();
    app.server.onPost('/notices').reply(400, {
      code: 'validationFailed',
      fieldErrors: {'emails.0': 'invalidEmail'},
    });
    await reviewSign(app);
    await pressButton('Publish');

    await pressButton('Fix the details');

    await waitForValue('E-mail', 'jobs@example.com');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a full address/);
  });

  test('yes to "Same sign?" casts an open vote and uploads nothing', async () => {
    const existing = buildNotice();
    const app = await createCaptureApp({}, existing);
    const voteUrl = `/notices/${existing.id}/vote`;
    app.server.onGet('/notices/duplicates').reply(200, {items: [existing]});
    app.server.onPut(voteUrl).reply(200, {notice: existing});
    await reviewSign(app);
    await pressButton('Publish');

    await pressButton('Yes, it’s still open');

    await waitFor(() =>
      expect(app.server.history.put.map(({url}) => url)).toContain(voteUrl),
    );
    expect(listUploads(app)).toEqual([]);
  });
});

describe('editing a published notice', () => {
  async function openEditForm(): Promise<TestApp> {
    const notice = buildOwnNotice({openVotes: 2});
    const app = await createCaptureApp(
      {initialUrl: `vitrina://n/${notice.id}`},
      notice,
    );
    app.server.onPatch(`/notices/${notice.id}`).reply(200, notice);
    renderApp(app);
    await screen.findByText(notice.title);
    await pressButton('More options');
    await pressButton('Edit');
    await waitForValue('Title', notice.title);
    return app;
  }

  test('sends only the changed fields', async () => {
    const {server} = await openEditForm();

    await fillField('Title', 'Head barista');
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(server.history.patch.map(({data}): unknown => data)).toContain(
      JSON.stringify({title: 'Head barista', region: 'HU'}),
    );
  });

  test('shows a refused address beside its row, after a blank one', async () => {
    const {server} = await openEditForm();
    server.onPatch(`/notices/${buildOwnNotice().id}`).reply(400, {
      code: 'validationFailed',
      fieldErrors: {'emails.0': 'offensiveText'},
    });
    await fillField('E-mail', 'jobs@example.com');
    await pressButton('Add another e-mail address');
    await fillField('E-mail 2', 'shit@example.com');
    await fillField('E-mail', '');

    await pressButton('Save');

    await screen.findByText('Please leave out offensive words.');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'shit@example.com',
    );
    expect(screen.queryByLabelText('E-mail 2')).toBeNull();
  });

  test('warns that a changed contact clears the open votes', async () => {
    await openEditForm();

    await fillField('Phone', '06 30 765 4321');

    expect(
      await screen.findByText('Saving clears 2 “Still open” votes.'),
    ).toBeOnTheScreen();
  });
});
