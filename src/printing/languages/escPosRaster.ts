import { encodeUint16LE, GS, toBytes } from '../bytes';
import type { MonochromeBitmap } from '../render/bitmap';
import { BAND_HEIGHT_DOTS, splitIntoBands } from './bitmapSlices';
import { escPosBase, FEED_AND_CUT } from './escPosBase';
import type { RasterLanguage } from './rasterLanguage';

const NORMAL_SCALE = 0;

/** ESC/POS raster bit images (GS v 0). */
export const escPosRaster: RasterLanguage = {
  ...escPosBase,
  encodePage: bitmap =>
    toBytes(
      ...splitIntoBands(bitmap, BAND_HEIGHT_DOTS).map(encodeBand),
      FEED_AND_CUT,
    ),
};

function encodeBand({
  bytesPerRow,
  heightDots,
  data,
}: MonochromeBitmap): Uint8Array {
  return toBytes(
    GS,
    'v0',
    NORMAL_SCALE,
    encodeUint16LE(bytesPerRow),
    encodeUint16LE(heightDots),
    data,
  );
}
