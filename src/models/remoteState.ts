/** Server data as a screen displays it. */
export type RemoteState<Data> = {
  /** Stays defined during a refresh, after a failed refresh and offline. */
  data?: Data;
  /** There is no data yet, and the first request is in flight. */
  isLoading: boolean;
  /** A refresh that the user started is in flight. */
  isRefreshing: boolean;
  /** The phone has no connection, or the server did not answer a refresh. */
  isOffline: boolean;
  errorMessage?: string;
  /** When `data` was received, in milliseconds since the epoch. */
  updatedAt?: number;
  refresh: () => void;
};

export type PagedState<Item> = RemoteState<Item[]> & {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
};

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** What the server invalidates in a live update; the first element of a query key. */
export type Topic =
  | 'apps'
  | 'attendance'
  | 'notifications'
  | 'orders'
  | 'printTemplates'
  | 'profile'
  | 'requests'
  | 'schedule'
  | 'team'
  | 'today';
