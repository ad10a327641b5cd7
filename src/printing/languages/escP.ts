import {
  concatBytes,
  CR,
  encodeUint16LE,
  ESC,
  FF,
  getTrimmedLength,
  toBytes,
} from '../bytes';
import { convertMmToDots } from '../layout/units';
import type { MonochromeBitmap } from '../render/bitmap';
import {
  BYTES_PER_COLUMN,
  getBand,
  STRIP_HEIGHT_DOTS,
  transposeStrip,
} from './bitmapSlices';
import type { JobSetup, RasterLanguage } from './rasterLanguage';

const ESC_P_DPI = 180;
const TRIPLE_DENSITY_24_DOT = 39;
/** ESC $ positions the head in units of 1/60 inch. */
const DOTS_PER_POSITION_UNIT = 3;
const MAX_FEED_DOTS = 255;
const SIXTH_INCH_DOTS = 30;
const WIDE_CARRIAGE_DOTS = 2448;
const MAX_FORM_LINE_COUNT = 127;

const INITIALIZE = toBytes(ESC, '@');
/** Bidirectional printing misaligns vertical lines. */
const PRINT_UNIDIRECTIONALLY = toBytes(ESC, 'U', 1);
const SET_SIXTH_INCH_LINE_SPACING = toBytes(ESC, '2');
const CANCEL_PERFORATION_SKIP = toBytes(ESC, 'O');

/** ESC/P for 24-pin dot-matrix printers, at 180 dpi. It has no status reply. */
export const escP: RasterLanguage = {
  encodeJobStart: ({ paperHeightMm }) =>
    toBytes(
      INITIALIZE,
      PRINT_UNIDIRECTIONALLY,
      paperHeightMm === null ? '' : encodeFormLength(paperHeightMm),
      CANCEL_PERFORATION_SKIP,
    ),
  encodePage,
  hasCopyCommand: false,
  drainBytesPerSecond: 6_000,
  paddingByteCount: WIDE_CARRIAGE_DOTS * BYTES_PER_COLUMN,
};

/**
 * ESC C counts lines of the current spacing. A length that is not a multiple of 1/6 inch
 * uses the closest other spacing, because the error accumulates from form to form.
 */
function encodeFormLength(paperHeightMm: number): Uint8Array {
  const lengthDots = convertMmToDots(paperHeightMm, ESC_P_DPI);
  const getLineCount = (spacingDots: number) =>
    Math.min(MAX_FORM_LINE_COUNT, Math.round(lengthDots / spacingDots));
  const getError = (spacingDots: number) =>
    Math.abs(getLineCount(spacingDots) * spacingDots - lengthDots);

  let bestSpacingDots = SIXTH_INCH_DOTS;
  for (let spacingDots = 1; spacingDots <= MAX_FEED_DOTS; spacingDots++) {
    if (getError(spacingDots) < getError(bestSpacingDots)) {
      bestSpacingDots = spacingDots;
    }
  }
  return toBytes(
    bestSpacingDots === SIXTH_INCH_DOTS
      ? SET_SIXTH_INCH_LINE_SPACING
      : toBytes(ESC, '3', bestSpacingDots),
    toBytes(ESC, 'C', getLineCount(bestSpacingDots)),
  );
}

/** Each strip starts at the next row with a black dot, so the head makes no pass over blank rows. */
function encodePage(
  bitmap: MonochromeBitmap,
  { paperHeightMm }: JobSetup,
): Uint8Array {
  const commands: Uint8Array[] = [];
  let headTop = 0;
  let top = 0;
  while (top < bitmap.heightDots) {
    if (getTrimmedLength(getBand(bitmap, top, 1).data) === 0) {
      top++;
    } else {
      commands.push(
        encodeFeed(top - headTop),
        encodeStrip(getBand(bitmap, top, STRIP_HEIGHT_DOTS)),
      );
      headTop = top;
      top += STRIP_HEIGHT_DOTS;
    }
  }
  commands.push(
    paperHeightMm === null
      ? encodeFeed(bitmap.heightDots - headTop)
      : toBytes(FF),
  );
  return concatBytes(commands);
}

function encodeFeed(distanceDots: number): Uint8Array {
  const commands: Uint8Array[] = [];
  for (
    let remainingDots = distanceDots;
    remainingDots > 0;
    remainingDots -= MAX_FEED_DOTS
  ) {
    commands.push(toBytes(ESC, 'J', Math.min(remainingDots, MAX_FEED_DOTS)));
  }
  return concatBytes(commands);
}

/** Omits the blank columns at both ends of the strip. */
function encodeStrip(strip: MonochromeBitmap): Uint8Array {
  const columns = transposeStrip(strip);
  const firstBlackColumn = Math.floor(
    columns.findIndex(byte => byte !== 0) / BYTES_PER_COLUMN,
  );
  const position = Math.floor(firstBlackColumn / DOTS_PER_POSITION_UNIT);
  const startColumn = position * DOTS_PER_POSITION_UNIT;
  const endColumn = Math.ceil(getTrimmedLength(columns) / BYTES_PER_COLUMN);
  return toBytes(
    toBytes(ESC, '$', encodeUint16LE(position)),
    toBytes(
      ESC,
      '*',
      TRIPLE_DENSITY_24_DOT,
      encodeUint16LE(endColumn - startColumn),
    ),
    columns.subarray(
      startColumn * BYTES_PER_COLUMN,
      endColumn * BYTES_PER_COLUMN,
    ),
    CR,
  );
}
