import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import {useApi} from '@/api/ApiContext';
import {
  type PasswordUpdate,
  type Profile,
  setPassword,
} from '@/api/generated/api';
import {getProfileKey} from '@/hooks/useProfile';

export function useSetPassword(): UseMutationResult<
  Profile,
  Error,
  PasswordUpdate
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // The mutation cache would otherwise keep the password in memory.
    gcTime: 0,
    mutationFn: update => setPassword(update, api),
    onSuccess: ({id}) =>
      queryClient.invalidateQueries({queryKey: getProfileKey(id)}),
  });
}
