import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { AttendanceDay } from '../../models/attendance';
import { Button } from '../../ui/Button';
import { InfoCell } from '../../ui/InfoCell';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';
import {
  describeDayShift,
  listDayStatuses,
  listMissingKinds,
} from '../../viewmodels/attendance/describeDay';
import type { AttendanceViewModel } from '../../viewmodels/attendance/useAttendanceViewModel';
import { PunchRow } from './PunchRow';

type Props = { day: AttendanceDay; viewModel: AttendanceViewModel };

export function DaySheet({ day, viewModel }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDuration, formatLongDate, formatTimeRange } = formatter;
  const { shift } = day;
  const statuses = listDayStatuses(day, t, formatter);
  const hasStarted = viewModel.hasStarted(day);

  return (
    <Sheet
      visible
      title={formatLongDate(day.date)}
      subtitle={describeDayShift(day, t, formatter)}
      onClose={viewModel.closeDay}
    >
      {(statuses.length > 0 || day.holiday) && (
        <Row gap="xs" wrap>
          {day.holiday && (
            <StatusPill tone="neutral" icon="flag" label={day.holiday} />
          )}
          {statuses.map(status => (
            <StatusPill key={status.label} {...status} />
          ))}
        </Row>
      )}
      {(shift || day.punches.length > 0) && (
        <Row>
          {hasStarted ? (
            <InfoCell
              label={t('attendance.workedTime')}
              value={formatDuration(day.workedMinutes)}
            />
          ) : (
            <InfoCell
              label={t('attendance.scheduledTime')}
              value={formatDuration(day.scheduledMinutes)}
            />
          )}
          {shift?.breakStart && shift.breakEnd && (
            <InfoCell
              label={t('attendance.unpaidBreak')}
              value={formatTimeRange(shift.breakStart, shift.breakEnd)}
            />
          )}
        </Row>
      )}
      {[...day.leaves, ...day.overtimes].map(
        ({ requestId, leaveKindName, minutes }) => (
          <ListRow
            key={requestId}
            icon={leaveKindName ? 'sun' : 'moon'}
            iconTone={leaveKindName ? 'planned' : 'active'}
            title={leaveKindName ?? t('attendance.overtime')}
            subtitle={t('attendance.approvedTime', {
              duration: formatDuration(minutes),
            })}
            onPress={
              viewModel.isOwn
                ? () => viewModel.openRequest(requestId)
                : undefined
            }
          />
        ),
      )}
      {day.punches.map(punch => (
        <PunchRow key={punch.id} punch={punch} workDate={day.date} />
      ))}
      {hasStarted && day.punches.length === 0 && (
        <Typography color="textSecondary">
          {t('attendance.noPunchesOnDay')}
        </Typography>
      )}
      {viewModel.isOwn && hasStarted ? (
        <Button
          label={t('attendance.fileMissedPunch')}
          icon="rotate-ccw"
          variant={listMissingKinds(day).length > 0 ? 'primary' : 'secondary'}
          onPress={() => viewModel.fileMissedPunch(day)}
        />
      ) : (
        <Button
          label={t('common.close')}
          variant="secondary"
          onPress={viewModel.closeDay}
        />
      )}
    </Sheet>
  );
}
