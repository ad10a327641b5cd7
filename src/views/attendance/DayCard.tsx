import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { AttendanceDay } from '../../models/attendance';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';
import { spacingScale } from '../../ui/tokens';
import {
  describeDayShift,
  describeDayTitle,
  listDayStatuses,
} from '../../viewmodels/attendance/describeDay';

type Props = { day: AttendanceDay; onPress: () => void };

/** Fits the widest weekday, so that the cards' details align. */
const DATE_COLUMN_WIDTH = 30;

export function DayCard({ day, onPress }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const statuses = listDayStatuses(day, t, formatter);
  const title = describeDayTitle(day, t, formatter);

  return (
    <Card
      testID={`day-${day.date}`}
      tone={statuses[0]?.tone ?? 'neutral'}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.date, { minWidth: DATE_COLUMN_WIDTH * fontScale }]}>
        <Typography variant="caption">
          {formatter.formatWeekday(day.date)}
        </Typography>
        <Typography variant="title">
          {formatter.toMoment(day.date).date()}
        </Typography>
      </View>
      {/* On a narrow screen the statuses wrap under the times. */}
      <Row gap="xs" justify="space-between" wrap style={styles.details}>
        <View style={styles.titles}>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="caption">
            {describeDayShift(day, t, formatter, title)}
          </Typography>
        </View>
        {statuses.length > 0 && (
          <Row gap="xs" wrap style={styles.titles}>
            {statuses.map(status => (
              <StatusPill key={status.label} {...status} />
            ))}
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacingScale.sm,
  },
  date: { alignItems: 'center' },
  details: { flex: 1 },
  titles: { maxWidth: '100%' },
});
