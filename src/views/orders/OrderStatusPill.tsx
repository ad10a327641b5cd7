import { useTranslation } from '../../i18n';
import type { OrderStatus } from '../../models/order';
import { StatusPill } from '../../ui/StatusPill';
import type { Tone } from '../../ui/tokens';

export const orderTones: Record<OrderStatus, Tone> = {
  received: 'neutral',
  scheduled: 'planned',
  inProduction: 'active',
  done: 'success',
  cancelled: 'danger',
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`orders.statuses.${status}`)}
      tone={orderTones[status]}
      icon={status === 'cancelled' ? 'lock' : undefined}
    />
  );
}
