import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useSearch } from '@/hooks/useSearch';

import { ClientList } from './ClientList';
import { useClients } from './queries';

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const query = useClients(search.term);

  function openClientForm(): void {
    navigation.navigate('ClientForm');
  }

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Clients')}
      dataUpdatedAt={query.dataUpdatedAt}
      toolbar={<SearchField label={t('clients.search')} search={search} />}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('clients.new')}
          onPress={openClientForm}
        />
      }
    >
      <ClientList
        query={query}
        search={search}
        onSelect={({ id }) => navigation.navigate('ClientDetail', { clientId: id })}
        onCreate={openClientForm}
      />
    </Screen>
  );
}
