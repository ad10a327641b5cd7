import type { FieldValues } from 'react-hook-form';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../components/FormTextField';

export function QuantityField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
) {
  return (
    <FormTextField
      icon="hash"
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      {...props}
    />
  );
}
