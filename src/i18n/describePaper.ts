import type { TFunction } from 'i18next';
import type { PrintTemplate } from '../models/printTemplate';

export function describePaper(
  {
    paperWidthMm,
    paperHeightMm,
  }: Pick<PrintTemplate, 'paperWidthMm' | 'paperHeightMm'>,
  t: TFunction,
): string {
  return paperHeightMm === null
    ? t('print.rollSize', { width: paperWidthMm })
    : t('print.paperSize', { width: paperWidthMm, height: paperHeightMm });
}
