import { concatBytes, decodeLatin1 } from '../bytes';

export type HttpResponse = { statusCode: number; body: Uint8Array };

/**
 * Parses an HTTP/1.1 response and skips interim (1xx) responses. Returns null while `bytes`
 * is incomplete. A response without a length is complete only when `hasEnded` is true.
 */
export function parseHttpResponse(
  bytes: Uint8Array,
  hasEnded: boolean,
): HttpResponse | null {
  const text = decodeLatin1(bytes);
  let offset = 0;
  for (;;) {
    const headEnd = text.indexOf('\r\n\r\n', offset);
    const head = text.slice(offset, headEnd);
    const statusMatch = /^HTTP\/1\.\d (\d{3})/.exec(head);
    if (headEnd < 0 || !statusMatch) {
      return null;
    }
    offset = headEnd + 4;
    const statusCode = Number(statusMatch[1]);
    if (statusCode >= 200) {
      const body = readBody(head, bytes.subarray(offset), hasEnded);
      return body && { statusCode, body };
    }
  }
}

function readBody(
  head: string,
  bytes: Uint8Array,
  hasEnded: boolean,
): Uint8Array | null {
  if (/\r\ntransfer-encoding: *chunked/i.test(head)) {
    return readChunkedBody(bytes);
  }
  const lengthMatch = /\r\ncontent-length: *(\d+)/i.exec(head);
  if (lengthMatch) {
    const contentLength = Number(lengthMatch[1]);
    return bytes.length >= contentLength
      ? bytes.subarray(0, contentLength)
      : null;
  }
  return hasEnded ? bytes : null;
}

function readChunkedBody(bytes: Uint8Array): Uint8Array | null {
  const text = decodeLatin1(bytes);
  const chunks: Uint8Array[] = [];
  let offset = 0;
  for (;;) {
    const lineEnd = text.indexOf('\r\n', offset);
    const chunkSize = parseInt(text.slice(offset, lineEnd), 16);
    if (lineEnd < 0 || Number.isNaN(chunkSize) || chunkSize < 0) {
      return null;
    }
    if (chunkSize === 0) {
      return concatBytes(chunks);
    }
    const chunkStart = lineEnd + 2;
    chunks.push(bytes.subarray(chunkStart, chunkStart + chunkSize));
    offset = chunkStart + chunkSize + 2;
  }
}
