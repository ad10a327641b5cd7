import { View, type ViewStyle } from 'react-native';
import type { GradientViewProps } from '../../../src/ui/Gradient';

export function CssGradientView({
  colors,
  start,
  end,
  style,
  children,
}: GradientViewProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}
