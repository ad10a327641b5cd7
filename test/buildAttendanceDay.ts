import type { AttendanceDay } from '../src/models/attendance';

export const buildTimestamp = (time: string) => `2026-06-10T${time}:00+08:00`;

/** Builds a 09:00 to 18:00 day in Taipei, with a punch for each of `inAt` and `outAt`. */
export function buildAttendanceDay(
  overrides: Partial<AttendanceDay> = {},
): AttendanceDay {
  const { inAt = null, outAt = null } = overrides;
  const times = [
    ['in', inAt],
    ['out', outAt],
  ] as const;
  return {
    date: '2026-06-10',
    shift: {
      date: '2026-06-10',
      name: 'Day shift',
      start: buildTimestamp('09:00'),
      end: buildTimestamp('18:00'),
      graceMinutes: 5,
      breakStart: null,
      breakEnd: null,
    },
    holiday: null,
    expectedStart: buildTimestamp('09:00'),
    expectedEnd: buildTimestamp('18:00'),
    inAt,
    outAt,
    isClockedIn: false,
    anomalies: [],
    lateMinutes: 0,
    earlyMinutes: 0,
    scheduledMinutes: 540,
    workedMinutes: 0,
    leaveMinutes: 0,
    overtimeMinutes: 0,
    punches: times.flatMap(([kind, serverTime]) =>
      serverTime
        ? [{ id: kind, kind, serverTime, source: 'app' as const }]
        : [],
    ),
    leaves: [],
    overtimes: [],
    ...overrides,
  };
}
