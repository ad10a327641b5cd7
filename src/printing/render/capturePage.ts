import type { CaptureFormat } from '../../device/pageCapturer';
import type { Page } from '../layout/page';

/** Draws a page in a view, where the phone's fonts are available, and returns the encoded image. */
export type CapturePage = (
  page: Page,
  options: { dpi: number; format: CaptureFormat },
) => Promise<Uint8Array>;
