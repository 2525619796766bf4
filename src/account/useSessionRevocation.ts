import {useMutation} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';
import {createApiClient} from '@/api/createApiClient';
import {hasErrorCode} from '@/api/errors';
import {deleteSession} from '@/api/generated/api';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';

import {removeSignedOutTokenAtom, signedOutTokensAtom} from './signOutAtoms';

const MAX_RETRY_COUNT = 3;

/** Resolves once `token` is invalid, also if it already was. */
async function revokeToken(baseUrl: string, token: string): Promise<void> {
  try {
    // The app's client would send the token of whoever is signed in now.
    await deleteSession({
      client: createApiClient({baseUrl, getToken: () => token}),
    });
  } catch (error) {
    if (!hasErrorCode(error, 'invalidToken')) {
      throw error;
    }
  }
}

/** Ends signed-out sessions on the server, which also deletes their push registrations. */
export function useSessionRevocation(): void {
  const {apiUrl} = useAdapters().config;
  const [oldestToken] = useAtomValue(signedOutTokensAtom);
  const removeToken = useSetAtom(removeSignedOutTokenAtom);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const {mutate: revokeSession} = useMutation({
    retry: MAX_RETRY_COUNT,
    mutationFn: (token: string) => revokeToken(apiUrl, token),
    onSuccess: (_result, token) => removeToken(token),
  });

  useEffect(() => {
    if (oldestToken !== undefined && isOnline && isForeground) {
      revokeSession(oldestToken);
    }
  }, [isForeground, isOnline, oldestToken, revokeSession]);
}
