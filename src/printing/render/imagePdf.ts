import { DEFAULT_DPI } from '../layout/layoutDocument';
import type { DocumentLayout } from '../layout/page';
import { MM_PER_INCH } from '../layout/units';
import { alignPageToDots } from './alignPageToDots';
import { getMaxViewWidthPx, type CapturePage } from './capturePage';
import { writePdf } from './writePdf';

/** Captures pages as JPEG, which a PDF embeds without decoding it. */
export function writeImagePdf(
  layout: DocumentLayout,
  title: string,
  capturePage: CapturePage,
): Promise<Uint8Array> {
  return writePdf(layout, title, async (page, pdfPage) => {
    const maxDpi = (getMaxViewWidthPx(page) / page.widthMm) * MM_PER_INCH;
    const dpi = Math.min(DEFAULT_DPI, Math.floor(maxDpi));
    const jpeg = await capturePage(alignPageToDots(page, { dpi }), {
      dpi,
      format: 'jpg',
    });
    // pdf-lib reads the JPEG from the start of its ArrayBuffer, so it needs its own copy.
    const image = await pdfPage.doc.embedJpg(new Uint8Array(jpeg));
    pdfPage.drawImage(image, pdfPage.getSize());
  });
}
