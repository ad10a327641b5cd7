import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type {
  OrderCriteria,
  OrderFilter,
  OrderStatus,
} from '../../models/order';
import type { RootNavigation } from '../../navigation/routes';
import {
  useCanPlan,
  useOrderCountsQuery,
  useOrderListQuery,
} from './orderQueries';

export function useOrdersViewModel() {
  const navigation = useNavigation<RootNavigation>();
  const canPlan = useCanPlan();
  const [criteria, setCriteria] = useState<OrderCriteria>({});
  const [searchText, setSearchText] = useState('');
  const counts = useOrderCountsQuery();
  const list = useOrderListQuery(criteria, searchText);
  const hasFilter = Boolean(criteria.filter ?? criteria.status);

  function refresh(): void {
    counts.refresh();
    list.refresh();
  }

  /** Clears the filter first, so that a search continues among all orders. */
  function widenCriteria(): void {
    if (hasFilter) {
      setCriteria({});
    } else {
      setSearchText('');
    }
  }

  return {
    canPlan,
    counts: counts.data,
    orders: { ...list, refresh },
    criteria,
    hasFilter,
    searchText,
    setSearchText,
    widenCriteria,
    toggleFilter: (filter: OrderFilter) =>
      setCriteria(criteria.filter === filter ? {} : { filter }),
    selectStatus: (status: OrderStatus | 'all') =>
      setCriteria(status === 'all' ? {} : { status }),
    openOrder: (orderId: string) =>
      navigation.navigate('OrderDetail', { orderId }),
    openOrderForm: () => navigation.navigate('OrderForm'),
    openSchedule: () => navigation.navigate('Schedule'),
    goBack: navigation.goBack,
  };
}
