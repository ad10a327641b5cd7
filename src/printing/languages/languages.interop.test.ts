/** Compares the encoders with independent encoders, and reads their output with independent decoders. */
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import upng from '@cantoo/pdf-lib/upng';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import receiptline from 'receiptline';
import {
  buildBitmap,
  isDotBlack,
  listBlackDots,
} from '../../../test/printers/builders';
import { createTemporaryDirectory } from '../../../test/printers/externalTools';
import { buildOrderPrintDocument } from '../../../test/printing/documents';
import { layoutWithFonts, rasterizeToRgba } from '../../../test/printing/pages';
import { readDefaultTemplate } from '../../../test/printing/templates';
import { decodeLatin1, toBytes } from '../bytes';
import { decodePng } from '../render/decodePng';
import { thresholdImage } from '../render/thresholdImage';
import { escP } from './escP';
import { escPosColumn } from './escPosColumn';
import { escPosRaster } from './escPosRaster';
import { pwgRaster } from './pwgRaster';
import { starGraphic } from './starGraphic';
import { starPrnt } from './starPrnt';

const BW_THRESHOLD = 128;
const EXECUTE_OPTIONS = { maxBuffer: 1e8, stdio: 'pipe' } as const;

const directory = createTemporaryDirectory();
afterAll(() => rmSync(directory, { recursive: true }));

async function renderFirstPage(templateKey, grid) {
  const layout = await layoutWithFonts(
    readDefaultTemplate(templateKey),
    buildOrderPrintDocument(),
    { dpi: grid.dpi },
  );
  return thresholdImage(rasterizeToRgba(layout.getPage(0), grid), BW_THRESHOLD);
}

function writeFile(fileName: string, data: Uint8Array | string): string {
  writeFileSync(path.join(directory, fileName), data);
  return path.join(directory, fileName);
}

describe('receipt encoders', () => {
  const WIDTH_DOTS = 576;
  /** One band for every encoder, and a whole number of 24-dot strips. */
  const HEIGHT_DOTS = 120;

  let bitmap;
  let rgbaData;

  beforeAll(async () => {
    const page = await renderFirstPage('orderReceipt80', {
      dpi: 203,
      printableWidthDots: WIDTH_DOTS,
    });
    // The last column is black because Star Graphic omits trailing white and receiptline does not.
    bitmap = buildBitmap(
      WIDTH_DOTS,
      HEIGHT_DOTS,
      (x, y) => x === WIDTH_DOTS - 1 || isDotBlack(page, x, y + 40),
    );
    const pixels = Uint32Array.from(
      { length: WIDTH_DOTS * HEIGHT_DOTS },
      (_, index) =>
        isDotBlack(bitmap, index % WIDTH_DOTS, Math.floor(index / WIDTH_DOTS))
          ? 0xff000000
          : 0xffffffff,
    );
    rgbaData = new Uint8ClampedArray(pixels.buffer);
  });

  test.each([
    ['raster', escPosRaster],
    ['column', escPosColumn],
  ])('ESC/POS %s equals receipt-printer-encoder', (imageMode, language) => {
    const expectedImage = new ReceiptPrinterEncoder({
      language: 'esc-pos',
      imageMode,
      columns: 48,
      newline: '',
    })
      .image(
        { width: WIDTH_DOTS, height: HEIGHT_DOTS, data: rgbaData },
        WIDTH_DOTS,
        HEIGHT_DOTS,
        'threshold',
        BW_THRESHOLD,
      )
      .encode();

    expect(decodeLatin1(language.encodePage(bitmap))).toBe(
      `${decodeLatin1(expectedImage)}\x1dVB\x00`,
    );
  });

  function encodeWithReceiptline(commandSet: string): string {
    const commands = { ...receiptline.commands[commandSet] };
    commands.open({
      cpl: 48,
      margin: 0,
      marginRight: 0,
      gamma: 1,
      gradient: false,
      threshold: BW_THRESHOLD,
    });
    const png = upng.encode([rgbaData.buffer], WIDTH_DOTS, HEIGHT_DOTS, 0);
    return commands.image(Buffer.from(png).toString('base64'));
  }

  test('StarPRNT equals receiptline', () => {
    expect(decodeLatin1(starPrnt.encodePage(bitmap))).toBe(
      `${encodeWithReceiptline('starsbcs')}\x1bd\x03`,
    );
  });

  test('Star Graphic equals receiptline', () => {
    expect(decodeLatin1(starGraphic.encodePage(bitmap))).toBe(
      `\x1b*rA\x1b*rP0\x00${encodeWithReceiptline('stargraphic')}\x1b*rB`,
    );
  });
});

describe('ESC/P in EscaPy', () => {
  const SETUP = {
    paperWidthMm: 241.3,
    paperHeightMm: 139.7,
    dpi: 180,
    copyCount: 1,
  };

  let bitmap;
  let pdfPath;

  beforeAll(async () => {
    bitmap = await renderFirstPage('orderReport', {
      dpi: 180,
      printableWidthDots: 1440,
    });
    const page = escP.encodePage(bitmap, SETUP);
    const jobPath = writeFile(
      'job.prn',
      toBytes(escP.encodeJobStart(SETUP), page, page, page),
    );
    const configPath = writeFile(
      'escapy.conf',
      '[misc]\npage_size = 576.0, 396.0\nprintable_area_margins_mm = 0, 0, 0, 0\nrenderer = rectangles\n',
    );
    writeFile(
      'generic.conf',
      '[colors]\n0 = black\n[color:black]\noffset = 0\nrgb = #000000\ncmyk = 0,0,0,100\n',
    );
    pdfPath = path.join(directory, 'escapy.pdf');
    // EscaPy is AGPL, so it runs as a separate program and is no dependency of the project.
    execFileSync(
      'uv',
      [
        'tool',
        'run',
        '--from',
        'pyscape==1.1.1',
        'escapy',
        '--pins',
        '24',
        '--no-single_sheets',
        '-c',
        configPath,
        '-o',
        pdfPath,
        jobPath,
      ],
      { ...EXECUTE_OPTIONS, cwd: directory },
    );
  }, 180_000);

  test.each([1, 3])('page %d matches dot for dot', pageNumber => {
    const png = execFileSync(
      'pdftoppm',
      ['-r', '180', '-f', String(pageNumber), '-singlefile', '-png', pdfPath],
      EXECUTE_OPTIONS,
    );
    const printed = thresholdImage(decodePng(png), BW_THRESHOLD);
    // EscaPy draws each dot upwards from its position, which is one row higher.
    const expected = buildBitmap(1440, bitmap.heightDots - 1, (x, y) =>
      isDotBlack(bitmap, x, y + 1),
    );

    expect(listBlackDots(printed).join(' ')).toBe(
      listBlackDots(expected).join(' '),
    );
  });
});

test('CUPS reads PWG Raster dot for dot', async () => {
  const setup = {
    paperWidthMm: 210,
    paperHeightMm: 297,
    dpi: 300,
    copyCount: 1,
  };
  const bitmap = await renderFirstPage('orderA4', { dpi: 300 });
  const rasterPath = writeFile(
    'job.pwg',
    toBytes(
      pwgRaster.encodeJobStart(setup),
      pwgRaster.encodePage(bitmap, setup),
    ),
  );

  const pdf = execFileSync(
    '/usr/lib/cups/filter/rastertopdf',
    ['1', 'user', 'title', '1', '', rasterPath],
    {
      ...EXECUTE_OPTIONS,
      env: { CONTENT_TYPE: 'image/pwg-raster' },
    },
  );
  execFileSync('pdfimages', [
    '-png',
    writeFile('raster.pdf', pdf),
    path.join(directory, 'page'),
  ]);
  const printed = thresholdImage(
    decodePng(readFileSync(path.join(directory, 'page-000.png'))),
    BW_THRESHOLD,
  );

  expect(Buffer.from(printed.data).equals(bitmap.data)).toBe(true);
});
