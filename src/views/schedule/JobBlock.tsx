import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { JobDisplayStatus } from '../../models/jobTiming';
import { shortenOrderNumber } from '../../models/order';
import type { Job } from '../../models/schedule';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import { useTheme } from '../../ui/theme';
import {
  cornerRadii,
  elevations,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
} from '../../ui/tokens';
import { useIntervalFormatter } from '../../viewmodels/schedule/useIntervalFormatter';
import type { JobMove } from '../../viewmodels/schedule/useJobMove';
import { jobTones } from './JobStatusPill';
import { TOP_PADDING, type Frame } from './timelineLayout';

const TEXT_LINE_HEIGHT = 16;
const MAX_LINE_COUNT = 5;
/** The text lines that stay in view until the end of the block is scrolled past. */
const STICKY_LINE_COUNT = 3;
const PADDING = 6;
/** A narrower block cannot hold the quantity and the status on one line. */
const WIDE_BLOCK_WIDTH = 140;

type Props = {
  job: Job;
  status: JobDisplayStatus;
  frame: Frame;
  scrollOffsetY: SharedValue<number>;
  dragGesture: PanGesture;
  isHighlighted: boolean;
  /** The job is being dragged or saved, and its preview shows the target. */
  isMoving: boolean;
  onPress: () => void;
};

/** A job on the timeline. A short one shows only the text lines that fit. */
export function JobBlock({
  job,
  status,
  frame,
  scrollOffsetY,
  dragGesture,
  isHighlighted,
  isMoving,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatInterval = useIntervalFormatter();
  const tone = jobTones[status];
  const { fill, strip } = useTheme().tones[tone];
  const statusLabel = t(`schedule.statuses.${status}`);
  const { fontScale } = useWindowDimensions();
  const lineHeight = TEXT_LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const lineCount = Math.floor((frame.height - PADDING) / lineHeight);
  const fitsAllLines = lineCount >= MAX_LINE_COUNT;
  const separator =
    fitsAllLines && frame.width < WIDE_BLOCK_WIDTH ? '\n' : ' · ';
  const hitSlop = Math.max(0, (MIN_TOUCH_TARGET - frame.height) / 2);
  const { top, height } = frame;
  // The text stays in view while the block's start is scrolled past.
  const textStyle = useAnimatedStyle(() => {
    const hiddenHeight = scrollOffsetY.get() - TOP_PADDING - top;
    const maxOffset = height - PADDING - STICKY_LINE_COUNT * lineHeight;
    const translateY = Math.max(0, Math.min(hiddenHeight, maxOffset));
    return { transform: [{ translateY }] };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={[styles.frame, frame]}>
        <Touchable
          aria-label={[
            job.orderNumber,
            job.line,
            formatInterval(job),
            job.product,
            statusLabel,
          ].join(', ')}
          disabled={isMoving}
          hitSlop={{ top: hitSlop, bottom: hitSlop }}
          onPress={onPress}
          style={[
            styles.block,
            { backgroundColor: fill, borderColor: strip },
            lineCount < 2 && styles.short,
            isHighlighted && styles.highlighted,
            isMoving && styles.moving,
          ]}
        >
          <Animated.View style={textStyle}>
            <Typography
              variant="captionStrong"
              color="textPrimary"
              numberOfLines={1}
            >
              {shortenOrderNumber(job.orderNumber)}
            </Typography>
            {lineCount >= 3 && (
              <Typography
                variant="caption"
                color="textBody"
                numberOfLines={fitsAllLines ? 2 : 1}
              >
                {job.product}
              </Typography>
            )}
            {lineCount >= 2 && (
              <Typography
                variant="caption"
                color={tone}
                numberOfLines={fitsAllLines ? 2 : 1}
              >
                {formatNumber(job.qty) + separator + statusLabel}
              </Typography>
            )}
          </Animated.View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

/** Shows where a dragged job will land. */
export function MovePreview({ move, frame }: { move: JobMove; frame: Frame }) {
  const { formatTime } = useFormatter();
  const { colors } = useTheme();
  const { start, end } = move.placement;

  return (
    <View
      testID="movePreview"
      style={[
        styles.frame,
        frame,
        styles.preview,
        { backgroundColor: colors.brand },
      ]}
    >
      <Typography variant="captionStrong" color="onBrand">
        {`${formatTime(start)}–${formatTime(end)}`}
      </Typography>
      <Typography variant="caption" color="onBrand" numberOfLines={1}>
        {shortenOrderNumber(move.job.orderNumber)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', minHeight: TEXT_LINE_HEIGHT },
  block: {
    flex: 1,
    marginVertical: 1,
    paddingLeft: PADDING,
    paddingRight: 2,
    paddingTop: PADDING - 2,
    borderLeftWidth: 3,
    borderRadius: cornerRadii.cell - 2,
    overflow: 'hidden',
  },
  short: { paddingTop: 0, justifyContent: 'center' },
  highlighted: { borderWidth: 1.5 },
  moving: { opacity: 0.35 },
  preview: {
    minHeight: MIN_TOUCH_TARGET,
    padding: PADDING,
    borderRadius: cornerRadii.cell - 2,
    pointerEvents: 'none',
    ...elevations.raised,
  },
});
