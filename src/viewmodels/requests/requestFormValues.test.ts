import { i18next } from '../../i18n';
import { createFormatter } from '../../i18n/format';
import {
  createFormValues,
  getFormDefaults,
  listMissingFields,
  moveEndDate,
  resolveOvertimeEnd,
  resolvePunchTime,
  toRequestInput,
} from './requestFormValues';

const formatter = createFormatter('Asia/Taipei', 'en', i18next.t);

const NIGHT_SHIFT = {
  start: '2026-06-09T22:00:00+08:00',
  end: '2026-06-10T06:00:00+08:00',
};
const EVENING_SHIFT = {
  start: '2026-06-09T15:30:00+08:00',
  end: '2026-06-09T23:30:00+08:00',
};

function createValues(draft, shift = null) {
  return createFormValues(draft, { workDate: '2026-06-09', shift }, formatter);
}

test('overtime starts when the shift ends', () => {
  const { start, end } = createValues({ type: 'overtime' }, EVENING_SHIFT);

  expect(start).toEqual({ date: '2026-06-09', time: '23:30' });
  expect(end).toEqual({ date: '2026-06-10', time: '01:30' });
});

test('a time that a draft leaves unresolved must be chosen', () => {
  const draft = { type: 'overtime', start: '2026-06-09T10:00:00Z', end: null };

  const input = toRequestInput(createValues(draft, EVENING_SHIFT), formatter);

  expect(listMissingFields(input)).toEqual(['end']);
});

test('the input has only the fields of the chosen type', () => {
  const values = createValues(
    { leaveKind: 'Sick leave', leaveSpan: 'firstHalf' },
    NIGHT_SHIFT,
  );

  expect(toRequestInput(values, formatter)).toEqual({
    type: 'leave',
    leaveKind: 'Sick leave',
    leaveSpan: 'firstHalf',
    workDate: '2026-06-09',
    reason: '',
    attachmentIds: [],
  });
});

test.each([
  [NIGHT_SHIFT, 'out', '', { date: '2026-06-10', time: '06:00' }],
  [NIGHT_SHIFT, 'out', '06:05', { date: '2026-06-10', time: '06:05' }],
  [NIGHT_SHIFT, 'out', '23:30', { date: '2026-06-09', time: '23:30' }],
  [NIGHT_SHIFT, 'in', '00:15', { date: '2026-06-10', time: '00:15' }],
  [EVENING_SHIFT, 'out', '00:40', { date: '2026-06-10', time: '00:40' }],
  [null, 'out', '00:40', { date: '2026-06-09', time: '00:40' }],
])(
  'in shift %j a missed %s at "%s" resolves to %j',
  (shift, punchKind, time, expectedTime) => {
    const values = {
      ...createValues({ type: 'missedPunch', punchKind }),
      start: { date: '', time },
    };

    expect(resolvePunchTime(values, { shift }, formatter)).toEqual(
      expectedTime,
    );
  },
);

test('moving the start date keeps the length', () => {
  const values = createValues({ leaveSpan: 'exactTimes' }, NIGHT_SHIFT);

  expect(moveEndDate(values, '2026-06-30', formatter)).toEqual({
    date: '2026-07-01',
    time: '06:00',
  });
});

test('a missed out on a rest day follows the in of that day', () => {
  const values = {
    ...createValues({ type: 'missedPunch', punchKind: 'out' }),
    start: { date: '', time: '02:00' },
  };
  const day = { shift: null, inAt: '2026-06-09T20:00:00+08:00' };

  expect(resolvePunchTime(values, day, formatter).date).toBe('2026-06-10');
});

test.each([
  ['23:30', '2026-06-10', '2026-06-09'],
  ['01:00', '2026-06-09', '2026-06-10'],
  ['21:00', '2026-06-09', '2026-06-09'],
])(
  'overtime from 22:00 to %s with end date %s ends on %s',
  (time, date, expectedDate) => {
    const start = { date: '2026-06-09', time: '22:00' };

    const end = resolveOvertimeEnd({ start, end: { date, time } }, formatter);

    expect(end).toEqual({ date: expectedDate, time });
  },
);

test.each([
  ['leave', '2026-06-09'],
  ['missedPunch', '2026-06-07'],
])('on a rest day, %s defaults to %s', (type, expectedDate) => {
  const nextShift = { ...NIGHT_SHIFT, date: '2026-06-09' };
  const restDay = { workDate: '2026-06-07', shift: null, nextShift };

  expect(getFormDefaults(type, restDay).workDate).toBe(expectedDate);
});

test.each([
  ['notIn', '2026-06-08'],
  ['in', '2026-06-09'],
  ['out', '2026-06-09'],
])(
  'with clock status %s, leave defaults to %s',
  (clockStatus, expectedDate) => {
    const nextShift = { ...NIGHT_SHIFT, date: '2026-06-09' };
    const today = {
      workDate: '2026-06-08',
      shift: NIGHT_SHIFT,
      nextShift,
      clockStatus,
    };

    expect(getFormDefaults('leave', today).workDate).toBe(expectedDate);
  },
);
