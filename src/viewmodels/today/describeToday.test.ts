import {
  buildTimestamp,
  buildAttendanceDay,
} from '../../../test/buildAttendanceDay';
import { i18next } from '../../i18n';
import { createFormatter } from '../../i18n/format';
import type { AttendanceDay } from '../../models/attendance';
import type { Today } from '../../models/today';
import { describeClockStatus, describeProgress } from './describeToday';

const { t } = i18next;
const formatter = createFormatter('Asia/Taipei', 'en', t);

test.each<[string, Today['clockStatus'], Partial<AttendanceDay>]>([
  ['Not in', 'notIn', {}],
  ['On leave', 'notIn', { expectedStart: null, expectedEnd: null }],
  ['In 08:02', 'in', { inAt: buildTimestamp('08:02') }],
  [
    'In 09:07, late',
    'in',
    { inAt: buildTimestamp('09:07'), anomalies: ['late'] },
  ],
  ['Out 18:04', 'out', { outAt: buildTimestamp('18:04') }],
  [
    'Out 16:00, early',
    'out',
    { outAt: buildTimestamp('16:00'), anomalies: ['earlyDeparture'] },
  ],
])('shows the clock status "%s"', (expectedLabel, clockStatus, overrides) => {
  const today = { clockStatus, day: buildAttendanceDay(overrides) };

  expect(describeClockStatus(today, t, formatter).label).toBe(expectedLabel);
});

test.each([
  ['08:56', 'Starts in 4 min'],
  ['09:00', 'Starts now'],
  ['10:40', 'Started 1 h 40 min ago'],
  ['18:01', 'This shift has ended'],
])('at %s without a punch shows "%s"', (time, expectedText) => {
  const now = Date.parse(buildTimestamp(time));

  expect(describeProgress(buildAttendanceDay(), now, t, formatter)).toBe(
    expectedText,
  );
});

test('shows the worked time after a punch', () => {
  const day = buildAttendanceDay({
    inAt: buildTimestamp('09:07'),
    workedMinutes: 128,
  });

  expect(
    describeProgress(day, Date.parse(buildTimestamp('11:15')), t, formatter),
  ).toBe('2 h 08 min worked');
});
