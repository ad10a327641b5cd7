import { concatBytes } from '../../../src/printing/bytes';
import {
  readUntil,
  startDecoder,
  type Decoder,
  type LanguageDecoder,
} from '../decoders/decoder';
import type { TcpPeer, TcpService } from '../simulatedHost';
import type { SimulatedPrinter } from '../simulatedPrinter';

const ACK = Uint8Array.of(0);
const NAK = Uint8Array.of(1);
const RECEIVE_DATA_FILE = 0x03;

/** Port 9100 of a printer that interprets commands as they arrive. */
export function createRawService(
  printer: SimulatedPrinter,
  decodeLanguage: LanguageDecoder,
): TcpService {
  return peer => ({
    receive: startDecoder(decodeLanguage(printer, peer.send)),
  });
}

/** Port 9100 of a printer that prints a document when the client closes the connection. */
export function createRawDocumentService(
  onDocument: (data: Uint8Array) => void,
): TcpService {
  return () => {
    const chunks: Uint8Array[] = [];
    return {
      receive: data => {
        chunks.push(data);
      },
      end: () => onDocument(concatBytes(chunks)),
    };
  };
}

/** Port 515, with the single queue "lp". */
export function createLpdService(
  onDataFile: (data: Uint8Array) => void,
): TcpService {
  return peer => ({ receive: startDecoder(receiveLpdJob(peer, onDataFile)) });
}

function* receiveLpdJob(
  peer: TcpPeer,
  onDataFile: (data: Uint8Array) => void,
): Decoder {
  if ((yield* readUntil('\n')) !== '\x02lp') {
    peer.send(NAK);
    return;
  }
  peer.send(ACK);
  for (;;) {
    const [subcommand] = yield 1;
    const byteCount = parseInt(yield* readUntil('\n'), 10);
    peer.send(ACK);
    const file = yield byteCount;
    yield 1;
    if (subcommand === RECEIVE_DATA_FILE) {
      onDataFile(file);
    }
    peer.send(ACK);
  }
}
