import { encodeUint16LE, ESC, LF, toBytes } from '../bytes';
import type { MonochromeBitmap } from '../render/bitmap';
import {
  splitIntoBands,
  STRIP_HEIGHT_DOTS,
  transposeStrip,
} from './bitmapSlices';
import { escPosBase, FEED_AND_CUT } from './escPosBase';
import type { RasterLanguage } from './rasterLanguage';

const DOUBLE_DENSITY_24_DOT = 33;
const SET_STRIP_LINE_SPACING = toBytes(ESC, '3', STRIP_HEIGHT_DOTS);
const RESET_LINE_SPACING = toBytes(ESC, '2');

/** ESC/POS column bit images (ESC *), for printers without GS v 0. */
export const escPosColumn: RasterLanguage = {
  ...escPosBase,
  encodePage: bitmap =>
    toBytes(
      SET_STRIP_LINE_SPACING,
      ...splitIntoBands(bitmap, STRIP_HEIGHT_DOTS).map(encodeStrip),
      RESET_LINE_SPACING,
      FEED_AND_CUT,
    ),
};

function encodeStrip(strip: MonochromeBitmap): Uint8Array {
  return toBytes(
    ESC,
    '*',
    DOUBLE_DENSITY_24_DOT,
    encodeUint16LE(strip.widthDots),
    transposeStrip(strip),
    LF,
  );
}
