import { startsWithBytes, toBytes } from '../../../src/printing/bytes';
import {
  BerTag,
  encodeSnmpMessage,
  parseSnmpMessage,
  SnmpOid,
} from '../../../src/printing/discovery/snmp';
import type { UdpService } from '../simulatedHost';

const NO_SUCH_NAME = 2;

export type SnmpIdentity = Partial<
  Record<'sysDescr' | 'hrDeviceDescr' | 'ieee1284Id', string>
>;

export function createSnmpService(
  macAddress: Uint8Array,
  identity: SnmpIdentity,
): UdpService {
  const values = new Map<string, Uint8Array>([
    // Interface 1 is the loopback interface, as on many printers.
    [`${SnmpOid.ifPhysAddress}.1`, new Uint8Array(6)],
    [`${SnmpOid.ifPhysAddress}.2`, macAddress],
    ...Object.entries(identity).map(
      ([name, text]) =>
        [SnmpOid[name as keyof SnmpIdentity], toBytes(text)] as const,
    ),
  ]);
  return query => {
    const request = parseSnmpMessage(query);
    if (request?.pduTag !== BerTag.getRequest) {
      return null;
    }
    const value = values.get(request.oid) ?? null;
    return encodeSnmpMessage({
      pduTag: BerTag.getResponse,
      errorStatus: value ? 0 : NO_SUCH_NAME,
      oid: request.oid,
      value,
    });
  };
}

export function createEnpcService(
  macAddress: Uint8Array,
  model: string,
): UdpService {
  return query => {
    if (startsWithBytes(query, toBytes('EPSONQ', 3, 0, 0, 1))) {
      return toBytes('EPSONq', 3, 0, 0, 1, 0, 0, 0, 6, macAddress);
    }
    if (startsWithBytes(query, toBytes('EPSONQ', 3, 0, 0, 0))) {
      return toBytes(
        'EPSONq',
        3,
        0,
        0,
        0,
        0,
        0,
        0,
        133,
        new Uint8Array(5),
        model.padEnd(128, '\0'),
      );
    }
    return null;
  };
}

export function createStarSdpService(
  macAddress: Uint8Array,
  model: string,
): UdpService {
  const reply = new Uint8Array(302);
  reply.set(toBytes('STR_BCAST'.padEnd(16, '\0'), 'RS1.0.1'));
  reply.set(macAddress, 0x4e);
  reply.set(toBytes(model), 0xcc);
  return query =>
    startsWithBytes(query, toBytes('STR_BCAST'.padEnd(16, '\0'), 'RQ'))
      ? reply
      : null;
}
