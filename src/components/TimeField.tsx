import { useWindowDimensions } from 'react-native';
import { PickerField, type PickerFieldProps } from './PickerField';

const DEFAULT_TIME = '09:00';

/** Below this window width the icon is omitted, so that a date and a time fit on one line. */
const MIN_ICON_WINDOW_WIDTH = 360;

/** `value` is `HH:mm` in the company's time zone. An empty `value` means no choice. */
export function TimeField(props: PickerFieldProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <PickerField
      icon={width / fontScale < MIN_ICON_WINDOW_WIDTH ? undefined : 'clock'}
      compact
      {...props}
      picker={{ mode: 'time', value: props.value || DEFAULT_TIME }}
    />
  );
}
