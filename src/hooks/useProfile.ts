import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {useApi} from '@/api/ApiContext';
import {getProfile, type Profile} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';

export const getProfileKey = (userId: string | null) =>
  ['profile', userId] as const;

/** The signed-in user's profile; it has no data for a guest. */
export function useProfile(): UseQueryResult<Profile> {
  const api = useApi();
  const userId = useAtomValue(userIdAtom);
  return useQuery({
    queryKey: getProfileKey(userId),
    queryFn: ({signal}) => getProfile({...api, signal}),
    enabled: userId !== null,
  });
}
