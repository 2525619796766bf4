import {useStore} from 'jotai';
import {useEffect, useEffectEvent} from 'react';

import type {Delivery} from '../types';
import {lastDeliveryAtom} from './activityAtoms';

/** Calls `listener` for each action that the server accepts from the signed-in account. */
export function useActionDelivery(
  listener: (delivery: Delivery) => void,
): void {
  const store = useStore();
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () =>
      store.sub(lastDeliveryAtom, () => {
        const delivery = store.get(lastDeliveryAtom);
        if (delivery !== null) {
          notifyListener(delivery);
        }
      }),
    [store],
  );
}
