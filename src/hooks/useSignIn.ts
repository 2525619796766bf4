import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';

import {useApi} from '@/api/ApiContext';
import {
  type CodeCredentials,
  type PasswordCredentials,
  type Profile,
  verifyPassword,
  verifySignInCode,
} from '@/api/generated/api';
import {startSessionAtom} from '@/atoms/session';

import {getProfileKey} from './useProfile';

export type Credentials = CodeCredentials | PasswordCredentials;

/** Starts a session. Any failure leaves the current one, or the guest, as is. */
export function useSignIn(): UseMutationResult<Profile, Error, Credentials> {
  const api = useApi();
  const queryClient = useQueryClient();
  const startSession = useSetAtom(startSessionAtom);
  return useMutation({
    // The mutation cache would otherwise keep the password in memory.
    gcTime: 0,
    mutationFn: async credentials => {
      const {token, profile} =
        'code' in credentials
          ? await verifySignInCode(credentials, api)
          : await verifyPassword(credentials, api);
      queryClient.setQueryData(getProfileKey(profile.id), profile);
      await startSession({token, userId: profile.id});
      return profile;
    },
  });
}
