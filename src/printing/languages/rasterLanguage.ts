import type { MonochromeBitmap } from '../render/bitmap';
import type { RawJob } from '../transports/raw';

/** How long an idle printer gets to answer a status query. */
export const STATUS_TIMEOUT_MS = 1500;

export type JobSetup = {
  /** At most the width of the print head. */
  paperWidthMm: number;
  /** Null for continuous paper. */
  paperHeightMm: number | null;
  dpi: number;
  copyCount: number;
};

/** A command language that prints one bitmap a page. */
export type RasterLanguage = Omit<RawJob, 'chunks'> & {
  encodeJobStart(setup: JobSetup): Uint8Array;
  /** Includes the cut or form feed that ends the page. */
  encodePage(bitmap: MonochromeBitmap, setup: JobSetup): Uint8Array;
  /** True when the encoded commands make the printer repeat each page `copyCount` times. */
  hasCopyCommand: boolean;
};
