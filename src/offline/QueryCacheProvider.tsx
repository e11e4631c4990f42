import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { storageKeys } from '../constants/storageKeys';
import type { KeyValueStorage } from '../device/types';
import { CACHE_MAX_AGE_MS, serializeQueryCache } from './serializeQueryCache';

// Increment when a response changes shape, so that an updated app discards the old cache.
const CACHE_VERSION = '1';

interface QueryCacheProviderProps {
  /** Read once: give the provider a new `key` for another account. */
  storage: KeyValueStorage;
  children: ReactNode;
}

function createProviderProps(storage: KeyValueStorage): PersistQueryClientProviderProps {
  return {
    client: new QueryClient({
      defaultOptions: {
        queries: { gcTime: CACHE_MAX_AGE_MS, retry: false },
        // The default mode would queue a write made offline and replay it later, unseen.
        mutations: { networkMode: 'always' },
      },
    }),
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key: storageKeys.queryCache, serialize: serializeQueryCache }),
      maxAge: CACHE_MAX_AGE_MS,
      buster: CACHE_VERSION,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    },
  };
}

export function QueryCacheProvider({ storage, children }: QueryCacheProviderProps) {
  const [providerProps] = useState(() => createProviderProps(storage));
  return <PersistQueryClientProvider {...providerProps}>{children}</PersistQueryClientProvider>;
}
