import { createFormatter } from './format';
import { createRequestFormatter } from './requestFormat';
import { i18next } from '.';

const { formatLeave, formatBalance, formatPeriod, getAmount, listTimeCells } =
  createRequestFormatter(
    createFormatter('Asia/Taipei', 'en', i18next.t),
    i18next.t,
    450,
  );

test.each([
  [0, '0 days'],
  [90, '1 h 30 min'],
  [450, '1 day'],
  [1020, '2 days 2 h'],
])(
  'formats %i minutes of leave in standard days as %s',
  (minutes, expectedText) => {
    expect(formatLeave(minutes)).toBe(expectedText);
  },
);

test.each([
  ['2026-06-10T10:00:00Z', 'Wed 10 Jun, 18:00'],
  ['2026-06-10T13:00:00Z', 'Wed 10 Jun, 18:00 – 21:00'],
  ['2026-06-10T17:00:00Z', 'Wed 10 Jun, 18:00 – Thu 11 Jun, 01:00'],
])('formats a period that ends at %s as %s', (end, expectedText) => {
  expect(formatPeriod({ start: '2026-06-10T10:00:00Z', end })).toBe(
    expectedText,
  );
});

test.each([
  [3600, '8 of 14 days'],
  [3660, '8 days 1 h of 14 days'],
])('formats a balance of %i minutes as %s', (minutes, expectedText) => {
  expect(formatBalance(minutes, 6300)).toBe(expectedText);
});

test('gives the date of a missed punch that is after its work date', () => {
  const request = {
    type: 'missedPunch',
    workDate: '2026-06-09',
    start: '2026-06-09T22:05:00Z',
  };

  expect(listTimeCells(request, true)).toEqual([
    { label: 'Day', value: 'Tue 9 Jun' },
    { label: 'Time', value: 'Wed 10 Jun, 06:05' },
  ]);
});

test.each([
  ['2026-06-10', ['Wed 10 Jun', '06:00 – 08:00']],
  ['2026-06-09', ['Wed 10 Jun, 06:00', '08:00']],
])(
  'gives the calendar date of overtime on work date %s',
  (workDate, expectedValues) => {
    const request = {
      type: 'overtime',
      workDate,
      start: '2026-06-09T22:00:00Z',
      end: '2026-06-10T00:00:00Z',
    };

    expect(listTimeCells(request, true).map(cell => cell.value)).toEqual(
      expectedValues,
    );
  },
);

test('gives no times for one provisional shift', () => {
  const request = {
    leaveSpan: 'wholeShifts',
    workDate: '2026-06-09',
    lastWorkDate: '2026-06-09',
    isProvisional: true,
  };

  expect(listTimeCells(request, true)).toEqual([
    { label: 'Day', value: 'Tue 9 Jun' },
    { label: 'Time', value: 'Whole shift' },
  ]);
});

test('says that uncharged provisional leave is not rostered yet', () => {
  const request = { type: 'leave', durationMinutes: 0, isProvisional: true };

  expect(getAmount(request)).toBe('Not rostered yet');
});
