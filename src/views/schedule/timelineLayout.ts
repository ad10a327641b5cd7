import type { DaySchedule, Placement } from '../../models/schedule';
import { HOUR_MS } from '../../models/timeline';

export const HOUR_HEIGHT = 64;
export const HOUR_LABEL_WIDTH = 52;
export const COLUMN_GAP = 6;
/** Leaves room for the first hour's label. */
export const TOP_PADDING = 12;

const MIN_COLUMN_WIDTH = 104;

/** When not all lines fit, half a column stays visible to show that the timeline scrolls. */
export function calculateColumnWidth(
  availableWidth: number,
  lineCount: number,
): number {
  const fittingCount = Math.max(
    1,
    Math.floor(availableWidth / MIN_COLUMN_WIDTH),
  );
  return lineCount <= fittingCount
    ? availableWidth / lineCount
    : Math.max(MIN_COLUMN_WIDTH, availableWidth / (fittingCount + 0.5));
}

/** Returns the distance of `time` from the top of the timeline, clamped to the day. */
export function convertTimeToOffset(day: DaySchedule, time: number): number {
  const dayStart = Date.parse(day.start);
  const clampedTime = Math.min(Math.max(time, dayStart), Date.parse(day.end));
  return ((clampedTime - dayStart) / HOUR_MS) * HOUR_HEIGHT;
}

export type Frame = {
  top: number;
  left: number;
  width: number;
  height: number;
};

export function calculateFrame(
  day: DaySchedule,
  { start, end }: Placement,
  columnIndex: number,
  columnWidth: number,
): Frame {
  const top = convertTimeToOffset(day, Date.parse(start));
  return {
    top,
    left: columnIndex * columnWidth,
    width: columnWidth - COLUMN_GAP,
    height: convertTimeToOffset(day, Date.parse(end)) - top,
  };
}
