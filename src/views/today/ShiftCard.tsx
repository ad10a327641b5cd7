import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { Today } from '../../models/today';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';
import {
  describeClockStatus,
  describeProgress,
  describeShift,
} from '../../viewmodels/today/describeToday';

type Props = { today: Today; now: number; children: ReactNode };

export function ShiftCard({ today, now, children }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { day } = today;
  const { title, subtitle } = describeShift(today, t, formatter);
  const progressText = describeProgress(day, now, t, formatter);

  return (
    <Card>
      <Row>
        <View style={styles.titles}>
          <Typography variant="title" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="footnote">{subtitle}</Typography>
        </View>
        <StatusPill {...describeClockStatus(today, t, formatter)} />
      </Row>
      {progressText !== undefined && (
        <View style={styles.progress}>
          {day.expectedEnd && (
            <ProgressBar
              label={t('attendance.worked')}
              fraction={
                day.workedMinutes / (day.scheduledMinutes - day.leaveMinutes)
              }
            />
          )}
          <Row justify="space-between" wrap>
            <Typography variant="caption">{progressText}</Typography>
            {day.expectedEnd && now < Date.parse(day.expectedEnd) && (
              <Typography variant="caption">
                {t('today.ends', {
                  time: formatter.formatTime(day.expectedEnd),
                })}
              </Typography>
            )}
          </Row>
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  progress: { gap: 6 },
});
