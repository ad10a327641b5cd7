import { PickerField, type PickerFieldProps } from './PickerField';

const DEFAULT_TIME = '09:00';

/** `value` is `HH:mm` in the company's time zone. An empty `value` means no choice. */
export function TimeField(props: PickerFieldProps) {
  return (
    <PickerField
      icon="clock"
      compact
      {...props}
      picker={{ mode: 'time', value: props.value || DEFAULT_TIME }}
    />
  );
}
