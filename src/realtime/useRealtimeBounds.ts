import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import type {SubscribeMessageBounds} from '@/api/generated/api';

import {followedBoundsAtom} from './atoms';

/** Adds a map viewport to the subscription. `bounds` must be referentially stable. */
export function useRealtimeBounds(bounds: SubscribeMessageBounds | null): void {
  const setBounds = useSetAtom(followedBoundsAtom);
  useEffect(() => {
    setBounds(bounds ?? undefined);
    return () => setBounds(undefined);
  }, [bounds, setBounds]);
}
