import type { Glyph as FontGlyph, PathCommand } from 'fontkit';

const SCANLINES_PER_ROW = 8;
const SEGMENTS_PER_CURVE = 4;

/** Coverage from 0 to 255 for each dot. `left` and `top` are relative to the pen on the baseline. */
export type GlyphMask = {
  left: number;
  top: number;
  width: number;
  height: number;
  coverage: Uint8Array;
};

type EdgeCallback = (x0: number, y0: number, x1: number, y1: number) => void;

/**
 * Each edge adds its signed contribution to the dots where it crosses a scanline. The running sum along
 * a row is then the coverage of each dot.
 */
export function rasterizeGlyph(
  outline: FontGlyph,
  dotsPerUnit: number,
): GlyphMask {
  const { commands, cbox } = outline.path;
  if (commands.length === 0) {
    return { left: 0, top: 0, width: 0, height: 0, coverage: new Uint8Array() };
  }
  const left = Math.floor(cbox.minX * dotsPerUnit);
  const top = Math.floor(-cbox.maxY * dotsPerUnit);
  const width = Math.ceil(cbox.maxX * dotsPerUnit) - left + 2;
  const height = Math.ceil(-cbox.minY * dotsPerUnit) - top;
  const deltas = new Float32Array(width * height);

  forEachEdge(commands, (x0, y0, x1, y1) => {
    const startLine = (-y0 * dotsPerUnit - top) * SCANLINES_PER_ROW;
    const endLine = (-y1 * dotsPerUnit - top) * SCANLINES_PER_ROW;
    const startX = x0 * dotsPerUnit - left;
    const slope = ((x1 - x0) * dotsPerUnit) / (endLine - startLine);
    const contribution = (endLine > startLine ? 255 : -255) / SCANLINES_PER_ROW;
    const firstLine = Math.round(Math.min(startLine, endLine));
    const lastLine = Math.round(Math.max(startLine, endLine));
    for (let line = firstLine; line < lastLine; line++) {
      const x = startX + (line + 0.5 - startLine) * slope;
      const column = Math.trunc(x);
      const index = Math.trunc(line / SCANLINES_PER_ROW) * width + column;
      deltas[index] += contribution * (1 - (x - column));
      deltas[index + 1] += contribution * (x - column);
    }
  });

  // Contours are closed, so the sum is back at zero at the end of every row.
  const coverage = new Uint8Array(deltas.length);
  let sum = 0;
  for (let index = 0; index < deltas.length; index++) {
    sum += deltas[index];
    coverage[index] = Math.min(255, Math.abs(sum) + 0.5);
  }
  return { left, top, width, height, coverage };
}

/** Flattens a TrueType outline, whose curves are all quadratic, into straight edges. */
function forEachEdge(commands: PathCommand[], onEdge: EdgeCallback): void {
  let contourStart = [0, 0];
  let x = 0;
  let y = 0;

  function addEdge(nextX: number, nextY: number) {
    onEdge(x, y, nextX, nextY);
    x = nextX;
    y = nextY;
  }

  for (const { command, args } of commands) {
    if (command === 'moveTo') {
      contourStart = args;
      x = args[0];
      y = args[1];
    } else if (command === 'lineTo') {
      addEdge(args[0], args[1]);
    } else if (command === 'closePath') {
      addEdge(contourStart[0], contourStart[1]);
    } else {
      const startX = x;
      const startY = y;
      for (let step = 1; step <= SEGMENTS_PER_CURVE; step++) {
        const t = step / SEGMENTS_PER_CURVE;
        const u = 1 - t;
        addEdge(
          u * u * startX + 2 * u * t * args[0] + t * t * args[2],
          u * u * startY + 2 * u * t * args[1] + t * t * args[3],
        );
      }
    }
  }
}
