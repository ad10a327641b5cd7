import { MINUTE_MS } from '../config/time';
import type { Job, JobStatus, Placement } from './schedule';
import { buildPlacement, getDurationMs } from './timeline';

const EARLY_START_TOLERANCE_MS = 30 * MINUTE_MS;

export type JobDisplayStatus = JobStatus | 'notStarted' | 'overrunning';

/** Returns the job's status, or how it is behind its plan at `now`. */
export function getJobDisplayStatus(job: Job, now: number): JobDisplayStatus {
  if (job.status === 'planned' && now >= Date.parse(job.start) + MINUTE_MS) {
    return 'notStarted';
  }
  if (job.status === 'running' && now >= Date.parse(job.end) + MINUTE_MS) {
    return 'overrunning';
  }
  return job.status;
}

/**
 * Returns where a job moves if it starts `now`, well before its plan. Left in
 * place, it would occupy a future interval after it has finished.
 */
export function findEarlyStartPlacement(
  job: Job,
  now: number,
): Placement | undefined {
  if (Date.parse(job.start) - now <= EARLY_START_TOLERANCE_MS) {
    return undefined;
  }
  const currentMinute = now - (now % MINUTE_MS);
  return buildPlacement(job.line, currentMinute, getDurationMs(job));
}
