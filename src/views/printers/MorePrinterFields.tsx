import { FormTextField } from '../../components/FormTextField';
import { useTranslation } from '../../i18n';
import type { PrinterType } from '../../models/printer';
import { MM_PER_INCH } from '../../printing/layout/units';
import { PRINT_HEAD_OPTIONS } from '../../printing/printerProtocols';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldLayout } from '../../ui/FieldLayout';
import { SwitchRow } from '../../ui/SwitchRow';
import type { PrinterFormViewModel } from '../../viewmodels/printers/usePrinterFormViewModel';

/** Receipt printers are sold by paper width, so it stands for the head's width. */
const RECEIPT_PAPER_WIDTHS_MM: Record<number, number> = {
  48: 58,
  72: 80,
  104: 112,
};

type Props = { form: PrinterFormViewModel; type: PrinterType };

export function MorePrinterFields({ form, type }: Props) {
  const { t } = useTranslation();
  const { control, rules, values, changeValues } = form;
  const { printableWidthsMm, resolutions } = PRINT_HEAD_OPTIONS[type];
  const codeInputProps = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    returnKeyType: 'done',
  } as const;

  function formatWidth(widthMm: number): string {
    if (type === 'receipt') {
      return t('printers.form.receiptWidth', {
        value: RECEIPT_PAPER_WIDTHS_MM[widthMm],
      });
    }
    return type === 'dotMatrix'
      ? t('printers.inches', { value: (widthMm / MM_PER_INCH).toFixed(1) })
      : t('printers.millimetres', { value: widthMm });
  }

  return (
    <>
      {printableWidthsMm.length > 1 && (
        <FieldLayout label={t('printers.form.printableWidth')}>
          <ChipGroup
            label={t('printers.form.printableWidth')}
            options={printableWidthsMm.map(value => ({
              value,
              label: formatWidth(value),
            }))}
            selectedValue={values.printableWidthMm}
            onSelect={printableWidthMm => changeValues({ printableWidthMm })}
          />
        </FieldLayout>
      )}
      {resolutions.length > 1 && (
        <FieldLayout label={t('printers.form.resolution')}>
          <ChipGroup
            label={t('printers.form.resolution')}
            options={resolutions.map(value => ({
              value,
              label: t('printers.form.dpi', { value }),
            }))}
            selectedValue={values.dpi}
            onSelect={dpi => changeValues({ dpi })}
          />
        </FieldLayout>
      )}
      <FormTextField
        {...codeInputProps}
        name="ip"
        rules={rules.ip}
        label={t('printers.form.ip')}
        icon="wifi"
        inputMode="decimal"
      />
      {form.transport === 'lpd' && (
        <FormTextField
          {...codeInputProps}
          name="lpdQueue"
          rules={rules.lpdQueue}
          label={t('printers.form.lpdQueue')}
          icon="layers"
        />
      )}
      {form.transport === 'ipp' && (
        <FormTextField
          {...codeInputProps}
          name="ippPath"
          rules={rules.ippPath}
          label={t('printers.form.ippPath')}
          icon="link"
          inputMode="url"
        />
      )}
      {type === 'a4' && (
        <SwitchRow
          icon="image"
          title={t('printers.form.printsAsImage')}
          subtitle={t('printers.form.printsAsImageHint')}
          value={values.printsAsImage}
          onValueChange={printsAsImage => changeValues({ printsAsImage })}
        />
      )}
    </>
  );
}
