import { getCalendarWeeks } from './calendarWeeks';

test('puts the first day under its weekday', () => {
  expect(getCalendarWeeks('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2026-03', 6],
])('%s has %i weeks', (month, expectedWeekCount) => {
  expect(getCalendarWeeks(month)).toHaveLength(expectedWeekCount);
});

test('includes a leap day', () => {
  expect(getCalendarWeeks('2028-02').flat()).toContain('2028-02-29');
});
