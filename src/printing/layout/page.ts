import type { Logo } from '../../models/printTemplate';
import type { FontWeight, Glyph, PrintFont } from './fontLibrary';

export type Bounds = {
  xMm: number;
  yMm: number;
  widthMm: number;
  heightMm: number;
};

/** Consecutive glyphs of one font. `yMm` is the baseline. */
export type TextRun = {
  kind: 'text';
  xMm: number;
  yMm: number;
  widthMm: number;
  text: string;
  glyphs: Glyph[];
  /** Null when no bundled font has these characters, so that only the phone's fonts can draw them. */
  font: PrintFont | null;
  fontSizeMm: number;
  weight: FontWeight;
  gray: number;
};

export type Rectangle = Bounds & { kind: 'rectangle'; gray: number };

export type PageImage = Bounds & { kind: 'image'; logo: Logo };

export type Primitive = TextRun | Rectangle | PageImage;

/** Primitives in painting order, positioned from the paper's top-left corner. */
export type Page = {
  widthMm: number;
  heightMm: number;
  primitives: Primitive[];
};

/** Builds each page on demand, so that memory does not grow with `pageCount`. */
export type DocumentLayout = {
  pageCount: number;
  getPage(index: number): Page;
};

export function translatePrimitives(
  primitives: Primitive[],
  xMm: number,
  yMm: number,
): Primitive[] {
  return primitives.map(primitive => ({
    ...primitive,
    xMm: primitive.xMm + xMm,
    yMm: primitive.yMm + yMm,
  }));
}

export function getTextRuns(page: Page): TextRun[] {
  return page.primitives.filter(primitive => primitive.kind === 'text');
}

export function needsSystemFont(page: Page): boolean {
  return getTextRuns(page).some(run => run.font === null);
}
