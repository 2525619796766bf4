import {atom} from 'jotai';

import type {Delivery} from '../types';

type QueueActivity =
  | {status: 'idle'}
  /** `progress` is the uploaded fraction, from 0 to 1. */
  | {status: 'sending'; actionId: string; progress: number}
  | {status: 'backoff'};

export const queueActivityAtom = atom<QueueActivity>({status: 'idle'});

/** Set just before the delivered action leaves the queue. */
export const lastDeliveryAtom = atom<Delivery | null>(null);

/** The notices that were published since the app started, by action id. */
export const publishedNoticeIdsAtom = atom<Record<string, string>>({});
