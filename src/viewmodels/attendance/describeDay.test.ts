import {
  buildTimestamp,
  buildAttendanceDay,
} from '../../../test/buildAttendanceDay';
import { i18next } from '../../i18n';
import { createFormatter } from '../../i18n/format';
import type { AttendanceDay } from '../../models/attendance';
import { describeDayTitle, listDayStatuses } from './describeDay';

const { t } = i18next;
const formatter = createFormatter('Asia/Taipei', 'en', t);

const NO_SHIFT = { shift: null, expectedStart: null, expectedEnd: null };
const LEAVE = {
  requestId: 'leave',
  leaveKindName: 'Annual leave',
  start: buildTimestamp('09:00'),
  end: buildTimestamp('18:00'),
  minutes: 540,
};
const inAt = buildTimestamp('08:52');
const outAt = buildTimestamp('18:04');

test.each<[string, Partial<AttendanceDay>, string[]]>([
  ['a shift that has not started', {}, []],
  ['a rest day', NO_SHIFT, []],
  ['a complete day', { inAt, outAt }, ['On time']],
  [
    'a late day without an out',
    { inAt, anomalies: ['late', 'missingOut'], lateMinutes: 7 },
    ['Missing out', 'Late 7 min'],
  ],
  ['an absence', { anomalies: ['missingIn', 'missingOut'] }, ['Missing both']],
  [
    'an early departure',
    { inAt, outAt, anomalies: ['earlyDeparture'], earlyMinutes: 75 },
    ['Left 1 h 15 min early'],
  ],
  ['a day of leave', { leaves: [LEAVE], expectedStart: null }, ['On leave']],
  [
    'a day with overtime',
    { inAt, outAt, overtimeMinutes: 60 },
    ['On time', 'Overtime'],
  ],
  ['work on a rest day', { ...NO_SHIFT, inAt, outAt }, ['Worked']],
])('lists the statuses of %s', (_name, overrides, expectedLabels) => {
  const statuses = listDayStatuses(buildAttendanceDay(overrides), t, formatter);

  expect(statuses.map(status => status.label)).toEqual(expectedLabels);
});

test.each<[string, Partial<AttendanceDay>]>([
  ['08:52 – 18:04', { inAt, outAt }],
  ['08:52 – now', { inAt, isClockedIn: true }],
  ['08:52 – no punch', { inAt, isClockedIn: true, anomalies: ['missingOut'] }],
  ['no punch – 18:04', { outAt, anomalies: ['missingIn'] }],
  ['No punches', { anomalies: ['missingIn'] }],
  ['Annual leave', { leaves: [LEAVE] }],
  ['Dragon Boat Festival', { ...NO_SHIFT, holiday: 'Dragon Boat Festival' }],
  ['Rest day', NO_SHIFT],
])('titles a day "%s"', (expectedTitle, overrides) => {
  expect(describeDayTitle(buildAttendanceDay(overrides), t, formatter)).toBe(
    expectedTitle,
  );
});
