import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from './ButtonRow';
import { createThemedStyles } from './theme';
import { spacingScale } from './tokens';

/** Equal-width buttons at the bottom of a stack screen, above the home indicator. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacingScale.md) },
      ]}
    >
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
