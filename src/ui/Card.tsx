import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './theme';
import { cornerRadii, elevations, spacingScale, type Tone } from './tokens';

type Props = {
  /** Color of the status strip; no strip when omitted. */
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
  children: ReactNode;
};

export function Card({ tone, onPress, style, children, ...viewProps }: Props) {
  const { tones } = useTheme();
  const styles = useStyles();
  const cardStyle = [styles.card, tone && styles.withStrip, style];
  const strip = tone && (
    <View style={[styles.strip, { backgroundColor: tones[tone].strip }]} />
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps}>
        {strip}
        {children}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle} {...viewProps}>
      {strip}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacingScale.md,
    padding: 14,
    borderRadius: cornerRadii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...elevations.card,
  },
  withStrip: { paddingLeft: 18, overflow: 'hidden' },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
