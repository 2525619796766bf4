import {useQueryClient} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {userIdAtom} from '@/atoms/session';

import {applyNoticeMessages, type NoticeMessage} from './applyNoticeMessages';
import {realtimeClientAtom} from './atoms';

const BATCH_WINDOW_MS = 100;

/** Writes notice events to the query cache in batches, so that a burst renders once. */
export function useLiveNoticeCache(): void {
  const queryClient = useQueryClient();
  const client = useAtomValue(realtimeClientAtom);
  const userId = useAtomValue(userIdAtom);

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
        timer = setTimeout(
          () => applyNoticeMessages(queryClient, batch.splice(0)),
          BATCH_WINDOW_MS,
        );
      }
    });
    return () => {
      removeListener();
      clearTimeout(timer);
    };
  }, [client, queryClient, userId]);
}
