import { findEarlyStartPlacement, getJobDisplayStatus } from './jobTiming';
import type { Job, JobStatus } from './schedule';

const toTimestamp = (time: string) => `2026-06-01T${time}.000Z`;
const toTime = (time: string) => Date.parse(toTimestamp(time));

function buildJob(status: JobStatus): Job {
  const [start, end] = ['08:00:00', '12:00:00'].map(toTimestamp);
  return { line: 'A', start, end, status } as Job;
}

test.each([
  ['planned', '08:00:59', 'planned'],
  ['planned', '08:01:00', 'notStarted'],
  ['running', '12:00:59', 'running'],
  ['running', '12:01:00', 'overrunning'],
  ['finished', '13:00:00', 'finished'],
] as const)(
  'a %s 08:00–12:00 job at %s shows as %s',
  (status, time, expected) => {
    expect(getJobDisplayStatus(buildJob(status), toTime(time))).toBe(expected);
  },
);

test('a job that starts over 30 minutes early moves to the current minute', () => {
  expect(
    findEarlyStartPlacement(buildJob('planned'), toTime('07:29:40')),
  ).toEqual({
    line: 'A',
    start: toTimestamp('07:29:00'),
    end: toTimestamp('11:29:00'),
  });
});

test.each(['07:30:00', '09:00:00'])(
  'an 08:00 job that starts at %s does not move',
  time => {
    expect(
      findEarlyStartPlacement(buildJob('planned'), toTime(time)),
    ).toBeUndefined();
  },
);
