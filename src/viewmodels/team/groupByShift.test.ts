import { groupByShift } from './groupByShift';

const DAY = { name: 'Day', start: '2026-06-10T01:00:00Z' };
const NIGHT = { name: 'Night', start: '2026-06-09T14:00:00Z' };

test('orders shifts by start and puts members without a shift last', () => {
  const members = [null, DAY, NIGHT, DAY].map((shift, id) => ({
    id,
    day: { shift },
  }));

  const groups = groupByShift(members);

  expect(groups.map(group => group.members.map(({ id }) => id))).toEqual([
    [2],
    [1, 3],
    [0],
  ]);
});

test('lists the members who are not in first', () => {
  const members = ['in', 'notIn', 'late', 'notIn'].map((status, id) => ({
    id,
    status,
    day: { shift: DAY },
  }));

  const [group] = groupByShift(members);

  expect(group.members.map(({ id }) => id)).toEqual([1, 3, 0, 2]);
});
