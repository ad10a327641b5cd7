import type { Formatter } from '../../i18n/format';
import type {
  AttendanceDay,
  DayShift,
  PunchKind,
} from '../../models/attendance';
import {
  MAX_OVERTIME_HOURS,
  type Attachment,
  type LeavePeriod,
  type LeaveSpan,
  type RequestInput,
  type RequestType,
} from '../../models/employeeRequest';
import type { Today } from '../../models/today';

/** `YYYY-MM-DD` and `HH:mm` in the company's time zone. An empty string is not chosen yet. */
export type LocalTime = { date: string; time: string };

/** The keys are the API's field names, so that its errors appear at their fields. */
export type RequestFormValues = {
  type: RequestType;
  leaveKind: string;
  leaveSpan: LeaveSpan;
  workDate: string;
  lastWorkDate: string;
  punchKind: PunchKind | '';
  start: LocalTime;
  end: LocalTime;
  reason: string;
  attachmentIds: Attachment['id'][];
};

type Interval = Pick<RequestFormValues, 'start' | 'end'>;

/** Values that a link or the assistant supplies. A null value is left for the user to choose. */
export type RequestDraft = {
  [Key in keyof RequestInput]?: RequestInput[Key] | null;
};

export type FormDefaults = {
  workDate: string;
  shift?: DayShift | null;
};

const DEFAULT_OVERTIME_HOURS = 2;

function toLocalTime(
  timestamp: string,
  { toIsoDate, formatTime }: Formatter,
): LocalTime {
  return { date: toIsoDate(timestamp), time: formatTime(timestamp) };
}

function toTimestamp(
  { date, time }: LocalTime,
  formatter: Formatter,
): string | undefined {
  return date && time ? formatter.toTimestamp(date, time) : undefined;
}

/** Returns the current work date and shift, or for leave the next shift unless today's is still unworked. */
export function getFormDefaults(
  type: RequestType,
  {
    workDate,
    shift,
    nextShift,
    clockStatus,
  }: FormDefaults & Partial<Pick<Today, 'nextShift' | 'clockStatus'>>,
): FormDefaults {
  const hasUnworkedShift = shift && clockStatus === 'notIn';
  return type === 'leave' && !hasUnworkedShift && nextShift
    ? { workDate: nextShift.date, shift: nextShift }
    : { workDate, shift };
}

/** Leave starts as the shift, and overtime as the hours after it. */
export function getDefaultTimes(
  type: RequestType,
  { workDate, shift }: FormDefaults,
  formatter: Formatter,
): Interval {
  if (!shift || type === 'missedPunch') {
    return {
      start: { date: workDate, time: '' },
      end: { date: workDate, time: '' },
    };
  }
  const overtimeEnd = formatter
    .toMoment(shift.end)
    .add(DEFAULT_OVERTIME_HOURS, 'hours');
  const [start, end] =
    type === 'leave'
      ? [shift.start, shift.end]
      : [shift.end, overtimeEnd.format()];
  return {
    start: toLocalTime(start, formatter),
    end: toLocalTime(end, formatter),
  };
}

export function createFormValues(
  draft: RequestDraft,
  defaults: FormDefaults,
  formatter: Formatter,
): RequestFormValues {
  const type = draft.type ?? 'leave';
  const workDate =
    draft.workDate === null ? '' : (draft.workDate ?? defaults.workDate);
  const defaultTimes = getDefaultTimes(type, defaults, formatter);

  function getTime(name: 'start' | 'end'): LocalTime {
    const timestamp = draft[name];
    if (timestamp) {
      return toLocalTime(timestamp, formatter);
    }
    return timestamp === null
      ? { date: workDate, time: '' }
      : defaultTimes[name];
  }

  return {
    type,
    leaveKind: draft.leaveKind ?? '',
    leaveSpan: draft.leaveSpan ?? 'wholeShifts',
    workDate,
    lastWorkDate: draft.lastWorkDate ?? workDate,
    punchKind: draft.punchKind ?? '',
    start: getTime('start'),
    end: getTime('end'),
    reason: draft.reason ?? '',
    attachmentIds: [],
  };
}

/** Returns the first occurrence of the local `time` that is after `start`. */
function findNextTime(
  start: LocalTime,
  time: string,
  { toMoment }: Formatter,
): LocalTime {
  const dayCount = time > start.time ? 0 : 1;
  const date = toMoment(start.date).add(dayCount, 'days').format('YYYY-MM-DD');
  return { date, time };
}

/**
 * Returns the claimed time of a missed punch. `time` defaults to the shift's
 * boundary, and takes the date that is nearest to it, so that 06:05 after a
 * night shift is on the next day. On a rest day, an out follows the day's in.
 */
export function resolvePunchTime(
  { workDate, punchKind, start: { time } }: RequestFormValues,
  day: Pick<AttendanceDay, 'shift' | 'inAt'> | undefined,
  formatter: Formatter,
): LocalTime {
  if (!day?.shift) {
    return punchKind === 'out' && day?.inAt && time
      ? findNextTime(toLocalTime(day.inAt, formatter), time, formatter)
      : { date: workDate, time };
  }
  const boundary = punchKind === 'in' ? day.shift.start : day.shift.end;
  const boundaryTime = toLocalTime(boundary, formatter);
  if (!time) {
    return boundaryTime;
  }
  const sameDay = formatter.toMoment(
    formatter.toTimestamp(boundaryTime.date, time),
  );
  const dayOffset = Math.round(
    formatter.toMoment(boundary).diff(sameDay, 'hours', true) / 24,
  );
  return toLocalTime(sameDay.add(dayOffset, 'days').format(), formatter);
}

/**
 * Returns `end` on the date that makes valid overtime, so that changing a time
 * across midnight needs no second edit. Without such a date, returns `end`.
 */
export function resolveOvertimeEnd(
  { start, end }: Interval,
  formatter: Formatter,
): LocalTime {
  if (!start.date || !start.time || !end.time) {
    return end;
  }
  const nextEnd = findNextTime(start, end.time, formatter);
  const minutes = countMinutes({ start, end: nextEnd }, formatter);
  return minutes <= MAX_OVERTIME_HOURS * 60 ? nextEnd : end;
}

/** Returns `end` moved by as many days as the start moves, so that the length is kept. */
export function moveEndDate(
  { start, end }: Interval,
  startDate: string,
  { toMoment }: Formatter,
): LocalTime {
  const dayCount =
    start.date && end.date
      ? toMoment(end.date).diff(toMoment(start.date), 'days')
      : 0;
  const date = toMoment(startDate)
    .add(Math.max(dayCount, 0), 'days')
    .format('YYYY-MM-DD');
  return { date, time: end.time };
}

/** Returns 0 until both times are chosen and `end` is after `start`. */
export function countMinutes(values: Interval, formatter: Formatter): number {
  const start = toTimestamp(values.start, formatter);
  const end = toTimestamp(values.end, formatter);
  return start && end
    ? Math.max(formatter.toMoment(end).diff(start, 'minutes'), 0)
    : 0;
}

/** A value that is not chosen yet is undefined. */
export function toLeavePeriod(
  values: RequestFormValues,
  formatter: Formatter,
): LeavePeriod {
  const { leaveSpan } = values;
  if (leaveSpan === 'exactTimes') {
    const start = toTimestamp(values.start, formatter);
    return { leaveSpan, start, end: toTimestamp(values.end, formatter) };
  }
  const workDate = values.workDate || undefined;
  return leaveSpan === 'wholeShifts'
    ? { leaveSpan, workDate, lastWorkDate: values.lastWorkDate || undefined }
    : { leaveSpan, workDate };
}

/** Holds only the fields of the chosen type. A value that is not chosen yet is undefined. */
export function toRequestInput(
  values: RequestFormValues,
  formatter: Formatter,
): RequestInput {
  const { type, reason, attachmentIds, punchKind } = values;
  const common = { type, reason, attachmentIds };
  const start = toTimestamp(values.start, formatter);
  switch (type) {
    case 'leave':
      return {
        ...common,
        leaveKind: values.leaveKind || undefined,
        ...toLeavePeriod(values, formatter),
      };
    case 'missedPunch':
      return {
        ...common,
        punchKind: punchKind || undefined,
        workDate: values.workDate || undefined,
        start,
      };
    case 'overtime':
      return { ...common, start, end: toTimestamp(values.end, formatter) };
  }
}

export function listMissingFields(
  input: Partial<RequestInput>,
): (keyof RequestFormValues)[] {
  return Object.entries(input)
    .filter(([, value]) => value === undefined)
    .map(([name]) => name as keyof RequestFormValues);
}
