import type {
  LineElement,
  Logo,
  LogoElement,
} from '../../models/printTemplate';
import { getAlignedX } from './layoutContext';
import type { Bounds, PageImage, Rectangle } from './page';
import { roundLengthToDots } from './units';

export function layoutRectangle(bounds: Bounds, gray = 0): Rectangle {
  const { xMm, yMm, widthMm, heightMm } = bounds;
  return { kind: 'rectangle', xMm, yMm, widthMm, heightMm, gray };
}

export function layoutLine(element: LineElement): Rectangle[] {
  const { xMm, yMm, widthMm, thicknessMm, gray } = element;
  const dashMm = Math.min(element.dashMm ?? widthMm, widthMm);
  // Gaps stretch a little, so that a dashed line starts and ends with a dash.
  const gapCount = Math.floor((widthMm - dashMm) / (2 * dashMm));
  const pitchMm = gapCount === 0 ? 0 : (widthMm - dashMm) / gapCount;
  return Array.from({ length: gapCount + 1 }, (_, index) =>
    layoutRectangle(
      {
        xMm: xMm + index * pitchMm,
        yMm,
        widthMm: dashMm,
        heightMm: thicknessMm,
      },
      gray,
    ),
  );
}

/** Sizes are whole dots at `dpi`, so that the four edges meet exactly wherever the frame starts. */
export function layoutFrame(
  frame: Bounds & { thicknessMm: number; gray?: number },
  dpi: number,
): Rectangle[] {
  const widthMm = roundLengthToDots(frame.widthMm, dpi);
  const heightMm = roundLengthToDots(frame.heightMm, dpi);
  const thicknessMm = roundLengthToDots(frame.thicknessMm, dpi);
  const horizontalEdge = { ...frame, widthMm, heightMm: thicknessMm };
  const verticalEdge = { ...frame, widthMm: thicknessMm, heightMm };
  return [
    horizontalEdge,
    { ...horizontalEdge, yMm: frame.yMm + heightMm - thicknessMm },
    verticalEdge,
    { ...verticalEdge, xMm: frame.xMm + widthMm - thicknessMm },
  ].map(edge => layoutRectangle(edge, frame.gray));
}

export function layoutLogo(element: LogoElement, logo: Logo): PageImage {
  const mmPerPixel = Math.min(
    element.widthMm / logo.widthPx,
    element.heightMm / logo.heightPx,
  );
  const widthMm = logo.widthPx * mmPerPixel;
  const heightMm = logo.heightPx * mmPerPixel;
  return {
    kind: 'image',
    xMm: getAlignedX(element, widthMm),
    yMm: element.yMm + (element.heightMm - heightMm) / 2,
    widthMm,
    heightMm,
    logo,
  };
}
