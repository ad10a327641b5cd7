import { Buffer } from 'buffer';
import type { Glyph } from '../layout/fontLibrary';
import type {
  Bounds,
  Page,
  PageImage,
  Rectangle,
  TextRun,
} from '../layout/page';
import { convertMmToDots, MM_PER_INCH } from '../layout/units';
import { alignPageToDots, type DotGrid } from './alignPageToDots';
import type { GrayImage } from './bitmap';
import { decodePng } from './decodePng';
import { rasterizeGlyph, type GlyphMask } from './rasterizeGlyph';
import { getLuminance } from './thresholdImage';

type Canvas = GrayImage & {
  dpi: number;
  masksByFontSize: Map<number, Map<Glyph, GlyphMask>>;
};

/** Draws an anti-aliased page on white. Throws when the page needs a system font. */
export function rasterizePage(page: Page, grid: DotGrid): GrayImage {
  const { widthMm, heightMm, primitives } = alignPageToDots(page, grid);
  const width = convertMmToDots(widthMm, grid.dpi);
  const height = convertMmToDots(heightMm, grid.dpi);
  const bytesPerRow = Math.ceil(width / 8) * 8;
  const data = new Uint8Array(bytesPerRow * height).fill(255);
  const canvas: Canvas = {
    width,
    height,
    data,
    dpi: grid.dpi,
    bytesPerRow,
    masksByFontSize: new Map(),
  };

  for (const primitive of primitives) {
    if (primitive.kind === 'text') {
      drawText(canvas, primitive);
    } else if (primitive.kind === 'rectangle') {
      drawRectangle(canvas, primitive);
    } else {
      drawImage(canvas, primitive);
    }
  }
  return { width, height, bytesPerRow, data };
}

function convertBoundsToDots(bounds: Bounds, dpi: number) {
  return {
    left: convertMmToDots(bounds.xMm, dpi),
    top: convertMmToDots(bounds.yMm, dpi),
    width: convertMmToDots(bounds.widthMm, dpi),
    height: convertMmToDots(bounds.heightMm, dpi),
  };
}

/** Returns the columns and rows of `area` that are on the canvas; the ends are exclusive. */
function clipToCanvas(canvas: Canvas, area: Omit<GlyphMask, 'coverage'>) {
  const startX = Math.max(0, area.left);
  return {
    startX,
    endX: Math.max(startX, Math.min(canvas.width, area.left + area.width)),
    startY: Math.max(0, area.top),
    endY: Math.min(canvas.height, area.top + area.height),
  };
}

function drawRectangle(canvas: Canvas, rectangle: Rectangle): void {
  const area = convertBoundsToDots(rectangle, canvas.dpi);
  const { startX, endX, startY, endY } = clipToCanvas(canvas, area);
  for (let y = startY; y < endY; y++) {
    const rowIndex = y * canvas.bytesPerRow;
    canvas.data.fill(rectangle.gray, rowIndex + startX, rowIndex + endX);
  }
}

/** Samples the nearest pixel. */
function drawImage(canvas: Canvas, image: PageImage): void {
  const source = decodePng(Buffer.from(image.logo.pngBase64, 'base64'));
  const sourcePixels = new Int32Array(source.data.buffer);
  const area = convertBoundsToDots(image, canvas.dpi);
  const { startX, endX, startY, endY } = clipToCanvas(canvas, area);
  const scaleX = source.width / area.width;
  const scaleY = source.height / area.height;
  for (let y = startY; y < endY; y++) {
    const sourceRow = Math.floor((y - area.top + 0.5) * scaleY) * source.width;
    for (let x = startX; x < endX; x++) {
      const sourceX = Math.floor((x - area.left + 0.5) * scaleX);
      canvas.data[y * canvas.bytesPerRow + x] = getLuminance(
        sourcePixels[sourceRow + sourceX],
      );
    }
  }
}

function drawText(canvas: Canvas, run: TextRun): void {
  const masks = canvas.masksByFontSize.get(run.fontSizeMm) ?? new Map();
  canvas.masksByFontSize.set(run.fontSizeMm, masks);
  const dotsPerEm = (run.fontSizeMm * canvas.dpi) / MM_PER_INCH;
  const baseline = convertMmToDots(run.yMm, canvas.dpi);
  let penXMm = run.xMm;

  for (const glyph of run.glyphs) {
    if (!glyph.font || !glyph.outline) {
      throw new Error(`No bundled font has a glyph for "${glyph.character}"`);
    }
    let mask = masks.get(glyph);
    if (!mask) {
      const dotsPerUnit = dotsPerEm / glyph.font.face.unitsPerEm;
      mask = rasterizeGlyph(glyph.outline, dotsPerUnit);
      masks.set(glyph, mask);
    }
    const penX = convertMmToDots(penXMm, canvas.dpi);
    drawMask(canvas, mask, penX, baseline, run.gray);
    penXMm += glyph.advanceEm * run.fontSizeMm;
  }
}

/** This loop runs for every glyph pixel without a JIT compiler, so it uses integers only. */
function drawMask(
  canvas: Canvas,
  mask: GlyphMask,
  penX: number,
  baseline: number,
  gray: number,
): void {
  const { data } = canvas;
  const { coverage, width, height } = mask;
  const left = penX + mask.left;
  const top = baseline + mask.top;
  const { startX, endX, startY, endY } = clipToCanvas(canvas, {
    left,
    top,
    width,
    height,
  });
  for (let y = startY; y < endY; y++) {
    const maskRow = (y - top) * width - left;
    const canvasOffset = y * canvas.bytesPerRow - maskRow;
    for (
      let index = maskRow + startX, end = maskRow + endX;
      index < end;
      index++
    ) {
      const alpha = coverage[index];
      if (alpha === 0) {
        continue;
      }
      const pixelIndex = canvasOffset + index;
      if (alpha === 255) {
        data[pixelIndex] = gray;
      } else {
        const background = data[pixelIndex];
        data[pixelIndex] =
          background + (((gray - background) * alpha + 128) >> 8);
      }
    }
  }
}
