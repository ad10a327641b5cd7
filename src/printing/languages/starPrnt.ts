import { encodeUint16LE, ESC, GS, toBytes } from '../bytes';
import type { MonochromeBitmap } from '../render/bitmap';
import {
  BAND_HEIGHT_DOTS,
  MAX_BAND_BYTE_COUNT,
  splitIntoBands,
} from './bitmapSlices';
import type { RasterLanguage } from './rasterLanguage';
import { checkStarStatus } from './starStatus';

const ONE_BIT_PER_DOT = 1;
const BLACK = 0;
const FEED_AND_CUT = toBytes(ESC, 'd', 3);

/** StarPRNT raster graphics (ESC GS S). */
export const starPrnt: RasterLanguage = {
  encodeJobStart: () => toBytes(ESC, '@'),
  encodePage: bitmap =>
    toBytes(
      ...splitIntoBands(bitmap, BAND_HEIGHT_DOTS).map(encodeBand),
      FEED_AND_CUT,
    ),
  hasCopyCommand: false,
  checkStatus: checkStarStatus,
  drainBytesPerSecond: 24_000,
  paddingByteCount: MAX_BAND_BYTE_COUNT,
};

function encodeBand({
  bytesPerRow,
  heightDots,
  data,
}: MonochromeBitmap): Uint8Array {
  return toBytes(
    ESC,
    GS,
    'S',
    ONE_BIT_PER_DOT,
    encodeUint16LE(bytesPerRow),
    encodeUint16LE(heightDots),
    BLACK,
    data,
  );
}
