import type { Page, Primitive } from '../layout/page';
import {
  convertDotsToMm,
  convertMmToDots,
  roundLengthToDots,
} from '../layout/units';

export type DotGrid = {
  dpi: number;
  /** A wider page is cropped about its center, as the print head is centered on the paper. */
  printableWidthDots?: number;
};

/**
 * Crops a page to the printable width and moves every primitive onto whole dots, so that the
 * rasteriser and a captured view put frames and barcodes on the same dots.
 */
export function alignPageToDots(page: Page, grid: DotGrid): Page {
  const { dpi, printableWidthDots = Infinity } = grid;
  const paperWidthDots = convertMmToDots(page.widthMm, dpi);
  const widthDots = Math.min(paperWidthDots, printableWidthDots);
  const cropDots = Math.floor((paperWidthDots - widthDots) / 2);

  function alignPrimitive(primitive: Primitive): Primitive {
    const yMm = convertDotsToMm(convertMmToDots(primitive.yMm, dpi), dpi);
    if (primitive.kind === 'text') {
      // Glyphs are rounded one by one when drawn; rounding the run too would double the error.
      const xMm = primitive.xMm - convertDotsToMm(cropDots, dpi);
      return { ...primitive, xMm, yMm };
    }
    return {
      ...primitive,
      xMm: convertDotsToMm(convertMmToDots(primitive.xMm, dpi) - cropDots, dpi),
      yMm,
      widthMm: roundLengthToDots(primitive.widthMm, dpi),
      heightMm: roundLengthToDots(primitive.heightMm, dpi),
    };
  }

  return {
    widthMm: convertDotsToMm(widthDots, dpi),
    heightMm: roundLengthToDots(page.heightMm, dpi),
    primitives: page.primitives.map(alignPrimitive),
  };
}
