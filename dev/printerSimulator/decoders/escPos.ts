import {
  decodeCommands,
  ignoreCommand,
  readBytes,
  readUint16LE,
  type Decoder,
  type LanguageDecoder,
} from './decoder';
import { PageBuffer } from './pageBuffer';

const DEFAULT_LINE_SPACING_DOTS = 30;
const REAL_TIME_STATUS_BASE = 0x12;
const OFFLINE_CAUSE_BITS = { coverOpen: 0x04, outOfPaper: 0x20 };

export const decodeEscPos: LanguageDecoder = (printer, sendReply) => {
  const page = new PageBuffer(576);
  let lineSpacingDots = DEFAULT_LINE_SPACING_DOTS;

  return decodeCommands(printer, {
    '\0': ignoreCommand,
    '\x1b@': ignoreCommand,
    '\x1bp': () => readBytes(3),
    '\x1b2': () => {
      lineSpacingDots = DEFAULT_LINE_SPACING_DOTS;
    },
    *'\x1b3'(): Decoder {
      [lineSpacingDots] = yield 1;
    },
    '\n': () => {
      page.y += lineSpacingDots;
    },
    *'\x1d(D'(): Decoder {
      yield yield* readUint16LE();
    },
    *'\x1dv0\x00'(): Decoder {
      const bytesPerRow = yield* readUint16LE();
      const rowCount = yield* readUint16LE();
      page.drawRows(yield bytesPerRow * rowCount, bytesPerRow);
    },
    *'\x1b*\x21'(): Decoder {
      const columnCount = yield* readUint16LE();
      page.drawColumns(yield columnCount * 3);
    },
    *'\x1dVB'(): Decoder {
      yield 1;
      page.eject(printer);
    },
    '\x10\x04\x02': () =>
      sendReply(
        Uint8Array.of(
          REAL_TIME_STATUS_BASE |
            (printer.fault ? OFFLINE_CAUSE_BITS[printer.fault] : 0),
        ),
      ),
    '\x1dr\x01': () => {
      // An offline printer does not process its buffer.
      if (!printer.fault) {
        sendReply(Uint8Array.of(0));
      }
    },
  });
};
