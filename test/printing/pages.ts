import {
  layoutDocument,
  type LayoutOptions,
} from '../../src/printing/layout/layoutDocument';
import {
  getTextRuns,
  type DocumentLayout,
  type Page,
} from '../../src/printing/layout/page';
import type { DotGrid } from '../../src/printing/render/alignPageToDots';
import type { RgbaImage } from '../../src/printing/render/bitmap';
import { rasterizePage } from '../../src/printing/render/rasterizePage';
import type {
  PrintDocument,
  Template,
} from '../../src/printing/template/template';
import { createTestFontLibrary } from './fonts';

const fontLibrary = createTestFontLibrary();

/** Lays a document out with fonts that are loaded once for each test file. */
export function layoutWithFonts(
  template: Template,
  document: PrintDocument,
  options: Omit<LayoutOptions, 'fontLibrary'> = {},
): Promise<DocumentLayout> {
  return layoutDocument(template, document, { fontLibrary, ...options });
}

/** Rasterises a page into the pixel format of a decoded capture. */
export function rasterizeToRgba(page: Page, grid: DotGrid): RgbaImage {
  const { width, height, bytesPerRow, data } = rasterizePage(page, grid);
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = 0xff000000 + data[y * bytesPerRow + x] * 0x010101;
    }
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

export function listPages(layout: DocumentLayout): Page[] {
  return Array.from({ length: layout.pageCount }, (_, index) =>
    layout.getPage(index),
  );
}

export function listTexts(page: Page): string[] {
  return getTextRuns(page).map(run => run.text);
}
