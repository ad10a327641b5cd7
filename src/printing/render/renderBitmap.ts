import { needsSystemFont, type Page } from '../layout/page';
import { alignPageToDots, type DotGrid } from './alignPageToDots';
import type { GrayImage, MonochromeBitmap } from './bitmap';
import type { CapturePage } from './capturePage';
import { decodePng } from './decodePng';
import { rasterizePage } from './rasterizePage';
import { thresholdImage } from './thresholdImage';

/** Four white pixels of a GrayImage, read as a signed 32-bit integer. */
const WHITE_WORD = -1;

export type BitmapOptions = DotGrid & {
  bwThreshold: number;
  capturePage: CapturePage;
};

/** Rasterises a page, or captures it when it has a character that the bundled fonts lack. */
export async function renderBitmap(
  page: Page,
  options: BitmapOptions,
): Promise<MonochromeBitmap> {
  const { dpi, bwThreshold, capturePage } = options;
  if (!needsSystemFont(page)) {
    return thresholdGrayImage(rasterizePage(page, options), bwThreshold);
  }
  const png = await capturePage(alignPageToDots(page, options), {
    dpi,
    format: 'png',
  });
  return thresholdImage(decodePng(png), bwThreshold);
}

/** A pixel is black when it is below `bwThreshold`. Eight white pixels are skipped at once. */
function thresholdGrayImage(
  image: GrayImage,
  bwThreshold: number,
): MonochromeBitmap {
  const pixels = image.data;
  const words = new Int32Array(pixels.buffer);
  const byteCount = pixels.length / 8;
  const data = new Uint8Array(byteCount);
  for (let byteIndex = 0; byteIndex < byteCount; byteIndex++) {
    if ((words[2 * byteIndex] & words[2 * byteIndex + 1]) !== WHITE_WORD) {
      let byte = 0;
      for (
        let index = 8 * byteIndex, mask = 0x80;
        mask > 0;
        index++, mask >>= 1
      ) {
        if (pixels[index] < bwThreshold) {
          byte |= mask;
        }
      }
      data[byteIndex] = byte;
    }
  }
  return {
    widthDots: image.width,
    heightDots: image.height,
    bytesPerRow: image.bytesPerRow / 8,
    data,
  };
}
