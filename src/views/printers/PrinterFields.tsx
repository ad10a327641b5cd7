import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { OptionField } from '../../components/OptionField';
import { useTranslation } from '../../i18n';
import type { PrinterType } from '../../models/printer';
import { getProtocols } from '../../printing/printerProtocols';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import { MAX_NAME_LENGTH } from '../../viewmodels/printers/printerForm';
import type { PrinterFormViewModel } from '../../viewmodels/printers/usePrinterFormViewModel';
import { MorePrinterFields } from './MorePrinterFields';
import { OffsetField } from './OffsetField';
import { PrintWidthField } from './PrintWidthField';

type Props = { form: PrinterFormViewModel; type: PrinterType };

export function PrinterFields({ form, type }: Props) {
  const { t } = useTranslation();
  const { control, rules } = form;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={rules.name}
        label={t('printers.form.name')}
        icon="printer"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <Row align="flex-start">
        <OptionField
          label={t('printers.form.protocol')}
          placeholder={t('printers.form.protocolPlaceholder')}
          options={getProtocols(type).map(protocol => ({
            value: protocol,
            label: t(`printers.protocols.${protocol}`),
            description: t(`printers.protocolHints.${protocol}`),
          }))}
          selectedValue={form.values.protocol}
          onSelect={form.selectProtocol}
          error={form.protocolError}
          containerStyle={styles.protocol}
        />
        <FormTextField
          control={control}
          name="port"
          rules={rules.port}
          label={t('printers.form.port')}
          inputMode="numeric"
          maxLength={5}
          returnKeyType="done"
          containerStyle={styles.port}
        />
      </Row>
      <PrintWidthField form={form} type={type} />
      <Row wrap align="flex-start">
        <OffsetField form={form} name="offsetXmm" />
        <OffsetField form={form} name="offsetYmm" />
      </Row>
      <Typography variant="caption">{t('printers.form.offsetHint')}</Typography>
      {form.showsMoreSettings ? (
        <MorePrinterFields form={form} type={type} />
      ) : (
        <Button
          variant="text"
          trailingIcon="chevron-down"
          label={t('printers.form.moreSettings')}
          onPress={form.showMoreSettings}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  protocol: { flex: 2 },
  port: { flex: 1 },
});
