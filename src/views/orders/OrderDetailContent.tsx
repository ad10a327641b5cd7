import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderDetail } from '../../models/order';
import { Card } from '../../ui/Card';
import { InfoCell } from '../../ui/InfoCell';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { gradientStops } from '../../ui/tokens';
import type { useOrderDetailViewModel } from '../../viewmodels/orders/useOrderDetailViewModel';
import { JobCards } from '../schedule/JobCards';
import { CountTile } from './CountTile';

type Props = {
  order: OrderDetail;
  viewModel: ReturnType<typeof useOrderDetailViewModel>;
};

export function OrderDetailContent({ order, viewModel }: Props) {
  const { t } = useTranslation();
  const { formatDateWithYear, formatNumber } = useFormatter();
  const unfinishedJobs = order.jobs.filter(job => job.status !== 'finished');

  return (
    <>
      {order.status === 'cancelled' && (
        <Notice
          tone="neutral"
          icon="lock"
          text={t('orders.detail.cancelledMessage')}
        />
      )}
      {order.status === 'done' && unfinishedJobs.length > 0 && (
        <Notice tone="warning" text={t('orders.detail.doneWithJobsMessage')} />
      )}
      {order.isOpen && (
        <Card>
          <Row align="stretch">
            <InfoCell
              label={t('orders.detail.remaining')}
              value={formatNumber(order.qty - order.doneQty)}
            />
            <InfoCell
              label={t('orders.detail.dueDate')}
              value={formatDateWithYear(order.dueDate)}
              valueColor={order.risk ? 'danger' : undefined}
            />
          </Row>
          <Row align="stretch">
            <InfoCell
              label={t('orders.detail.scheduled')}
              value={formatNumber(order.scheduledQty)}
            />
            <InfoCell
              label={t('orders.detail.unscheduled')}
              value={formatNumber(order.unscheduledQty)}
              valueColor={order.unscheduledQty > 0 ? 'warning' : undefined}
            />
          </Row>
        </Card>
      )}
      <Row gap="md" align="stretch">
        <CountTile
          icon="layers"
          label={t('orders.detail.jobs')}
          count={order.jobs.length}
          colors={gradientStops.navyTile}
          onPress={viewModel.openJobs}
        />
        <CountTile
          icon="trending-up"
          label={t('orders.detail.progressLog')}
          count={order.progressEntryCount}
          colors={gradientStops.indigoTile}
          onPress={viewModel.openProgressLog}
        />
      </Row>
      {unfinishedJobs.length > 0 && (
        <SectionTitle title={t('orders.detail.upcomingJobs')} />
      )}
      <JobCards jobs={unfinishedJobs} />
      {viewModel.canChange && (
        <Card>
          <ListRow
            icon="edit-2"
            title={t('orders.form.editTitle')}
            onPress={viewModel.openOrderForm}
          />
          {order.isOpen && (
            <ListRow
              icon="slash"
              title={t('orders.detail.cancel')}
              destructive
              onPress={() => viewModel.openOverlay('cancellation')}
            />
          )}
        </Card>
      )}
    </>
  );
}
