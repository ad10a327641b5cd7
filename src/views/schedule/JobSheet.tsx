import { RemoteStatus } from '../../components/RemoteStatus';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { Job } from '../../models/schedule';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { InfoCell } from '../../ui/InfoCell';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Skeleton } from '../../ui/Skeleton';
import { useIntervalFormatter } from '../../viewmodels/schedule/useIntervalFormatter';
import { useJobSheetViewModel } from '../../viewmodels/schedule/useJobSheetViewModel';
import { JobFinishForm } from './JobFinishForm';
import { JobStatusPill } from './JobStatusPill';

type Props = {
  job: Job;
  /** The screen that the sheet links to: the one that it is not opened from. */
  linkTarget: 'order' | 'schedule';
  onClose: () => void;
};

type StepProps = { viewModel: ReturnType<typeof useJobSheetViewModel> };

export function JobSheet({ job, linkTarget, onClose }: Props) {
  const viewModel = useJobSheetViewModel(job, onClose);
  const { step, starting, removal } = viewModel;

  return (
    <Sheet
      visible
      title={job.orderNumber}
      subtitle={job.product}
      dismissible={!starting.isSubmitting && !removal.isSubmitting}
      onClose={onClose}
    >
      {step === 'summary' && (
        <SummaryStep job={job} linkTarget={linkTarget} viewModel={viewModel} />
      )}
      {step === 'finish' && <FinishStep job={job} viewModel={viewModel} />}
      {step === 'remove' && <RemoveStep viewModel={viewModel} />}
    </Sheet>
  );
}

function SummaryStep({
  job,
  linkTarget,
  viewModel,
}: StepProps & Omit<Props, 'onClose'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatInterval = useIntervalFormatter();
  const { canStart, canFinish, canMove, starting, setStep } = viewModel;

  return (
    <>
      <ListRow
        title={formatInterval(job)}
        trailing={<JobStatusPill status={job.status} />}
      />
      <Row align="stretch">
        <InfoCell label={t('schedule.job.line')} value={job.line} />
        <InfoCell label={t('schedule.job.qty')} value={formatNumber(job.qty)} />
      </Row>
      {linkTarget === 'order' ? (
        <ListRow
          icon="package"
          title={t('schedule.job.openOrder')}
          onPress={viewModel.openOrder}
        />
      ) : (
        <ListRow
          icon="bar-chart-2"
          title={t('schedule.job.showInSchedule')}
          onPress={viewModel.openSchedule}
        />
      )}
      {canMove && (
        <ListRow
          icon="move"
          title={t('schedule.job.edit')}
          onPress={viewModel.openJobForm}
        />
      )}
      {canStart && (
        <ListRow
          icon="trash-2"
          title={t('schedule.job.remove')}
          destructive
          onPress={() => setStep('remove')}
        />
      )}
      {starting.errorMessage && (
        <Notice tone="danger" text={starting.errorMessage} />
      )}
      {canStart && (
        <Button
          label={t('schedule.job.start')}
          icon="play"
          busy={starting.isSubmitting}
          onPress={() => starting.submit(undefined)}
        />
      )}
      {canFinish && (
        <Button
          label={t('schedule.job.finish')}
          icon="check"
          onPress={() => setStep('finish')}
        />
      )}
    </>
  );
}

function FinishStep({ job, viewModel }: StepProps & Pick<Props, 'job'>) {
  const { orderQuery } = viewModel;
  return orderQuery.data ? (
    <JobFinishForm
      order={orderQuery.data}
      jobId={job.id}
      onFinished={viewModel.reportFinished}
      onBack={() => viewModel.setStep('summary')}
    />
  ) : (
    <RemoteStatus query={orderQuery} skeleton={<Skeleton height={160} />} />
  );
}

function RemoveStep({ viewModel }: StepProps) {
  const { t } = useTranslation();
  const { removal } = viewModel;
  return (
    <>
      <Notice
        tone="warning"
        title={t('schedule.job.removeTitle')}
        text={t('schedule.job.removeMessage')}
      />
      {removal.errorMessage && (
        <Notice tone="danger" text={removal.errorMessage} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => viewModel.setStep('summary')}
        />
        <Button
          variant="destructive"
          label={t('schedule.job.remove')}
          busy={removal.isSubmitting}
          onPress={() => removal.submit(undefined)}
        />
      </ButtonRow>
    </>
  );
}
