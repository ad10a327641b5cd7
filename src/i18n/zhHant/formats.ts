import type { formats as english } from '../en/formats';

export const formats: typeof english = {
  date: 'M月D日 ddd',
  dateWithYear: 'YYYY年M月D日',
  longDate: 'M月D日 dddd',
  dateTime: 'M月D日 ddd HH:mm',
  month: 'YYYY年M月',
  shortMonth: 'YYYY年M月',
  minutes: '{{minutes}} 分鐘',
  hours: '{{hours}} 小時',
  hoursAndMinutes: '{{hours}} 小時 {{minutes}} 分',
};
