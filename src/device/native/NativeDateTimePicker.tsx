import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import type { DateTimePickerProps } from '../dateTimePicker';

type Mode = DateTimePickerProps['mode'];

// The pickers show a Date in the phone's time zone. A time is put on a date with no
// DST transition, so that every HH:mm exists and converts back unchanged. The year is the
// current one, because Hermes and the platform can disagree on a zone's past offsets.
const REFERENCE_DATE = moment().format('YYYY-01-15');

// The iOS picker takes its hour cycle from the locale, and the app shows 24-hour times.
const TIME_LOCALE = 'en-GB';

function parseWallClock(mode: Mode, value: string): Date {
  return moment(
    mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`,
  ).toDate();
}

function formatWallClock(mode: Mode, date: Date): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function getDateBounds({ minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    minimumDate: minimumDate
      ? moment(minimumDate).startOf('day').toDate()
      : undefined,
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosPickerSheet {...props} />
  );
}

// The library's component reopens the dialog whenever a callback's identity changes.
function AndroidPickerDialog(props: DateTimePickerProps) {
  const { mode, value, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseWallClock(mode, value),
      is24Hour: true,
      ...getDateBounds(props),
      onValueChange: (_event, date) => onConfirm(formatWallClock(mode, date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPickerSheet(props: DateTimePickerProps) {
  const { mode, label, value, locale, confirmLabel, onConfirm, onCancel } =
    props;
  const [selectedDate, setSelectedDate] = useState(() =>
    parseWallClock(mode, value),
  );

  return (
    <Sheet visible hasWheelPicker title={label} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={mode === 'date' ? locale : TIME_LOCALE}
        value={selectedDate}
        {...getDateBounds(props)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button
        label={confirmLabel}
        onPress={() => onConfirm(formatWallClock(mode, selectedDate))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
