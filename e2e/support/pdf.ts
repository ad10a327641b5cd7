/** Reads exported PDFs with PDFium, the engine of Chrome's and Android's viewers. */
import { PDFiumLibrary } from '@hyzyla/pdfium';

const DARK_GRAY_LEVEL = 128;

async function loadFirstPage(pdf: Uint8Array) {
  const library = await PDFiumLibrary.init();
  return (await library.loadDocument(pdf)).getPage(0);
}

export async function extractPdfText(pdf: Uint8Array): Promise<string> {
  return (await loadFirstPage(pdf)).getText();
}

/** Renders the first page, and returns the fraction of its pixels that are dark. */
export async function measureDarkPixelRatio(pdf: Uint8Array): Promise<number> {
  const page = await loadFirstPage(pdf);
  const { data } = await page.render({
    scale: 2,
    render: 'bitmap',
    colorSpace: 'Gray',
  });
  return data.filter(level => level < DARK_GRAY_LEVEL).length / data.length;
}
