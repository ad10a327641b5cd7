import { decodeLatin1, decodeUintBE } from '../../../src/printing/bytes';
import type { SimulatedPrinter } from '../simulatedPrinter';
import { startDecoder, type Decoder } from './decoder';
import { PageBuffer } from './pageBuffer';

const PWG_HEADER_LENGTH = 1796;
const PWG_WIDTH_OFFSET = 372;
const PWG_HEIGHT_OFFSET = 376;

/** Prints a complete document as an A4 printer does. A format that it lacks prints as text. */
export function printDocumentData(
  printer: SimulatedPrinter,
  documentFormats: string[],
  data: Uint8Array,
): void {
  const head = decodeLatin1(data.subarray(0, 1024));
  if (head.includes('%PDF-') && documentFormats.includes('application/pdf')) {
    printer.addPrintout({ kind: 'pdf', data });
  } else if (
    head.startsWith('RaS2') &&
    documentFormats.includes('image/pwg-raster')
  ) {
    startDecoder(decodePwgPages(printer))(data.subarray(4));
  } else if (data.length > 0) {
    printer.addPrintout({ kind: 'text', text: head });
  }
}

function* decodePwgPages(printer: SimulatedPrinter): Decoder {
  for (;;) {
    const header = yield PWG_HEADER_LENGTH;
    const widthDots = decodeUintBE(
      header.subarray(PWG_WIDTH_OFFSET, PWG_WIDTH_OFFSET + 4),
    );
    const heightDots = decodeUintBE(
      header.subarray(PWG_HEIGHT_OFFSET, PWG_HEIGHT_OFFSET + 4),
    );
    const page = new PageBuffer(widthDots);
    while (page.y < heightDots) {
      const [repeatCount] = yield 1;
      const row = yield* readGrayRow(widthDots);
      for (let index = 0; index <= repeatCount; index++) {
        page.drawRows(row, row.length);
      }
    }
    page.eject(printer);
  }
}

/** Reads one row of 8-bit runs, and returns it with one bit a dot. */
function* readGrayRow(widthDots: number): Decoder<Uint8Array> {
  const row = new Uint8Array(Math.ceil(widthDots / 8));
  for (let x = 0; x < widthDots;) {
    const [control] = yield 1;
    const levels =
      control < 128
        ? new Uint8Array(control + 1).fill((yield 1)[0])
        : yield 257 - control;
    for (const level of levels) {
      row[x >> 3] |= level < 128 ? 0x80 >> (x % 8) : 0;
      x++;
    }
  }
  return row;
}
