import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { DaySchedule, Job } from '../../models/schedule';
import {
  calculateDropPlacement,
  HOUR_MS,
  isSamePlacement,
} from '../../models/timeline';
import type { JobMove } from '../../viewmodels/schedule/useJobMove';
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH } from './timelineLayout';
import type { Point, TimelineScroll } from './useTimelineScroll';

const LONG_PRESS_DURATION_MS = 350;
const AUTO_SCROLL_INTERVAL_MS = 30;
const AUTO_SCROLL_DISTANCE = 10;
const EDGE_WIDTH = 28;

type Options = {
  day: DaySchedule;
  columnWidth: number;
  scroll: TimelineScroll;
  onDrop: (move: JobMove) => void;
};

/** Pointers and the viewport are in window coordinates. */
type DragState = {
  job: Job;
  startPointer: Point;
  startOffset: Point;
  pointer: Point;
  viewport?: LayoutRectangle;
};

/** Returns how far to scroll along one axis: only toward an edge that the pointer has moved to. */
function getAutoScrollDistance(
  position: number,
  startPosition: number,
  minimum: number,
  maximum: number,
): number {
  const movement = position - startPosition;
  if (position < minimum + EDGE_WIDTH && movement < -AUTO_SCROLL_DISTANCE) {
    return -AUTO_SCROLL_DISTANCE;
  }
  if (position > maximum - EDGE_WIDTH && movement > AUTO_SCROLL_DISTANCE) {
    return AUTO_SCROLL_DISTANCE;
  }
  return 0;
}

/** Moves a job by long press and drag. It renders only when the target step or line changes. */
export function useJobDrag({ day, columnWidth, scroll, onDrop }: Options) {
  const dragRef = useRef<DragState>(undefined);
  const [draggedMove, setDraggedMove] = useState<JobMove>();
  const isDragging = draggedMove !== undefined;

  function calculateMove(drag: DragState): JobMove {
    const { job, pointer, startPointer, startOffset } = drag;
    const offset = scroll.getOffset();
    const distanceX = pointer.x - startPointer.x + offset.x - startOffset.x;
    const distanceY = pointer.y - startPointer.y + offset.y - startOffset.y;
    const placement = calculateDropPlacement(day, job, {
      columnCount: distanceX / columnWidth,
      durationMs: (distanceY / HOUR_HEIGHT) * HOUR_MS,
    });
    return { job, placement };
  }

  function showMove(drag: DragState): void {
    const move = calculateMove(drag);
    setDraggedMove(shownMove =>
      shownMove && isSamePlacement(shownMove.placement, move.placement)
        ? shownMove
        : move,
    );
  }

  function startDrag(job: Job, pointer: Point): void {
    const drag: DragState = {
      job,
      pointer,
      startPointer: pointer,
      startOffset: scroll.getOffset(),
    };
    dragRef.current = drag;
    scroll.viewportRef.current?.measureInWindow((x, y, width, height) => {
      drag.viewport = { x, y, width, height };
    });
    showMove(drag);
  }

  function updateDrag(pointer: Point): void {
    if (dragRef.current) {
      dragRef.current.pointer = pointer;
      showMove(dragRef.current);
    }
  }

  function endDrag(isReleased: boolean): void {
    const move = dragRef.current && calculateMove(dragRef.current);
    dragRef.current = undefined;
    setDraggedMove(undefined);
    if (isReleased && move && !isSamePlacement(move.job, move.placement)) {
      onDrop(move);
    }
  }

  const scrollNearEdges = useEffectEvent(() => {
    const drag = dragRef.current;
    if (!drag?.viewport) {
      return;
    }
    const { pointer, startPointer } = drag;
    const { x, y, width, height } = drag.viewport;
    const left = x + HOUR_LABEL_WIDTH;
    const offset = scroll.getOffset();
    scroll.scrollTo({
      x:
        offset.x +
        getAutoScrollDistance(pointer.x, startPointer.x, left, x + width),
      y:
        offset.y +
        getAutoScrollDistance(pointer.y, startPointer.y, y, y + height),
    });
    showMove(drag);
  });

  // Another planner may remove the job or move it off this day, which ends its gesture without an event.
  const isJobMissing =
    isDragging && !day.items.some(job => job.id === draggedMove.job.id);
  if (isJobMissing) {
    setDraggedMove(undefined);
  }

  useEffect(() => {
    if (isDragging) {
      const timer = setInterval(
        () => scrollNearEdges(),
        AUTO_SCROLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isDragging]);

  function createDragGesture(job: Job): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart(event =>
        startDrag(job, { x: event.absoluteX, y: event.absoluteY }),
      )
      .onUpdate(event => updateDrag({ x: event.absoluteX, y: event.absoluteY }))
      .onEnd((_, isReleased) => endDrag(isReleased));
  }

  return { draggedMove, createDragGesture };
}
