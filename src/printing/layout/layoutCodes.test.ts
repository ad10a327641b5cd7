import { buildOrderPrintDocument } from '../../../test/printing/documents';
import { layoutWithFonts, listTexts } from '../../../test/printing/pages';
import { buildTemplate } from '../../../test/printing/templates';
import type { BarcodeElement } from '../../models/printTemplate';
import { MM_PER_INCH } from './units';

const barcode: BarcodeElement = {
  type: 'barcode',
  xMm: 0,
  yMm: 0,
  widthMm: 60,
  heightMm: 10,
  value: '{number}',
};

async function layoutNumber(number: string, dpi = 203) {
  const document = buildOrderPrintDocument({ fields: { number } });
  return (
    await layoutWithFonts(buildTemplate([barcode]), document, { dpi })
  ).getPage(0);
}

test.each([180, 203, 300])('bars are whole dots wide at %d dpi', async dpi => {
  const { primitives } = await layoutNumber('MO-2027-0042', dpi);

  const widthsDots = primitives.map(bar => (bar.widthMm * dpi) / MM_PER_INCH);
  expect(widthsDots.length).toBeGreaterThan(30);
  expect(widthsDots).toEqual(
    widthsDots.map(width => expect.closeTo(Math.round(width), 6)),
  );
});

test('a value that Code 128 cannot encode is printed as text', async () => {
  expect(listTexts(await layoutNumber('工單'))).toEqual(['工單']);
});

test('a value too long for its width is printed as text', async () => {
  const value = 'x'.repeat(50);

  expect(listTexts(await layoutNumber(value))).toEqual([value]);
});

test('an empty value draws nothing', async () => {
  expect((await layoutNumber('')).primitives).toEqual([]);
});
