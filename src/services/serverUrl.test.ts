import { parseServerUrl } from './serverUrl';

test.each([
  ['hr.factory.example', 'https://hr.factory.example'],
  ['  HTTPS://HR.Factory.example/ ', 'https://hr.factory.example'],
  ['hr.factory.example:8443', 'https://hr.factory.example:8443'],
  ['https://[::1]:8443', 'https://[::1]:8443'],
])('normalizes %j to %s', (address, serverUrl) => {
  expect(parseServerUrl(address, false)).toEqual({ serverUrl });
});

test.each([
  '',
  'two words',
  'ftp://hr.factory.example',
  'https://user@hr.factory.example',
  'https://hr.factory.example/admin',
])('rejects %j as invalid', address => {
  expect(parseServerUrl(address, true)).toEqual({ problem: 'invalid' });
});

test('rejects HTTP in a release build', () => {
  expect(parseServerUrl('http://hr.factory.example', false)).toEqual({
    problem: 'httpsRequired',
  });
});

test('accepts HTTP in a debug build', () => {
  expect(parseServerUrl('http://127.0.0.1:8000', true)).toEqual({
    serverUrl: 'http://127.0.0.1:8000',
  });
});
