import { getScanRange, isIpv4Address } from './ipv4';

test('a /24 has every host address except the phone', () => {
  const { hosts } = getScanRange({
    ipAddress: '192.0.2.2',
    subnetMask: '255.255.255.0',
  });
  expect([hosts.length, hosts[0], hosts[1], hosts.at(-1)]).toEqual([
    253,
    '192.0.2.1',
    '192.0.2.3',
    '192.0.2.254',
  ]);
});

test('a /22 is scanned whole', () => {
  expect(
    getScanRange({ ipAddress: '192.0.2.10', subnetMask: '255.255.252.0' }),
  ).toMatchObject({
    cidr: '192.0.0.0/22',
    broadcastAddress: '192.0.3.255',
    isLimited: false,
  });
});

test('a /21 is limited to the /24 of the phone, and keeps its own broadcast address', () => {
  expect(
    getScanRange({ ipAddress: '192.0.2.10', subnetMask: '255.255.248.0' }),
  ).toMatchObject({
    cidr: '192.0.2.0/24',
    broadcastAddress: '192.0.7.255',
    isLimited: true,
  });
});

test('a /32 has no other host', () => {
  expect(
    getScanRange({ ipAddress: '192.0.2.10', subnetMask: '255.255.255.255' })
      .hosts,
  ).toEqual([]);
});

test.each([
  '',
  '192.0.2',
  '192.0.2.256',
  '192.0.2.010',
  '192.0.2.1.1',
  '192.0.2.1\r\n',
  'printer.example',
])('%j is not an IPv4 address', text => {
  expect(isIpv4Address(text)).toBe(false);
});
