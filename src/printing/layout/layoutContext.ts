import type { Logo, TextElement } from '../../models/printTemplate';
import type { FieldScope } from '../template/placeholders';
import type { FontLibrary } from './fontLibrary';

/** What every element needs besides its own properties. */
export type LayoutContext = FieldScope & {
  fontLibrary: FontLibrary;
  shrinkToFit: boolean;
  dpi: number;
  logo?: Logo | null;
};

type AlignedElement = Pick<TextElement, 'xMm' | 'widthMm' | 'align'>;

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** Returns the left edge of content that is `contentWidthMm` wide inside `element`. */
export function getAlignedX(
  element: AlignedElement,
  contentWidthMm: number,
): number {
  const ratio = ALIGNMENT_RATIOS[element.align ?? 'left'];
  return element.xMm + (element.widthMm - contentWidthMm) * ratio;
}
