import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/format';
import type { AppNotification } from '../../models/notification';
import type { Tone } from '../../ui/tokens';

const TONES: Record<AppNotification['kind'], Tone> = {
  requestSubmitted: 'active',
  requestAssigned: 'active',
  requestApproved: 'success',
  requestRejected: 'danger',
  requestWithdrawn: 'neutral',
};

export function describeNotification(
  { kind, personName, requestType, workDate }: AppNotification,
  t: TFunction,
  { formatDate }: Formatter,
) {
  return {
    tone: TONES[kind],
    title: t(`notifications.kinds.${kind}`, { name: personName }),
    message: `${t(`requests.types.${requestType}`)} · ${formatDate(workDate)}`,
  };
}
