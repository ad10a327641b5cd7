import type { PrinterType } from '../../models/printer';
import type { IconName } from '../../ui/Icon';

export const PRINTER_ICONS: Record<PrinterType, IconName> = {
  receipt: 'align-left',
  label: 'tag',
  dotMatrix: 'file-text',
  a4: 'file',
};
