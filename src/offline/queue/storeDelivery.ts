import type {QueryClient} from '@tanstack/react-query';

import {getNoticeKey, MY_NOTICES_KEY} from '@/api/noticeKeys';
import type {AppStore} from '@/atoms/createAppStore';
import {storeComment} from '@/realtime/commentCache';
import {storeNotice} from '@/realtime/noticeCache';
import {invalidateServerQueries} from '@/realtime/updateQueries';

import type {Delivery} from '../types';
import {lastDeliveryAtom, publishedNoticeIdsAtom} from './activityAtoms';

/** Puts the server's reply where the screens read it. */
export function storeDelivery(
  store: AppStore,
  queryClient: QueryClient,
  delivery: Delivery,
): void {
  switch (delivery.type) {
    case 'vote':
      storeNotice(queryClient, delivery.result.notice);
      break;
    case 'comment':
      storeComment(queryClient, delivery.result);
      break;
    case 'publish':
      // A live event may already have brought the result of moderation.
      queryClient.setQueryData(
        getNoticeKey(delivery.result.id),
        cached => cached ?? delivery.result,
      );
      store.set(publishedNoticeIdsAtom, noticeIds => ({
        ...noticeIds,
        [delivery.action.id]: delivery.result.id,
      }));
      void queryClient.invalidateQueries({queryKey: MY_NOTICES_KEY});
      break;
  }
  // A replay returns the original reply, which may have put a closed or
  // removed notice back into the feed.
  if (delivery.type === 'vote' && delivery.action.state.status !== 'waiting') {
    invalidateServerQueries(queryClient);
  }
  store.set(lastDeliveryAtom, delivery);
}
