import {type QueryKey, useQueryClient} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {
  LEADERBOARD_KEY,
  MY_CLAIMS_KEY,
  NOTIFICATIONS_KEY,
} from '@/api/accountKeys';
import {userIdAtom} from '@/atoms/session';
import {getProfileKey} from '@/hooks/useProfile';
import {useActionDelivery} from '@/offline/queue/useActionDelivery';
import {useRealtimeEvent} from '@/realtime/useRealtimeEvent';

/**
 * Refetches the account's data when it changes on the server. Events and
 * replies carry a profile too, but they arrive in any order, and XP that went
 * down and up again would be announced twice.
 */
export function useAccountRefresh(): void {
  const queryClient = useQueryClient();
  const profileKey = getProfileKey(useAtomValue(userIdAtom));

  const refetchQueries = (...queryKeys: QueryKey[]): void =>
    queryKeys.forEach(
      queryKey => void queryClient.invalidateQueries({queryKey}),
    );

  useRealtimeEvent('xp.changed', () =>
    refetchQueries(profileKey, LEADERBOARD_KEY),
  );
  useRealtimeEvent('notification.created', () =>
    refetchQueries(NOTIFICATIONS_KEY, MY_CLAIMS_KEY),
  );
  useActionDelivery(({type}) => {
    if (type === 'vote') {
      refetchQueries(profileKey, LEADERBOARD_KEY);
    }
  });
}
