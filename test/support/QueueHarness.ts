import {onlineManager} from '@tanstack/react-query';

import {createApiClient} from '@/api/createApiClient';
import type {VoteValue} from '@/api/generated/api';
import {type AppStore, createAppStore} from '@/atoms/createAppStore';
import {
  endSessionAtom,
  restoreSessionAtom,
  sessionAtom,
  startSessionAtom,
} from '@/atoms/session';
import {createDraftAtom, publishDraftAtom} from '@/offline/drafts/draftAtoms';
import {outboxAtom} from '@/offline/outboxAtoms';
import {enqueueCommentAtom, enqueueVoteAtom} from '@/offline/queue/actionAtoms';
import {QueueRunner} from '@/offline/queue/QueueRunner';
import type {Delivery, QueuedAction} from '@/offline/types';

import {createMemoryAdapters} from './createMemoryAdapters';
import {FakeActionServer, type Outcome} from './FakeActionServer';
import {BUDAPEST, buildNoticeValues} from './fixtures';

/** The action queue with its real storage format and HTTP client. It needs fake timers. */
export class QueueHarness {
  readonly adapters = createMemoryAdapters();
  readonly server = new FakeActionServer();
  readonly deliveries: Delivery[] = [];
  store: AppStore = createAppStore(this.adapters);
  private runner: QueueRunner | undefined;

  /** Every account's actions. */
  get actions(): QueuedAction[] {
    return this.store.get(outboxAtom).actions;
  }

  /** Kills the running app, if any, and starts it again from storage. */
  async startApp(): Promise<void> {
    this.stopApp();
    const store = createAppStore(this.adapters);
    await store.set(restoreSessionAtom);
    const client = createApiClient({
      baseUrl: this.adapters.config.apiUrl,
      getToken: () => store.get(sessionAtom)?.token,
      onInvalidToken: () => void store.set(endSessionAtom),
    });
    client.defaults.adapter = this.server.adapter;
    this.store = store;
    this.runner = new QueueRunner(
      store,
      {client},
      {
        onDelivery: delivery => this.deliveries.push(delivery),
        onInputNeeded: () => {},
      },
    );
    this.runner.start();
  }

  stopApp(): void {
    this.runner?.stop();
  }

  /** The token equals `userId`, so that a request names its account. */
  signIn(userId: string): Promise<void> {
    return this.store.set(startSessionAtom, {userId, token: userId});
  }

  setOnline(isOnline: boolean): void {
    onlineManager.setOnline(isOnline);
  }

  enqueueVote(noticeId: string, value: VoteValue = 'open'): void {
    this.store.set(enqueueVoteAtom, {noticeId, noticeTitle: 'Cook', value});
  }

  enqueueComment(text: string): void {
    this.store.set(enqueueCommentAtom, {
      noticeId: 'notice',
      noticeTitle: 'Cook',
      comment: {kind: 'tip', text},
    });
  }

  async enqueueNotice(title: string): Promise<string> {
    const draftId = await this.store.set(
      createDraftAtom,
      {uri: 'file:///cache/camera.jpg'},
      {position: BUDAPEST, isPositionUncertain: false},
    );
    this.store.set(publishDraftAtom, draftId, buildNoticeValues({title}));
    return draftId;
  }

  /** Lets the runner react to everything so far, and to `durationMs` of time. */
  async advanceTime(durationMs = 0): Promise<void> {
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  async answerRequests(...outcomes: Outcome[]): Promise<void> {
    for (const outcome of outcomes) {
      await this.advanceTime();
      this.server.answerRequest(outcome);
    }
    await this.advanceTime();
  }
}
