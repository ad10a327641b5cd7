import { AccessibilityInfo, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { toneIcons } from '../ui/Notice';
import { elevations, spacingScale, type Tone } from '../ui/tokens';

type Banner = {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
};

const DISPLAY_DURATION_MS = 4000;

/** Shows a temporary banner above the current screen and announces it to screen readers. */
export function showBanner({ tone, title, message, onPress }: Banner): void {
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
  });
}

type Props = { tone: Tone; title: string; description?: string };

function BannerCard({ tone, title, description }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      style={{
        padding: spacingScale.md,
        paddingTop: insets.top + spacingScale.sm,
      }}
    >
      <Card style={elevations.raised}>
        <ListRow
          icon={toneIcons[tone]}
          iconTone={tone}
          title={title}
          subtitle={description}
        />
      </Card>
    </View>
  );
}
