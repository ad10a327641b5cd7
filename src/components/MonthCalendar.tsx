import { View } from 'react-native';
import { useFormatter } from '../i18n/useFormatter';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { createThemedStyles, useTheme, type ColorName } from '../ui/theme';
import {
  cornerRadii,
  MIN_TOUCH_TARGET,
  spacingScale,
  type Tone,
} from '../ui/tokens';
import { getCalendarWeeks } from './calendarWeeks';

export type CalendarMark = {
  /** Color of the dot under the date. */
  tone?: Tone;
  isHoliday?: boolean;
  /** What the mark means, for screen readers. */
  description: string;
};

type Props = {
  /** `YYYY-MM` */
  month: string;
  /** Later dates are dimmed. */
  today: string;
  /** Defaults to `today`. */
  selectedDate?: string;
  marksByDate?: Record<string, CalendarMark>;
  onSelectDate: (date: string) => void;
};

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function MonthCalendar({
  month,
  today,
  selectedDate = today,
  marksByDate = {},
  onSelectDate,
}: Props) {
  const styles = useStyles();
  const { toMoment } = useFormatter();

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {ISO_WEEKDAYS.map(weekday => (
          <Typography
            key={weekday}
            variant="caption"
            align="center"
            style={styles.weekday}
          >
            {toMoment(month).isoWeekday(weekday).format('dd').charAt(0)}
          </Typography>
        ))}
      </View>
      {getCalendarWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date ? (
              <CalendarDay
                key={date}
                date={date}
                mark={marksByDate[date]}
                isSelected={date === selectedDate}
                isFuture={date > today}
                onPress={() => onSelectDate(date)}
              />
            ) : (
              <View key={dayIndex} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

type DayProps = {
  date: string;
  mark?: CalendarMark;
  isSelected: boolean;
  isFuture: boolean;
  onPress: () => void;
};

function getDayColor({ mark, isSelected, isFuture }: DayProps): ColorName {
  if (isSelected) {
    return 'onBrand';
  }
  if (mark?.isHoliday) {
    return 'danger';
  }
  return isFuture ? 'textSecondary' : 'textPrimary';
}

function CalendarDay(props: DayProps) {
  const { date, mark, isSelected, onPress } = props;
  const { tones } = useTheme();
  const styles = useStyles();
  const { formatLongDate, toMoment } = useFormatter();

  return (
    <Touchable
      aria-label={
        mark
          ? `${formatLongDate(date)}, ${mark.description}`
          : formatLongDate(date)
      }
      onPress={onPress}
      style={styles.day}
    >
      <View style={[styles.dayContent, isSelected && styles.selected]}>
        <Typography variant="bodyStrong" color={getDayColor(props)}>
          {toMoment(date).date()}
        </Typography>
        <View
          style={[
            styles.dot,
            isSelected && mark?.tone && styles.selectedDot,
            mark?.tone && { backgroundColor: tones[mark.tone].strip },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: spacingScale.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacingScale.xs },
  day: { flex: 1, minHeight: MIN_TOUCH_TARGET, padding: 2 },
  dayContent: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: cornerRadii.cell,
  },
  selected: { backgroundColor: colors.brand },
  selectedDot: {
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: colors.onBrand,
  },
  dot: { width: 6, height: 6, borderRadius: cornerRadii.pill },
}));
