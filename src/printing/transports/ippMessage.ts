import {
  ByteReader,
  concatBytes,
  decodeLatin1,
  decodeUintBE,
  encodeUint16BE,
  encodeUint32BE,
  toBytes,
} from '../bytes';

/** The tags of RFC 8010 that the app uses. */
export const IppTag = {
  operationGroup: 0x01,
  jobGroup: 0x02,
  endOfAttributes: 0x03,
  printerGroup: 0x04,
  integer: 0x21,
  enum: 0x23,
  resolution: 0x32,
  rangeOfInteger: 0x33,
  name: 0x42,
  keyword: 0x44,
  uri: 0x45,
  charset: 0x47,
  naturalLanguage: 0x48,
  mimeMediaType: 0x49,
} as const;

export const MIN_IPP_ERROR_STATUS = 0x0400;
const MIN_VALUE_TAG = 0x10;

export type IppValue = string | number;
export type IppAttribute = {
  tag: number;
  name: string;
  values: (IppValue | Uint8Array)[];
};
export type IppGroup = { tag: number; attributes: IppAttribute[] };

export type IppMessage = {
  /** The operation of a request, or the status of a response. */
  code: number;
  /** The attributes of all groups. A range decodes to its upper bound, a resolution to its x value. */
  attributes: Map<string, IppValue[]>;
  /** The document that follows the attributes. */
  data: Uint8Array;
};

export function encodeIppMessage(code: number, groups: IppGroup[]): Uint8Array {
  const version = Uint8Array.of(1, 1);
  const requestId = encodeUint32BE(1);
  const encodedGroups = groups.map(group =>
    toBytes(group.tag, ...group.attributes.map(encodeAttribute)),
  );
  return toBytes(
    version,
    encodeUint16BE(code),
    requestId,
    ...encodedGroups,
    IppTag.endOfAttributes,
  );
}

function encodeAttribute({ tag, name, values }: IppAttribute): Uint8Array {
  return concatBytes(
    values.map((value, index) =>
      toBytes(
        tag,
        // An additional value of the same attribute has an empty name.
        prependLength(toBytes(index === 0 ? name : '')),
        prependLength(
          typeof value === 'number' ? encodeUint32BE(value) : toBytes(value),
        ),
      ),
    ),
  );
}

function prependLength(bytes: Uint8Array): Uint8Array {
  return toBytes(encodeUint16BE(bytes.length), bytes);
}

/** Returns null when `bytes` is truncated. */
export function parseIppMessage(bytes: Uint8Array): IppMessage | null {
  const reader = new ByteReader(bytes);
  try {
    const code = decodeUintBE(reader.read(8).subarray(2, 4));
    const attributes = readAttributes(reader);
    return { code, attributes, data: bytes.subarray(reader.offset) };
  } catch {
    return null;
  }
}

function readAttributes(reader: ByteReader): Map<string, IppValue[]> {
  const attributes = new Map<string, IppValue[]>();
  let values: IppValue[] = [];
  for (
    let tag = reader.readUintBE(1);
    tag !== IppTag.endOfAttributes;
    tag = reader.readUintBE(1)
  ) {
    if (tag >= MIN_VALUE_TAG) {
      const name = decodeLatin1(reader.read(reader.readUintBE(2)));
      if (name !== '') {
        values = [];
        attributes.set(name, values);
      }
      values.push(decodeValue(tag, reader.read(reader.readUintBE(2))));
    }
  }
  return attributes;
}

function decodeValue(tag: number, bytes: Uint8Array): IppValue {
  switch (tag) {
    case IppTag.integer:
    case IppTag.enum:
    case IppTag.resolution:
      return decodeUintBE(bytes.subarray(0, 4));
    case IppTag.rangeOfInteger:
      return decodeUintBE(bytes.subarray(4, 8));
    default:
      return decodeLatin1(bytes);
  }
}
