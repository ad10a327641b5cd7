import {
  buildOrderPrintDocument,
  TEST_LOGO,
  THAI_TEXT,
} from '../../../test/printing/documents';
import { layoutWithFonts } from '../../../test/printing/pages';
import {
  buildTemplate,
  buildTextElement,
} from '../../../test/printing/templates';
import type { TemplateElement } from '../../models/printTemplate';
import type { MonochromeBitmap } from './bitmap';
import { renderBitmap } from './renderBitmap';

/** One dot is one millimetre. */
const DPI = 25.4;

async function renderElement(element: TemplateElement, options = {}) {
  const template = buildTemplate([element], {
    paperWidthMm: 6,
    paperHeightMm: 4,
  });
  const document = { ...buildOrderPrintDocument(), logo: TEST_LOGO };
  const layout = await layoutWithFonts(template, document, {
    dpi: DPI,
    ...options,
  });
  const bitmap = await renderBitmap(layout.getPage(0), {
    dpi: DPI,
    bwThreshold: 128,
    capturePage: jest.fn(),
    ...options,
  });
  return formatRows(bitmap);
}

function formatRows({ data, widthDots }: MonochromeBitmap): string[] {
  return Array.from(data, byte =>
    byte.toString(2).padStart(8, '0').slice(0, widthDots),
  );
}

const block = {
  type: 'rectangle',
  xMm: 1,
  yMm: 1,
  widthMm: 2,
  heightMm: 2,
} as const;

test('a frame at fractional coordinates has closed corners', async () => {
  const rows = await renderElement({
    type: 'frame',
    xMm: 0.4,
    yMm: 0.4,
    widthMm: 4.6,
    heightMm: 3.4,
    thicknessMm: 0.3,
  });

  expect(rows).toEqual(['111110', '100010', '111110', '000000']);
});

test.each([
  [100, '000000'],
  [101, '011000'],
])('gray 100 at bwThreshold %d gives %s', async (bwThreshold, expected) => {
  const rows = await renderElement({ ...block, gray: 100 }, { bwThreshold });

  expect(rows[1]).toBe(expected);
});

test('content that an offset moves off the paper is clipped, not wrapped', async () => {
  const rows = await renderElement(block, { offsetXmm: -2, offsetYmm: 2 });

  expect(rows).toEqual(['000000', '000000', '000000', '100000']);
});

test('a page wider than the print head is cropped about its center', async () => {
  const rows = await renderElement(block, { printableWidthDots: 4 });

  expect(rows[1]).toBe('1100');
});

test('the logo is scaled to fit its element', async () => {
  const rows = await renderElement({
    type: 'logo',
    xMm: 0,
    yMm: 0,
    widthMm: 4,
    heightMm: 4,
  });

  expect(rows).toEqual(['000000', '110000', '110000', '000000']);
});

test('a page with a character outside the fonts is captured', async () => {
  const capturePage = async () => Buffer.from(TEST_LOGO.pngBase64, 'base64');

  const rows = await renderElement(buildTextElement({ text: THAI_TEXT }), {
    capturePage,
  });

  expect(rows).toEqual(['10']);
});
