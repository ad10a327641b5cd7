import { MINUTE_MS } from '../config/time';
import type { DaySchedule, Job, Placement } from './schedule';

export const HOUR_MS = 60 * MINUTE_MS;
const STEP_MS = 15 * MINUTE_MS;
export const DEFAULT_JOB_DURATION_MS = 2 * HOUR_MS;

/** How far a job is dragged: in columns to the right, and in milliseconds. */
export type DragDistance = { columnCount: number; durationMs: number };

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function buildPlacement(
  line: string,
  startTime: number,
  durationMs: number,
): Placement {
  return {
    line,
    start: new Date(startTime).toISOString(),
    end: new Date(startTime + durationMs).toISOString(),
  };
}

export function getDurationMs({ start, end }: Placement): number {
  return Date.parse(end) - Date.parse(start);
}

export function isSamePlacement(first: Placement, second: Placement): boolean {
  return (
    first.line === second.line &&
    Date.parse(first.start) === Date.parse(second.start) &&
    Date.parse(first.end) === Date.parse(second.end)
  );
}

export function roundUpToStep(time: number): number {
  return Math.ceil(time / STEP_MS) * STEP_MS;
}

/** Returns the start of each hour of the day: 23 or 25 of them when daylight saving changes. */
export function listHourStarts(day: DaySchedule): number[] {
  const dayStart = Date.parse(day.start);
  const length = Math.ceil((Date.parse(day.end) - dayStart) / HOUR_MS);
  return Array.from({ length }, (_, index) => dayStart + index * HOUR_MS);
}

/** Returns where a dragged job lands: on a 15-minute step of an active line, overlapping `day`. */
export function calculateDropPlacement(
  day: DaySchedule,
  job: Job,
  distance: DragDistance,
): Placement {
  const lines = day.lines.filter(line => line.active);
  const lineIndex = clamp(
    lines.findIndex(line => line.id === job.lineId) +
      Math.round(distance.columnCount),
    0,
    lines.length - 1,
  );
  const start = Date.parse(job.start);
  const durationMs = getDurationMs(job);
  const steppedStart = clamp(
    Math.round((start + distance.durationMs) / STEP_MS) * STEP_MS,
    roundUpToStep(Date.parse(day.start) - durationMs + STEP_MS),
    Date.parse(day.end) - STEP_MS,
  );
  // A sideways drag keeps a start that lies between two steps.
  const keepsStart = Math.abs(distance.durationMs) < STEP_MS / 2;
  return buildPlacement(
    lines[lineIndex].name,
    keepsStart ? start : steppedStart,
    durationMs,
  );
}

/** Returns the first gap on a line at or after `time`, up to the default job length. */
export function findGap(
  day: DaySchedule,
  line: string,
  time: number,
): Placement {
  let start = time;
  // The server sorts a day's jobs by start.
  for (const job of day.items.filter(item => item.line === line)) {
    const gapMs = Date.parse(job.start) - start;
    if (gapMs > 0) {
      return buildPlacement(
        line,
        start,
        Math.min(gapMs, DEFAULT_JOB_DURATION_MS),
      );
    }
    start = Math.max(start, Date.parse(job.end));
  }
  return buildPlacement(line, start, DEFAULT_JOB_DURATION_MS);
}
