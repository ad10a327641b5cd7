import { needsSystemFont, type Page } from '../layout/page';
import { alignPageToDots, type DotGrid } from './alignPageToDots';
import type { MonochromeBitmap, RgbaImage } from './bitmap';
import type { CapturePage } from './capturePage';
import { decodePng } from './decodePng';
import { rasterizePage } from './rasterizePage';
import { thresholdImage } from './thresholdImage';

export type ImageOptions = DotGrid & { capturePage: CapturePage };

/** Rasterises a page, or captures it when it has a character that the bundled fonts lack. */
export async function renderImage(
  page: Page,
  options: ImageOptions,
): Promise<RgbaImage> {
  if (!needsSystemFont(page)) {
    return rasterizePage(page, options);
  }
  const png = await options.capturePage(alignPageToDots(page, options), {
    dpi: options.dpi,
    format: 'png',
  });
  return decodePng(png);
}

export async function renderBitmap(
  page: Page,
  options: ImageOptions & { bwThreshold: number },
): Promise<MonochromeBitmap> {
  return thresholdImage(await renderImage(page, options), options.bwThreshold);
}
