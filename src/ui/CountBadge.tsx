import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Typography } from './Typography';
import { cornerRadii, palette } from './tokens';

type Props = { count: number; style?: StyleProp<ViewStyle> };

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, style }: Props) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Typography
        variant="captionStrong"
        color="onBrand"
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.red600,
  },
});
