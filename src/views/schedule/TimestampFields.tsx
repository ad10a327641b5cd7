import { DateField } from '../../components/DateField';
import { TimeField } from '../../components/TimeField';
import { useFormatter } from '../../i18n/useFormatter';
import { FieldPair } from '../../ui/FieldPair';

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
    <FieldPair
      isSecondNarrow
      error={error}
      hint={hint}
      first={
        <DateField
          label={dateLabel}
          value={date}
          invalid={Boolean(error)}
          onChange={nextDate => onChange(toTimestamp(nextDate, time))}
        />
      }
      second={
        <TimeField
          label={timeLabel}
          value={time}
          invalid={Boolean(error)}
          onChange={nextTime => onChange(toTimestamp(date, nextTime))}
        />
      }
    />
  );
}
