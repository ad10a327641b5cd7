import type { TFunction } from 'i18next';
import type { RequestSummary } from '../models/employeeRequest';
import type { Formatter } from './format';

const MINUTES_PER_DAY = 24 * 60;

type Period = Pick<RequestSummary, 'start' | 'end'>;

type Timing = Period &
  Pick<
    RequestSummary,
    'type' | 'leaveSpan' | 'workDate' | 'lastWorkDate' | 'isProvisional'
  >;

type Cell = { label: string; value: string };

export type RequestFormatter = ReturnType<typeof createRequestFormatter>;

/** Creates the functions that describe requests. Leave is counted in days of `standardDayMinutes`. */
export function createRequestFormatter(
  {
    formatDate,
    formatDateTime,
    formatDuration,
    formatTime,
    formatTimeRange,
    toIsoDate,
  }: Formatter,
  t: TFunction,
  standardDayMinutes: number,
) {
  /** `2 days`, `1 day 4 h` or `1 h 30 min` */
  function formatLeave(minutes: number): string {
    const dayCount = Math.floor(minutes / standardDayMinutes);
    const extraMinutes = minutes % standardDayMinutes;
    const days = t('requests.days', { count: dayCount });
    if (extraMinutes === 0) {
      return days;
    }
    const extraTime = formatDuration(extraMinutes);
    return dayCount === 0 ? extraTime : `${days} ${extraTime}`;
  }

  /** `8 of 14 days`, or `7 days 4 h of 14 days` */
  function formatBalance(
    remainingMinutes: number,
    allowanceMinutes: number,
  ): string {
    const isWholeDays = [remainingMinutes, allowanceMinutes].every(
      minutes => minutes % standardDayMinutes === 0,
    );
    return t('requests.balance.remainingOf', {
      remaining: isWholeDays
        ? remainingMinutes / standardDayMinutes
        : formatLeave(remainingMinutes),
      allowance: formatLeave(allowanceMinutes),
    });
  }

  /** `2 h 34 min`, or `3 days` from one day on */
  function formatElapsedTime(minutes: number): string {
    const count = Math.floor(minutes / MINUTES_PER_DAY);
    return count > 0 ? t('requests.days', { count }) : formatDuration(minutes);
  }

  /** Omits the date when it is the start's. */
  function formatEnd({ start, end }: Period): string {
    const isSameDate = toIsoDate(start) === toIsoDate(end);
    return isSameDate ? formatTime(end) : formatDateTime(end);
  }

  function formatPeriod(period: Period): string {
    const start = formatDateTime(period.start);
    return period.start === period.end
      ? start
      : `${start} – ${formatEnd(period)}`;
  }

  function formatDateRange(firstDate: string, lastDate: string): string {
    const first = formatDate(firstDate);
    return firstDate === lastDate
      ? first
      : `${first} – ${formatDate(lastDate)}`;
  }

  /** `Today, 08:41` or `Fri 8 Jan, 08:41` */
  function formatEventTime(time: string, now: number): string {
    return toIsoDate(time) === toIsoDate(now)
      ? t('requests.todayAt', { time: formatTime(time) })
      : formatDateTime(time);
  }

  /** `Annual leave`, `Missed punch` or `Overtime` */
  function getName({ leaveKind, type }: RequestSummary): string {
    return leaveKind ?? t(`requests.types.${type}`);
  }

  /** `2 days`, `Clock out` or `3 h` */
  function getAmount({
    type,
    punchKind,
    durationMinutes,
    isProvisional,
  }: RequestSummary): string {
    if (punchKind) {
      return t(`requests.punchKinds.${punchKind}`);
    }
    if (isProvisional && durationMinutes === 0) {
      return t('requests.notRostered');
    }
    return type === 'leave'
      ? formatLeave(durationMinutes)
      : formatDuration(durationMinutes);
  }

  function createRangeCells(from: string, to: string): Cell[] {
    return [
      { label: t('requests.from'), value: from },
      { label: t('requests.to'), value: to },
    ];
  }

  function createDayCells(workDate: string, time: string): Cell[] {
    return [
      { label: t('requests.day'), value: formatDate(workDate) },
      { label: t('requests.time'), value: time },
    ];
  }

  /** Returns the two cells that say when. `isBrief` prefers values that fit a narrow cell. */
  function listTimeCells(request: Timing, isBrief: boolean): Cell[] {
    const { leaveSpan, workDate, lastWorkDate, isProvisional, start, end } =
      request;
    if (request.type === 'missedPunch') {
      return createDayCells(
        workDate,
        formatEnd({ start: workDate, end: start }),
      );
    }
    // Provisional leave has no shift to take its times from.
    if (leaveSpan === 'wholeShifts' && (isBrief || isProvisional)) {
      if (workDate !== lastWorkDate) {
        return createRangeCells(formatDate(workDate), formatDate(lastWorkDate));
      }
      return createDayCells(
        workDate,
        isProvisional ? t('requests.wholeShift') : formatTimeRange(start, end),
      );
    }
    if (
      isProvisional &&
      (leaveSpan === 'firstHalf' || leaveSpan === 'secondHalf')
    ) {
      return createDayCells(workDate, t(`requests.form.halves.${leaveSpan}`));
    }
    if (isBrief && [start, end].every(time => toIsoDate(time) === workDate)) {
      return createDayCells(workDate, formatTimeRange(start, end));
    }
    return createRangeCells(formatDateTime(start), formatEnd(request));
  }

  return {
    formatLeave,
    formatBalance,
    formatElapsedTime,
    formatPeriod,
    formatDateRange,
    formatEventTime,
    getName,
    getAmount,
    listTimeCells,
  };
}
