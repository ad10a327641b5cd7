import type { Glyph } from './fontLibrary';
import { MM_PER_POINT } from './units';

/** Smaller text is illegible on a 203 dpi printer, so it is truncated instead. */
const MIN_FONT_SIZE_MM = 5 * MM_PER_POINT;
const SHRINK_STEP_RATIO = 0.97;

const IDEOGRAPHIC_START = '\u2e80';
const CLOSING_PUNCTUATION = '，。、；：！？）」』】》,.;:!?)';
const OPENING_PUNCTUATION = '（「『【《(';

export type TextBox = {
  widthMm: number;
  fontSizeMm: number;
  maxLines: number;
  shrinkToFit: boolean;
  ellipsis: Glyph;
};

export type FittedText = { lines: Glyph[][]; fontSizeMm: number };

export function measureWidthEm(glyphs: Glyph[]): number {
  return glyphs.reduce((widthEm, glyph) => widthEm + glyph.advanceEm, 0);
}

/**
 * Wraps paragraphs into a field that is `maxLines` tall at its own font size. Text that overflows
 * is shrunk when `shrinkToFit` is set, and what still overflows ends in an ellipsis.
 */
export function fitText(paragraphs: Glyph[][], field: TextBox): FittedText {
  const minFontSizeMm = field.shrinkToFit
    ? Math.min(MIN_FONT_SIZE_MM, field.fontSizeMm)
    : field.fontSizeMm;
  let fontSizeMm = field.fontSizeMm;

  while (true) {
    const widthEm = field.widthMm / fontSizeMm;
    const lineLimit = Math.floor(
      field.maxLines * (field.fontSizeMm / fontSizeMm),
    );
    const lines = paragraphs.flatMap(glyphs => wrapLines(glyphs, widthEm));
    const fitsField =
      lines.length <= lineLimit &&
      lines.every(line => measureWidthEm(trimEnd(line)) <= widthEm);
    if (fitsField) {
      return { lines: lines.map(trimEnd), fontSizeMm };
    }
    if (fontSizeMm === minFontSizeMm) {
      const lastLine = truncateLine(
        lines.slice(Math.min(lineLimit, lines.length) - 1).flat(),
        widthEm,
        field.ellipsis,
      );
      const fullLines = lines.slice(0, -1).slice(0, lineLimit - 1);
      return { lines: [...fullLines.map(trimEnd), lastLine], fontSizeMm };
    }
    fontSizeMm = Math.max(minFontSizeMm, fontSizeMm * SHRINK_STEP_RATIO);
  }
}

/** Greedy wrapping. A word wider than the line is split. Lines keep their trailing space. */
function wrapLines(glyphs: Glyph[], maxWidthEm: number): Glyph[][] {
  const lines: Glyph[][] = [];
  let startIndex = 0;
  while (startIndex < glyphs.length) {
    const endIndex = findLineEnd(glyphs, startIndex, maxWidthEm);
    lines.push(glyphs.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return lines;
}

function findLineEnd(
  glyphs: Glyph[],
  startIndex: number,
  maxWidthEm: number,
): number {
  let overflowIndex = startIndex + 1;
  let widthEm = glyphs[startIndex].advanceEm;
  for (; overflowIndex < glyphs.length; overflowIndex++) {
    const glyph = glyphs[overflowIndex];
    widthEm += glyph.advanceEm;
    if (widthEm > maxWidthEm && glyph.character !== ' ') {
      break;
    }
  }
  if (overflowIndex === glyphs.length) {
    return overflowIndex;
  }
  for (let index = overflowIndex; index > startIndex; index--) {
    if (canBreakBetween(glyphs[index - 1].character, glyphs[index].character)) {
      return index;
    }
  }
  return overflowIndex;
}

function canBreakBetween(previous: string, next: string): boolean {
  if (
    next === ' ' ||
    CLOSING_PUNCTUATION.includes(next) ||
    OPENING_PUNCTUATION.includes(previous)
  ) {
    return false;
  }
  return (
    previous === ' ' ||
    previous >= IDEOGRAPHIC_START ||
    next >= IDEOGRAPHIC_START
  );
}

function truncateLine(
  glyphs: Glyph[],
  maxWidthEm: number,
  ellipsis: Glyph,
): Glyph[] {
  let widthEm = ellipsis.advanceEm;
  const overflowIndex = glyphs.findIndex(glyph => {
    widthEm += glyph.advanceEm;
    return widthEm > maxWidthEm;
  });
  const visibleGlyphs =
    overflowIndex === -1 ? glyphs : glyphs.slice(0, overflowIndex);
  return [...trimEnd(visibleGlyphs), ellipsis];
}

function trimEnd(glyphs: Glyph[]): Glyph[] {
  return glyphs[glyphs.length - 1]?.character === ' '
    ? glyphs.slice(0, -1)
    : glyphs;
}
