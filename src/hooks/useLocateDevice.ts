import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {Origin} from '@/atoms/origin';
import {createDeviceOrigin} from '@/utils/createOrigin';

import {usePermission} from './usePermission';

export type LocateFailure = 'denied' | 'blocked' | 'noFix';

type LocateResult =
  | {origin: Origin; failure?: undefined}
  | {origin?: undefined; failure: LocateFailure};

/** Asks for the location permission if needed, then for a position. */
export function useLocateDevice(): UseMutationResult<
  LocateResult,
  Error,
  void
> {
  const {location} = useAdapters();
  const permission = usePermission('location');
  return useMutation({
    mutationFn: async (): Promise<LocateResult> => {
      const status = await permission.request();
      if (status !== 'granted') {
        return {failure: status === 'blocked' ? 'blocked' : 'denied'};
      }
      const fix = await location.getCurrentPosition().catch(() => null);
      return fix ? {origin: createDeviceOrigin(fix)} : {failure: 'noFix'};
    },
  });
}
