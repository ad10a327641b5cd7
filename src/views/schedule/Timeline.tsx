import { useEffect, useEffectEvent, useState } from 'react';
import {
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { getJobDisplayStatus } from '../../models/jobTiming';
import type { DaySchedule, Job } from '../../models/schedule';
import { useTheme } from '../../ui/theme';
import { spacingScale } from '../../ui/tokens';
import type { JobMove } from '../../viewmodels/schedule/useJobMove';
import type { useScheduleViewModel } from '../../viewmodels/schedule/useScheduleViewModel';
import { JobBlock, MovePreview } from './JobBlock';
import { HourCells, HourLabels, LineHeaders, NowMarker } from './TimelineGrid';
import {
  calculateColumnWidth,
  calculateFrame,
  convertTimeToOffset,
  HOUR_HEIGHT,
  HOUR_LABEL_WIDTH,
  TOP_PADDING,
} from './timelineLayout';
import { useJobDrag } from './useJobDrag';
import { useTimelineScroll } from './useTimelineScroll';

const DEFAULT_FIRST_HOUR = 7;
const HOURS_BEFORE_NOW = 3;

type Props = {
  day: DaySchedule;
  highlightedJobId?: string;
  viewModel: ReturnType<typeof useScheduleViewModel>;
};

/** One day, with a column for each line. */
export function Timeline({ day, highlightedJobId, viewModel }: Props) {
  const { query, canPlan, now, jobMove } = viewModel;
  const { colors } = useTheme();
  const availableWidth = useWindowDimensions().width - HOUR_LABEL_WIDTH;
  const columnWidth = calculateColumnWidth(availableWidth, day.lines.length);
  const scroll = useTimelineScroll();
  const { draggedMove, createDragGesture } = useJobDrag({
    day,
    columnWidth,
    scroll,
    onDrop: jobMove.moveJob,
  });
  const [isLaidOut, setIsLaidOut] = useState(false);
  const shownMove = draggedMove ?? jobMove.pendingMove;
  const highlightedJob = day.items.find(job => job.id === highlightedJobId);
  const canDrag = canPlan && !jobMove.pendingMove;

  function getJobFrame(job: Job) {
    const index = day.lines.findIndex(line => line.id === job.lineId);
    return calculateFrame(day, job, index, columnWidth);
  }

  function getMoveFrame({ placement }: JobMove) {
    const index = day.lines.findIndex(line => line.name === placement.line);
    return calculateFrame(day, placement, index, columnWidth);
  }

  const scrollToFocus = useEffectEvent(() => {
    if (highlightedJob) {
      const { left, top } = getJobFrame(highlightedJob);
      scroll.scrollTo({ x: left - columnWidth, y: top - HOUR_HEIGHT });
    } else if (day.date === viewModel.today) {
      const nowOffset = convertTimeToOffset(day, now);
      scroll.scrollTo({ y: nowOffset - HOURS_BEFORE_NOW * HOUR_HEIGHT });
    } else {
      // The server sorts a day's jobs by start.
      const firstJob = day.items.find(
        job => Date.parse(job.start) >= Date.parse(day.start),
      );
      scroll.scrollTo({
        y: firstJob
          ? getJobFrame(firstJob).top - HOUR_HEIGHT
          : DEFAULT_FIRST_HOUR * HOUR_HEIGHT,
      });
    }
  });

  useEffect(() => {
    if (isLaidOut) {
      scrollToFocus();
    }
  }, [isLaidOut, day.date, highlightedJob?.id]);

  return (
    <>
      <LineHeaders day={day} columnWidth={columnWidth} scroll={scroll} />
      <View
        ref={scroll.viewportRef}
        collapsable={false}
        style={styles.viewport}
      >
        <Animated.ScrollView
          ref={scroll.verticalRef}
          onScroll={scroll.handleVerticalScroll}
          onContentSizeChange={() => setIsLaidOut(true)}
          scrollEnabled={!draggedMove}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
          refreshControl={
            <RefreshControl
              enabled={!draggedMove}
              refreshing={query.isRefreshing}
              onRefresh={() => query.refresh()}
              tintColor={colors.accent}
              colors={[colors.brand]}
            />
          }
        >
          <View style={styles.day}>
            <HourLabels day={day} />
            <Animated.ScrollView
              ref={scroll.horizontalRef}
              horizontal
              onScroll={scroll.handleHorizontalScroll}
              scrollEnabled={!draggedMove}
              showsHorizontalScrollIndicator={false}
            >
              <HourCells
                day={day}
                columnWidth={columnWidth}
                onSelectGap={canPlan ? viewModel.addJobAt : undefined}
              />
              {day.items.map(job => (
                <JobBlock
                  key={job.id}
                  job={job}
                  status={getJobDisplayStatus(job, now)}
                  frame={getJobFrame(job)}
                  scrollOffsetY={scroll.offsetY}
                  dragGesture={createDragGesture(job).enabled(
                    canDrag && job.status !== 'finished',
                  )}
                  isHighlighted={job === highlightedJob}
                  isMoving={job.id === shownMove?.job.id}
                  onPress={() => viewModel.selectJob(job.id)}
                />
              ))}
              {shownMove && (
                <MovePreview move={shownMove} frame={getMoveFrame(shownMove)} />
              )}
            </Animated.ScrollView>
            <NowMarker day={day} now={now} />
          </View>
        </Animated.ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingTop: TOP_PADDING, paddingBottom: spacingScale.xxl },
  day: { flexDirection: 'row' },
});
