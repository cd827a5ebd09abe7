import { notifyManager, useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '@/api/errors';

import { Button } from './Button';
import { Notice } from './Notice';

/** The queries in use that still show the data from before a failed refetch. A 404 has its own state. */
const failedRefetchFilter: QueryFilters = {
  type: 'active',
  fetchStatus: 'idle',
  predicate: ({ state }) =>
    state.status === 'error' && state.data !== undefined && !hasErrorStatus(state.error, 404),
};

export function RefreshFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
  const subscribeToCache = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  const hasFailedRefetch = useSyncExternalStore(
    subscribeToCache,
    () => queryCache.findAll(failedRefetchFilter).length > 0,
  );

  if (!hasFailedRefetch) {
    return null;
  }
  return (
    <Notice tone="warning" icon="alert-circle-outline" title={t('common.refreshFailed')}>
      <Button
        variant="text"
        label={t('common.retry')}
        onPress={() => queryClient.refetchQueries(failedRefetchFilter)}
      />
    </Notice>
  );
}
