import type { TemplateBand, TemplateElement } from '../../models/printTemplate';
import { getFieldValue } from '../template/placeholders';
import type { FieldValues } from '../template/template';
import { layoutBarcode, layoutQrCode } from './layoutCodes';
import type { LayoutContext } from './layoutContext';
import {
  layoutFrame,
  layoutLine,
  layoutLogo,
  layoutRectangle,
} from './layoutShapes';
import { layoutText, measureTextBottom } from './layoutText';
import type { Primitive } from './page';

/** A visible band, with the detail row that it shows and the height that its text needs. */
export type MeasuredBand = {
  elements: TemplateElement[];
  row?: FieldValues;
  heightMm: number;
};

/** Measures the bands that are visible in `context` and omits the others. */
export function measureBands(
  bands: TemplateBand[],
  context: LayoutContext,
): MeasuredBand[] {
  return bands
    .filter(band => isBandVisible(band, context))
    .map(({ elements, heightMm, paddingBottomMm = 0 }) => {
      const textHeightsMm = elements
        .filter(element => element.type === 'text')
        .map(element => measureTextBottom(element, context) + paddingBottomMm);
      return {
        elements,
        row: context.row,
        heightMm: Math.max(heightMm, ...textHeightsMm),
      };
    });
}

export function sumHeights(bands: MeasuredBand[]): number {
  return bands.reduce((heightMm, band) => heightMm + band.heightMm, 0);
}

/** Returns primitives positioned from the band's top-left corner. */
export function layoutBand(
  band: MeasuredBand,
  context: LayoutContext,
): Primitive[] {
  const rowContext = { ...context, row: band.row };
  return band.elements.flatMap(element =>
    layoutElement(element, band.heightMm - element.yMm, rowContext),
  );
}

function isBandVisible({ visibleIf }: TemplateBand, context: LayoutContext) {
  if (visibleIf === 'logo') {
    return Boolean(context.logo);
  }
  return !visibleIf || getFieldValue(visibleIf, context).trim() !== '';
}

function layoutElement(
  element: TemplateElement,
  remainingHeightMm: number,
  context: LayoutContext,
): Primitive[] {
  switch (element.type) {
    case 'text':
      return layoutText(element, context);
    case 'line':
      return layoutLine(element);
    case 'rectangle':
    case 'frame': {
      const heightMm = element.heightMm ?? remainingHeightMm;
      return element.type === 'frame'
        ? layoutFrame({ ...element, heightMm }, context.dpi)
        : [layoutRectangle({ ...element, heightMm }, element.gray)];
    }
    case 'barcode':
      return layoutBarcode(element, context);
    case 'qrCode':
      return layoutQrCode(element, context);
    case 'logo':
      return context.logo ? [layoutLogo(element, context.logo)] : [];
  }
}
