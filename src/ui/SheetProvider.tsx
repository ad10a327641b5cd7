import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasOpenSheet } from './sheetStack';

/** Draws sheets above `children`, and hides `children` from TalkBack while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <BottomSheetModalProvider>
      <View
        // A flattened view would be created when the prop changes, and move every screen into it.
        collapsable={false}
        importantForAccessibility={
          hasOpenSheet ? 'no-hide-descendants' : 'auto'
        }
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
