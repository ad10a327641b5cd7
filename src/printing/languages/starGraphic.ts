import {
  concatBytes,
  encodeUint16LE,
  ESC,
  getTrimmedLength,
  NUL,
  toBytes,
} from '../bytes';
import type { MonochromeBitmap } from '../render/bitmap';
import { MAX_BAND_BYTE_COUNT, splitIntoBands } from './bitmapSlices';
import type { RasterLanguage } from './rasterLanguage';
import { checkStarStatus } from './starStatus';

const ENTER_RASTER_MODE = toBytes(ESC, '*rA');
const SET_CONTINUOUS_PAGE_LENGTH = toBytes(ESC, '*rP0', NUL);
/** Also feeds and cuts. */
const QUIT_RASTER_MODE = toBytes(ESC, '*rB');

/** Star Graphic Mode, the only language of the TSP100 up to the TSP100III. */
export const starGraphic: RasterLanguage = {
  encodeJobStart: () => new Uint8Array(0),
  encodePage: bitmap =>
    toBytes(
      ENTER_RASTER_MODE,
      SET_CONTINUOUS_PAGE_LENGTH,
      concatBytes(splitIntoBands(bitmap, 1).map(encodeRow)),
      QUIT_RASTER_MODE,
    ),
  hasCopyCommand: false,
  checkStatus: checkStarStatus,
  drainBytesPerSecond: 24_000,
  paddingByteCount: MAX_BAND_BYTE_COUNT,
};

/** Trailing white is omitted, but a row has at least one byte. */
function encodeRow({ data }: MonochromeBitmap): Uint8Array {
  const byteCount = Math.max(1, getTrimmedLength(data));
  return toBytes('b', encodeUint16LE(byteCount), data.subarray(0, byteCount));
}
