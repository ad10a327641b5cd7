import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { RemoteList } from '../../components/RemoteList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { ProgressLogEntry } from '../../models/order';
import type { RouteParams } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import { ListRow } from '../../ui/ListRow';
import { StatusPill } from '../../ui/StatusPill';
import { useProgressLogViewModel } from '../../viewmodels/orders/useProgressLogViewModel';

type Props = NativeStackScreenProps<RouteParams, 'OrderProgress'>;

export function OrderProgressScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const { orderNumber, entries } = useProgressLogViewModel(
    route.params.orderId,
  );

  return (
    <Screen>
      <ScreenHeader
        variant="detail"
        overline={orderNumber}
        title={t('orders.detail.progressLog')}
        onBack={navigation.goBack}
      />
      <RemoteList
        query={entries}
        keyExtractor={entry => entry.id}
        renderItem={entry => <ProgressCard entry={entry} />}
        empty={
          <EmptyList
            icon="trending-up"
            title={t('orders.log.emptyTitle')}
            message={t('orders.log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function ProgressCard({ entry }: { entry: ProgressLogEntry }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatter();
  const isIncrease = entry.qtyChange > 0;
  const sign = isIncrease ? '+' : '−';

  return (
    <Card>
      <ListRow
        icon={entry.kind === 'batch' ? 'package' : 'edit-2'}
        caption={formatDateTime(entry.createdAt)}
        title={t(`orders.log.${entry.kind}`, {
          total: formatNumber(entry.doneQty),
        })}
        subtitle={entry.employee.displayName}
        trailing={
          <StatusPill
            label={sign + formatNumber(Math.abs(entry.qtyChange))}
            tone={isIncrease ? 'success' : 'warning'}
          />
        }
      />
    </Card>
  );
}
