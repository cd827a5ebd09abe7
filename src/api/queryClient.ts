import { QueryClient } from '@tanstack/react-query';

import { ConnectionError } from './errors';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Only queries in memory are persisted; `serializeQueryCache` bounds what is restored.
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        retry: (failureCount, error) =>
          error instanceof ConnectionError && failureCount < MAX_RETRY_COUNT,
      },
      // The default mode would queue a write while offline and send it unattended.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
