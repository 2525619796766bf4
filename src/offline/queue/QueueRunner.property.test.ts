import fc from 'fast-check';

import {endSessionAtom, userIdAtom} from '@/atoms/session';

import type {Outcome} from '../../../test/support/FakeActionServer';
import {QueueHarness} from '../../../test/support/QueueHarness';
import type {QueuedAction} from '../types';

const USER_IDS = ['anna', 'bela'];
const LONGEST_BACKOFF_MS = 60_000;

const outcomeArbitrary = fc.constantFrom<Outcome>(
  'success',
  'lostRequest',
  'lostResponse',
  {status: 503, code: 'serviceUnavailable'},
  {status: 429, code: 'rateLimited'},
  {status: 401, code: 'invalidToken'},
);

const eventArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('enqueue' as const),
      actionType: fc.constantFrom('vote', 'comment', 'publish'),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('answer' as const),
      outcome: outcomeArbitrary,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('signIn' as const),
      userId: fc.constantFrom(...USER_IDS),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'online',
        'offline',
        'reconnect',
        'restart',
        'signOut',
        'wait',
      ),
    }),
  },
);

// An event that does not let the runner settle lands between its awaits.
const stepsArbitrary = fc.array(fc.tuple(eventArbitrary, fc.boolean()), {
  maxLength: 60,
  size: 'max',
});

type QueueEvent = typeof eventArbitrary extends fc.Arbitrary<infer Event>
  ? Event
  : never;

async function enqueueAction(
  harness: QueueHarness,
  actionType: QueuedAction['type'],
  text: string,
): Promise<void> {
  if (actionType === 'vote') {
    harness.enqueueVote(text);
  } else if (actionType === 'comment') {
    harness.enqueueComment(text);
  } else {
    await harness.enqueueNotice(text);
  }
}

async function applyEvent(
  harness: QueueHarness,
  event: Exclude<QueueEvent, {type: 'enqueue'}>,
): Promise<void> {
  switch (event.type) {
    case 'answer':
      return harness.server.answerRequest(event.outcome);
    case 'signIn':
      return harness.signIn(event.userId);
    case 'signOut':
      return harness.store.set(endSessionAtom);
    case 'online':
    case 'offline':
      return harness.setOnline(event.type === 'online');
    case 'reconnect':
      return [false, true, false, true].forEach(isOnline =>
        harness.setOnline(isOnline),
      );
    case 'restart':
      return harness.startApp();
    case 'wait':
      return harness.advanceTime(LONGEST_BACKOFF_MS);
  }
}

/** Plays the steps, then lets each account send on a good connection. */
async function runScenario(
  steps: [QueueEvent, boolean][],
): Promise<{harness: QueueHarness; enqueued: QueuedAction[]}> {
  const harness = new QueueHarness();
  const enqueued: QueuedAction[] = [];
  harness.setOnline(true);
  await harness.signIn('anna');
  await harness.startApp();
  for (const [index, [event, isSettled]] of steps.entries()) {
    if (event.type !== 'enqueue') {
      await applyEvent(harness, event);
    } else {
      // A 401 that is on its way must not end the session during the enqueue.
      await harness.advanceTime();
      if (harness.store.get(userIdAtom) !== null) {
        await enqueueAction(harness, event.actionType, `Sign ${index}`);
        enqueued.push(...harness.actions.slice(-1));
      }
    }
    if (isSettled) {
      await harness.advanceTime();
    }
  }
  await harness.advanceTime();
  harness.setOnline(true);
  for (const userId of USER_IDS) {
    await harness.signIn(userId);
    await harness.advanceTime(LONGEST_BACKOFF_MS);
    while (harness.server.heldRequests.length > 0) {
      await harness.answerRequests('success');
    }
  }
  harness.stopApp();
  return {harness, enqueued};
}

beforeAll(() => {
  jest.useFakeTimers();
});

test('every action is applied exactly once and in order, under its own account', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const {harness, enqueued} = await runScenario(steps);

      for (const userId of USER_IDS) {
        const expectedKeys = enqueued
          .filter(action => action.userId === userId)
          .map(({id}) => id);
        const appliedKeys = harness.server.appliedWrites
          .filter(({token}) => token === userId)
          .map(({idempotencyKey}) => idempotencyKey);
        expect(appliedKeys).toEqual(expectedKeys);
      }
      const foreignAttempts = harness.server.attempts.filter(
        ({idempotencyKey, token}) =>
          enqueued.find(({id}) => id === idempotencyKey)?.userId !== token,
      );
      expect(foreignAttempts).toEqual([]);
      expect(harness.actions).toEqual([]);
    }),
    {seed: 20270110, numRuns: 300},
  );
});
