import {focusManager} from '@tanstack/react-query';

import {buildNotice} from '../../../test/support/fixtures';
import {QueueHarness} from '../../../test/support/QueueHarness';
import {reopenDraftAtom} from '../drafts/draftAtoms';
import {clearAccountOutboxAtom, draftsAtom} from '../outboxAtoms';
import {startPhotoCleanup} from '../storedPhotos';
import type {PublishAction} from '../types';
import {
  confirmDuplicateAtom,
  dismissDuplicateAtom,
  editCommentAtom,
  retryActionAtom,
} from './actionAtoms';

const DAILY_LIMIT = {status: 429, code: 'commentLimitReached'} as const;
const NEW_COMMENT = {kind: 'tip', text: 'Edited'} as const;

let harness: QueueHarness;

const listStatuses = (): string[] =>
  harness.actions.map(({state}) => state.status);
const getFirstId = (): string => harness.actions[0]?.id ?? '';

async function enqueueDuplicate(posterId: string): Promise<PublishAction> {
  harness.server.noticesByTitle.set('Cook', buildNotice({posterId}));
  await harness.enqueueNotice('Cook');
  await harness.answerRequests('success');
  return harness.actions[0] as PublishAction;
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = new QueueHarness();
  harness.setOnline(true);
  await harness.signIn('anna');
  await harness.startApp();
});

afterEach(() => harness.stopApp());

describe('retries', () => {
  test('a vote made offline is applied once after two online events and a restart', async () => {
    harness.setOnline(false);
    harness.enqueueVote('notice');
    [true, false, true].forEach(isOnline => harness.setOnline(isOnline));
    await harness.advanceTime();

    await harness.startApp();
    await harness.answerRequests('success', 'success');

    expect(harness.server.attempts).toHaveLength(2);
    expect(harness.server.appliedWrites).toHaveLength(1);
    expect(harness.deliveries).toHaveLength(1);
  });

  test('the idempotency key is in storage when the request starts', async () => {
    harness.enqueueVote('notice');
    await harness.advanceTime();

    expect(harness.adapters.storage.getString('outbox.v1')).toContain(
      harness.server.attempts[0]?.idempotencyKey,
    );
  });

  test('the delay grows with each failure', async () => {
    harness.enqueueVote('notice');
    await harness.answerRequests('lostRequest');
    await harness.advanceTime(2_000);
    await harness.answerRequests({status: 500, code: 'internalError'});

    await harness.advanceTime(1_999);
    expect(harness.server.attempts).toHaveLength(2);
    await harness.advanceTime(2_001);
    expect(harness.server.attempts).toHaveLength(3);
  });

  test('a rate limit waits for retryAfterSeconds', async () => {
    harness.enqueueVote('notice');
    await harness.answerRequests({
      status: 429,
      code: 'rateLimited',
      retryAfterSeconds: 90,
    });

    await harness.advanceTime(89_999);
    expect(harness.server.attempts).toHaveLength(1);
    await harness.advanceTime(1);
    expect(harness.server.attempts).toHaveLength(2);
  });

  test('returning to the foreground ends the backoff', async () => {
    harness.enqueueVote('notice');
    focusManager.setFocused(false);
    await harness.answerRequests('lostRequest');

    focusManager.setFocused(true);
    await harness.advanceTime();

    expect(harness.server.attempts).toHaveLength(2);
  });
});

describe('refusals', () => {
  test('a daily limit does not block later actions', async () => {
    harness.enqueueComment('First');
    harness.enqueueVote('notice');

    await harness.answerRequests(DAILY_LIMIT, 'success');

    expect(listStatuses()).toEqual(['failed']);
    expect(harness.deliveries).toMatchObject([{type: 'vote'}]);
  });

  test('a refused action is sent again only when the user retries it', async () => {
    harness.enqueueComment('First');
    await harness.answerRequests(DAILY_LIMIT);
    await harness.advanceTime(600_000);
    expect(harness.server.attempts).toHaveLength(1);

    harness.store.set(retryActionAtom, getFirstId());
    await harness.answerRequests('success');

    expect(harness.actions).toEqual([]);
  });

  test('a 401 holds the queue until the same user signs in again', async () => {
    harness.enqueueVote('notice');
    await harness.answerRequests({status: 401, code: 'invalidToken'});

    await harness.signIn('bela');
    await harness.advanceTime(600_000);
    expect(harness.server.attempts).toHaveLength(1);

    await harness.signIn('anna');
    await harness.answerRequests('success');
    expect(harness.server.appliedWrites).toMatchObject([{token: 'anna'}]);
  });

  test('a reply that arrives after an account switch is not shown to the new account', async () => {
    harness.enqueueVote('notice');
    await harness.advanceTime();

    await harness.signIn('bela');
    await harness.answerRequests('success');

    expect(harness.deliveries).toEqual([]);
  });

  test('a notice whose photo is gone fails instead of blocking the queue', async () => {
    await harness.enqueueNotice('Cook');
    harness.adapters.device.storedPhotos.clear();

    await harness.answerRequests('success');

    expect(harness.actions).toMatchObject([
      {state: {failure: {code: 'photoEmpty'}}},
    ]);
  });
});

describe('editing', () => {
  const editFirstComment = (): boolean =>
    harness.store.set(editCommentAtom, {
      id: getFirstId(),
      comment: NEW_COMMENT,
    });

  test('is allowed before the first attempt', () => {
    harness.setOnline(false);
    harness.enqueueComment('First');

    editFirstComment();

    expect(harness.actions).toMatchObject([{comment: NEW_COMMENT}]);
  });

  test('is allowed after a definite refusal', async () => {
    harness.enqueueComment('First');
    await harness.answerRequests({status: 400, code: 'validationFailed'});

    expect(editFirstComment()).toBe(true);
  });

  test('is refused while the outcome of an attempt is unknown', async () => {
    harness.enqueueComment('First');
    await harness.answerRequests('lostResponse');

    expect(editFirstComment()).toBe(false);
  });

  test('a notice reopened during its duplicate check is not uploaded', async () => {
    const actionId = await harness.enqueueNotice('Cook');

    harness.store.set(reopenDraftAtom, actionId);
    await harness.answerRequests('success');

    expect(harness.server.attempts).toEqual([]);
    expect(harness.store.get(draftsAtom)).toMatchObject([
      {values: {title: 'Cook'}},
    ]);
  });

  test('a later vote replaces an unsent vote on the same notice', () => {
    harness.setOnline(false);

    harness.enqueueVote('notice', 'open');
    harness.enqueueVote('notice', 'filled');

    expect(harness.actions).toMatchObject([{value: 'filled'}]);
  });
});

describe('duplicates', () => {
  test('a duplicate waits for the answer and does not block later actions', async () => {
    await enqueueDuplicate('bela');

    harness.enqueueVote('notice');
    await harness.answerRequests('success');

    expect(listStatuses()).toEqual(['duplicate']);
    expect(harness.deliveries).toMatchObject([{type: 'vote'}]);
  });

  test('yes becomes an open vote', async () => {
    harness.store.set(confirmDuplicateAtom, await enqueueDuplicate('bela'));

    expect(harness.actions).toMatchObject([{type: 'vote', value: 'open'}]);
  });

  test("yes for the user's own notice casts no vote", async () => {
    harness.store.set(confirmDuplicateAtom, await enqueueDuplicate('anna'));

    expect(harness.actions).toEqual([]);
  });

  test('no publishes without asking again', async () => {
    harness.store.set(dismissDuplicateAtom, await enqueueDuplicate('bela'));
    await harness.answerRequests('success');

    expect(harness.deliveries).toMatchObject([{type: 'publish'}]);
  });

  test('a notice that a lost response created is not taken for a duplicate', async () => {
    await harness.enqueueNotice('Cook');
    await harness.answerRequests('success', 'lostResponse');

    await harness.startApp();
    await harness.answerRequests('success');

    expect(harness.deliveries).toMatchObject([{type: 'publish'}]);
  });
});

describe('stored photos', () => {
  const listPhotos = (): Promise<string[]> =>
    harness.adapters.files.listStoredPhotos();

  test('a photo is deleted once its notice is delivered', async () => {
    startPhotoCleanup(harness.store);
    await harness.enqueueNotice('Cook');

    await harness.answerRequests('success', 'success');

    expect(await listPhotos()).toEqual([]);
  });

  test("the start deletes orphans and keeps a signed-out account's photos", async () => {
    const actionId = await harness.enqueueNotice('Cook');
    await harness.adapters.files.storePhoto({uri: 'file:///a'}, 'orphan.jpg');
    await harness.signIn('bela');

    startPhotoCleanup(harness.store);
    await harness.advanceTime();

    expect(await listPhotos()).toEqual([`${actionId}.jpg`]);
  });

  test("clearing an account removes its actions and photos, and no other account's", async () => {
    harness.setOnline(false);
    startPhotoCleanup(harness.store);
    await harness.enqueueNotice('Cook');
    await harness.signIn('bela');
    const keptId = await harness.enqueueNotice('Waiter');

    harness.store.set(clearAccountOutboxAtom, 'anna');

    expect(harness.actions).toMatchObject([{id: keptId}]);
    expect(await listPhotos()).toEqual([`${keptId}.jpg`]);
  });
});
