import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { AttendanceDay } from '../../models/attendance';
import { Card } from '../../ui/Card';
import { Typography } from '../../ui/Typography';
import { spacingScale } from '../../ui/tokens';
import {
  describeDayShift,
  describeDayTitle,
} from '../../viewmodels/attendance/describeDay';

type Props = { days: AttendanceDay[]; onSelectDate: (date: string) => void };

export function UpcomingShifts({ days, onSelectDate }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {days.map(day => (
        <Card
          key={day.date}
          tone={day.leaves.length > 0 ? 'planned' : 'neutral'}
          onPress={() => onSelectDate(day.date)}
          style={styles.card}
        >
          <Typography variant="caption">
            {formatter.formatDate(day.date)}
          </Typography>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {describeDayTitle(day, t, formatter)}
          </Typography>
          <Typography variant="caption">
            {describeDayShift(day, t, formatter, day.shift?.name)}
          </Typography>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {
    marginHorizontal: -spacingScale.lg,
    marginVertical: -spacingScale.xs,
  },
  content: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.xs,
  },
  card: { maxWidth: 200, gap: 0, paddingVertical: spacingScale.sm },
});
