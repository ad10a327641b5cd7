import type { Printer, PrinterType } from '../models/printer';
import { convertDotsToMm, convertMmToDots } from './layout/units';
import type { Template } from './template/template';

/** Absorbs the rounding of a head's width to whole bytes. */
const CLIPPING_TOLERANCE_MM = 0.1;

type PrintHeadOptions = {
  /** The first value of each list is the default. */
  resolutions: number[];
  printableWidthsMm: number[];
  /** How much wider than the head the paper can be: its margins or tractor strips. */
  maxOverhangMm: number;
};

export const PRINT_HEAD_OPTIONS: Record<PrinterType, PrintHeadOptions> = {
  receipt: {
    resolutions: [203, 180],
    printableWidthsMm: [72, 48, 104],
    maxOverhangMm: 11,
  },
  label: {
    resolutions: [203, 300, 600],
    printableWidthsMm: [108, 54, 168],
    maxOverhangMm: 11,
  },
  dotMatrix: {
    resolutions: [180],
    printableWidthsMm: [203.2, 269.2, 345.4],
    maxOverhangMm: 51,
  },
  a4: { resolutions: [300], printableWidthsMm: [216], maxOverhangMm: Infinity },
};

/** Thermal heads are a whole number of bytes wide: 72 mm at 203 dpi is 576 dots. */
export function getPrintableWidthDots({
  printableWidthMm,
  dpi,
}: Printer): number {
  return Math.round(convertMmToDots(printableWidthMm, dpi) / 8) * 8;
}

export function isTemplateSuitable(
  template: Template,
  printer: Printer,
): boolean {
  const maxPaperWidthMm =
    printer.printableWidthMm + PRINT_HEAD_OPTIONS[printer.type].maxOverhangMm;
  return (
    template.target === printer.type && template.paperWidthMm <= maxPaperWidthMm
  );
}

/** True when the area inside the margins, moved by the offsets, leaves the paper or the centered head. */
export function isContentClipped(
  template: Template,
  printer: Printer,
): boolean {
  const { leftMm, rightMm, topMm, bottomMm } = template.body.margins;
  const { offsetXmm, offsetYmm, dpi } = printer;
  const headWidthMm =
    printer.type === 'a4'
      ? template.paperWidthMm
      : convertDotsToMm(getPrintableWidthDots(printer), dpi);
  const overhangMm = Math.max(0, template.paperWidthMm - headWidthMm) / 2;
  const clearancesMm = [
    leftMm + offsetXmm - overhangMm,
    rightMm - offsetXmm - overhangMm,
    topMm + offsetYmm,
    // A continuous page grows with the offset.
    template.paperHeightMm === null ? 0 : bottomMm - offsetYmm,
  ];
  return Math.min(...clearancesMm) < -CLIPPING_TOLERANCE_MM;
}
