import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { BlurEvent, FocusEvent } from 'react-native';

/**
 * A bottom sheet moves above the keyboard only for a registered input.
 * Both functions do nothing for an input outside a sheet.
 */
export function useSheetKeyboardTarget() {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function registerTarget({ nativeEvent: { target } }: FocusEvent) {
    keyboardState?.set({ ...keyboardState.get(), target });
  }

  function unregisterTarget({ nativeEvent: { target } }: BlurEvent) {
    if (keyboardState && keyboardState.get().target === target) {
      keyboardState.set({ ...keyboardState.get(), target: undefined });
    }
  }

  return { registerTarget, unregisterTarget };
}
