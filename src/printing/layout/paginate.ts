import type { MeasuredBand } from './layoutBand';

export const MAX_PAGE_COUNT = 100;
const HEIGHT_TOLERANCE_MM = 1e-6;

export class PageLimitError extends Error {
  constructor(pageCount: number) {
    super(`pageCount is ${pageCount}; the limit is ${MAX_PAGE_COUNT}`);
    this.name = 'PageLimitError';
  }
}

/** Splits bands into pages of at most `rowLimit` detail rows and `availableHeightMm`. */
export function paginate(
  bands: MeasuredBand[],
  availableHeightMm: number,
  rowLimit: number,
): MeasuredBand[][] {
  const pages: MeasuredBand[][] = [[]];
  let usedHeightMm = 0;
  for (const band of bands) {
    // Detail rows precede every other band, so the page's length is its row count here.
    const bandCount = pages[pages.length - 1].length;
    const exceedsRowLimit = band.row !== undefined && bandCount >= rowLimit;
    const exceedsHeight =
      usedHeightMm + band.heightMm > availableHeightMm + HEIGHT_TOLERANCE_MM;
    if (bandCount > 0 && (exceedsRowLimit || exceedsHeight)) {
      pages.push([]);
      usedHeightMm = 0;
    }
    pages[pages.length - 1].push(band);
    usedHeightMm += band.heightMm;
  }
  if (pages.length > MAX_PAGE_COUNT) {
    throw new PageLimitError(pages.length);
  }
  return pages;
}
