import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/TextField';

export type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>>,
    'control' | 'name' | 'rules'
  >;

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      testID={name}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
