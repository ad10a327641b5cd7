import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/format';
import type { AttendanceDay, PunchKind } from '../../models/attendance';
import type { RequestSummary } from '../../models/employeeRequest';
import type { Tone } from '../../ui/tokens';

export type Status = { label: string; tone: Tone };

/** Returns the day's statuses, most severe first. A rest day and a shift that has not started have none. */
export function listDayStatuses(
  day: AttendanceDay,
  t: TFunction,
  { formatDuration }: Formatter,
): Status[] {
  const statuses: Status[] = [];
  const missingKinds = listMissingKinds(day);

  if (missingKinds.length > 0) {
    const key = missingKinds.length === 1 ? missingKinds[0] : 'both';
    statuses.push({ label: t(`attendance.missing.${key}`), tone: 'danger' });
  }
  if (day.anomalies.includes('late')) {
    statuses.push({
      label: t('attendance.lateBy', {
        duration: formatDuration(day.lateMinutes),
      }),
      tone: 'warning',
    });
  }
  if (day.anomalies.includes('earlyDeparture')) {
    statuses.push({
      label: t('attendance.earlyBy', {
        duration: formatDuration(day.earlyMinutes),
      }),
      tone: 'warning',
    });
  }
  if (day.leaves.length > 0) {
    statuses.push({ label: t('attendance.onLeave'), tone: 'planned' });
  }
  if (day.anomalies.length === 0 && day.inAt && day.expectedStart) {
    statuses.push({ label: t('attendance.onTime'), tone: 'success' });
  }
  if (day.overtimeMinutes > 0) {
    statuses.push({ label: t('attendance.overtime'), tone: 'active' });
  } else if (!day.shift && day.punches.length > 0) {
    statuses.push({ label: t('attendance.worked'), tone: 'active' });
  }
  return statuses;
}

export function listMissingKinds({ anomalies }: AttendanceDay): PunchKind[] {
  const kinds: PunchKind[] = [];
  if (anomalies.includes('missingIn')) {
    kinds.push('in');
  }
  if (anomalies.includes('missingOut')) {
    kinds.push('out');
  }
  return kinds;
}

/** Returns the day's missing punches that none of its `pendingRequests` claims. */
export function listUnclaimedKinds(
  day: AttendanceDay,
  pendingRequests: RequestSummary[],
): PunchKind[] {
  return listMissingKinds(day).filter(
    kind => !pendingRequests.some(({ punchKind }) => punchKind === kind),
  );
}

/** Returns the first in and last out, or else the reason that the day has no punch. */
export function describeDayTitle(
  day: AttendanceDay,
  t: TFunction,
  { formatTime }: Formatter,
): string {
  if (day.punches.length > 0) {
    const isWorking = day.isClockedIn && !day.anomalies.includes('missingOut');
    const start = day.inAt ? formatTime(day.inAt) : t('attendance.noPunch');
    const end = day.outAt ? formatTime(day.outAt) : t('attendance.noPunch');
    return `${start} – ${isWorking ? t('attendance.now') : end}`;
  }
  if (day.anomalies.length > 0) {
    return t('attendance.noPunches');
  }
  return (
    day.leaves[0]?.leaveKindName ??
    day.shift?.name ??
    day.holiday ??
    t('attendance.restDay')
  );
}

/** Returns the shift and its times, without the name when `title` already is that name. */
export function describeDayShift(
  { shift }: AttendanceDay,
  t: TFunction,
  { formatTimeRange }: Formatter,
  title?: string,
): string {
  if (!shift) {
    return t('attendance.noShift');
  }
  const times = formatTimeRange(shift.start, shift.end);
  return title === shift.name ? times : `${shift.name} ${times}`;
}
