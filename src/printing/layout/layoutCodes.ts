import JsBarcode from 'jsbarcode';
import { encode as encodeQrCode } from 'uqr';
import type { BarcodeElement, QrCodeElement } from '../../models/printTemplate';
import { fillPlaceholders } from '../template/placeholders';
import { getAlignedX, type LayoutContext } from './layoutContext';
import { layoutText } from './layoutText';
import type { Primitive, Rectangle } from './page';
import { convertDotsToMm, MM_PER_INCH } from './units';

const CODE_128_PATTERN = /^[ -~]+$/;
/** At up to 4 UTF-8 bytes a character, this stays within the capacity of the largest QR code. */
const MAX_QR_CODE_LENGTH = 500;
const FALLBACK_FONT_SIZE_PT = 8;

type Modules = boolean[][];

export function layoutBarcode(
  element: BarcodeElement,
  context: LayoutContext,
): Primitive[] {
  const value = fillPlaceholders(element.value, context);
  const modules = CODE_128_PATTERN.test(value) ? encodeCode128(value) : null;
  return layoutModules(element, modules, context);
}

export function layoutQrCode(
  element: QrCodeElement,
  context: LayoutContext,
): Primitive[] {
  const value = fillPlaceholders(element.value, context);
  const isEncodable = value !== '' && value.length <= MAX_QR_CODE_LENGTH;
  const modules = isEncodable
    ? encodeQrCode(value, { ecc: 'M', border: 0 }).data
    : null;
  return layoutModules(element, modules, context);
}

function encodeCode128(value: string): Modules {
  const output = { encodings: [] as { data: string }[] };
  JsBarcode(output, value, { format: 'CODE128' });
  return [Array.from(output.encodings[0].data, bit => bit === '1')];
}

/**
 * Draws modules a whole number of dots wide, since uneven bars do not scan. A value that cannot be
 * encoded, or that needs modules under one dot, is printed as text instead.
 */
function layoutModules(
  element: BarcodeElement | QrCodeElement,
  modules: Modules | null,
  context: LayoutContext,
): Primitive[] {
  const widthDots = (element.widthMm * context.dpi) / MM_PER_INCH;
  if (!modules || modules[0].length > widthDots) {
    return layoutText(
      {
        ...element,
        type: 'text',
        text: element.value,
        fontSizePt: FALLBACK_FONT_SIZE_PT,
      },
      context,
    );
  }

  const columnCount = modules[0].length;
  const moduleMm = convertDotsToMm(
    Math.floor(widthDots / columnCount),
    context.dpi,
  );
  const rowHeightMm = element.type === 'barcode' ? element.heightMm : moduleMm;
  const leftMm = getAlignedX(element, columnCount * moduleMm);
  return modules.flatMap((row, rowIndex) =>
    findDarkRanges(row).map(({ startIndex, length }): Rectangle => ({
      kind: 'rectangle',
      xMm: leftMm + startIndex * moduleMm,
      yMm: element.yMm + rowIndex * rowHeightMm,
      widthMm: length * moduleMm,
      heightMm: rowHeightMm,
      gray: 0,
    })),
  );
}

function findDarkRanges(row: boolean[]) {
  const ranges: { startIndex: number; length: number }[] = [];
  row.forEach((isDark, index) => {
    if (isDark && row[index - 1]) {
      ranges[ranges.length - 1].length++;
    } else if (isDark) {
      ranges.push({ startIndex: index, length: 1 });
    }
  });
  return ranges;
}
