import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useIsOnline } from '@/store/connectivity';

import type { Page } from './types';

export const MAX_PAGE_SIZE = 200;

export type PagedQuery<Item, ItemPage = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<ItemPage>
>;

type PageFetcher<ItemPage> = (cursor: string | undefined) => Promise<ItemPage>;

/** With `keepsPreviousRows`, a list keeps its rows while those of a new search or filter load. */
export function usePagedQuery<ItemPage extends Page<unknown>>(
  queryKey: readonly unknown[],
  fetchPage: PageFetcher<ItemPage>,
  { keepsPreviousRows = false } = {},
): UseInfiniteQueryResult<InfiniteData<ItemPage>> {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepsPreviousRows && isOnline ? keepPreviousData : undefined,
  });
}

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export async function fetchAllPages<Item>(fetchPage: PageFetcher<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return items;
}

/** Finds a record in the cached lists under `listKey`, so that its screen can render at once. */
export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: readonly unknown[],
  id: string,
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => getPagedItems(state.data as InfiniteData<Page<Item>> | undefined))
    .find((item) => item.id === id);
}
