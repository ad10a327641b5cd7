import type { CaptureFormat } from '../../device/pageCapturer';
import type { Page } from '../layout/page';

/** Draws a page in a view, where the phone's fonts are available, and returns the encoded image. */
export type CapturePage = (
  page: Page,
  options: { dpi: number; format: CaptureFormat },
) => Promise<Uint8Array>;

/** react-native-svg draws into one bitmap on Android, which refuses a bitmap over 100 MB. */
const MAX_PIXEL_COUNT = 16_000_000;

/** Returns the greatest width, in pixels, at which a view can draw `page`. */
export function getMaxViewWidthPx(page: Page): number {
  return Math.sqrt((MAX_PIXEL_COUNT * page.widthMm) / page.heightMm);
}
