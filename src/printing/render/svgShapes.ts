import type { Glyph as FontGlyph } from 'fontkit';
import type { Page, PageImage, Rectangle, TextRun } from '../layout/page';

/** System text is drawn at this size and scaled down, because phones hint small sizes coarsely. */
export const SYSTEM_FONT_SIZE = 100;

export type SvgShape =
  | { kind: 'path'; path: string; color: string; transform?: string }
  | {
      kind: 'systemText';
      text: string;
      isBold: boolean;
      color: string;
      transform: string;
    }
  | PageImage;

/** `path` is relative to the start point, so that one string serves every use of the glyph. */
type Contour = { startX: number; startY: number; path: string };

const contourCache = new WeakMap<FontGlyph, Contour[]>();

/**
 * Converts a page into SVG shapes whose unit is the millimetre. Text becomes the same outlines
 * that the PDF and the printer get.
 */
export function convertPageToSvgShapes(page: Page): SvgShape[] {
  const shapes: SvgShape[] = [];
  for (const primitive of page.primitives) {
    if (primitive.kind === 'rectangle') {
      appendRectangle(shapes, primitive);
    } else {
      shapes.push(
        primitive.kind === 'text' ? convertText(primitive) : primitive,
      );
    }
  }
  return shapes;
}

function formatGray(gray: number): string {
  return `rgb(${gray},${gray},${gray})`;
}

/** Consecutive rectangles of one color share a path, which leaves no seams inside a QR code. */
function appendRectangle(shapes: SvgShape[], rectangle: Rectangle): void {
  const [x, y, width, height] = [
    rectangle.xMm,
    rectangle.yMm,
    rectangle.widthMm,
    rectangle.heightMm,
  ].map(lengthMm => Number(lengthMm.toFixed(4)));
  const path = `M${x} ${y}h${width}v${height}h${-width}z`;
  const color = formatGray(rectangle.gray);
  const previous = shapes[shapes.length - 1];
  if (
    previous?.kind === 'path' &&
    !previous.transform &&
    previous.color === color
  ) {
    previous.path += path;
  } else {
    shapes.push({ kind: 'path', path, color });
  }
}

function convertText(run: TextRun): SvgShape {
  const color = formatGray(run.gray);
  const translation = `translate(${run.xMm} ${run.yMm})`;
  if (!run.font) {
    return {
      kind: 'systemText',
      text: run.text,
      isBold: run.weight === 'bold',
      color,
      transform: `${translation} scale(${run.fontSizeMm / SYSTEM_FONT_SIZE})`,
    };
  }

  let path = '';
  let penX = 0;
  for (const glyph of run.glyphs) {
    const outline = glyph.outline!;
    for (const contour of getContours(outline)) {
      path += `M${penX + contour.startX} ${contour.startY}${contour.path}z`;
    }
    penX += outline.advanceWidth;
  }
  const scale = run.fontSizeMm / run.font.face.unitsPerEm;
  const transform = `${translation} scale(${scale} ${-scale})`;
  return { kind: 'path', path, color, transform };
}

function getContours(outline: FontGlyph): Contour[] {
  const contours = contourCache.get(outline) ?? buildContours(outline);
  contourCache.set(outline, contours);
  return contours;
}

function buildContours(outline: FontGlyph): Contour[] {
  const contours: Contour[] = [];
  let point = [0, 0];
  for (const { command, args } of outline.path.commands) {
    if (command === 'moveTo') {
      contours.push({ startX: args[0], startY: args[1], path: '' });
    } else if (command !== 'closePath') {
      const offsets = args.map((value, index) => value - point[index % 2]);
      const letter = command === 'lineTo' ? 'l' : 'q';
      contours[contours.length - 1].path += letter + offsets.join(' ');
    }
    point = args.slice(-2);
  }
  return contours;
}
