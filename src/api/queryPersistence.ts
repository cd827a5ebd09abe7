import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { storageKeys } from '@/constants/storageKeys';
import { getSessionToken } from '@/store/session';

import type { Session } from './types';

/** Android's AsyncStorage cannot read an entry above about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;
export const MAX_PERSISTED_PAGE_COUNT = 4;

/** Increment when a cached response changes shape: a cache of another version is refetched. */
const CACHE_VERSION = 1;

type DehydratedQuery = DehydratedState['queries'][number];

const textEncoder = new TextEncoder();

function getJsonByteLength(value: unknown): number {
  return textEncoder.encode(JSON.stringify(value)).length;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { state } = query;
  const data = isInfiniteData(state.data)
    ? {
        pages: state.data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: state.data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : state.data;
  return {
    ...query,
    promise: undefined,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the most recently loaded queries that fit in `MAX_CACHE_BYTES`. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  const boundedClient = { ...client, clientState: { mutations: [], queries } };
  const candidates = client.clientState.queries
    .map(compactQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  let byteCount = getJsonByteLength(boundedClient);
  for (const query of candidates) {
    byteCount += getJsonByteLength(query) + ','.length;
    if (byteCount > MAX_CACHE_BYTES) {
      break;
    }
    queries.push(query);
  }
  return JSON.stringify(boundedClient);
}

export function createPersistOptions({
  token,
  account,
}: Session): PersistQueryClientProviderProps['persistOptions'] {
  return {
    maxAge: Infinity,
    buster: `${CACHE_VERSION}:${account.user_id}`,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) => state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: storageKeys.queryCache,
      serialize: serializeQueryCache,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one can run after sign-out has erased the cache.
        setItem: async (key, value) => {
          if (getSessionToken() === token) {
            await AsyncStorage.setItem(key, value);
          }
        },
      },
    }),
  };
}
