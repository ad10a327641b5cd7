import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Typography } from './Typography';
import { useSheetStackEntry } from './sheetStack';
import { createThemedStyles } from './theme';
import { cornerRadii, spacingScale } from './tokens';
import { useAndroidBack } from './useAndroidBack';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

type Props = {
  visible: boolean;
  /** Called after a swipe, a backdrop press or Android back; must set `visible` to false. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** The accessible name; defaults to `title`. */
  label?: string;
  /** Set to false while a write is in flight. */
  dismissible?: boolean;
  /** Leaves vertical drags on the content to the picker; the handle still drags the sheet. */
  hasWheelPicker?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet as tall as its content, which scrolls when it overflows.
 * `children` render in the portal of SheetProvider, so they can read
 * only the contexts above that provider.
 */
export function Sheet({ visible, ...props }: Props) {
  // The portal is above every screen, so it would cover one that a link or a banner opens.
  const isScreenFocused = useIsFocused();
  // One modal instance per presentation: its portal keeps the last content during the exit animation.
  return visible && isScreenFocused ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  label = title,
  dismissible = true,
  hasWheelPicker = false,
  children,
}: Omit<Props, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const handleScrollLayout = useScrollToFocusedInput(scrollRef, contentRef);
  const isMountedRef = useRef(true);
  const isCovered = useSheetStackEntry();

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  function requestClose() {
    if (dismissible) {
      onClose();
    }
  }

  function handleDismiss() {
    if (isMountedRef.current) {
      onClose();
    }
  }

  useAndroidBack(requestClose);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={dismissible ? 'close' : 'none'}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [dismissible, styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      enableContentPanningGesture={!hasWheelPicker}
      enablePanDownToClose={dismissible}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + spacingScale.lg}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleScrollLayout}
      >
        <View
          ref={contentRef}
          role="dialog"
          aria-modal
          aria-label={label}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          onAccessibilityEscape={requestClose}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacingScale.xl) },
          ]}
        >
          {title ? (
            <View>
              <Typography role="heading" variant="heading">
                {title}
              </Typography>
              {subtitle ? (
                <Typography variant="footnote">{subtitle}</Typography>
              ) : null}
            </View>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// VoiceOver ignores the siblings of this view, which are the screens behind the sheet.
function SheetContainer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

// The library's background and handle announce fixed English labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: cornerRadii.sheet,
    borderTopRightRadius: cornerRadii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: cornerRadii.pill,
    backgroundColor: tones.neutral.strip,
  },
  content: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.xl,
    paddingTop: 6,
  },
}));
