import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {PositionFix} from '@/adapters/types';

const REFRESH_INTERVAL_MS = 10_000;

/** Keeps a recent fix ready for the shutter while `isEnabled`. */
export function usePositionFix(
  isEnabled: boolean,
): UseQueryResult<PositionFix> {
  const {location} = useAdapters();
  return useQuery({
    queryKey: ['device', 'captureFix'],
    queryFn: () => location.getCurrentPosition(),
    enabled: isEnabled,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
