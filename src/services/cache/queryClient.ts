import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { Unsubscribe } from '../../lib/listeners';
import { isPersistedKey } from '../../lib/queryKeys';
import { type KeyValueStorage, logStorageError } from '../storage';
import { serializeCache } from './serializeCache';

/** The cache holds only copies of server data. Changing this value discards it on upgrade. */
const CACHE_FORMAT_VERSION = '1';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always` makes a call without signal fail visibly instead of waiting to be sent later.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** Restores the stored cache, then stores every change until `unsubscribe` is called. */
export function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): { restored: Promise<void>; unsubscribe: Unsubscribe } {
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: 'queryCache',
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A query whose last refetch failed still has the data that an offline start needs.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        isPersistedKey(queryKey) && state.data !== undefined,
    },
  });
  return { restored: restored.catch(logStorageError), unsubscribe };
}
