import type { TextElement } from '../../models/printTemplate';
import { resolveText } from '../template/placeholders';
import { fitText, measureWidthEm, type FittedText } from './fitText';
import type { Glyph } from './fontLibrary';
import { getAlignedX, type LayoutContext } from './layoutContext';
import type { TextRun } from './page';
import { MM_PER_POINT } from './units';

/** Part of the template format: the server uses the same ratio to check that bands fit the page. */
export const LINE_HEIGHT_RATIO = 1.3;

/** Returns the distance from the band's top to the bottom of the element's last line. */
export function measureTextBottom(
  element: TextElement,
  context: LayoutContext,
): number {
  const { lines, fontSizeMm } = fitElement(element, context);
  return element.yMm + lines.length * fontSizeMm * LINE_HEIGHT_RATIO;
}

export function layoutText(
  element: TextElement,
  context: LayoutContext,
): TextRun[] {
  const { lines, fontSizeMm } = fitElement(element, context);
  // A single shrunk line keeps its baseline, so that it stays level with its neighbors.
  const ascentMm =
    lines.length === 1 ? element.fontSizePt * MM_PER_POINT : fontSizeMm;

  return lines.flatMap((line, lineIndex) => {
    let nextXMm = getAlignedX(element, measureWidthEm(line) * fontSizeMm);
    return groupByFont(line).map((glyphs): TextRun => {
      const xMm = nextXMm;
      const widthMm = measureWidthEm(glyphs) * fontSizeMm;
      nextXMm += widthMm;
      return {
        kind: 'text',
        xMm,
        yMm:
          element.yMm + ascentMm + lineIndex * fontSizeMm * LINE_HEIGHT_RATIO,
        widthMm,
        text: glyphs.map(glyph => glyph.character).join(''),
        glyphs,
        font: glyphs[0].font,
        fontSizeMm,
        weight: element.weight ?? 'regular',
        gray: element.gray ?? 0,
      };
    });
  });
}

function fitElement(element: TextElement, context: LayoutContext): FittedText {
  const { weight = 'regular', maxLines = 1 } = element;
  const { fontLibrary } = context;
  const text = resolveText(element, context);
  const paragraphs = maxLines === 1 ? [text] : text.split('\n');
  return fitText(
    paragraphs.map(paragraph =>
      fontLibrary.getGlyphs(paragraph.trim(), weight),
    ),
    {
      widthMm: element.widthMm,
      fontSizeMm: element.fontSizePt * MM_PER_POINT,
      maxLines,
      shrinkToFit: context.shrinkToFit,
      ellipsis: fontLibrary.getGlyphs('…', weight)[0],
    },
  );
}

/** A space stays in a system-font run, so that the phone orders right-to-left words itself. */
function groupByFont(glyphs: Glyph[]): Glyph[][] {
  const runs: Glyph[][] = [];
  for (const glyph of glyphs) {
    const run = runs[runs.length - 1];
    const continuesRun =
      run?.[0].font === glyph.font ||
      (run?.[0].font === null && glyph.character === ' ');
    if (continuesRun) {
      run.push(glyph);
    } else {
      runs.push([glyph]);
    }
  }
  return runs;
}
