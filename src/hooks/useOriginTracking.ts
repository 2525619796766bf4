import {useStore} from 'jotai';
import {useEffect} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';
import {originAtom} from '@/atoms/origin';
import {moveOrigin} from '@/utils/createOrigin';

import {useIsForeground} from './useIsForeground';

/** Moves a device origin to the GPS position at each start and return to the foreground. */
export function useOriginTracking(): void {
  const store = useStore();
  const {location} = useAdapters();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground || store.get(originAtom)?.source !== 'device') {
      return;
    }
    location.getCurrentPosition().then(
      fix => store.set(originAtom, origin => origin && moveOrigin(origin, fix)),
      // Without a fix or the permission, the last position is the best one.
      () => undefined,
    );
  }, [isForeground, location, store]);
}
