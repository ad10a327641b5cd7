import { RemoteList } from '../../components/RemoteList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { ORDER_STATUSES } from '../../models/order';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { EmptyList } from '../../ui/EmptyList';
import { FloatingButton } from '../../ui/FloatingButton';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { SummaryCell } from '../../ui/SummaryCell';
import { useOrdersViewModel } from '../../viewmodels/orders/useOrdersViewModel';
import { OrderOverview, OrderOverviewSkeleton } from './OrderOverview';
import { OrderSearchField } from './OrderSearchField';
import { orderTones } from './OrderStatusPill';

const FILTERS = ['open', 'unscheduled', 'atRisk'] as const;
const SKELETON_KEYS = [1, 2, 3, 4];

export function OrdersScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const viewModel = useOrdersViewModel();
  const { counts, criteria, hasFilter, searchText, canPlan } = viewModel;
  const hasFloatingButton = canPlan && Boolean(viewModel.orders.data?.length);
  const createAction = {
    label: t('orders.newOrder'),
    icon: 'plus' as const,
    onPress: viewModel.openOrderForm,
  };

  const statusOptions = [
    { value: 'all' as const, label: t('common.all') },
    ...ORDER_STATUSES.map(value => ({
      value,
      label: t(`orders.statuses.${value}`),
    })),
  ];

  const emptyList =
    hasFilter || searchText ? (
      <EmptyList
        icon="search"
        title={t('orders.empty.noMatchTitle')}
        message={t('orders.empty.noMatchMessage')}
        action={{
          label: t(
            `orders.empty.${hasFilter && searchText ? 'searchAll' : 'showAll'}`,
          ),
          onPress: viewModel.widenCriteria,
        }}
      />
    ) : (
      <EmptyList
        icon="package"
        title={t('orders.empty.title')}
        message={t(`orders.empty.${canPlan ? 'message' : 'readOnlyMessage'}`)}
        action={canPlan ? createAction : undefined}
      />
    );

  return (
    <Screen>
      <ScreenHeader
        variant="list"
        title={t('orders.title')}
        onBack={viewModel.goBack}
        actions={
          <IconButton
            icon="bar-chart-2"
            label={t('orders.openSchedule')}
            onPress={viewModel.openSchedule}
          />
        }
      >
        <Row>
          {FILTERS.map(filter => (
            <SummaryCell
              key={filter}
              value={counts ? formatNumber(counts[`${filter}Count`]) : '–'}
              label={t(`orders.filters.${filter}`)}
              selected={criteria.filter === filter}
              onPress={() => viewModel.toggleFilter(filter)}
            />
          ))}
        </Row>
        <ChipGroup
          isOnHeader
          label={t('orders.statusFilter')}
          options={statusOptions}
          selectedValue={criteria.filter ? null : (criteria.status ?? 'all')}
          onSelect={viewModel.selectStatus}
        />
      </ScreenHeader>
      <RemoteList
        // Another filter starts at the top of its list.
        key={criteria.filter ?? criteria.status}
        query={viewModel.orders}
        keyExtractor={order => order.id}
        renderItem={order => (
          <Card
            testID="orderCard"
            tone={orderTones[order.status]}
            onPress={() => viewModel.openOrder(order.id)}
          >
            <OrderOverview order={order} />
          </Card>
        )}
        header={
          <OrderSearchField
            value={searchText}
            onChangeText={viewModel.setSearchText}
          />
        }
        skeleton={SKELETON_KEYS.map(key => (
          <Card key={key}>
            <OrderOverviewSkeleton />
          </Card>
        ))}
        empty={emptyList}
        hasFloatingButton={hasFloatingButton}
      />
      {hasFloatingButton && (
        <FloatingButton
          label={t('orders.newOrder')}
          onPress={viewModel.openOrderForm}
        />
      )}
    </Screen>
  );
}
