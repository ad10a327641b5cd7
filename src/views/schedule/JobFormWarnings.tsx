import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { Notice } from '../../ui/Notice';
import { useIntervalFormatter } from '../../viewmodels/schedule/useIntervalFormatter';
import type { useJobFormViewModel } from '../../viewmodels/schedule/useJobFormViewModel';

type Props = { viewModel: ReturnType<typeof useJobFormViewModel> };

/** What the planner should know before saving. None of it prevents saving. */
export function JobFormWarnings({ viewModel }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const formatInterval = useIntervalFormatter();
  const { order, endsAfterDueDate, excessQty, concurrentChange } = viewModel;

  return (
    <>
      {order && endsAfterDueDate && (
        <Notice
          tone="warning"
          text={t('schedule.form.endsAfterDueDate', {
            date: formatDate(order.dueDate),
          })}
        />
      )}
      {excessQty !== undefined && (
        <Notice
          tone="warning"
          text={t('schedule.form.excessQty', { qty: formatNumber(excessQty) })}
        />
      )}
      {concurrentChange && (
        <Notice
          tone="warning"
          title={t('orders.form.concurrentChange')}
          text={[
            concurrentChange.line,
            formatInterval(concurrentChange),
            formatNumber(concurrentChange.qty),
          ].join(' · ')}
        />
      )}
    </>
  );
}
