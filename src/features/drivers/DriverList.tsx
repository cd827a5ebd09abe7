import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Driver } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { PagedList, type PagedListProps } from '@/components/PagedList';
import { NoSearchResults } from '@/components/SearchField';
import type { Search } from '@/hooks/useSearch';

interface DriverListProps extends Pick<PagedListProps<Driver>, 'query' | 'renderItem' | 'header'> {
  search: Search;
  emptyTitle: string;
  onCreate(): void;
}

export function DriverList({
  search,
  emptyTitle,
  onCreate,
  ...listProps
}: DriverListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      getKey={(driver) => driver.id}
      empty={
        search.term ? (
          <NoSearchResults search={search} />
        ) : (
          <EmptyState
            icon="id-card-outline"
            tone="progress"
            title={emptyTitle}
            message={t('drivers.emptyMessage')}
            action={{ label: t('drivers.new'), icon: 'add', onPress: onCreate }}
          />
        )
      }
      {...listProps}
    />
  );
}
