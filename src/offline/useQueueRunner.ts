import {NavigationContainerRefContext} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {use, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useApi} from '@/api/ApiContext';
import {showToast} from '@/utils/showToast';

import {getFailureMessage} from './queue/actionRules';
import {QueueRunner} from './queue/QueueRunner';
import {storeDelivery} from './queue/storeDelivery';
import type {QueuedAction} from './types';

/** These screens show a queued action's state themselves. */
const QUEUE_ROUTE_NAMES = ['PublishResult', 'Outbox'];

export function useQueueRunner(): void {
  const {t} = useTranslation();
  const store = useStore();
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = use(NavigationContainerRefContext);

  const announceState = useEffectEvent(({state}: QueuedAction) => {
    if (
      !QUEUE_ROUTE_NAMES.includes(navigation?.getCurrentRoute()?.name ?? '')
    ) {
      showToast(
        state.status === 'failed'
          ? t('outbox.toast.failed', {
              reason: getFailureMessage(t, state.failure),
            })
          : t('outbox.toast.duplicate'),
      );
    }
  });

  useEffect(() => {
    const runner = new QueueRunner(store, api, {
      onDelivery: delivery => storeDelivery(store, queryClient, delivery),
      onInputNeeded: action => announceState(action),
    });
    runner.start();
    return () => runner.stop();
  }, [api, queryClient, store]);
}
