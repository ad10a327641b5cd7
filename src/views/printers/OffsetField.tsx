import { useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { FieldLayout, useFieldStyles } from '../../ui/FieldLayout';
import { IconButton } from '../../ui/IconButton';
import { MAX_FONT_SCALE } from '../../ui/tokens';
import { useSheetKeyboardTarget } from '../../ui/useSheetKeyboardTarget';
import {
  formatOffset,
  MAX_OFFSET_MM,
  OFFSET_STEP_MM,
  parseOffset,
} from '../../viewmodels/printers/printerForm';
import type { PrinterFormViewModel } from '../../viewmodels/printers/usePrinterFormViewModel';

type Props = { form: PrinterFormViewModel; name: 'offsetXmm' | 'offsetYmm' };

/** An offset in millimetres, which is typed or stepped by 0.1. */
export function OffsetField({ form, name }: Props) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { registerTarget, unregisterTarget } = useSheetKeyboardTarget();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: form.rules.offset,
  });
  const label = t(`printers.form.${name}`);
  const offsetMm = parseOffset(field.value) ?? 0;

  return (
    <FieldLayout
      label={label}
      error={fieldState.error?.message}
      containerStyle={styles.field}
    >
      <View
        style={[
          fieldStyles.box,
          styles.box,
          fieldState.invalid && fieldStyles.invalid,
        ]}
      >
        <IconButton
          variant="tint"
          icon="minus"
          label={t('printers.form.decreaseOffset', { label })}
          disabled={offsetMm <= -MAX_OFFSET_MM}
          onPress={() =>
            field.onChange(formatOffset(offsetMm - OFFSET_STEP_MM))
          }
        />
        <TextInput
          ref={field.ref}
          testID={name}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={registerTarget}
          onBlur={unregisterTarget}
          // The numeric keypad of iOS has no minus sign.
          keyboardType={Platform.select({
            ios: 'numbers-and-punctuation',
            default: 'numeric',
          })}
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[fieldStyles.input, styles.input]}
        />
        <IconButton
          variant="tint"
          icon="plus"
          label={t('printers.form.increaseOffset', { label })}
          disabled={offsetMm >= MAX_OFFSET_MM}
          onPress={() =>
            field.onChange(formatOffset(offsetMm + OFFSET_STEP_MM))
          }
        />
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 150 },
  box: { gap: 0, paddingHorizontal: 3 },
  input: { textAlign: 'center' },
});
