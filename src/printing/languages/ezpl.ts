import { concatBytes, CR, getTrimmedLength, toBytes } from '../bytes';
import { convertDotsToMm } from '../layout/units';
import type { MonochromeBitmap } from '../render/bitmap';
import { splitIntoBands } from './bitmapSlices';
import { checkEzplStatus } from './ezplStatus';
import type { JobSetup, RasterLanguage } from './rasterLanguage';

const BLOCK_HEIGHT_DOTS = 8;
/** A template overrides these two defaults with ^Q and ^H in its custom commands. */
const LABEL_GAP_MM = 3;
const DARKNESS = 10;

/** Godex EZPL. The printer keeps its settings between jobs, so each job sets all that it uses. */
export const ezpl: RasterLanguage = {
  encodeJobStart,
  encodePage,
  hasCopyCommand: true,
  checkStatus: checkEzplStatus,
  drainBytesPerSecond: 48_000,
};

function encodeJobStart({
  paperWidthMm,
  paperHeightMm,
  copyCount,
}: JobSetup): Uint8Array {
  return toBytes(
    paperHeightMm === null
      ? ''
      : `^Q${Math.round(paperHeightMm)},${LABEL_GAP_MM}\r`,
    `^W${Math.round(paperWidthMm)}\r`,
    `^H${DARKNESS}\r`,
    `^P${copyCount}\r`,
    // ^C multiplies ^P, and another program may have left it above 1.
    '^C1\r',
  );
}

function encodePage(
  bitmap: MonochromeBitmap,
  { paperHeightMm, dpi }: JobSetup,
): Uint8Array {
  // Continuous paper has no gap, and each page has the length of its content.
  const pageLengthMm = Math.ceil(convertDotsToMm(bitmap.heightDots, dpi));
  return toBytes(
    paperHeightMm === null ? `^Q${pageLengthMm},0\r` : '',
    '^L\r',
    concatBytes(splitIntoBands(bitmap, BLOCK_HEIGHT_DOTS).map(encodeBlock)),
    'E\r',
  );
}

function encodeBlock(
  { bytesPerRow, heightDots, data }: MonochromeBitmap,
  blockIndex: number,
): Uint8Array {
  if (getTrimmedLength(data) === 0) {
    return new Uint8Array(0);
  }
  return toBytes(
    `Q0,${blockIndex * BLOCK_HEIGHT_DOTS},${bytesPerRow},${heightDots}\r`,
    data,
    CR,
  );
}
