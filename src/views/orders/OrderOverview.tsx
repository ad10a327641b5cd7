import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderSummary } from '../../models/order';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';
import { spacingScale } from '../../ui/tokens';
import { useDueDateFormatter } from '../../viewmodels/orders/useDueDateFormatter';
import { OrderStatusPill, orderTones } from './OrderStatusPill';

type Props = {
  order: OrderSummary;
  large?: boolean;
  /** Shows a long product and customer in full. */
  expanded?: boolean;
};

/** The content of an order's card, in the list and in the detail's header. */
export function OrderOverview({
  order,
  large = false,
  expanded = false,
}: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatDueDate = useDueDateFormatter();

  return (
    <View style={styles.content}>
      <Row justify="space-between" wrap>
        <StatusPill label={order.number} tone="neutral" />
        <OrderStatusPill status={order.status} />
      </Row>
      <View>
        <Typography
          variant={large ? 'subheading' : 'title'}
          numberOfLines={expanded ? undefined : 2}
        >
          {order.product}
        </Typography>
        <Typography variant="footnote" numberOfLines={expanded ? undefined : 1}>
          {order.customer}
        </Typography>
      </View>
      <ProgressBar
        fraction={order.doneQty / order.qty}
        label={t('orders.progress')}
        tone={
          order.status === 'cancelled' ? 'neutral' : orderTones[order.status]
        }
      />
      <Row justify="space-between" wrap>
        <Typography variant={large ? 'subheading' : 'bodyStrong'}>
          {`${formatNumber(order.doneQty)} / ${formatNumber(order.qty)}`}
        </Typography>
        <Typography
          variant={order.risk ? 'label' : 'footnote'}
          color={order.risk ? 'danger' : undefined}
        >
          {formatDueDate(order)}
        </Typography>
      </Row>
    </View>
  );
}

export function OrderOverviewSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Row justify="space-between">
        <Skeleton width={104} height={22} />
        <Skeleton width={76} height={22} />
      </Row>
      <Skeleton width="60%" height={14} />
      <Skeleton width="40%" height={10} />
      <Skeleton height={8} />
      <Skeleton width="25%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.sm },
  skeleton: { gap: spacingScale.md },
});
