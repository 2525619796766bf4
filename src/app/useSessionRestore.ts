import {useEffect, useState} from 'react';

import {restoreSignedOutTokensAtom} from '@/account/signOutAtoms';
import type {CrashReporter} from '@/adapters/types';
import type {AppStore} from '@/atoms/createAppStore';
import {restoreSessionAtom} from '@/atoms/session';

/** Reads the stored tokens and returns whether that has finished. */
export function useSessionRestore(
  store: AppStore,
  crashReporter: CrashReporter,
): boolean {
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    void store
      .set(restoreSessionAtom)
      .then(() => store.set(restoreSignedOutTokensAtom))
      .catch((error: Error) => crashReporter.reportError(error))
      .finally(() => setIsFinished(true));
  }, [crashReporter, store]);
  return isFinished;
}
