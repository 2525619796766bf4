import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {PermissionName, PermissionStatus} from '@/adapters/types';

export interface Permission {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
}

const getPermissionKey = (name: PermissionName) =>
  ['device', 'permission', name] as const;

/** The status is checked again whenever the app returns to the foreground. */
export function usePermission(name: PermissionName): Permission {
  const {permissions} = useAdapters();
  const queryClient = useQueryClient();
  const {data: status} = useQuery({
    queryKey: getPermissionKey(name),
    queryFn: () => permissions.check(name),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const request = useCallback(async (): Promise<PermissionStatus> => {
    const answer = await permissions.request(name);
    queryClient.setQueryData(getPermissionKey(name), answer);
    return answer;
  }, [name, permissions, queryClient]);
  return {status, request};
}
