import { MINUTE_MS } from '../config/time';
import type { DaySchedule, Job } from './schedule';
import { calculateDropPlacement, findGap, listHourStarts } from './timeline';

const toTimestamp = (time: string) => `2026-06-01T${time}:00.000Z`;

function buildInterval(line: string, start: string, end: string) {
  return { line, start: toTimestamp(start), end: toTimestamp(end) };
}

function buildJob(start: string, end: string): Job {
  return { ...buildInterval('A', start, end), lineId: 'A' } as Job;
}

function buildDay(...items: Job[]): DaySchedule {
  return {
    date: '2026-06-01',
    start: toTimestamp('00:00'),
    end: '2026-06-02T00:00:00.000Z',
    lines: ['A', 'B', 'Removed'].map(name => ({
      id: name,
      name,
      active: name !== 'Removed',
      load: 0,
    })),
    items,
  };
}

function dragJob(job: Job, columnCount: number, minutes: number) {
  const distance = { columnCount, durationMs: minutes * MINUTE_MS };
  return calculateDropPlacement(buildDay(job), job, distance);
}

describe('calculateDropPlacement', () => {
  test('snaps to the nearest 15-minute step and keeps the length', () => {
    expect(dragJob(buildJob('08:00', '09:40'), 0, 38)).toEqual(
      buildInterval('A', '08:45', '10:25'),
    );
  });

  test('keeps an off-step start on a sideways drag', () => {
    expect(dragJob(buildJob('08:05', '09:00'), 0.8, 4)).toEqual(
      buildInterval('B', '08:05', '09:00'),
    );
  });

  test.each([
    [-3, 'A'],
    [3, 'B'],
  ])('a drag of %i columns stops at line %s', (columnCount, expectedLine) => {
    expect(dragJob(buildJob('08:00', '09:00'), columnCount, 0).line).toBe(
      expectedLine,
    );
  });

  test('keeps the end of the job inside the day', () => {
    expect(dragJob(buildJob('08:00', '09:00'), 0, -2000).end).toBe(
      toTimestamp('00:15'),
    );
  });

  test('keeps the start of the job inside the day', () => {
    expect(dragJob(buildJob('08:00', '09:00'), 0, 2000).start).toBe(
      toTimestamp('23:45'),
    );
  });
});

describe('findGap', () => {
  const day = buildDay(buildJob('08:00', '10:30'), buildJob('11:15', '12:00'));
  const time = Date.parse(toTimestamp('10:00'));

  test('fits between two jobs', () => {
    expect(findGap(day, 'A', time)).toEqual(
      buildInterval('A', '10:30', '11:15'),
    );
  });

  test('has the default length on a free line', () => {
    expect(findGap(day, 'B', time)).toEqual(
      buildInterval('B', '10:00', '12:00'),
    );
  });
});

test('a day that loses an hour lists 23 hours', () => {
  const day = { ...buildDay(), end: toTimestamp('23:00') };

  expect(listHourStarts(day)).toHaveLength(23);
});
