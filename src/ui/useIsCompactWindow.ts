import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 640;

/** True on a short phone, or where large text leaves as little room. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
