import fc from 'fast-check';
import {
  createEnpcService,
  createSnmpService,
  createStarSdpService,
} from '../../../dev/printerSimulator/services/discoveryServices';
import { toBytes } from '../bytes';
import { epsonEnpc } from './epsonEnpc';
import { BerTag, encodeSnmpMessage, snmp, SnmpOid } from './snmp';
import { starSdp } from './starSdp';

const MAC_ADDRESS_BYTES = Uint8Array.of(0x00, 0x00, 0x5e, 0x00, 0x53, 0x1f);
const MAC_ADDRESS = '00:00:5E:00:53:1F';

function buildSnmpReply(oid: string, value: Uint8Array) {
  return encodeSnmpMessage({
    pduTag: BerTag.getResponse,
    errorStatus: 0,
    oid,
    value,
  });
}

describe.each([
  [
    'SNMP',
    snmp,
    createSnmpService(MAC_ADDRESS_BYTES, {})(snmp.followUpQueries[1]),
  ],
  [
    'ENPC',
    epsonEnpc,
    createEnpcService(MAC_ADDRESS_BYTES, 'TM-T88V')(epsonEnpc.initialQuery),
  ],
  [
    'Star SDP',
    starSdp,
    createStarSdpService(MAC_ADDRESS_BYTES, 'TSP143')(starSdp.initialQuery),
  ],
])('%s', (_name, { parseReply, initialQuery }, reply) => {
  test('reads the MAC address', () => {
    expect(parseReply(reply).macAddresses).toEqual([MAC_ADDRESS]);
  });

  test('does not take its own query for a reply', () => {
    expect(parseReply(initialQuery)).toBeNull();
  });

  test('reads no MAC address from a truncated reply', () => {
    fc.assert(
      fc.property(fc.nat(reply.length - 1), length => {
        expect(
          parseReply(reply.subarray(0, length))?.macAddresses ?? [],
        ).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  test('ignores random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), bytes => {
        expect(parseReply(bytes)).toBeNull();
      }),
      { seed: 1 },
    );
  });

  test('reads only printable text from a corrupted reply', () => {
    const corruptions = fc.array(
      fc.tuple(fc.nat(reply.length - 1), fc.nat(255)),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(corruptions, changes => {
        const corruptedReply = reply.slice();
        changes.forEach(([index, byte]) => (corruptedReply[index] = byte));
        expect(
          Object.values(parseReply(corruptedReply) ?? {}).join(''),
        ).toMatch(/^[ -~]*$/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('the SNMP query for sysDescr has the bytes of RFC 1157', () => {
  expect(Buffer.from(snmp.initialQuery).toString('hex')).toBe(
    '302602010004067075626c6963a019020101020100020100300e300c06082b060102010101000500',
  );
});

test.each([
  ['an all-zero', new Uint8Array(6)],
  ['an empty', new Uint8Array(0)],
  ['a broadcast', new Uint8Array(6).fill(0xff)],
])('%s ifPhysAddress is not a MAC address', (_description, value) => {
  expect(
    snmp.parseReply(buildSnmpReply(`${SnmpOid.ifPhysAddress}.1`, value)),
  ).toEqual({ macAddresses: [] });
});

test('the length prefix of an IEEE 1284 ID is skipped', () => {
  const reply = buildSnmpReply(SnmpOid.hpIeee1284Id, toBytes(0, 9, 'MFG:HP;'));
  expect(snmp.parseReply(reply)).toEqual({ ieee1284Id: 'MFG:HP;' });
});
