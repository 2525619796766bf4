import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useCallback} from 'react';

import {sessionAtom} from '@/atoms/session';
import {signInContinuationAtom} from '@/atoms/signInContinuation';

/**
 * Returns a function that runs `action` now, or for a guest after sign-in.
 * `action` was created for a guest, so it must read the session when it runs.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const store = useStore();
  const navigation = useNavigation();
  return useCallback(
    action => {
      if (store.get(sessionAtom) === null) {
        store.set(signInContinuationAtom, {run: action});
        navigation.navigate('SignIn');
      } else {
        action();
      }
    },
    [navigation, store],
  );
}
