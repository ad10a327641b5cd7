import { usePagedQuery } from '../../context/useRemoteQuery';
import { listProgressEntries } from '../../services/orderService';
import { useOrderQuery } from './orderQueries';

export function useProgressLogViewModel(orderId: string) {
  const orderNumber = useOrderQuery(orderId).data?.number;
  const entries = usePagedQuery({
    queryKey: ['orders', 'progress', orderId],
    loadPage: (api, cursor) => listProgressEntries(api, orderId, cursor),
  });
  return { orderNumber, entries };
}
