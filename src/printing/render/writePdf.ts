import { PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import type { DocumentLayout, Page } from '../layout/page';
import { MM_PER_POINT } from '../layout/units';
import { sleep } from '../sleep';

export type DrawPdfPage = (page: Page, pdfPage: PDFPage) => Promise<void>;

/** Lays out and draws one page at a time, and yields between pages so that the UI stays responsive. */
export async function writePdf(
  layout: DocumentLayout,
  title: string,
  drawPage: DrawPdfPage,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator('Shiftline');
  for (let index = 0; index < layout.pageCount; index++) {
    const page = layout.getPage(index);
    await drawPage(
      page,
      pdf.addPage([page.widthMm / MM_PER_POINT, page.heightMm / MM_PER_POINT]),
    );
    await sleep(0);
  }
  // Object streams need PDF 1.5, which older printers do not read.
  return pdf.save({ useObjectStreams: false });
}
