import type { TFunction } from 'i18next';
import moment, { type Moment } from 'moment-timezone';
import 'moment/locale/zh-tw';
import type { Language } from './language';

// Importing a locale also makes it the default.
moment.locale('en');

/** An ISO 8601 timestamp, a `YYYY-MM-DD` date, a `YYYY-MM` month, or milliseconds since the epoch. */
export type DateInput = string | number;

const MOMENT_LOCALES: Record<Language, string> = {
  en: 'en',
  'zh-Hant': 'zh-tw',
};

export type Formatter = ReturnType<typeof createFormatter>;

/** Creates the functions that display and read values in the company's `timeZone`. */
export function createFormatter(
  timeZone: string,
  language: Language,
  t: TFunction,
) {
  const toMoment = (value: DateInput): Moment =>
    moment.tz(value, timeZone).locale(MOMENT_LOCALES[language]);

  const createPatternFormatter = (pattern: string) => (value: DateInput) =>
    toMoment(value).format(pattern);

  const formatTime = createPatternFormatter('HH:mm');

  return {
    timeZone,
    toMoment,
    /** `2027-01-11` */
    toIsoDate: createPatternFormatter('YYYY-MM-DD'),
    /** Combines a `YYYY-MM-DD` date and an `HH:mm` time into a timestamp with its offset. */
    toTimestamp: (date: string, time: string): string =>
      toMoment(`${date}T${time}`).format(),
    /** `09:07` */
    formatTime,
    /** `09:00 – 18:00` */
    formatTimeRange: (start: DateInput, end: DateInput): string =>
      `${formatTime(start)} – ${formatTime(end)}`,
    /** `Mon` */
    formatWeekday: createPatternFormatter('ddd'),
    /** `Mon 11 Jan` */
    formatDate: createPatternFormatter(t('formats.date')),
    /** `11 Jan 2027` */
    formatDateWithYear: createPatternFormatter(t('formats.dateWithYear')),
    /** `Monday, 11 January` */
    formatLongDate: createPatternFormatter(t('formats.longDate')),
    /** `Mon 11 Jan, 09:07` */
    formatDateTime: createPatternFormatter(t('formats.dateTime')),
    /** `January 2027` */
    formatMonth: createPatternFormatter(t('formats.month')),
    formatShortMonth: createPatternFormatter(t('formats.shortMonth')),
    /** `12,500` */
    formatNumber: (value: number): string => value.toLocaleString(language),
    /** `45 min`, `3 h` or `2 h 08 min` */
    formatDuration(totalMinutes: number): string {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = Math.floor(totalMinutes % 60);
      if (hours === 0) {
        return t('formats.minutes', { minutes });
      }
      if (minutes === 0) {
        return t('formats.hours', { hours });
      }
      return t('formats.hoursAndMinutes', {
        hours,
        minutes: String(minutes).padStart(2, '0'),
      });
    },
  };
}
