import { StyleSheet, View } from 'react-native';
import { DateField } from '../../components/DateField';
import { TimeField } from '../../components/TimeField';
import { useFormatter } from '../../i18n/useFormatter';
import { FieldMessage } from '../../ui/FieldMessage';
import { Row } from '../../ui/Row';
import { spacingScale } from '../../ui/tokens';

type Props = {
  dateLabel: string;
  timeLabel: string;
  /** An ISO 8601 timestamp. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
  hint?: string;
};

export function TimestampFields({
  dateLabel,
  timeLabel,
  value,
  onChange,
  error,
  hint,
}: Props) {
  const { toIsoDate, formatTime, toTimestamp } = useFormatter();
  const date = toIsoDate(value);
  const time = formatTime(value);

  return (
    <View style={styles.container}>
      <Row align="flex-start">
        <DateField
          label={dateLabel}
          value={date}
          onChange={nextDate => onChange(toTimestamp(nextDate, time))}
          containerStyle={styles.date}
        />
        <TimeField
          label={timeLabel}
          // Without the icon, the date fits on one line on a narrow phone.
          icon={undefined}
          value={time}
          onChange={nextTime => onChange(toTimestamp(date, nextTime))}
          containerStyle={styles.time}
        />
      </Row>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.xs },
  date: { flex: 2 },
  time: { flex: 1 },
});
