import moment from 'moment';

const DAYS_PER_WEEK = 7;

/**
 * Splits `month` (YYYY-MM) into weeks from Monday to Sunday.
 * Each entry is a YYYY-MM-DD date, or null outside the month.
 */
export function getCalendarWeeks(month: string): (string | null)[][] {
  const firstDay = moment.utc(month, 'YYYY-MM');
  const leadingDayCount = firstDay.isoWeekday() - 1;
  const weekCount = Math.ceil(
    (leadingDayCount + firstDay.daysInMonth()) / DAYS_PER_WEEK,
  );

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = firstDay
        .clone()
        .add(weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount, 'days');
      return day.isSame(firstDay, 'month') ? day.format('YYYY-MM-DD') : null;
    }),
  );
}
