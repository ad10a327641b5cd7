import { RemoteStatus } from '../../components/RemoteStatus';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderDetail } from '../../models/order';
import type { Job } from '../../models/schedule';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { InfoCell } from '../../ui/InfoCell';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { useJobFinishForm } from '../../viewmodels/schedule/useJobFinishForm';
import type { JobSheetViewModel } from '../../viewmodels/schedule/useJobSheetViewModel';
import { QuantityField } from '../orders/QuantityField';

type Props = { job: Job; viewModel: JobSheetViewModel };

export function JobFinishStep({ job, viewModel }: Props) {
  const { orderQuery } = viewModel;
  return orderQuery.data ? (
    <FinishForm order={orderQuery.data} job={job} viewModel={viewModel} />
  ) : (
    <RemoteStatus query={orderQuery} skeleton={<Skeleton height={160} />} />
  );
}

function FinishForm({ order, job, viewModel }: Props & { order: OrderDetail }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const form = useJobFinishForm(order, job.id, viewModel.reportFinished);

  return (
    <>
      <Row>
        <InfoCell
          label={t('schedule.job.reportedTotal')}
          value={`${formatNumber(order.doneQty)} / ${formatNumber(order.qty)}`}
        />
      </Row>
      <QuantityField
        control={form.control}
        name="outputQty"
        rules={form.rules}
        label={t('schedule.job.outputQty')}
        hint={t('schedule.job.outputHint')}
      />
      {form.errorMessage && <Notice tone="danger" text={form.errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => viewModel.showStep('summary')}
        />
        <Button
          label={t('schedule.job.finish')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}
