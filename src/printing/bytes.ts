export const NUL = 0x00;
export const LF = 0x0a;
export const FF = 0x0c;
export const CR = 0x0d;
export const DLE = 0x10;
export const ESC = 0x1b;
export const GS = 0x1d;

/** One byte, an ASCII string or a byte sequence. */
export type BytePart = number | string | Uint8Array;

/** Concatenates `parts`, so that a command reads as in its manual: `toBytes(ESC, '*', 33)`. */
export function toBytes(...parts: BytePart[]): Uint8Array {
  return concatBytes(parts.map(convertPart));
}

function convertPart(part: BytePart): Uint8Array {
  if (typeof part === 'number') {
    return Uint8Array.of(part);
  }
  if (typeof part === 'string') {
    return Uint8Array.from(part.split(''), character =>
      character.charCodeAt(0),
    );
  }
  return part;
}

export function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

export function concatBytes(chunks: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

export function encodeUint16LE(value: number): Uint8Array {
  return Uint8Array.of(value & 0xff, value >> 8);
}

export function encodeUint16BE(value: number): Uint8Array {
  return Uint8Array.of(value >> 8, value & 0xff);
}

export function encodeUint32BE(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

/** Decodes `bytes` as one big-endian unsigned integer. */
export function decodeUintBE(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Decodes one character a byte, so that string indexes equal byte offsets. */
export function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

export function startsWithBytes(
  bytes: Uint8Array,
  prefix: Uint8Array,
): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** Returns the length of `bytes` without its trailing zero bytes. */
export function getTrimmedLength(bytes: Uint8Array): number {
  let length = bytes.length;
  while (length > 0 && bytes[length - 1] === 0) {
    length--;
  }
  return length;
}

/** Reads a reply from front to back. Throws a RangeError when the reply is truncated. */
export class ByteReader {
  private readonly bytes: Uint8Array;
  offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  read(byteCount: number): Uint8Array {
    const end = this.offset + byteCount;
    if (end > this.bytes.length) {
      throw new RangeError(
        `Cannot read byteCount=${byteCount} at offset=${this.offset} of ${this.bytes.length} bytes`,
      );
    }
    const result = this.bytes.subarray(this.offset, end);
    this.offset = end;
    return result;
  }

  readUintBE(byteCount: number): number {
    return decodeUintBE(this.read(byteCount));
  }
}
