import {
  createContext,
  useContext,
  type ComponentType,
  type ReactNode,
} from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Point = { x: number; y: number };

export type GradientViewProps = {
  colors: string[];
  start: Point;
  end: Point;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export const GradientViewContext =
  createContext<ComponentType<GradientViewProps> | null>(null);

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

type Props = Omit<GradientViewProps, 'start' | 'end'>;

/** A diagonal gradient. */
export function Gradient(props: Props) {
  const GradientView = useContext(GradientViewContext);
  if (GradientView === null) {
    throw new Error('Gradient requires a GradientViewContext provider');
  }
  return <GradientView start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
