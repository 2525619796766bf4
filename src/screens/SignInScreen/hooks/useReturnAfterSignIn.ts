import {useNavigation} from '@react-navigation/native';
import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';

import {userIdAtom} from '@/atoms/session';
import {signInContinuationAtom} from '@/atoms/signInContinuation';

interface ReturnOptions {
  isFinished: boolean;
  isPasswordForgotten: boolean;
}

/** Closes the screen and continues the action that led to it. Backing out drops that action. */
export function useReturnAfterSignIn({
  isFinished,
  isPasswordForgotten,
}: ReturnOptions): void {
  const navigation = useNavigation();
  const store = useStore();
  // The render that sees the user also mounts the signed-in routes, which a
  // continuation may open.
  const isSignedIn = useAtomValue(userIdAtom) !== null;

  useEffect(() => {
    if (!isFinished || !isSignedIn) {
      return;
    }
    const continuation = store.get(signInContinuationAtom);
    store.set(signInContinuationAtom, null);
    navigation.goBack();
    if (continuation !== null) {
      continuation.run();
    } else if (isPasswordForgotten) {
      navigation.navigate('Password', {isCodeVerified: true});
    }
  }, [isFinished, isPasswordForgotten, isSignedIn, navigation, store]);

  useEffect(() => () => store.set(signInContinuationAtom, null), [store]);
}
