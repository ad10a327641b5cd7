/** A 1-bit image: 1 is black, the most significant bit is leftmost, and rows are padded to whole bytes. */
export type MonochromeBitmap = {
  widthDots: number;
  heightDots: number;
  bytesPerRow: number;
  data: Uint8Array;
};

/** An image with 4 bytes a pixel (red, green, blue, alpha) and no row padding. */
export type RgbaImage = {
  width: number;
  height: number;
  data: Uint8Array;
};

/** An image with one byte a pixel, 0 for black. Rows are padded with white to a multiple of 8 bytes. */
export type GrayImage = {
  width: number;
  height: number;
  bytesPerRow: number;
  data: Uint8Array;
};
