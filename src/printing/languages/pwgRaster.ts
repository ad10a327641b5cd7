import { concatBytes, toBytes } from '../bytes';
import type { MonochromeBitmap } from '../render/bitmap';
import { splitIntoBands } from './bitmapSlices';
import type { JobSetup, RasterLanguage } from './rasterLanguage';

const PWG_HEADER_LENGTH = 1796;

/** Byte offsets of the 32-bit fields of a page header (PWG 5102.4, 4.3). */
const PwgHeaderOffset = {
  xResolution: 276,
  yResolution: 280,
  copyCount: 340,
  pageWidthPoints: 352,
  pageHeightPoints: 356,
  width: 372,
  height: 376,
  bitsPerColor: 384,
  bitsPerPixel: 388,
  bytesPerLine: 392,
  colorSpace: 400,
  colorCount: 420,
  crossFeedTransform: 456,
  feedTransform: 460,
} as const;

const PAGE_SIZE_NAME_OFFSET = 1732;
const SGRAY_COLOR_SPACE = 18;
const MAX_ROW_REPEAT_COUNT = 256;
const MAX_RUN_LENGTH = 128;

/** PWG Raster in `sgray_8`, for IPP printers that take no PDF. */
export const pwgRaster: RasterLanguage = {
  encodeJobStart: () => toBytes('RaS2'),
  encodePage: (bitmap, setup) =>
    toBytes(encodeHeader(bitmap, setup), encodeRows(bitmap)),
  hasCopyCommand: false,
  drainBytesPerSecond: 200_000,
};

function encodeHeader(
  { widthDots, heightDots }: MonochromeBitmap,
  setup: JobSetup,
): Uint8Array {
  const header = new Uint8Array(PWG_HEADER_LENGTH);
  header.set(toBytes('PwgRaster'));
  if (setup.paperWidthMm === 210 && setup.paperHeightMm === 297) {
    header.set(toBytes('iso_a4_210x297mm'), PAGE_SIZE_NAME_OFFSET);
  }
  const view = new DataView(header.buffer);
  view.setUint32(PwgHeaderOffset.xResolution, setup.dpi);
  view.setUint32(PwgHeaderOffset.yResolution, setup.dpi);
  view.setUint32(PwgHeaderOffset.copyCount, 1);
  view.setUint32(
    PwgHeaderOffset.pageWidthPoints,
    Math.round((widthDots * 72) / setup.dpi),
  );
  view.setUint32(
    PwgHeaderOffset.pageHeightPoints,
    Math.round((heightDots * 72) / setup.dpi),
  );
  view.setUint32(PwgHeaderOffset.width, widthDots);
  view.setUint32(PwgHeaderOffset.height, heightDots);
  view.setUint32(PwgHeaderOffset.bitsPerColor, 8);
  view.setUint32(PwgHeaderOffset.bitsPerPixel, 8);
  view.setUint32(PwgHeaderOffset.bytesPerLine, widthDots);
  view.setUint32(PwgHeaderOffset.colorSpace, SGRAY_COLOR_SPACE);
  view.setUint32(PwgHeaderOffset.colorCount, 1);
  view.setUint32(PwgHeaderOffset.crossFeedTransform, 1);
  view.setUint32(PwgHeaderOffset.feedTransform, 1);
  return header;
}

/** Each group of identical rows is its repeat count minus 1, then the row's runs. */
function encodeRows(bitmap: MonochromeBitmap): Uint8Array {
  const rows = splitIntoBands(bitmap, 1).map(band => band.data);
  const groups: Uint8Array[] = [];
  for (let y = 0; y < rows.length;) {
    let repeatCount = 1;
    while (
      repeatCount < MAX_ROW_REPEAT_COUNT &&
      y + repeatCount < rows.length &&
      areRowsEqual(rows[y], rows[y + repeatCount])
    ) {
      repeatCount++;
    }
    groups.push(
      toBytes(repeatCount - 1, encodeRuns(rows[y], bitmap.widthDots)),
    );
    y += repeatCount;
  }
  return concatBytes(groups);
}

function areRowsEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.every((byte, index) => byte === second[index]);
}

/** Each run is its length minus 1, then its gray level. */
function encodeRuns(row: Uint8Array, widthDots: number): Uint8Array {
  const runs: number[] = [];
  for (let start = 0; start < widthDots;) {
    const bit = (row[start >> 3] >> (7 - (start & 7))) & 1;
    const limit = Math.min(widthDots, start + MAX_RUN_LENGTH);
    let end = start + 1;
    while (end < limit && ((row[end >> 3] >> (7 - (end & 7))) & 1) === bit) {
      // The rest of a uniform byte belongs to the same run.
      end =
        row[end >> 3] === bit * 0xff ? Math.min(limit, (end | 7) + 1) : end + 1;
    }
    runs.push(end - start - 1, bit ? 0 : 255);
    start = end;
  }
  return Uint8Array.from(runs);
}
