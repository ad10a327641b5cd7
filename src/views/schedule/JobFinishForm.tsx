import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderDetail } from '../../models/order';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { InfoCell } from '../../ui/InfoCell';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useJobFinishForm } from '../../viewmodels/schedule/useJobFinishForm';
import { QuantityField } from '../orders/QuantityField';

type Props = {
  order: OrderDetail;
  jobId: string;
  onFinished: () => void;
  onBack: () => void;
};

export function JobFinishForm({ order, jobId, onFinished, onBack }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const form = useJobFinishForm(order, jobId, onFinished);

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
        <Button variant="secondary" label={t('common.back')} onPress={onBack} />
        <Button
          label={t('schedule.job.finish')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}
