import { useRef } from 'react';
import type { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

export type Point = { x: number; y: number };

export type TimelineScroll = ReturnType<typeof useTimelineScroll>;

/** Tracks the timeline's two scroll views. The line headers follow the horizontal one. */
export function useTimelineScroll() {
  const viewportRef = useRef<View>(null);
  const horizontalRef = useRef<Animated.ScrollView>(null);
  const verticalRef = useRef<Animated.ScrollView>(null);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  return {
    viewportRef,
    horizontalRef,
    verticalRef,
    offsetY,
    handleHorizontalScroll: useAnimatedScrollHandler(event => {
      offsetX.set(event.contentOffset.x);
    }),
    handleVerticalScroll: useAnimatedScrollHandler(event => {
      offsetY.set(event.contentOffset.y);
    }),
    headerStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: -offsetX.get() }],
    })),
    getOffset: (): Point => ({ x: offsetX.get(), y: offsetY.get() }),
    scrollTo({ x, y }: Partial<Point>): void {
      if (x !== undefined) {
        horizontalRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
      }
      if (y !== undefined) {
        verticalRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
      }
    },
  };
}
