import type { MonochromeBitmap, RgbaImage } from './bitmap';

/** Four 0xff bytes read as a signed 32-bit integer. */
const OPAQUE_WHITE = -1;

/**
 * Converts `image` to one bit a pixel. A pixel is black when its luminance,
 * composited on white, is below `bwThreshold` (0 to 255).
 */
export function thresholdImage(
  image: RgbaImage,
  bwThreshold: number,
): MonochromeBitmap {
  const { width, height } = image;
  const pixels = getPixelWords(image);
  const bytesPerRow = Math.ceil(width / 8);
  const data = new Uint8Array(bytesPerRow * height);

  for (let y = 0; y < height; y++) {
    const rowEnd = (y + 1) * width;
    let byteIndex = y * bytesPerRow;
    for (let start = y * width; start < rowEnd; start += 8, byteIndex++) {
      // Most of a page is blank and Hermes has no JIT compiler, so eight white
      // pixels are skipped with one unrolled comparison.
      const commonBits =
        pixels[start] &
        pixels[start + 1] &
        pixels[start + 2] &
        pixels[start + 3] &
        pixels[start + 4] &
        pixels[start + 5] &
        pixels[start + 6] &
        pixels[start + 7];
      if (commonBits !== OPAQUE_WHITE) {
        data[byteIndex] = packPixels(
          pixels,
          start,
          Math.min(start + 8, rowEnd),
          bwThreshold,
        );
      }
    }
  }
  return { widthDots: width, heightDots: height, bytesPerRow, data };
}

/** Views each pixel as one little-endian word: 0xAABBGGRR. */
function getPixelWords({ data, width, height }: RgbaImage): Int32Array {
  const alignedData = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return new Int32Array(
    alignedData.buffer,
    alignedData.byteOffset,
    width * height,
  );
}

function packPixels(
  pixels: Int32Array,
  start: number,
  end: number,
  bwThreshold: number,
): number {
  let byte = 0;
  for (let index = start, mask = 0x80; index < end; index++, mask >>= 1) {
    const pixel = pixels[index];
    if (pixel !== OPAQUE_WHITE && getLuminance(pixel) < bwThreshold) {
      byte |= mask;
    }
  }
  return byte;
}

/** ITU-R BT.601 luminance, with weights in 256ths, composited on white. */
export function getLuminance(pixel: number): number {
  const luminance =
    (77 * (pixel & 0xff) +
      150 * ((pixel >> 8) & 0xff) +
      29 * ((pixel >> 16) & 0xff)) >>
    8;
  const alpha = pixel >>> 24;
  return alpha === 255 ? luminance : 255 - ((255 - luminance) * alpha) / 255;
}
