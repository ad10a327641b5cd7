import { useEffect, useRef, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { useTheme } from '../ui/theme';
import {
  cornerRadii,
  elevations,
  MIN_TOUCH_TARGET,
  spacingScale,
  type Tone,
} from '../ui/tokens';
import { TONE_ICONS } from '../ui/toneIcons';
import { getActiveBanner, removeBanner, subscribeToBanner } from './showBanner';

const DISPLAY_DURATION_MS = 4000;
const SLIDE_DURATION_MS = 300;
const HEADER_BUTTON_CLEARANCE =
  spacingScale.lg + MIN_TOUCH_TARGET + spacingScale.sm;

type Props = {
  /** Keeps a success banner, or one without a message, clear of the header's buttons. */
  hasBackButton: boolean;
};

/**
 * Draws the banners of `showBanner`. An idle NotifierRoot stays off-screen,
 * where screen readers would reach it, so it is mounted only for a banner.
 */
export function BannerHost({ hasBackButton }: Props) {
  const banner = useSyncExternalStore(subscribeToBanner, getActiveBanner);
  const isMotionReduced = useReducedMotion();
  const notifierRef = useRef<NotifierRoot>(null);

  useEffect(() => {
    if (banner) {
      notifierRef.current?.showNotification({
        title: banner.title,
        description: banner.message,
        duration: DISPLAY_DURATION_MS,
        animationDuration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
        containerStyle: styles.notifier,
        Component: BannerCard,
        componentProps: { tone: banner.tone },
        onPress: banner.onPress,
        onHidden() {
          if (getActiveBanner() === banner) {
            removeBanner();
          }
        },
      });
    }
  }, [banner, isMotionReduced]);

  if (!banner) {
    return null;
  }
  const isNarrow =
    hasBackButton && (banner.tone === 'success' || !banner.message);
  return (
    <View style={[styles.host, isNarrow && styles.betweenHeaderButtons]}>
      <NotifierRoot ref={notifierRef} omitGlobalMethodsHookup />
    </View>
  );
}

type CardProps = { tone: Tone; title: string; description?: string };

function BannerCard({ tone, title, description }: CardProps) {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { fill, strip } = tones[tone];
  return (
    <View
      role="status"
      style={[
        styles.banner,
        {
          marginTop: insets.top + spacingScale.md,
          borderColor: strip,
          backgroundColor: fill,
        },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <View style={styles.text}>
        <Typography variant="bodyStrong" color={tone}>
          {title}
        </Typography>
        {description ? (
          <Typography variant="footnote" color={tone} numberOfLines={3}>
            {description}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: spacingScale.lg,
    pointerEvents: 'box-none',
  },
  betweenHeaderButtons: { marginHorizontal: HEADER_BUTTON_CLEARANCE },
  notifier: { position: 'absolute' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    gap: 10,
    paddingHorizontal: spacingScale.md,
    paddingVertical: 11,
    borderRadius: cornerRadii.button,
    borderWidth: 1,
    ...elevations.raised,
  },
  text: { flex: 1 },
});
