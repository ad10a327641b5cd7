import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../models/apiError';
import type { SessionCache } from '../services/sessionCache';

/** The oldest app version whose cached responses this build can read. A change discards stored caches. */
const CACHE_FORMAT_VERSION = '1.0.0';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 &&
          hasErrorCode(error, 'unreachable', 'serviceUnavailable'),
      },
    },
  });
}

function shouldPersistQuery({ state, meta }: Query): boolean {
  return (
    state.data !== undefined &&
    meta?.isPersisted !== false &&
    Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS
  );
}

type Props = { cache: SessionCache; children: ReactNode };

/** Holds one session's server data and persists it in `cache` for offline reads. */
export function QueryProvider({ cache, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({ storage: cache, key: 'queries' }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  }));

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
