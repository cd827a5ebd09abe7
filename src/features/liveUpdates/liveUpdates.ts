import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { fetchAccount } from '@/api/auth';
import { connectToEvents } from '@/api/events';
import { invalidateRecords } from '@/api/queryKeys';
import type { RecordType } from '@/api/types';

/** The changes that arrive within this window cause one refetch. */
export const COALESCING_WINDOW_MS = 200;

/**
 * An invalidation restarts a refetch, but not the first fetch of a query, whose response may
 * predate the change. Each such query is therefore invalidated again once it has settled.
 */
function invalidateAfterFirstFetch(queryClient: QueryClient): void {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  for (const { promise, queryKey } of loadingQueries) {
    void Promise.allSettled([promise]).then(() =>
      queryClient.invalidateQueries({ queryKey, exact: true }),
    );
  }
}

/** Refetches what changes on other phones. Returns the function that stops it. */
export function startLiveUpdates(token: string, queryClient: QueryClient): () => void {
  const changedTypes = new Set<RecordType>();
  let coalescingTimer: ReturnType<typeof setTimeout> | undefined;

  function invalidateChangedTypes(): void {
    invalidateAfterFirstFetch(queryClient);
    invalidateRecords(queryClient, ...changedTypes);
    changedTypes.clear();
  }

  const connection = connectToEvents(token, {
    onReady() {
      invalidateAfterFirstFetch(queryClient);
      void queryClient.invalidateQueries();
    },
    onChange(recordType) {
      if (changedTypes.size === 0) {
        coalescingTimer = setTimeout(invalidateChangedTypes, COALESCING_WINDOW_MS);
      }
      changedTypes.add(recordType);
    },
    onUnauthorized() {
      // The HTTP client ends the session when this request is answered with 401.
      fetchAccount().catch(() => undefined);
    },
  });

  // A socket that outlived a network loss or a suspension can be dead without having closed.
  function reconnectIfAvailable(isAvailable: boolean): void {
    if (isAvailable) {
      connection.reconnect();
    }
  }
  const unsubscribeFromOnline = onlineManager.subscribe(reconnectIfAvailable);
  const unsubscribeFromFocus = focusManager.subscribe(reconnectIfAvailable);

  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    clearTimeout(coalescingTimer);
    connection.close();
  };
}
