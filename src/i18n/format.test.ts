import { createFormatter } from './format';
import { i18next } from '.';

function getFormatter(timeZone = 'Asia/Taipei', language = 'en') {
  return createFormatter(timeZone, language, i18next.getFixedT(language));
}

test("formats a timestamp in the company's time zone", () => {
  expect(getFormatter().formatDateTime('2027-01-10T17:07:00Z')).toBe(
    'Mon 11 Jan, 01:07',
  );
});

test('does not shift a calendar date west of UTC', () => {
  expect(getFormatter('America/Los_Angeles').formatDate('2027-01-11')).toBe(
    'Mon 11 Jan',
  );
});

test('reads a repeated local time as its first occurrence', () => {
  expect(
    getFormatter('America/New_York').toTimestamp('2026-11-01', '01:30'),
  ).toBe('2026-11-01T01:30:00-04:00');
});

test('formats dates in Traditional Chinese', () => {
  expect(
    getFormatter('Asia/Taipei', 'zh-Hant').formatLongDate('2027-01-11'),
  ).toBe('1月11日 星期一');
});

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [180, '3 h'],
  [128, '2 h 08 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(getFormatter().formatDuration(minutes)).toBe(expected);
});
