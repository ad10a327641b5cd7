import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import {
  buildOrderPrintDocument,
  CHINESE_ORDER,
  THAI_TEXT,
} from '../../../test/printing/documents';
import { layoutWithFonts } from '../../../test/printing/pages';
import { readDefaultTemplate } from '../../../test/printing/templates';
import type { PrintDocument } from '../template/template';
import { renderImagePdf, renderPdf } from './renderPdf';

/** The start-of-image and frame header of a 1 × 1 grayscale JPEG, which is all that pdf-lib reads. */
const JPEG = Buffer.from('ffd8ffc0000b080001000101011100ffd9', 'hex');

async function renderOrder(document: PrintDocument) {
  const capturePage = jest.fn(async () => JPEG);
  const layout = await layoutWithFonts(
    readDefaultTemplate('orderA4'),
    document,
  );
  const bytes = await renderPdf(layout, document.title, capturePage);
  return {
    bytes,
    capturePage,
    pages: (await PDFDocument.load(bytes)).getPages(),
  };
}

test('the PDF has one A4 page for each laid-out page', async () => {
  const { pages } = await renderOrder(
    buildOrderPrintDocument({ rowCount: 20 }),
  );

  const a4Size = {
    width: expect.closeTo(595.28),
    height: expect.closeTo(841.89),
  };
  expect(pages.map(page => page.getSize())).toEqual([a4Size, a4Size]);
});

test('Chinese text needs no capture', async () => {
  const { capturePage } = await renderOrder(
    buildOrderPrintDocument(CHINESE_ORDER),
  );

  expect(capturePage).not.toHaveBeenCalled();
});

test('the Chinese font is embedded as a subset', async () => {
  const { bytes } = await renderOrder(buildOrderPrintDocument(CHINESE_ORDER));

  expect(bytes.length).toBeLessThan(100_000);
});

test('a vector failure gives an image on every page', async () => {
  const { pages } = await renderOrder(
    buildOrderPrintDocument({ rowCount: 20, fields: { customer: THAI_TEXT } }),
  );

  const resources = pages.map(page =>
    page.node.Resources()!.get(PDFName.of('XObject'))!.toString(),
  );
  expect(resources).toEqual([
    expect.stringContaining('/Image'),
    expect.stringContaining('/Image'),
  ]);
});

test('a page is laid out only after the previous one is written', async () => {
  const steps: string[] = [];
  function getPage(index: number) {
    steps.push(`layout ${index}`);
    return { widthMm: 80, heightMm: 80, primitives: [] };
  }

  await renderImagePdf({ pageCount: 2, getPage }, 'Test', async () => {
    steps.push('capture');
    return JPEG;
  });

  expect(steps).toEqual(['layout 0', 'capture', 'layout 1', 'capture']);
});
