import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { DaySchedule, Placement } from '../../models/schedule';
import { findGap, listHourStarts } from '../../models/timeline';
import { ProgressBar } from '../../ui/ProgressBar';
import { Typography } from '../../ui/Typography';
import { createThemedStyles } from '../../ui/theme';
import { spacingScale } from '../../ui/tokens';
import {
  COLUMN_GAP,
  convertTimeToOffset,
  HOUR_HEIGHT,
  HOUR_LABEL_WIDTH,
} from './timelineLayout';
import type { TimelineScroll } from './useTimelineScroll';

type ColumnProps = { day: DaySchedule; columnWidth: number };

export function LineHeaders({
  day,
  columnWidth,
  scroll,
}: ColumnProps & { scroll: TimelineScroll }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.headers}>
      <Animated.View style={[styles.columns, scroll.headerStyle]}>
        {day.lines.map(line => (
          <View key={line.id} style={[styles.header, { width: columnWidth }]}>
            <View style={styles.headerText}>
              <Typography
                variant="bodyStrong"
                numberOfLines={1}
                style={styles.lineName}
              >
                {line.name}
              </Typography>
              <Typography variant="caption">
                {`${Math.round(line.load * 100)}%`}
              </Typography>
            </View>
            <ProgressBar
              fraction={line.load}
              height={4}
              label={t('schedule.load', { line: line.name })}
            />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

export const HourLabels = memo(function UnmemoizedHourLabels({
  day,
}: Pick<ColumnProps, 'day'>) {
  const { formatTime } = useFormatter();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hourLabels}>
      {listHourStarts(day).map(time => (
        <Typography
          key={time}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.15}
          tabular
          style={styles.hourLabel}
        >
          {formatTime(time)}
        </Typography>
      ))}
    </View>
  );
});

/** The hour cells behind the jobs. Screen readers add a job with the header's button instead. */
export const HourCells = memo(function UnmemoizedHourCells({
  day,
  columnWidth,
  onSelectGap,
}: ColumnProps & { onSelectGap?: (placement: Placement) => void }) {
  const styles = useStyles();
  const hourStarts = listHourStarts(day);
  return (
    <View aria-hidden style={styles.columns}>
      {day.lines.map(line => (
        <View key={line.id} style={{ width: columnWidth }}>
          {hourStarts.map((time, index) => (
            <Pressable
              key={time}
              testID={`hourCell-${line.name}-${index}`}
              tabIndex={-1}
              disabled={!onSelectGap || !line.active}
              onPress={() => onSelectGap?.(findGap(day, line.name, time))}
              style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

export function NowMarker({ day, now }: { day: DaySchedule; now: number }) {
  const styles = useStyles();
  if (now < Date.parse(day.start) || now >= Date.parse(day.end)) {
    return null;
  }
  return (
    <View
      testID="nowMarker"
      style={[styles.now, { top: convertTimeToOffset(day, now) - 1 }]}
    >
      <View style={styles.nowDot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  columns: { flexDirection: 'row' },
  headers: {
    marginLeft: HOUR_LABEL_WIDTH,
    paddingTop: spacingScale.md,
    paddingBottom: spacingScale.xs,
    overflow: 'hidden',
  },
  header: { gap: spacingScale.xs, paddingRight: COLUMN_GAP + spacingScale.xs },
  headerText: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacingScale.xs,
  },
  lineName: { flex: 1 },
  hourLabels: { width: HOUR_LABEL_WIDTH, top: -spacingScale.sm },
  hourLabel: { height: HOUR_HEIGHT },
  cell: {
    height: HOUR_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressed: { backgroundColor: colors.tint },
  now: {
    position: 'absolute',
    left: HOUR_LABEL_WIDTH - spacingScale.xs,
    right: 0,
    height: 2,
    justifyContent: 'center',
    backgroundColor: tones.danger.strip,
    pointerEvents: 'none',
  },
  nowDot: {
    width: spacingScale.sm,
    height: spacingScale.sm,
    marginLeft: -2,
    borderRadius: spacingScale.xs,
    backgroundColor: tones.danger.strip,
  },
}));
