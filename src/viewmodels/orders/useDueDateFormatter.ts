import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderSummary } from '../../models/order';

/** Returns a function that formats `Due Wed 13 Jan`, or the order's risk if it has one. */
export function useDueDateFormatter() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return function formatDueDate({ risk, dueDate }: OrderSummary): string {
    return risk
      ? t(`orders.risks.${risk.kind}`, { count: risk.dayCount })
      : t('orders.due', { date: formatDate(dueDate) });
  };
}
