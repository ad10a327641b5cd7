import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../ui/theme';
import { spacingScale } from '../ui/tokens';

type Props = {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** On iOS, keeps the focused field above the keyboard, which a drag dismisses. */
  hasTextFields?: boolean;
  children: ReactNode;
};

/** The scrolling body of a screen, with the screen margin and a gap between children. */
export function ScrollContent({
  onRefresh,
  isRefreshing = false,
  hasTextFields = false,
  children,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets={hasTextFields}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => onRefresh()}
            tintColor={colors.accent}
            colors={[colors.brand]}
          />
        )
      }
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacingScale.lg + insets.bottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md, padding: spacingScale.lg },
});
