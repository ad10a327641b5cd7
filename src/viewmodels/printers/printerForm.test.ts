import {
  formatOffset,
  IPP_PATH_PATTERN,
  isValidIp,
  isValidPort,
  LPD_QUEUE_PATTERN,
  parseOffset,
} from './printerForm';

test.each([
  ['-1.5', -1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  ['30', 30],
  ['30.1', null],
  ['0.25', null],
  ['1e1', null],
  ['-', null],
  ['', null],
])('the offset %j is parsed as %s', (text, expectedOffsetMm) => {
  expect(parseOffset(text)).toBe(expectedOffsetMm);
});

test('a negative rounding remainder is formatted as 0.0', () => {
  expect(formatOffset(0.3 - 0.1 - 0.2)).toBe('0.0');
});

test.each(['0', '65536', '9100.5', '-1', ''])(
  'the port %j is invalid',
  text => {
    expect(isValidPort(text)).toBe(false);
  },
);

test('an IP address typed on a keypad with a decimal comma is valid', () => {
  expect(isValidIp(' 192,0,2,31')).toBe(true);
});

describe.each([
  ['an LPD queue', LPD_QUEUE_PATTERN],
  ['an IPP path', IPP_PATH_PATTERN],
])('%s', (_name, pattern) => {
  test.each(['/print\r\nHost: other', '/a b', '/佇列'])(
    'cannot be %j',
    text => {
      expect(text).not.toMatch(pattern);
    },
  );
});
