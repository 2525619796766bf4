import {useQueryClient} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {userIdAtom} from '@/atoms/session';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';
import {getProfileKey} from '@/hooks/useProfile';

import {applyNoticeMessages} from './applyNoticeMessages';
import {realtimeClientAtom, subscriptionAtom} from './atoms';
import {invalidateServerQueries} from './updateQueries';
import {useNoticeMessages} from './useNoticeMessages';
import {useRealtimeEvent} from './useRealtimeEvent';

/** Keeps the app's one socket open while it is online and in the foreground. */
export function useRealtimeConnection(): void {
  const queryClient = useQueryClient();
  const client = useAtomValue(realtimeClientAtom);
  const subscription = useAtomValue(subscriptionAtom);
  const userId = useAtomValue(userIdAtom);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const shouldConnect = subscription !== null && isOnline && isForeground;

  useEffect(() => {
    if (subscription !== null) {
      client.setSubscription(subscription);
    }
  }, [client, subscription]);

  useEffect(() => {
    if (shouldConnect) {
      client.start();
      return () => client.stop();
    }
    return undefined;
  }, [client, shouldConnect]);

  useNoticeMessages(messages => applyNoticeMessages(queryClient, messages));
  useRealtimeEvent('resync', () => invalidateServerQueries(queryClient));
  useRealtimeEvent('error', ({error}) => {
    // The API client ends the session if this request is refused as well.
    if (error.code === 'invalidToken') {
      void queryClient.invalidateQueries({queryKey: getProfileKey(userId)});
    }
  });
}
