import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getErrorMessage } from '../i18n/errorMessages';
import { hasErrorCode } from '../models/apiError';
import type {
  Page,
  PagedState,
  RemoteState,
  Topic,
} from '../models/remoteState';
import type { ApiClient } from '../services/apiClient';
import { useSession } from './SessionProvider';
import { useIsOnline } from './useConnectivity';

const TRANSIENT_GC_TIME_MS = 60_000;

type QueryOptions = {
  queryKey: readonly [Topic, ...unknown[]];
  enabled?: boolean;
  /**
   * For results that depend on typed input, such as a search: they are not
   * stored for offline reads, and the previous result stays while one loads.
   */
  isTransient?: boolean;
};

function toReactQueryOptions({ queryKey, enabled, isTransient }: QueryOptions) {
  return {
    queryKey,
    enabled,
    meta: { isPersisted: !isTransient },
    gcTime: isTransient ? TRANSIENT_GC_TIME_MS : Infinity,
    placeholderData: isTransient ? keepPreviousData : undefined,
  };
}

function useRemoteState<Data>(
  query: UseQueryResult<unknown>,
  data: Data | undefined,
): RemoteState<Data> {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An error restored from storage describes an earlier run of the app.
  const error = query.isFetchedAfterMount ? query.error : null;
  const isServerUnresponsive = hasErrorCode(error, 'timeout', 'unreachable');
  const isOffline = !isOnline || (isServerUnresponsive && data !== undefined);

  async function refresh(): Promise<void> {
    if (isOnline) {
      setIsRefreshing(true);
      await query.refetch();
      setIsRefreshing(false);
    }
  }

  return {
    data,
    isLoading: data === undefined && isOnline && !error,
    isRefreshing: isRefreshing && isOnline,
    isOffline,
    errorMessage: error && !isOffline ? getErrorMessage(error) : undefined,
    updatedAt: query.dataUpdatedAt || undefined,
    refresh,
  };
}

/** Reads server data through the offline cache and refetches it on live updates. */
export function useRemoteQuery<Data>(
  options: QueryOptions & { load: (api: ApiClient) => Promise<Data> },
): RemoteState<Data> {
  const { api } = useSession();
  const query = useQuery({
    ...toReactQueryOptions(options),
    queryFn: () => options.load(api),
  });
  return useRemoteState(query, query.data);
}

/** Like `useRemoteQuery`, for a list that the server paginates by cursor. */
export function usePagedQuery<Item>(
  options: QueryOptions & {
    loadPage: (api: ApiClient, cursor?: string) => Promise<Page<Item>>;
  },
): PagedState<Item> {
  const { api } = useSession();
  const query = useInfiniteQuery({
    ...toReactQueryOptions(options),
    queryFn: ({ pageParam }) => options.loadPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage: Page<Item>) => lastPage.nextCursor,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  return {
    ...useRemoteState(query, items),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}
