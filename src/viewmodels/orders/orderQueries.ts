import { useProfile } from '../../context/ProfileProvider';
import { usePagedQuery, useRemoteQuery } from '../../context/useRemoteQuery';
import {
  containsSearchText,
  type OrderCriteria,
  type OrderSummary,
} from '../../models/order';
import type { PagedState, Topic } from '../../models/remoteState';
import {
  getOrder,
  getOrderCounts,
  listOrders,
} from '../../services/orderService';
import { useDebouncedValue } from '../useDebouncedValue';

/** A change to an order can change its jobs, and the reverse. */
export const PRODUCTION_TOPICS: Topic[] = ['orders', 'schedule'];

/** Supervisors only read orders and the schedule. */
export function useCanPlan(): boolean {
  const { role } = useProfile();
  return role === 'planner' || role === 'admin';
}

export function getOrderKey(orderId: string) {
  return ['orders', 'detail', orderId] as const;
}

/** Loads nothing while `orderId` is empty. */
export function useOrderQuery(orderId = '') {
  return useRemoteQuery({
    queryKey: getOrderKey(orderId),
    load: api => getOrder(api, orderId),
    enabled: orderId !== '',
  });
}

export function useOrderCountsQuery() {
  return useRemoteQuery({
    queryKey: ['orders', 'counts'],
    load: getOrderCounts,
  });
}

/** Searches on the server, and offline among the orders that are stored. */
export function useOrderListQuery(
  criteria: OrderCriteria,
  searchText: string,
): PagedState<OrderSummary> {
  const search = useDebouncedValue(searchText.trim());
  const list = usePagedQuery({
    queryKey: ['orders', 'list', criteria],
    loadPage: (api, cursor) => listOrders(api, criteria, cursor),
  });
  const searchResults = usePagedQuery({
    queryKey: ['orders', 'search', criteria, search],
    loadPage: (api, cursor) => listOrders(api, { ...criteria, search }, cursor),
    enabled: search !== '',
    isTransient: true,
  });

  if (search === '') {
    return list;
  }
  if (list.isOffline) {
    const data = list.data?.filter(order => containsSearchText(order, search));
    return { ...list, data };
  }
  return searchResults;
}
