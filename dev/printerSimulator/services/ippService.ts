import { encodeUint32BE, toBytes } from '../../../src/printing/bytes';
import {
  IppJobState,
  IppOperation,
} from '../../../src/printing/transports/ipp';
import {
  encodeIppMessage,
  IppTag,
  parseIppMessage,
  type IppAttribute,
  type IppMessage,
} from '../../../src/printing/transports/ippMessage';
import { readUntil, startDecoder, type Decoder } from '../decoders/decoder';
import { printDocumentData } from '../decoders/document';
import type { TcpPeer, TcpService } from '../simulatedHost';
import type { SimulatedPrinter } from '../simulatedPrinter';

const OK = 0x0000;
const BAD_REQUEST = 0x0400;
const FORMAT_NOT_SUPPORTED = 0x040a;
const FORMAT_ERROR = 0x0411;
const DOTS_PER_INCH_UNIT = 3;
const STATE_REASONS = {
  outOfPaper: 'media-empty-error',
  coverOpen: 'door-open-error',
};

export type IppSettings = {
  documentFormats: string[];
  maxCopyCount?: number;
  pwgDpi?: number;
  /** The state that every accepted job reports. */
  jobState?: number;
  /** Returns false for a document that the printer's interpreter cannot read. */
  acceptsDocument?: (data: Uint8Array) => boolean;
};

/** Port 631, with the path /ipp/print. */
export function createIppService(
  printer: SimulatedPrinter,
  settings: IppSettings,
): TcpService {
  return peer => ({
    receive: startDecoder(
      serveRequest(peer, request => answerRequest(printer, settings, request)),
    ),
  });
}

function* serveRequest(
  peer: TcpPeer,
  answer: (request: IppMessage) => Uint8Array,
): Decoder {
  const head = yield* readUntil('\r\n\r\n');
  const request = parseIppMessage(
    yield Number(/content-length: (\d+)/i.exec(head)?.[1] ?? 0),
  );
  if (request && head.startsWith('POST /ipp/print ')) {
    const body = answer(request);
    peer.send(
      toBytes(
        `HTTP/1.1 200 OK\r\nContent-Type: application/ipp\r\nContent-Length: ${body.length}\r\n\r\n`,
        body,
      ),
    );
  } else {
    peer.send(toBytes('HTTP/1.1 404 Not Found\r\nContent-Length: 0\r\n\r\n'));
  }
  peer.close();
}

function answerRequest(
  printer: SimulatedPrinter,
  settings: IppSettings,
  request: IppMessage,
): Uint8Array {
  switch (request.code) {
    case IppOperation.getPrinterAttributes:
      return encodeIppMessage(OK, [
        {
          tag: IppTag.printerGroup,
          attributes: getPrinterAttributes(printer, settings),
        },
      ]);
    case IppOperation.printJob:
      return acceptJob(printer, settings, request);
    case IppOperation.getJobAttributes:
    case IppOperation.cancelJob:
      return encodeJobReply(settings);
    default:
      return encodeIppMessage(BAD_REQUEST, []);
  }
}

function acceptJob(
  printer: SimulatedPrinter,
  settings: IppSettings,
  { attributes, data }: IppMessage,
): Uint8Array {
  if (
    !settings.documentFormats.includes(
      String(attributes.get('document-format')?.[0]),
    )
  ) {
    return encodeIppMessage(FORMAT_NOT_SUPPORTED, []);
  }
  if (settings.acceptsDocument?.(data) === false) {
    return encodeIppMessage(FORMAT_ERROR, []);
  }
  const copyCount = Math.min(
    Number(attributes.get('copies')?.[0] ?? 1),
    settings.maxCopyCount ?? 1,
  );
  for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
    printDocumentData(printer, settings.documentFormats, data);
  }
  return encodeJobReply(settings);
}

function encodeJobReply({
  jobState = IppJobState.completed,
}: IppSettings): Uint8Array {
  const attributes = [
    { tag: IppTag.integer, name: 'job-id', values: [1] },
    { tag: IppTag.enum, name: 'job-state', values: [jobState] },
  ];
  return encodeIppMessage(OK, [{ tag: IppTag.jobGroup, attributes }]);
}

function getPrinterAttributes(
  { fault }: SimulatedPrinter,
  settings: IppSettings,
): IppAttribute[] {
  const { documentFormats, maxCopyCount = 1, pwgDpi = 300 } = settings;
  const resolution = toBytes(
    encodeUint32BE(pwgDpi),
    encodeUint32BE(pwgDpi),
    DOTS_PER_INCH_UNIT,
  );
  const copyRange = toBytes(encodeUint32BE(1), encodeUint32BE(maxCopyCount));
  return [
    {
      tag: IppTag.mimeMediaType,
      name: 'document-format-supported',
      values: documentFormats,
    },
    {
      tag: IppTag.rangeOfInteger,
      name: 'copies-supported',
      values: [copyRange],
    },
    {
      tag: IppTag.resolution,
      name: 'pwg-raster-document-resolution-supported',
      values: [resolution],
    },
    {
      tag: IppTag.keyword,
      name: 'pwg-raster-document-type-supported',
      values: ['sgray_8'],
    },
    {
      tag: IppTag.keyword,
      name: 'printer-state-reasons',
      values: ['toner-low-warning', ...(fault ? [STATE_REASONS[fault]] : [])],
    },
  ];
}
