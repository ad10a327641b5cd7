import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type View,
} from 'react-native';

/** Leaves space for the field's border and its error message. */
const BOTTOM_MARGIN = 40;

type Scrollable = { scrollTo: (offset: { y: number }) => void };

/**
 * A tall sheet shrinks its scroll view above the keyboard, but does not scroll to the focused
 * input. Returns the scroll view's `onLayout`; `contentRef` is its only child.
 */
export function useScrollToFocusedInput(
  scrollRef: RefObject<Scrollable | null>,
  contentRef: RefObject<View | null>,
): (event: LayoutChangeEvent) => void {
  const viewportHeightRef = useRef(Infinity);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = top + height + BOTTOM_MARGIN - viewportHeightRef.current;
        if (y > 0) {
          scrollRef.current?.scrollTo({ y });
        }
      },
    );
  }

  // The keyboard's event can come before or after the sheet's last layout.
  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      handleKeyboardShow(),
    );
    return () => subscription.remove();
  }, []);

  return event => {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedInput();
  };
}
