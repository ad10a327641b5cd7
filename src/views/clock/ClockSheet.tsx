import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { Button } from '../../ui/Button';
import { InfoCell } from '../../ui/InfoCell';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import type { ClockViewModel } from '../../viewmodels/clock/useClockViewModel';
import { ServerTimeDisplay } from './ServerTimeDisplay';

const PUNCH_KINDS = ['in', 'out'] as const;

export function ClockSheet({ clock }: { clock: ClockViewModel }) {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatter();
  const { kind, recentPunch, errorMessage, isSubmitting } = clock;
  const shift = clock.today.data?.shift;

  return (
    <Sheet
      visible={clock.isOpen}
      label={t('clock.confirmation')}
      dismissible={!isSubmitting}
      onClose={clock.closeConfirmation}
    >
      <SegmentedControl
        options={PUNCH_KINDS.map(value => ({
          value,
          label: t(`clock.action.${value}`),
        }))}
        selectedValue={kind}
        onSelect={clock.selectKind}
        disabled={isSubmitting}
      />
      <ServerTimeDisplay />
      <Row>
        <InfoCell
          label={shift?.name ?? t('attendance.shift')}
          value={
            shift
              ? formatTimeRange(shift.start, shift.end)
              : t('attendance.noShift')
          }
        />
        <InfoCell
          label={t('clock.location')}
          value={t(`clock.locationStatus.${clock.locationStatus}`)}
        />
      </Row>
      {errorMessage !== undefined && (
        <Notice tone="danger" text={errorMessage} />
      )}
      {errorMessage === undefined && recentPunch?.kind === kind && (
        <Notice
          tone="warning"
          text={t(`clock.alreadyRecorded.${kind}`, {
            time: formatTime(recentPunch.serverTime),
          })}
        />
      )}
      <Button
        label={t('common.confirm')}
        icon="check"
        busy={isSubmitting}
        onPress={clock.confirmPunch}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        disabled={isSubmitting}
        onPress={clock.closeConfirmation}
      />
    </Sheet>
  );
}
