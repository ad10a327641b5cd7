import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../../ui/Gradient';

/**
 * LinearGradient is a legacy component. On iOS, React Native lays such a component
 * out inside its own padding, so a View takes `style` and clips the gradient.
 */
export function NativeGradientView({
  style,
  children,
  ...gradientProps
}: GradientViewProps) {
  return (
    <View style={[style, styles.clip]}>
      <LinearGradient {...gradientProps} style={styles.gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
