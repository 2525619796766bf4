import {focusManager, onlineManager} from '@tanstack/react-query';

import type {Unsubscribe} from '@/adapters/types';
import {ApiError, hasErrorCode, isTransientError} from '@/api/errors';
import type {RequestOptions} from '@/api/sendRequest';
import {adaptersAtom} from '@/atoms/adapters';
import type {AppStore} from '@/atoms/createAppStore';
import {type Session, sessionAtom, userIdAtom} from '@/atoms/session';
import {getBackoffMs} from '@/utils/getBackoffMs';

import {queuedActionsAtom} from '../outboxAtoms';
import type {Delivery, PublishAction, QueuedAction} from '../types';
import {removeActionAtom, replaceActionAtom} from './actionAtoms';
import {findDuplicate, prepareRequest} from './actionRequests';
import {createFailure, isPending} from './actionRules';
import {queueActivityAtom} from './activityAtoms';

const UNAUTHORIZED = 401;
const BACKOFF_RANGE = {firstMs: 2_000, maxMs: 60_000};

interface QueueListeners {
  /** Runs before the action leaves the queue, and only for the signed-in account. */
  onDelivery: (delivery: Delivery) => void;
  /** An action of the signed-in account was refused or is a duplicate. */
  onInputNeeded: (action: QueuedAction) => void;
}

/** Sends the signed-in account's pending actions one at a time, oldest first. */
export class QueueRunner {
  private readonly abortController = new AbortController();
  private subscriptions: Unsubscribe[] = [];
  private isFlushing = false;
  private failureCount = 0;
  private backoffTimer: ReturnType<typeof setTimeout> | undefined;
  private rejectedSession: Session | null = null;

  constructor(
    private readonly store: AppStore,
    private readonly api: RequestOptions,
    private readonly listeners: QueueListeners,
  ) {}

  start(): void {
    const flushQueue = (): void => void this.flushQueue();
    this.subscriptions = [
      this.store.sub(queuedActionsAtom, flushQueue),
      this.store.sub(sessionAtom, flushQueue),
      onlineManager.subscribe(flushQueue),
      focusManager.subscribe(flushQueue),
    ];
    flushQueue();
  }

  /** A request in flight stays unconfirmed, and the next runner replays it. */
  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(this.backoffTimer);
    this.abortController.abort();
  }

  private get isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  private get requestOptions(): RequestOptions {
    return {...this.api, signal: this.abortController.signal};
  }

  private findNextAction(): QueuedAction | undefined {
    const canSend =
      !this.isStopped &&
      onlineManager.isOnline() &&
      this.store.get(sessionAtom) !== this.rejectedSession;
    return canSend
      ? this.store.get(queuedActionsAtom).find(isPending)
      : undefined;
  }

  private isCurrentAccount({userId}: QueuedAction): boolean {
    return userId === this.store.get(userIdAtom);
  }

  private async flushQueue(): Promise<void> {
    if (this.isFlushing) {
      return;
    }
    this.isFlushing = true;
    clearTimeout(this.backoffTimer);
    let backoffMs: number | null = null;
    let action = this.findNextAction();
    while (action !== undefined) {
      backoffMs = await this.attemptAction(action);
      action = backoffMs === null ? this.findNextAction() : undefined;
    }
    this.isFlushing = false;
    if (backoffMs !== null) {
      this.backoffTimer = setTimeout(() => void this.flushQueue(), backoffMs);
    }
    this.store.set(queueActivityAtom, {
      status: backoffMs === null ? 'idle' : 'backoff',
    });
  }

  /** Resolves to the delay before the next attempt, or null to go on at once. */
  private async attemptAction(action: QueuedAction): Promise<number | null> {
    const session = this.store.get(sessionAtom);
    this.store.set(queueActivityAtom, {
      status: 'sending',
      actionId: action.id,
      progress: 0,
    });
    try {
      await (action.type === 'publish' && !action.isDuplicateChecked
        ? this.checkForDuplicate(action)
        : this.deliverAction(action));
      this.failureCount = 0;
      return null;
    } catch (error) {
      return this.isStopped ? null : this.handleError(error, action, session);
    }
  }

  private handleError(
    error: unknown,
    action: QueuedAction,
    session: Session | null,
  ): number | null {
    if (!(error instanceof ApiError)) {
      this.store.get(adaptersAtom).crashReporter.reportError(error as Error);
    } else if (error.status === UNAUTHORIZED) {
      this.rejectedSession = session;
      return null;
    } else if (isTransientError(error) || hasErrorCode(error, 'rateLimited')) {
      return Math.max(
        getBackoffMs(this.failureCount++, BACKOFF_RANGE),
        (error.retryAfterSeconds ?? 0) * 1000,
      );
    }
    this.awaitInput({
      ...action,
      state: {status: 'failed', failure: createFailure(error)},
    });
    return null;
  }

  /** Runs only before the first upload, so it never finds the action's own notice. */
  private async checkForDuplicate(action: PublishAction): Promise<void> {
    const existingNotice = await findDuplicate(action, this.requestOptions);
    if (this.findNextAction() !== action) {
      return;
    }
    if (existingNotice === undefined) {
      this.store.set(replaceActionAtom, {...action, isDuplicateChecked: true});
    } else {
      this.awaitInput({
        ...action,
        state: {status: 'duplicate', existingNotice},
      });
    }
  }

  private async deliverAction(action: QueuedAction): Promise<void> {
    const sendRequest = await prepareRequest(
      action,
      this.store.get(adaptersAtom).files,
    );
    // The user may have edited the action or changed accounts in the meantime.
    if (this.findNextAction() !== action) {
      return;
    }
    this.store.set(replaceActionAtom, {
      ...action,
      state: {status: 'unconfirmed'},
    });
    const delivery = await sendRequest({
      ...this.requestOptions,
      onUploadProgress: ({progress = 0}) =>
        // axios throttles these events, so the last one can follow the reply.
        this.store.set(queueActivityAtom, activity =>
          activity.status === 'sending' && activity.actionId === action.id
            ? {...activity, progress}
            : activity,
        ),
    });
    if (this.isCurrentAccount(action)) {
      this.listeners.onDelivery(delivery);
    }
    this.store.set(removeActionAtom, action.id);
  }

  private awaitInput(action: QueuedAction): void {
    this.store.set(replaceActionAtom, action);
    if (this.isCurrentAccount(action)) {
      this.listeners.onInputNeeded(action);
    }
  }
}
