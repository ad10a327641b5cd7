import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { toneIcons } from '../ui/Notice';
import { Typography } from '../ui/Typography';
import { useTheme } from '../ui/theme';
import { cornerRadii, elevations, spacingScale, type Tone } from '../ui/tokens';

type Banner = {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
};

const DISPLAY_DURATION_MS = 4000;

const listeners = new Set<() => void>();
let activeBanner: Banner | null = null;

function setActiveBanner(banner: Banner | null): void {
  activeBanner = banner;
  listeners.forEach(listener => listener());
}

export function hasActiveBanner(): boolean {
  return activeBanner !== null;
}

export function subscribeToBanner(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows a temporary banner above the current screen and announces it to screen readers. */
export function showBanner(banner: Banner): void {
  const { tone, title, message, onPress } = banner;
  setActiveBanner(banner);
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
  Notifier.showNotification({
    title,
    description: message,
    duration: DISPLAY_DURATION_MS,
    Component: BannerCard,
    componentProps: { tone },
    onPress,
    onHidden() {
      if (activeBanner === banner) {
        setActiveBanner(null);
      }
    },
  });
}

type Props = { tone: Tone; title: string; description?: string };

function BannerCard({ tone, title, description }: Props) {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { fill, strip } = tones[tone];
  return (
    <View
      role="status"
      style={[
        styles.banner,
        {
          marginTop: insets.top + spacingScale.sm,
          borderColor: strip,
          backgroundColor: fill,
        },
      ]}
    >
      <Icon name={toneIcons[tone]} color={tone} />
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
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    margin: spacingScale.md,
    padding: spacingScale.lg,
    borderRadius: cornerRadii.card,
    borderWidth: 1,
    ...elevations.raised,
  },
  text: { flex: 1 },
});
