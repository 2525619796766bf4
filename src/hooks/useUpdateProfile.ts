import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import {useApi} from '@/api/ApiContext';
import {
  type Profile,
  type ProfileUpdate,
  updateProfile,
} from '@/api/generated/api';

import {getProfileKey} from './useProfile';

export function useUpdateProfile(): UseMutationResult<
  Profile,
  Error,
  ProfileUpdate
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: {id: 'profile'},
    mutationFn: update => updateProfile(update, api),
    // The reply is not cached: it can be older than XP earned in the meantime.
    onSuccess: ({id}) =>
      queryClient.invalidateQueries({queryKey: getProfileKey(id)}),
  });
}
