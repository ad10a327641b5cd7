import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RemoteStatus } from '../../components/RemoteStatus';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderSummary } from '../../models/order';
import type { RootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SkeletonCards } from '../../ui/SkeletonCards';
import { StatusPill } from '../../ui/StatusPill';
import { useOrderListQuery } from '../../viewmodels/orders/orderQueries';
import { useDueDateFormatter } from '../../viewmodels/orders/useDueDateFormatter';
import { OrderSearchField } from '../orders/OrderSearchField';

type Props = {
  visible: boolean;
  onSelect: (order: OrderSummary) => void;
  onClose: () => void;
};

type ListProps = Pick<Props, 'onSelect'> & { onCreate: () => void };

/** Lists the orders that have an unscheduled quantity, earliest due date first. */
export function OrderPickerSheet({ visible, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  function selectOrder(order: OrderSummary): void {
    onClose();
    onSelect(order);
  }

  return (
    <Sheet visible={visible} title={t('schedule.tray.title')} onClose={onClose}>
      <UnscheduledOrders
        onSelect={selectOrder}
        onCreate={() => navigation.navigate('OrderForm')}
      />
    </Sheet>
  );
}

function UnscheduledOrders({ onSelect, onCreate }: ListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatDueDate = useDueDateFormatter();
  const [searchText, setSearchText] = useState('');
  const query = useOrderListQuery({ filter: 'unscheduled' }, searchText);
  const orders = query.data;

  return (
    <>
      <OrderSearchField value={searchText} onChangeText={setSearchText} />
      <RemoteStatus query={query} skeleton={<SkeletonCards count={3} />} />
      {orders?.map(order => (
        <Card
          key={order.id}
          tone={order.risk ? 'danger' : 'neutral'}
          onPress={() => onSelect(order)}
        >
          <ListRow
            caption={order.number}
            title={order.product}
            subtitle={`${order.customer}\n${formatDueDate(order)}`}
            trailing={
              <StatusPill
                tone="warning"
                label={t('schedule.tray.unscheduledQty', {
                  qty: formatNumber(order.unscheduledQty),
                })}
              />
            }
          />
        </Card>
      ))}
      {orders?.length === 0 && (
        <EmptyList
          compact
          icon={searchText ? 'search' : 'check-circle'}
          title={t(
            searchText
              ? 'orders.empty.noMatchTitle'
              : 'schedule.tray.emptyTitle',
          )}
          message={t('schedule.tray.emptyMessage')}
          action={{
            label: t('orders.newOrder'),
            icon: 'plus',
            onPress: onCreate,
          }}
        />
      )}
      {query.hasMore && (
        <Button
          variant="text"
          label={t('schedule.tray.showMore')}
          busy={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </>
  );
}
