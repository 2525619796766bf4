import {useAtomValue} from 'jotai';
import {useEffect, useEffectEvent} from 'react';

import {userIdAtom} from '@/atoms/session';

import type {NoticeMessage} from './applyNoticeMessages';
import {realtimeClientAtom} from './atoms';

const BATCH_WINDOW_MS = 100;

/** Calls the latest `handler` with batches of notice events, so that a burst renders once. */
export function useNoticeMessages(
  handler: (messages: NoticeMessage[]) => void,
): void {
  const client = useAtomValue(realtimeClientAtom);
  const userId = useAtomValue(userIdAtom);
  const handleBatch = useEffectEvent(handler);

  // `userId` is a dependency so that a batch never outlives its account.
  useEffect(() => {
    const batch: NoticeMessage[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const removeListener = client.addListener(message => {
      if (
        message.type !== 'notice.active' &&
        message.type !== 'notice.updated' &&
        message.type !== 'vote.changed'
      ) {
        return;
      }
      batch.push(message);
      if (batch.length === 1) {
        timer = setTimeout(() => handleBatch(batch.splice(0)), BATCH_WINDOW_MS);
      }
    });
    return () => {
      removeListener();
      clearTimeout(timer);
    };
  }, [client, userId]);
}
