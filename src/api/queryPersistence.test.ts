import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type QueryClient } from '@tanstack/react-query';

import { storageKeys } from '@/constants/storageKeys';

import { createQueryClient } from './queryClient';
import {
  createPersistOptions,
  MAX_CACHE_BYTES,
  MAX_PERSISTED_PAGE_COUNT,
  serializeQueryCache,
} from './queryPersistence';
import type { Session } from './types';

const session = { token: 'token', account: { user_id: 'carlos' } } as Session;

function toPersistedClient(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, createPersistOptions(session).dehydrateOptions);
  return { timestamp: 1, buster: '', clientState };
}

function getPersistedQueries(queryClient: QueryClient) {
  return JSON.parse(serializeQueryCache(toPersistedClient(queryClient))).clientState.queries;
}

function createOversizedCache() {
  const queryClient = createQueryClient();
  for (const updatedAt of [1, 2, 3, 4]) {
    queryClient.setQueryData([updatedAt], 'ã'.repeat(MAX_CACHE_BYTES / 5), { updatedAt });
  }
  return queryClient;
}

it('stays within the size limit, counted in bytes', () => {
  const serializedCache = serializeQueryCache(toPersistedClient(createOversizedCache()));
  expect(Buffer.byteLength(serializedCache)).toBeLessThanOrEqual(MAX_CACHE_BYTES);
});

it('keeps the most recent queries', () => {
  expect(getPersistedQueries(createOversizedCache())).toMatchObject([
    { queryKey: [4] },
    { queryKey: [3] },
  ]);
});

it('keeps only the first pages of a long list', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['list'], { pages: Array(20).fill({}), pageParams: Array(20).fill('') });
  const [query] = getPersistedQueries(queryClient);
  expect(query.state.data.pages).toHaveLength(MAX_PERSISTED_PAGE_COUNT);
});

it('keeps the data of a query whose refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['clients'], 'cached', { updatedAt: 1 });
  await queryClient.prefetchQuery({ queryKey: ['clients'], queryFn: () => Promise.reject('500') });
  expect(getPersistedQueries(queryClient)).toMatchObject([
    { state: { data: 'cached', status: 'success' } },
  ]);
});

it('writes nothing once its session has ended', async () => {
  const { persister } = createPersistOptions(session);
  await persister.persistClient(toPersistedClient(createQueryClient()));
  expect(await AsyncStorage.getItem(storageKeys.queryCache)).toBeNull();
});
