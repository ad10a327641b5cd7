import { REQUEST_TYPE_ICONS } from '../../components/requestAppearance';
import { useRequestFormatter } from '../../context/useRequestFormatter';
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
  listUnclaimedKinds,
} from '../../viewmodels/attendance/describeDay';
import type { AttendanceViewModel } from '../../viewmodels/attendance/useAttendanceViewModel';
import { PunchRow } from './PunchRow';

type Props = { day: AttendanceDay; viewModel: AttendanceViewModel };

export function DaySheet({ day, viewModel }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDuration, formatLongDate, formatTimeRange } = formatter;
  const { getName, getAmount } = useRequestFormatter();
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
      {viewModel.listPendingRequests(day).map(request => (
        <ListRow
          key={request.id}
          icon={REQUEST_TYPE_ICONS[request.type]}
          iconTone="warning"
          title={getName(request)}
          subtitle={`${t('requests.statuses.pending')} · ${getAmount(request)}`}
          onPress={() => viewModel.openRequest(request.id)}
        />
      ))}
      {day.punches.map(punch => (
        <PunchRow key={punch.id} punch={punch} workDate={day.date} />
      ))}
      {hasStarted && day.punches.length === 0 && (
        <Typography color="textSecondary">
          {t('attendance.noPunchesOnDay')}
        </Typography>
      )}
      <DayAction day={day} viewModel={viewModel} />
    </Sheet>
  );
}

function DayAction({ day, viewModel }: Props) {
  const { t } = useTranslation();
  const pendingRequests = viewModel.listPendingRequests(day);

  if (viewModel.isOwn && viewModel.hasStarted(day)) {
    const isNeeded = listUnclaimedKinds(day, pendingRequests).length > 0;
    return (
      <Button
        label={t('attendance.fileMissedPunch')}
        icon={REQUEST_TYPE_ICONS.missedPunch}
        variant={isNeeded ? 'primary' : 'secondary'}
        onPress={() => viewModel.fileMissedPunch(day)}
      />
    );
  }
  if (viewModel.isOwn && day.expectedStart) {
    return (
      <Button
        label={t('attendance.requestLeave')}
        icon={REQUEST_TYPE_ICONS.leave}
        variant="secondary"
        onPress={() => viewModel.requestLeave(day)}
      />
    );
  }
  return (
    <Button
      label={t('common.close')}
      variant="secondary"
      onPress={viewModel.closeDay}
    />
  );
}
