import { useTranslation } from '../../i18n';
import type { LineConflict } from '../../models/schedule';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useIntervalFormatter } from '../../viewmodels/schedule/useIntervalFormatter';

type Props = {
  conflict: LineConflict;
  /** The date that the user is looking at. Times on it are shown without a date. */
  date: string;
  onAcceptFreeInterval: () => void;
  onDismiss: () => void;
};

export function LineBusyDialog({
  conflict: { conflictingJob, nextFreeInterval },
  date,
  onAcceptFreeInterval,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const formatInterval = useIntervalFormatter();

  return (
    <Dialog
      visible
      icon="alert-triangle"
      tone="warning"
      title={t('errors.lineBusy')}
      message={t('schedule.conflict.message', {
        line: conflictingJob.line,
        number: conflictingJob.orderNumber,
        product: conflictingJob.product,
        interval: formatInterval(conflictingJob, date),
        freeInterval: formatInterval(nextFreeInterval, date),
      })}
      onRequestClose={onDismiss}
    >
      <Button
        label={t('schedule.conflict.accept')}
        onPress={onAcceptFreeInterval}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onDismiss}
      />
    </Dialog>
  );
}
