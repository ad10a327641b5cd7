import { encodeUint16LE, ESC, GS, toBytes } from '../bytes';
import { MAX_BAND_BYTE_COUNT } from './bitmapSlices';
import { checkEscPosStatus } from './escPosStatus';
import type { RasterLanguage } from './rasterLanguage';

const INITIALIZE = toBytes(ESC, '@');
/** Real-time commands also execute inside image data, where one could open a cash drawer. */
const DISABLE_REAL_TIME_DRAWER_PULSE = toBytes(
  GS,
  '(D',
  encodeUint16LE(3),
  20,
  1,
  0,
);

export const FEED_AND_CUT = toBytes(GS, 'V', 66, 0);

/** Everything that the raster and column variants of ESC/POS have in common. */
export const escPosBase: Omit<RasterLanguage, 'encodePage'> = {
  encodeJobStart: () => toBytes(INITIALIZE, DISABLE_REAL_TIME_DRAWER_PULSE),
  hasCopyCommand: false,
  checkStatus: checkEscPosStatus,
  drainBytesPerSecond: 24_000,
  paddingByteCount: MAX_BAND_BYTE_COUNT,
};
