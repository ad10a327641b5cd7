import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

type Props = {
  visible: boolean;
  /** The accessible name. */
  label: string;
  /** Called on Android back and on VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
};

const FADE_DURATION_MS = 150;

/**
 * A layer above every screen and sheet. On iOS a Modal is a view controller, and while one
 * is shown or fading out, another dialog or the share sheet fails to open; an overlay has no such limit.
 */
export function DialogWindow({ visible, ...props }: Props) {
  if (Platform.OS === 'ios') {
    return visible && <IosOverlay {...props} />;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.label}
      visible={visible}
      onRequestClose={props.onRequestClose}
    >
      {props.children}
    </Modal>
  );
}

function IosOverlay({ onRequestClose, children }: Omit<Props, 'visible'>) {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={onRequestClose}
        // Touches bubble through the React tree, so they must not reach a control around the dialog.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
