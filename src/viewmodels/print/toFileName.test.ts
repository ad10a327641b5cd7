import { toFileName } from './toFileName';

test.each([
  ['MO-2027-0042', 'MO-2027-0042'],
  ['請假單 林美玲 2027-01-21', '請假單 林美玲 2027-01-21'],
  ['Leave ../a/b: "c"?', 'Leave a b c'],
  ['x'.repeat(300), 'x'.repeat(60)],
])('%s becomes a safe name', (title, expected) => {
  expect(toFileName(title)).toBe(expected);
});
