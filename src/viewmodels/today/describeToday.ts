import type { TFunction } from 'i18next';
import { MINUTE_MS } from '../../config/time';
import type { Formatter } from '../../i18n/format';
import type { AttendanceDay } from '../../models/attendance';
import type { Today } from '../../models/today';
import type { Status } from '../attendance/describeDay';

export function getDayPeriod(
  hour: number,
): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function describeClockStatus(
  { clockStatus, day }: Pick<Today, 'clockStatus' | 'day'>,
  t: TFunction,
  { formatTime }: Formatter,
): Status {
  if (clockStatus === 'in' && day.inAt) {
    const time = formatTime(day.inAt);
    return day.anomalies.includes('late')
      ? { label: t('today.status.inLate', { time }), tone: 'warning' }
      : { label: t('today.status.in', { time }), tone: 'success' };
  }
  if (clockStatus === 'out' && day.outAt) {
    const time = formatTime(day.outAt);
    return day.anomalies.includes('earlyDeparture')
      ? { label: t('today.status.outEarly', { time }), tone: 'warning' }
      : { label: t('today.status.out', { time }), tone: 'active' };
  }
  if (day.shift && !day.expectedStart) {
    return { label: t('attendance.onLeave'), tone: 'planned' };
  }
  return {
    label: t('today.status.notIn'),
    tone: day.anomalies.includes('missingIn') ? 'danger' : 'neutral',
  };
}

export function describeShift(
  { day, nextShift }: Today,
  t: TFunction,
  { formatTimeRange, formatDateTime }: Formatter,
): { title: string; subtitle: string } {
  if (day.shift) {
    return {
      title: day.shift.name,
      subtitle: formatTimeRange(day.shift.start, day.shift.end),
    };
  }
  return {
    title: day.holiday ?? t('today.noShift'),
    subtitle: nextShift
      ? t('today.nextShift', { time: formatDateTime(nextShift.start) })
      : t('today.noNextShift'),
  };
}

/** Returns the worked time, or before any punch the time to the expected start. */
export function describeProgress(
  day: AttendanceDay,
  now: number,
  t: TFunction,
  { formatDuration }: Formatter,
): string | undefined {
  if (day.punches.length > 0) {
    return t('today.worked', { duration: formatDuration(day.workedMinutes) });
  }
  if (!day.expectedStart || !day.expectedEnd) {
    return undefined;
  }
  if (now > Date.parse(day.expectedEnd)) {
    return t('today.shiftEnded');
  }
  const minutesToStart = Math.ceil(
    (Date.parse(day.expectedStart) - now) / MINUTE_MS,
  );
  if (minutesToStart === 0) {
    return t('today.startsNow');
  }
  const duration = formatDuration(Math.abs(minutesToStart));
  return t(minutesToStart > 0 ? 'today.startsIn' : 'today.startedAgo', {
    duration,
  });
}
