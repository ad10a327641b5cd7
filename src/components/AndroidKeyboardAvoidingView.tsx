import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

/**
 * Shrinks `children` to the space above the keyboard, because Android does not resize an
 * edge-to-edge window. Its parent must start at the top of the window. On iOS, a web view
 * and a ScrollView with `automaticallyAdjustKeyboardInsets` reveal the focused field themselves.
 */
export function AndroidKeyboardAvoidingView({
  children,
}: {
  children: ReactNode;
}) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
