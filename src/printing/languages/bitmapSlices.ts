import type { MonochromeBitmap } from '../render/bitmap';

/** The pin count of a 24-pin head, and the height of an ESC * strip. */
export const STRIP_HEIGHT_DOTS = 24;
export const BYTES_PER_COLUMN = STRIP_HEIGHT_DOTS / 8;
/** Small enough for the receive buffer of inexpensive receipt printers. */
export const BAND_HEIGHT_DOTS = 128;
/** One band on the widest receipt head, which has 832 dots. */
export const MAX_BAND_BYTE_COUNT = (BAND_HEIGHT_DOTS * 832) / 8;

/** Splits `bitmap` into bands of `rowCount` rows that share its memory. The last can be shorter. */
export function splitIntoBands(
  bitmap: MonochromeBitmap,
  rowCount: number,
): MonochromeBitmap[] {
  const bands: MonochromeBitmap[] = [];
  for (let top = 0; top < bitmap.heightDots; top += rowCount) {
    bands.push(getBand(bitmap, top, rowCount));
  }
  return bands;
}

export function getBand(
  bitmap: MonochromeBitmap,
  top: number,
  rowCount: number,
): MonochromeBitmap {
  const heightDots = Math.min(rowCount, bitmap.heightDots - top);
  const data = bitmap.data.subarray(
    top * bitmap.bytesPerRow,
    (top + heightDots) * bitmap.bytesPerRow,
  );
  return { ...bitmap, heightDots, data };
}

/** Transposes a band of at most 24 rows into 3 bytes a column, with the top dot in the highest bit. */
export function transposeStrip(strip: MonochromeBitmap): Uint8Array {
  const { data, bytesPerRow } = strip;
  const columns = new Uint8Array(strip.widthDots * BYTES_PER_COLUMN);
  for (let index = 0; index < data.length; index++) {
    if (data[index] === 0) {
      continue;
    }
    const y = Math.floor(index / bytesPerRow);
    const left = (index % bytesPerRow) * 8;
    for (let bit = 0; bit < 8; bit++) {
      if (data[index] & (0x80 >> bit)) {
        columns[(left + bit) * BYTES_PER_COLUMN + (y >> 3)] |= 0x80 >> (y & 7);
      }
    }
  }
  return columns;
}
