import { FormTextField } from '../../components/FormTextField';
import { useTranslation } from '../../i18n';
import type { PrinterType } from '../../models/printer';
import { PRINT_HEAD_OPTIONS } from '../../printing/printHead';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldLayout } from '../../ui/FieldLayout';
import { SwitchRow } from '../../ui/SwitchRow';
import type { PrinterFormViewModel } from '../../viewmodels/printers/usePrinterFormViewModel';

type Props = { form: PrinterFormViewModel; type: PrinterType };

export function MorePrinterFields({ form, type }: Props) {
  const { t } = useTranslation();
  const { control, rules, values, changeValues } = form;
  const { resolutions } = PRINT_HEAD_OPTIONS[type];
  const codeInputProps = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    returnKeyType: 'done',
  } as const;

  return (
    <>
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
