import { useSession } from '../context/SessionProvider';
import { useFormatter } from '../i18n/useFormatter';
import { PickerField, type PickerFieldProps } from './PickerField';

type Props = PickerFieldProps & { minimumDate?: string; maximumDate?: string };

/** Every date is `YYYY-MM-DD` in the company's time zone. An empty `value` means no choice. */
export function DateField({
  value,
  minimumDate,
  maximumDate,
  ...fieldProps
}: Props) {
  const { serverClock } = useSession();
  const { toIsoDate, formatDate, formatDateWithYear, toMoment } =
    useFormatter();
  const today = toIsoDate(serverClock.getTime());
  const initialDate = value || today;
  const isCurrentYear = toMoment(initialDate).isSame(toMoment(today), 'year');
  const formatValue = isCurrentYear ? formatDate : formatDateWithYear;

  return (
    <PickerField
      icon="calendar"
      compact
      {...fieldProps}
      value={value && formatValue(value)}
      picker={{
        mode: 'date',
        value: clampDate(initialDate, minimumDate, maximumDate),
        minimumDate,
        maximumDate,
      }}
    />
  );
}

function clampDate(
  date: string,
  minimumDate = date,
  maximumDate = date,
): string {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}
