import {useQueryClient} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useEffect} from 'react';

import {isServerQuery} from '@/api/isServerQuery';
import {userIdAtom} from '@/atoms/session';

/** Replies depend on the account (own votes, blocks), so none may outlive it. */
export function useAccountCacheReset(): void {
  const store = useStore();
  const queryClient = useQueryClient();
  useEffect(() => {
    let previousUserId = store.get(userIdAtom);
    return store.sub(userIdAtom, () => {
      const wasGuest = previousUserId === null;
      previousUserId = store.get(userIdAtom);
      // A guest's data is public, so it stays on screen during the refetch.
      void (wasGuest
        ? queryClient.invalidateQueries({predicate: isServerQuery})
        : queryClient.resetQueries({predicate: isServerQuery}));
    });
  }, [queryClient, store]);
}
