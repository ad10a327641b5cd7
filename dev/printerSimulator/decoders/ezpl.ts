import { toBytes } from '../../../src/printing/bytes';
import {
  decodeCommands,
  ignoreCommand,
  readUntil,
  type Decoder,
  type LanguageDecoder,
} from './decoder';
import { PageBuffer } from './pageBuffer';

const DOTS_PER_MM = 8;
const FAULT_CODES = { outOfPaper: '01', coverOpen: '04' };

export const decodeEzpl: LanguageDecoder = (printer, sendReply) => {
  let page = new PageBuffer(0);
  let lengthMm = 0;
  let copyCount = 1;
  let isPrinting = false;

  return decodeCommands(printer, {
    '^XSET': readParameters,
    '^C': readParameters,
    '^H': readParameters,
    '^S': readParameters,
    '^L\r': ignoreCommand,
    *'^Q'(): Decoder {
      [lengthMm] = yield* readParameters();
    },
    *'^W'(): Decoder {
      const [widthMm] = yield* readParameters();
      page = new PageBuffer(widthMm * DOTS_PER_MM);
    },
    *'^P'(): Decoder {
      [copyCount] = yield* readParameters();
    },
    *Q(): Decoder {
      const [x, y, bytesPerRow, rowCount] = yield* readParameters();
      page.y = y;
      page.drawRows(yield bytesPerRow * rowCount, bytesPerRow, x);
      yield 1;
    },
    'E\r': () => {
      page.eject(printer, lengthMm * DOTS_PER_MM, copyCount);
      isPrinting = true;
    },
    '~S,CHECK\r': () => {
      const activityCode = isPrinting ? '50' : '00';
      sendReply(
        toBytes(
          printer.fault ? FAULT_CODES[printer.fault] : activityCode,
          '\r\n',
        ),
      );
      isPrinting = false;
    },
  });
};

function* readParameters(): Decoder<number[]> {
  return (yield* readUntil('\r')).split(',').map(Number);
}
