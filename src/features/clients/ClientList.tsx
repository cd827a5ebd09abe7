import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/api/pagination';
import type { Client } from '@/api/types';
import { CaptionedAmount } from '@/components/CaptionedAmount';
import { EmptyState } from '@/components/EmptyState';
import { Avatar } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { NoSearchResults } from '@/components/SearchField';
import type { Search } from '@/hooks/useSearch';
import { formatPhone } from '@/utils/phone';

interface ClientListProps {
  query: PagedQuery<Client>;
  search: Search;
  onSelect(client: Client): void;
  /** Adds a create button to the empty state. */
  onCreate?(): void;
}

export function ClientList({ query, search, onSelect, onCreate }: ClientListProps): ReactElement {
  const { t } = useTranslation();
  const noClients = (
    <EmptyState
      icon="people-outline"
      tone="progress"
      title={t('clients.emptyTitle')}
      message={t('clients.emptyMessage')}
      action={onCreate && { label: t('clients.new'), icon: 'add', onPress: onCreate }}
    />
  );

  return (
    <PagedList
      query={query}
      getKey={(client) => client.id}
      empty={search.term ? <NoSearchResults search={search} /> : noClients}
      renderItem={(client) => (
        <ListRow
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={formatPhone(client.phone)}
          hasChevron={false}
          onPress={() => onSelect(client)}
          trailing={
            client.open_balance_cents > 0 && (
              <CaptionedAmount
                cents={client.open_balance_cents}
                color="warning"
                caption={t('clients.open')}
              />
            )
          }
        />
      )}
    />
  );
}
