import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { cornerRadii, palette, type Tone } from './tokens';

type Props = {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  height?: number;
  isOnHeader?: boolean;
};

export function ProgressBar({
  fraction,
  label,
  tone = 'active',
  height = 8,
  isOnHeader = false,
}: Props) {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  const trackColor = isOnHeader ? palette.headerBorder : colors.track;
  const fillColor = isOnHeader ? colors.onBrand : tones[tone].strip;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: trackColor }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: fillColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: cornerRadii.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: cornerRadii.pill },
});
