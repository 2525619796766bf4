import {onlineManager, QueryClient} from '@tanstack/react-query';

import {isTransientError, TimeoutError} from './errors';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Offline, a query fails instead of pausing, so that its screen can say why.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT &&
          isTransientError(error) &&
          // Repeated timeouts would keep a screen loading for a minute.
          !(error instanceof TimeoutError) &&
          onlineManager.isOnline(),
      },
      mutations: {networkMode: 'always'},
    },
  });
}
