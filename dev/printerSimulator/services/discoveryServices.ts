import {
  encodeUint32BE,
  startsWithBytes,
  toBytes,
} from '../../../src/printing/bytes';
import {
  BerTag,
  encodeSnmpMessage,
  parseSnmpMessage,
  SnmpOid,
} from '../../../src/printing/discovery/snmp';
import type { UdpService } from '../simulatedHost';

const SNMP_NO_SUCH_NAME = 2;
const ENPC_MAC_ADDRESS_FUNCTION = toBytes(3, 0, 0, 1);
const ENPC_MODEL_FUNCTION = toBytes(3, 0, 0, 0);

type SnmpIdentity = Partial<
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
      errorStatus: value ? 0 : SNMP_NO_SUCH_NAME,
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
    if (startsWithBytes(query, toBytes('EPSONQ', ENPC_MAC_ADDRESS_FUNCTION))) {
      return encodeEnpcReply(ENPC_MAC_ADDRESS_FUNCTION, macAddress);
    }
    if (startsWithBytes(query, toBytes('EPSONQ', ENPC_MODEL_FUNCTION))) {
      const payload = toBytes(new Uint8Array(5), model.padEnd(128, '\0'));
      return encodeEnpcReply(ENPC_MODEL_FUNCTION, payload);
    }
    return null;
  };
}

function encodeEnpcReply(
  functionCode: Uint8Array,
  payload: Uint8Array,
): Uint8Array {
  return toBytes(
    'EPSONq',
    functionCode,
    encodeUint32BE(payload.length),
    payload,
  );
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
