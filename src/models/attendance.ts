import type { Schemas } from './schemas';

export type AttendanceMonth = Schemas['AttendanceMonth'];

export type AttendanceDay = Schemas['AttendanceDay'];

export type DayShift = Schemas['DayShift'];

export type Punch = Schemas['PunchSummary'];

export type PunchInput = Schemas['PunchBody'];

export type PunchKind = Punch['kind'];
