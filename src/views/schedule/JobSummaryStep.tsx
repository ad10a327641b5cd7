import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { Job } from '../../models/schedule';
import { Button } from '../../ui/Button';
import { InfoCell } from '../../ui/InfoCell';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useDueDateFormatter } from '../../viewmodels/orders/useDueDateFormatter';
import { useIntervalFormatter } from '../../viewmodels/schedule/useIntervalFormatter';
import type { JobSheetViewModel } from '../../viewmodels/schedule/useJobSheetViewModel';
import { JobStatusPill } from './JobStatusPill';

/** The screen that the sheet links to: the one that it is not opened from. */
export type LinkTarget = 'order' | 'schedule';

type Props = { job: Job; linkTarget: LinkTarget; viewModel: JobSheetViewModel };

export function JobSummaryStep({ job, linkTarget, viewModel }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatInterval = useIntervalFormatter();
  const formatDueDate = useDueDateFormatter();
  const { starting, showStep } = viewModel;
  const order = viewModel.orderQuery.data;
  const orderProgress =
    order &&
    `${formatNumber(order.doneQty)} / ${formatNumber(order.qty)} · ${
      order.isOpen ? formatDueDate(order) : t(`orders.statuses.${order.status}`)
    }`;

  return (
    <>
      <ListRow
        title={formatInterval(job)}
        trailing={<JobStatusPill status={viewModel.status} />}
      />
      <Row align="stretch">
        <InfoCell label={t('schedule.job.line')} value={job.line} />
        <InfoCell label={t('schedule.job.qty')} value={formatNumber(job.qty)} />
      </Row>
      {linkTarget === 'order' ? (
        <ListRow
          icon="package"
          iconTone={order?.risk ? 'danger' : undefined}
          title={t('schedule.job.openOrder')}
          subtitle={orderProgress}
          onPress={viewModel.openOrder}
        />
      ) : (
        <ListRow
          icon="bar-chart-2"
          title={t('schedule.job.showInSchedule')}
          onPress={viewModel.openSchedule}
        />
      )}
      {viewModel.canMove && (
        <ListRow
          icon="move"
          title={t('schedule.job.edit')}
          onPress={viewModel.openJobForm}
        />
      )}
      {viewModel.canRemove && (
        <ListRow
          icon="trash-2"
          title={t('schedule.job.remove')}
          destructive
          onPress={() => showStep('remove')}
        />
      )}
      {starting.errorMessage && (
        <Notice tone="danger" text={starting.errorMessage} />
      )}
      {viewModel.canStart && (
        <Button
          label={t('schedule.job.start')}
          icon="play"
          busy={starting.isSubmitting}
          onPress={viewModel.startJob}
        />
      )}
      {viewModel.canFinish && (
        <Button
          label={t('schedule.job.finish')}
          icon="check"
          onPress={() => showStep('finish')}
        />
      )}
    </>
  );
}
