import { countBytes, toBytes } from '../bytes';
import { PrintError } from '../printError';
import { parseHttpResponse } from './httpResponse';
import {
  encodeIppMessage,
  IppTag,
  MIN_IPP_ERROR_STATUS,
  parseIppMessage,
  type IppAttribute,
  type IppMessage,
} from './ippMessage';
import { withConnection } from './printerConnection';
import type { TransferOptions } from './transfer';

const QUERY_TIMEOUT_MS = 15_000;

export type IppOptions = TransferOptions & { path: string };

export type IppRequest = {
  operation: number;
  operationAttributes: IppAttribute[];
  jobAttributes?: IppAttribute[];
  document?: Uint8Array[];
};

/** Sends one IPP request over its own HTTP connection. */
export function sendIppRequest(
  request: IppRequest,
  options: IppOptions,
): Promise<IppMessage> {
  const { host, port, path } = options;
  const message = encodeRequest(request, `ipp://${host}:${port}${path}`);
  const document = request.document ?? [];
  const head =
    `POST ${path} HTTP/1.1\r\n` +
    `Host: ${host}:${port}\r\n` +
    'Content-Type: application/ipp\r\n' +
    `Content-Length: ${message.length + countBytes(document)}\r\n` +
    'Connection: close\r\n\r\n';

  return withConnection(options, async connection => {
    await connection.write(toBytes(head, message));
    // A printer that refuses a job can answer and close before it has read the document.
    const writeError = await connection
      .writeJob(document)
      .catch((error: PrintError) => error);
    const response = await connection.readReply(
      bytes => parseHttpResponse(bytes, connection.hasEnded),
      request.document ? undefined : QUERY_TIMEOUT_MS,
    );
    if (!response) {
      throw new PrintError(
        'timedOut',
        `IPP operation=${request.operation} got no HTTP response`,
      );
    }
    if (response.statusCode !== 200) {
      throw new PrintError(
        'rejected',
        `POST ${path} got statusCode=${response.statusCode}`,
      );
    }
    const reply = parseIppMessage(response.body);
    if (!reply) {
      throw new PrintError(
        'invalidReply',
        `IPP operation=${request.operation} got a truncated reply`,
      );
    }
    if (writeError && reply.code < MIN_IPP_ERROR_STATUS) {
      throw writeError;
    }
    return reply;
  });
}

function encodeRequest(request: IppRequest, printerUri: string): Uint8Array {
  const operationGroup = {
    tag: IppTag.operationGroup,
    attributes: [
      { tag: IppTag.charset, name: 'attributes-charset', values: ['utf-8'] },
      {
        tag: IppTag.naturalLanguage,
        name: 'attributes-natural-language',
        values: ['en'],
      },
      { tag: IppTag.uri, name: 'printer-uri', values: [printerUri] },
      ...request.operationAttributes,
      { tag: IppTag.name, name: 'requesting-user-name', values: ['shiftline'] },
    ],
  };
  const jobGroup = {
    tag: IppTag.jobGroup,
    attributes: request.jobAttributes ?? [],
  };
  const groups = [operationGroup, jobGroup].filter(
    group => group.attributes.length > 0,
  );
  return encodeIppMessage(request.operation, groups);
}
