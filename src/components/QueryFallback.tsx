import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '@/api/errors';
import { useIsOnline } from '@/store/connectivity';
import { describeError } from '@/utils/errorMessages';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

type FallbackQuery = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };

/** The query's data, unless the record was deleted since it was cached. */
export function getLiveData<Data>(
  query: Pick<UseQueryResult<Data>, 'data' | 'error'>,
): Data | undefined {
  return hasErrorStatus(query.error, 404) ? undefined : query.data;
}

interface QueryFallbackProps {
  query: FallbackQuery;
  skeleton: SkeletonShape[];
}

/** What a screen shows while its query has no data: loading, offline, deleted or failed. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (hasErrorStatus(query.error, 404)) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('common.deleted.title')}
        message={t('common.deleted.message')}
        action={{ label: t('common.goBack'), variant: 'outlined', onPress: navigation.goBack }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.noDataTitle')}
        message={t('common.offline.noDataMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailed')}
        message={describeError(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
      />
    );
  }
  return <Skeleton shapes={skeleton} />;
}
