import { useTranslation } from '../../i18n';
import type { PrinterType } from '../../models/printer';
import { MM_PER_INCH } from '../../printing/layout/units';
import { PRINT_HEAD_OPTIONS } from '../../printing/printHead';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldLayout } from '../../ui/FieldLayout';
import type { PrinterFormViewModel } from '../../viewmodels/printers/usePrinterFormViewModel';

/** Receipt printers are sold by paper width, so it is shown in place of the head's width. */
const RECEIPT_PAPER_WIDTHS_MM: Record<number, number> = {
  48: 58,
  72: 80,
  104: 112,
};

type Props = { form: PrinterFormViewModel; type: PrinterType };

export function PrintWidthField({ form, type }: Props) {
  const { t } = useTranslation();
  const { printableWidthsMm } = PRINT_HEAD_OPTIONS[type];
  const label = t(
    type === 'receipt'
      ? 'printers.form.paperWidth'
      : 'printers.form.printableWidth',
  );

  function formatWidth(widthMm: number): string {
    if (type === 'dotMatrix') {
      return t('printers.inches', {
        value: (widthMm / MM_PER_INCH).toFixed(1),
      });
    }
    return t('printers.millimetres', {
      value: type === 'receipt' ? RECEIPT_PAPER_WIDTHS_MM[widthMm] : widthMm,
    });
  }

  if (printableWidthsMm.length === 1) {
    return null;
  }
  return (
    <FieldLayout label={label}>
      <ChipGroup
        label={label}
        options={printableWidthsMm.map(value => ({
          value,
          label: formatWidth(value),
        }))}
        selectedValue={form.values.printableWidthMm}
        onSelect={printableWidthMm => form.changeValues({ printableWidthMm })}
      />
    </FieldLayout>
  );
}
