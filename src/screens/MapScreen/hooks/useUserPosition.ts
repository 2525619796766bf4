import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {Coordinates} from '@/adapters/types';
import {usePermission} from '@/hooks/usePermission';

export const USER_POSITION_KEY = ['device', 'position'] as const;
const REFRESH_INTERVAL_MS = 30_000;

/** Follows the user while the screen is open. Never asks for the permission. */
export function useUserPosition(): Coordinates | undefined {
  const {location} = useAdapters();
  const isGranted = usePermission('location').status === 'granted';
  const isFocused = useIsFocused();
  const {data: position} = useQuery<Coordinates>({
    queryKey: USER_POSITION_KEY,
    queryFn: () => location.getCurrentPosition(),
    enabled: isGranted && isFocused,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return isGranted ? position : undefined;
}
