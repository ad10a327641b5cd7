export const formats = {
  date: 'ddd D MMM',
  dateWithYear: 'D MMM YYYY',
  longDate: 'dddd, D MMMM',
  dateTime: 'ddd D MMM, HH:mm',
  month: 'MMMM YYYY',
  shortMonth: 'MMM YYYY',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
};
