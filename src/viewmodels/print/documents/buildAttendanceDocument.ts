import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/format';
import type {
  AttendanceDay,
  AttendanceMonth,
} from '../../../models/attendance';
import {
  describeDayShift,
  listDayStatuses,
} from '../../attendance/describeDay';
import { formatShortDate, type DocumentContent } from './documentContent';

export function buildAttendanceDocument(
  { month, employee, summary, days }: AttendanceMonth,
  t: TFunction,
  formatter: Formatter,
): DocumentContent {
  const { formatDuration, formatMonth, formatTime, formatWeekday } = formatter;
  const formatTotal = (minutes: number) =>
    minutes > 0 ? formatDuration(minutes) : '0';

  return {
    title: `${t('print.attendanceTitle')} ${employee.displayName} ${month}`,
    fields: {
      employeeName: employee.displayName,
      employeeNumber: employee.employeeNumber ?? '',
      department: employee.department ?? '',
      month: formatMonth(month),
      workedDayCount: String(summary.workedDayCount),
      workedTime: formatTotal(summary.workedMinutes),
      lateCount: String(summary.lateCount),
      missingPunchCount: String(summary.missingCount),
      leaveTime: formatTotal(summary.leaveMinutes),
      overtimeTime: formatTotal(summary.overtimeMinutes),
    },
    rows: days.map(day => ({
      date: formatShortDate(day.date, t, formatter),
      weekday: formatWeekday(day.date),
      shift: describeDayShift(day, t, formatter),
      clockIn: day.inAt ? formatTime(day.inAt) : '',
      clockOut: day.outAt ? formatTime(day.outAt) : '',
      workedTime:
        day.workedMinutes > 0 ? formatDuration(day.workedMinutes) : '',
      remarks: listRemarks(day, t, formatter).join(t('print.listSeparator')),
    })),
  };
}

/** Lists only exceptions, so that they stand out from the days that were on time. */
function listRemarks(
  day: AttendanceDay,
  t: TFunction,
  formatter: Formatter,
): string[] {
  const anomalies = listDayStatuses(day, t, formatter)
    .filter(({ tone }) => tone === 'danger' || tone === 'warning')
    .map(({ label }) => label);
  const approvals = [...day.leaves, ...day.overtimes].map(
    ({ leaveKindName, minutes }) => {
      const name = leaveKindName ?? t('attendance.overtime');
      return minutes > 0
        ? `${name} ${formatter.formatDuration(minutes)}`
        : name;
    },
  );
  return [...anomalies, ...approvals, ...(day.holiday ? [day.holiday] : [])];
}
