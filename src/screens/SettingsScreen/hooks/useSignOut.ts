import {useSetAtom} from 'jotai';

import {useApi} from '@/api/ApiContext';
import {deleteSession} from '@/api/generated/api';
import {endSessionAtom} from '@/atoms/session';

export function useSignOut(): () => void {
  const api = useApi();
  const endSession = useSetAtom(endSessionAtom);
  return () => {
    // Sign-out must work offline too: the phone forgets the token either way.
    deleteSession(api).catch(() => undefined);
    void endSession();
  };
}
