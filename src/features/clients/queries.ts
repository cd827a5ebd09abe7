import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { fetchClient, fetchClients } from '@/api/clients';
import { findCachedItem, usePagedQuery, type PagedQuery } from '@/api/pagination';
import { queryRoots } from '@/api/queryKeys';
import type { Client } from '@/api/types';

const clientListsKey = [queryRoots.clients, 'list'] as const;

export function getClientKey({ id }: { id: string }): readonly unknown[] {
  return [queryRoots.clients, 'detail', id];
}

export function useClients(search: string | undefined): PagedQuery<Client> {
  return usePagedQuery([...clientListsKey, { search }], (cursor) => fetchClients(search, cursor), {
    keepsPreviousRows: true,
  });
}

export function useClient(id: string): UseQueryResult<Client> {
  const queryClient = useQueryClient();
  return useQuery<Client>({
    queryKey: getClientKey({ id }),
    queryFn: () => fetchClient(id),
    placeholderData: () => findCachedItem<Client>(queryClient, clientListsKey, id),
  });
}
