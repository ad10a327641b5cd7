import fc from 'fast-check';
import { decodeLatin1, toBytes } from '../bytes';
import { parseHttpResponse } from './httpResponse';
import { encodeIppMessage, IppTag, parseIppMessage } from './ippMessage';

describe('HTTP', () => {
  const responses = [
    ['a length', 'HTTP/1.1 200 OK\r\ncontent-length: 4\r\n\r\nbody'],
    [
      'chunks',
      'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n3\r\nbod\r\n1\r\ny\r\n0\r\n',
    ],
    [
      'an interim response',
      'HTTP/1.1 100 Continue\r\n\r\nHTTP/1.1 200 OK\r\nContent-Length: 4\r\n\r\nbody',
    ],
  ];

  test.each(responses)('reads a response with %s', (_description, response) => {
    expect(decodeLatin1(parseHttpResponse(toBytes(response), false).body)).toBe(
      'body',
    );
  });

  test.each(responses)(
    'waits for the rest of a response with %s',
    (_description, response) => {
      fc.assert(
        fc.property(fc.nat(response.length - 1), length => {
          expect(
            parseHttpResponse(toBytes(response.slice(0, length)), true),
          ).toBeNull();
        }),
        { seed: 1 },
      );
    },
  );

  test('reads a response without a length only after the connection has ended', () => {
    const response = toBytes('HTTP/1.0 200 OK\r\n\r\nbody');
    expect(parseHttpResponse(response, false)).toBeNull();
    expect(parseHttpResponse(response, true)).toEqual({
      statusCode: 200,
      body: toBytes('body'),
    });
  });

  test('random chunk data gives no more bytes than were received', () => {
    const chunkData = fc.array(
      fc.constantFrom('\r\n', '0', '1', '-5', 'ffffffffff', 'x'),
    );
    fc.assert(
      fc.property(chunkData, parts => {
        const response = toBytes(
          'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n',
          ...parts,
        );
        expect(
          parseHttpResponse(response, true)?.body.length ?? 0,
        ).toBeLessThan(response.length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('IPP', () => {
  const attributes = [
    {
      tag: IppTag.mimeMediaType,
      name: 'document-format-supported',
      values: ['application/pdf', 'image/urf'],
    },
    { tag: IppTag.enum, name: 'printer-state', values: [3] },
  ];
  const message = encodeIppMessage(0, [
    { tag: IppTag.printerGroup, attributes },
  ]);

  test('reads every value of each attribute', () => {
    expect(Object.fromEntries(parseIppMessage(message).attributes)).toEqual({
      'document-format-supported': ['application/pdf', 'image/urf'],
      'printer-state': [3],
    });
  });

  test('a truncated message is not parsed', () => {
    fc.assert(
      fc.property(fc.nat(message.length - 1), length => {
        expect(parseIppMessage(message.subarray(0, length))).toBeNull();
      }),
      { seed: 1 },
    );
  });

  test('random bytes never throw', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), bytes => {
        expect(() => parseIppMessage(bytes)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});
