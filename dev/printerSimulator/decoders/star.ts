import {
  decodeCommands,
  ignoreCommand,
  readUint16LE,
  readUntil,
  type Decoder,
  type LanguageDecoder,
} from './decoder';
import { PageBuffer } from './pageBuffer';

const NINE_BYTE_STATUS_HEADER = [0x23, 0x06];

/** Decodes both StarPRNT and Star Graphic Mode. */
export const decodeStar: LanguageDecoder = (printer, sendReply) => {
  const page = new PageBuffer(576);
  let etbCount = 0;

  function sendStatus() {
    const coverBits = printer.fault === 'coverOpen' ? 0x28 : 0;
    const paperBits = printer.fault === 'outOfPaper' ? 0x0c : 0;
    const counterBits = ((etbCount & 0x07) << 1) | ((etbCount & 0x18) << 2);
    sendReply(
      Uint8Array.of(
        ...NINE_BYTE_STATUS_HEADER,
        coverBits,
        0,
        0,
        paperBits,
        0,
        counterBits,
        0,
      ),
    );
  }

  // Star printers send their status as soon as a client connects.
  sendStatus();
  return decodeCommands(printer, {
    '\0': ignoreCommand,
    '\x1b@': ignoreCommand,
    '\x1b\x06\x01': sendStatus,
    '\x17': () => {
      etbCount += printer.fault ? 0 : 1;
    },
    *'\x1b\x1dS\x01'(): Decoder {
      const bytesPerRow = yield* readUint16LE();
      const rowCount = yield* readUint16LE();
      yield 1;
      page.drawRows(yield bytesPerRow * rowCount, bytesPerRow);
    },
    *'\x1bd'(): Decoder {
      yield 1;
      page.eject(printer);
    },
    '\x1b*rA': ignoreCommand,
    '\x1b*rP': () => readUntil('\0'),
    *b(): Decoder {
      const byteCount = yield* readUint16LE();
      page.drawRows(yield byteCount, byteCount);
    },
    '\x1b*rB': () => page.eject(printer),
  });
};
