import { ByteReader, decodeUintBE, toBytes } from '../bytes';
import {
  decodeMacAddresses,
  decodeText,
  type DiscoveryProtocol,
  type HostIdentity,
} from './identity';

export const SnmpOid = {
  sysDescr: '1.3.6.1.2.1.1.1.0',
  hrDeviceDescr: '1.3.6.1.2.1.25.3.2.1.3.1',
  ifPhysAddress: '1.3.6.1.2.1.2.2.1.6',
  ieee1284Id: '1.3.6.1.4.1.2699.1.2.1.2.1.1.3.1',
  hpIeee1284Id: '1.3.6.1.4.1.11.2.3.9.1.1.7.0',
  brotherIeee1284Id: '1.3.6.1.4.1.2435.2.3.9.1.1.7.0',
} as const;

export const BerTag = {
  integer: 0x02,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  sequence: 0x30,
  getRequest: 0xa0,
  getResponse: 0xa2,
} as const;

const IEEE_1284_OIDS: string[] = [
  SnmpOid.ieee1284Id,
  SnmpOid.hpIeee1284Id,
  SnmpOid.brotherIeee1284Id,
];
const MAC_ADDRESS_OIDS = [1, 2, 3, 4].map(
  index => `${SnmpOid.ifPhysAddress}.${index}`,
);

/** An SNMP v1 message with one variable binding. */
export type SnmpMessage = {
  pduTag: number;
  errorStatus: number;
  oid: string;
  /** Null unless the value is an octet string. */
  value: Uint8Array | null;
};

/** SNMP v1 with the community "public". One missing OID fails a request, so each has its own. */
export const snmp: DiscoveryProtocol = {
  port: 161,
  initialQuery: encodeQuery(SnmpOid.sysDescr),
  followUpQueries: [
    ...MAC_ADDRESS_OIDS,
    SnmpOid.hrDeviceDescr,
    ...IEEE_1284_OIDS,
  ].map(encodeQuery),
  parseReply,
};

function encodeQuery(oid: string): Uint8Array {
  return encodeSnmpMessage({
    pduTag: BerTag.getRequest,
    errorStatus: 0,
    oid,
    value: null,
  });
}

function parseReply(reply: Uint8Array): HostIdentity | null {
  const message = parseSnmpMessage(reply);
  if (message?.pduTag !== BerTag.getResponse) {
    return null;
  }
  const { errorStatus, oid, value } = message;
  if (errorStatus !== 0 || !value) {
    return {};
  }
  if (MAC_ADDRESS_OIDS.includes(oid)) {
    return { macAddresses: decodeMacAddresses(value) };
  }
  if (IEEE_1284_OIDS.includes(oid)) {
    // Some printers keep the two-byte length prefix of the IEEE 1284 device ID.
    const ieee1284Id = decodeText(value[0] < 0x20 ? value.subarray(2) : value);
    return ieee1284Id ? { ieee1284Id } : {};
  }
  if (oid === SnmpOid.hrDeviceDescr) {
    return { hrDeviceDescr: decodeText(value) };
  }
  return oid === SnmpOid.sysDescr ? { sysDescr: decodeText(value) } : {};
}

export function encodeSnmpMessage({
  pduTag,
  errorStatus,
  oid,
  value,
}: SnmpMessage): Uint8Array {
  const encodeInteger = (integer: number) =>
    encodeElement(BerTag.integer, toBytes(integer));
  const [version, requestId, errorIndex] = [0, 1, 0].map(encodeInteger);
  const binding = encodeElement(
    BerTag.sequence,
    encodeElement(BerTag.oid, encodeOid(oid)),
    value
      ? encodeElement(BerTag.octetString, value)
      : encodeElement(BerTag.null),
  );
  return encodeElement(
    BerTag.sequence,
    version,
    encodeElement(BerTag.octetString, toBytes('public')),
    encodeElement(
      pduTag,
      requestId,
      encodeInteger(errorStatus),
      errorIndex,
      encodeElement(BerTag.sequence, binding),
    ),
  );
}

/** Returns null when `bytes` is truncated or malformed. */
export function parseSnmpMessage(bytes: Uint8Array): SnmpMessage | null {
  try {
    const [message] = readElements(bytes, 1);
    const [, , pdu] = readElements(message.content, 3);
    const [, errorStatus, , bindings] = readElements(pdu.content, 4);
    const [binding] = readElements(bindings.content, 1);
    const [oid, value] = readElements(binding.content, 2);
    return {
      pduTag: pdu.tag,
      errorStatus: decodeUintBE(errorStatus.content),
      oid: decodeOid(oid.content),
      value: value.tag === BerTag.octetString ? value.content : null,
    };
  } catch {
    return null;
  }
}

function encodeElement(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const content = toBytes(...parts);
  const { length } = content;
  return toBytes(
    tag,
    length < 0x80 ? length : toBytes(0x82, length >> 8, length & 0xff),
    content,
  );
}

function readElements(
  bytes: Uint8Array,
  elementCount: number,
): { tag: number; content: Uint8Array }[] {
  const reader = new ByteReader(bytes);
  return Array.from({ length: elementCount }, () => {
    const [tag, lengthByte] = reader.read(2);
    const length =
      lengthByte < 0x80 ? lengthByte : reader.readUintBE(lengthByte & 0x7f);
    return { tag, content: reader.read(length) };
  });
}

/** The first two arcs share a byte. Each other arc is base 128, with a continuation bit. */
function encodeOid(oid: string): Uint8Array {
  const [firstArc, secondArc, ...otherArcs] = oid.split('.').map(Number);
  const otherBytes = otherArcs.flatMap(arc => {
    const digits = [arc & 0x7f];
    for (let remainder = arc >> 7; remainder > 0; remainder >>= 7) {
      digits.unshift((remainder & 0x7f) | 0x80);
    }
    return digits;
  });
  return toBytes(firstArc * 40 + secondArc, ...otherBytes);
}

function decodeOid(bytes: Uint8Array): string {
  const arcs = [Math.floor(bytes[0] / 40), bytes[0] % 40];
  let arc = 0;
  for (const byte of bytes.subarray(1)) {
    arc = arc * 128 + (byte & 0x7f);
    if (byte < 0x80) {
      arcs.push(arc);
      arc = 0;
    }
  }
  return arcs.join('.');
}
