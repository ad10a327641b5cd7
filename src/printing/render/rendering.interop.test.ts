/** Checks the renderers with poppler's pdftoppm, qpdf and zbarimg. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildOrderPrintDocument,
  CHINESE_ORDER,
  TEST_LOGO,
} from '../../../test/printing/documents';
import { layoutWithFonts, rasterizeToRgba } from '../../../test/printing/pages';
import {
  DEFAULT_TEMPLATE_KEYS,
  readDefaultTemplate,
  type DefaultTemplateKey,
} from '../../../test/printing/templates';
import type { DocumentLayout } from '../layout/page';
import type { RgbaImage } from './bitmap';
import type { CapturePage } from './capturePage';
import { decodePng } from './decodePng';
import { renderBitmap } from './renderBitmap';
import { renderImagePdf, renderVectorPdf } from './renderPdf';

const COMPARISON_DPI = 300;
const DARK_LEVEL = 100;
const INK_LEVEL = 235;
const ORDER_TEMPLATE_KEYS = DEFAULT_TEMPLATE_KEYS.filter(key =>
  key.startsWith('order'),
);
const { number, link } = buildOrderPrintDocument().fields;

const outputDirectory = mkdtempSync(
  path.join(tmpdir(), 'shiftline-rendering-'),
);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function writeOutput(fileName: string, bytes: Uint8Array): string {
  const filePath = path.join(outputDirectory, fileName);
  writeFileSync(filePath, bytes);
  return filePath;
}

function convertPdf(pdf: Uint8Array, format: 'png' | 'jpeg'): Buffer {
  const options = ['-r', String(COMPARISON_DPI), '-singlefile', `-${format}`];
  return execFileSync('pdftoppm', [...options, writeOutput('page.pdf', pdf)], {
    maxBuffer: 1e8,
  });
}

function readCodes(fileName: string, image: Uint8Array): string[] {
  const output = execFileSync('zbarimg', [
    '--quiet',
    '--nodbus',
    writeOutput(fileName, image),
  ]);
  return output.toString().trim().split('\n').sort();
}

/** Counts the dark pixels of `image` that have no ink within one pixel in `reference`. */
function countUnmatchedPixels(image: RgbaImage, reference: RgbaImage): number {
  const { data, width, height } = image;
  const neighborOffsets = [-1, 0, 1].flatMap(row =>
    [-1, 0, 1].map(column => row * reference.width + column),
  );
  let unmatchedCount = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[(y * width + x) * 4] < DARK_LEVEL) {
        const index = y * reference.width + x;
        const hasInk = neighborOffsets.some(
          offset => reference.data[(index + offset) * 4] < INK_LEVEL,
        );
        unmatchedCount += hasInk ? 0 : 1;
      }
    }
  }
  return unmatchedCount;
}

async function compareRenderers(
  pdfLayout: DocumentLayout,
  bitmapLayout: DocumentLayout,
) {
  const pdfImage = decodePng(
    convertPdf(await renderVectorPdf(pdfLayout, 'Test'), 'png'),
  );
  const image = rasterizeToRgba(bitmapLayout.getPage(0), {
    dpi: COMPARISON_DPI,
  });
  return (
    countUnmatchedPixels(pdfImage, image) +
    countUnmatchedPixels(image, pdfImage)
  );
}

function layoutOrder(key: DefaultTemplateKey, options = {}) {
  const document = { ...buildOrderPrintDocument(options), logo: TEST_LOGO };
  return layoutWithFonts(readDefaultTemplate(key), document);
}

describe('PDF and bitmap', () => {
  const MAX_UNMATCHED_PIXELS = 20;

  test.each(DEFAULT_TEMPLATE_KEYS)(
    'agree on %s with Chinese and Latin text',
    async key => {
      const layout = await layoutOrder(key, CHINESE_ORDER);

      expect(await compareRenderers(layout, layout)).toBeLessThan(
        MAX_UNMATCHED_PIXELS,
      );
    },
  );

  test('disagree when one character differs', async () => {
    const layout = await layoutOrder('orderLabel');
    const changedLayout = await layoutOrder('orderLabel', {
      fields: { qty: '1,207' },
    });

    expect(await compareRenderers(layout, changedLayout)).toBeGreaterThan(
      MAX_UNMATCHED_PIXELS,
    );
  });
});

describe.each([180, 203, 300])('at %d dpi', dpi => {
  test.each(ORDER_TEMPLATE_KEYS)('zbarimg reads the codes of %s', async key => {
    const template = readDefaultTemplate(key);
    const layout = await layoutWithFonts(template, buildOrderPrintDocument(), {
      dpi,
      offsetXmm: 0.3,
      offsetYmm: -0.7,
    });

    const { widthDots, heightDots, data } = await renderBitmap(
      layout.getPage(0),
      {
        dpi,
        bwThreshold: template.bwThreshold,
        capturePage: jest.fn(),
      },
    );

    const pbm = Buffer.concat([
      Buffer.from(`P4 ${widthDots} ${heightDots}\n`),
      data,
    ]);
    expect(readCodes('page.pbm', pbm)).toEqual([
      `CODE-128:${number}`,
      `QR-Code:${link}`,
    ]);
  });
});

test('qpdf finds no fault in a vector PDF', async () => {
  const pdf = await renderVectorPdf(
    await layoutOrder('orderA4', CHINESE_ORDER),
    '生產工單',
  );

  const output = execFileSync('qpdf', [
    '--check',
    writeOutput('check.pdf', pdf),
  ]);

  expect(output.toString()).toContain('No syntax or stream encoding errors');
});

test('the text of a vector PDF can be searched', async () => {
  const pdf = await renderVectorPdf(
    await layoutOrder('orderA4', CHINESE_ORDER),
    'Test',
  );

  const text = execFileSync('pdftotext', [writeOutput('text.pdf', pdf), '-']);

  expect(text.toString()).toContain('港灣五金有限公司');
});

test('zbarimg reads the codes of an image PDF', async () => {
  const capturePage: CapturePage = async page =>
    convertPdf(
      await renderVectorPdf({ pageCount: 1, getPage: () => page }, 'Capture'),
      'jpeg',
    );

  const pdf = await renderImagePdf(
    await layoutOrder('orderA4'),
    'Test',
    capturePage,
  );

  expect(readCodes('image.png', convertPdf(pdf, 'png'))).toEqual([
    `CODE-128:${number}`,
    `QR-Code:${link}`,
  ]);
});
