import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from '../context/DependenciesContext';
import type { DateTimePickerProps } from '../device/dateTimePicker';
import { useTranslation } from '../i18n';
import { SelectField, type SelectFieldProps } from '../ui/SelectField';

export type PickerFieldProps = Omit<SelectFieldProps, 'onPress'> & {
  onChange: (value: string) => void;
};

type Props = PickerFieldProps & {
  picker: Pick<
    DateTimePickerProps,
    'mode' | 'value' | 'minimumDate' | 'maximumDate'
  >;
};

/** A field that opens the platform's date or time picker. */
export function PickerField({ picker, onChange, ...fieldProps }: Props) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: string) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <SelectField
        placeholder={t('components.choose')}
        {...fieldProps}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          {...picker}
          label={fieldProps.label}
          locale={i18n.language}
          confirmLabel={t('common.done')}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
