import { useState } from 'react';
import { OptionDialog } from '../ui/OptionDialog';
import { SelectField, type SelectFieldProps } from '../ui/SelectField';
import type { SelectionProps } from '../ui/option';

type Props<Value> = SelectionProps<Value> &
  Omit<SelectFieldProps, 'value' | 'onPress'>;

/** A form field that chooses one option in a bottom sheet. */
export function OptionField<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...fieldProps
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === selectedValue);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionDialog
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        selectedValue={selectedValue}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
