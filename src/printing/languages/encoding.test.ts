import fc from 'fast-check';
import { startDecoder } from '../../../dev/printerSimulator/decoders/decoder';
import { printDocumentData } from '../../../dev/printerSimulator/decoders/document';
import { decodeEscP } from '../../../dev/printerSimulator/decoders/escP';
import { decodeEscPos } from '../../../dev/printerSimulator/decoders/escPos';
import { decodeEzpl } from '../../../dev/printerSimulator/decoders/ezpl';
import { decodeStar } from '../../../dev/printerSimulator/decoders/star';
import { SimulatedPrinter } from '../../../dev/printerSimulator/simulatedPrinter';
import { buildBitmap, listBlackDots } from '../../../test/printers/builders';
import { decodeLatin1, toBytes } from '../bytes';
import { escP } from './escP';
import { escPosColumn } from './escPosColumn';
import { escPosRaster } from './escPosRaster';
import { ezpl } from './ezpl';
import { pwgRaster } from './pwgRaster';
import { starGraphic } from './starGraphic';
import { starPrnt } from './starPrnt';

const SETUP = {
  paperWidthMm: 100,
  paperHeightMm: 139.7,
  dpi: 203,
  copyCount: 1,
};
/** Two rows of 8 dots: the first dot of the first row, and the last dot of the second. */
const DIAGONAL = buildBitmap(8, 2, (x, y) => x === y * 7);

function encodeJob(language, bitmap, overrides = {}): string {
  const setup = { ...SETUP, ...overrides };
  return decodeLatin1(
    toBytes(language.encodeJobStart(setup), language.encodePage(bitmap, setup)),
  );
}

describe('exact bytes', () => {
  const escPosStart = '\x1b@\x1d(D\x03\x00\x14\x01\x00';
  const diagonalColumns = `\x80\x00\x00${'\x00'.repeat(18)}\x40\x00\x00`;

  test.each([
    [
      'ESC/POS raster',
      escPosRaster,
      `${escPosStart}\x1dv0\x00\x01\x00\x02\x00\x80\x01\x1dVB\x00`,
    ],
    [
      'ESC/POS column',
      escPosColumn,
      `${escPosStart}\x1b3\x18\x1b*\x21\x08\x00${diagonalColumns}\n\x1b2\x1dVB\x00`,
    ],
    [
      'StarPRNT',
      starPrnt,
      '\x1b@\x1b\x1dS\x01\x01\x00\x02\x00\x00\x80\x01\x1bd\x03',
    ],
    [
      'Star Graphic',
      starGraphic,
      '\x1b*rA\x1b*rP0\x00b\x01\x00\x80b\x01\x00\x01\x1b*rB',
    ],
    [
      'EZPL',
      ezpl,
      '^Q140,3\r^W100\r^H10\r^P1\r^C1\r^L\rQ0,0,1,2\r\x80\x01\rE\r',
    ],
    [
      'ESC/P',
      escP,
      `\x1b@\x1bU\x01\x1b2\x1bC\x21\x1bO\x1b$\x00\x00\x1b*\x27\x08\x00${diagonalColumns}\r\f`,
    ],
  ])('%s', (_name, language, expectedBytes) => {
    expect(encodeJob(language, DIAGONAL)).toBe(expectedBytes);
  });

  test('PWG Raster rows follow the header as repeat counts and runs', () => {
    expect(encodeJob(pwgRaster, DIAGONAL).slice(4 + 1796)).toBe(
      '\x00\x00\x00\x06\xff\x00\x06\xff\x00\x00',
    );
  });
});

describe('the simulated printer decodes the same dots and no text', () => {
  const decodeWith = decodeLanguage => (printer, data) =>
    startDecoder(decodeLanguage(printer, () => {}))(data);
  const decodePwg = (printer, data) =>
    printDocumentData(printer, ['image/pwg-raster'], data);
  // Sparse dots around a solid block give blank bands, long runs and repeated rows.
  const bitmaps = fc
    .record({
      widthDots: fc.integer({ min: 1, max: 300 }),
      heightDots: fc.integer({ min: 1, max: 400 }),
      blockSize: fc.nat(150),
      dots: fc.array(fc.nat(120_000), { maxLength: 60, size: 'max' }),
    })
    .map(({ widthDots, heightDots, blockSize, dots }) => {
      const dotIndexes = new Set(
        dots.map(dot => dot % (widthDots * heightDots)),
      );
      return buildBitmap(
        widthDots,
        heightDots,
        (x, y) =>
          dotIndexes.has(y * widthDots + x) ||
          (x < blockSize && y < blockSize / 8),
      );
    });

  test.each([
    ['ESC/POS raster', escPosRaster, decodeWith(decodeEscPos)],
    ['ESC/POS column', escPosColumn, decodeWith(decodeEscPos)],
    ['StarPRNT', starPrnt, decodeWith(decodeStar)],
    ['Star Graphic', starGraphic, decodeWith(decodeStar)],
    ['EZPL', ezpl, decodeWith(decodeEzpl)],
    ['ESC/P', escP, decodeWith(decodeEscP)],
    ['PWG Raster', pwgRaster, decodePwg],
  ])('%s', (_name, language, decode) => {
    fc.assert(
      fc.property(bitmaps, bitmap => {
        const printer = new SimulatedPrinter('Decoder', 1);
        decode(printer, toBytes(encodeJob(language, bitmap)));
        expect(
          printer.printouts.map(printout => listBlackDots(printout.bitmap)),
        ).toEqual([listBlackDots(bitmap)]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

test('EZPL skips blank blocks', () => {
  const bitmap = buildBitmap(8, 24, (x, y) => x === 0 && y === 16);
  expect(encodeJob(ezpl, bitmap).match(/Q0,\d+/g)).toEqual(['Q0,16']);
});

test('EZPL gives a continuous page the length of its bitmap and no gap', () => {
  const bitmap = buildBitmap(8, 400, () => false);
  expect(
    encodeJob(ezpl, bitmap, { paperHeightMm: null }).match(/\^Q.*?\r/g),
  ).toEqual(['^Q51,0\r']);
});

test('ESC/P sets a 14 cm form to the nearest 1/180 inch', () => {
  // 992 dots are 124 lines of 8 dots.
  expect(encodeJob(escP, DIAGONAL, { paperHeightMm: 140 })).toContain(
    '\x1b3\x08\x1bC\x7c',
  );
});

test('ESC/P ends a continuous page with a feed, not a form feed', () => {
  expect(encodeJob(escP, DIAGONAL, { paperHeightMm: null }).slice(-4)).toBe(
    '\r\x1bJ\x02',
  );
});
