import {
  decodeCommands,
  ignoreCommand,
  readBytes,
  readUint16LE,
  type Decoder,
  type LanguageDecoder,
} from './decoder';
import { PageBuffer } from './pageBuffer';

const DPI = 180;

/** Decodes ESC/P as a 24-pin printer with an 8-inch carriage. */
export const decodeEscP: LanguageDecoder = printer => {
  const page = new PageBuffer(8 * DPI);
  let lineSpacingDots = DPI / 6;
  let formLengthDots = 11 * DPI;
  let x = 0;

  return decodeCommands(printer, {
    '\0': ignoreCommand,
    '\x1b@': ignoreCommand,
    '\x1bO': ignoreCommand,
    '\x1bU': () => readBytes(1),
    '\x1b2': () => {
      lineSpacingDots = DPI / 6;
    },
    *'\x1b3'(): Decoder {
      [lineSpacingDots] = yield 1;
    },
    *'\x1bC'(): Decoder {
      const [lineCount] = yield 1;
      formLengthDots = lineCount * lineSpacingDots;
    },
    *'\x1bJ'(): Decoder {
      const [distanceDots] = yield 1;
      page.y += distanceDots;
    },
    *'\x1b$'(): Decoder {
      x = ((yield* readUint16LE()) * DPI) / 60;
    },
    *'\x1b*\x27'(): Decoder {
      const columnCount = yield* readUint16LE();
      page.drawColumns(yield columnCount * 3, x);
      x += columnCount;
    },
    '\r': () => {
      x = 0;
    },
    // Fed past the end of the form, the paper advances to the top of the one after it.
    '\f': () =>
      page.eject(
        printer,
        (Math.floor(page.y / formLengthDots) + 1) * formLengthDots,
      ),
  });
};
