import { ApiError } from './apiError';
import type { Schemas } from './schemas';

export type Job = Schemas['JobSummary'];
export type JobStatus = Schemas['JobStatus'];
export type JobInput = Schemas['JobCreateBody'];
export type JobChanges = Schemas['JobUpdateBody'];
export type DaySchedule = Schemas['DaySchedule'];
export type ProductionLine = Schemas['LineSummary'];

/** A line's name and a half-open interval of timestamps. */
export type Placement = Schemas['FreeInterval'];

export type LineConflict = { conflictingJob: Job; nextFreeInterval: Placement };

/** Returns the details of a "Line busy" refusal, or undefined for any other error. */
export function getLineConflict(error: unknown): LineConflict | undefined {
  return error instanceof ApiError && error.code === 'lineBusy'
    ? (error.params as LineConflict)
    : undefined;
}
