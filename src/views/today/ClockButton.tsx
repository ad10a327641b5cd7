import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { Punch, PunchKind } from '../../models/attendance';
import { Gradient } from '../../ui/Gradient';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import { createThemedStyles } from '../../ui/theme';
import {
  cornerRadii,
  elevations,
  gradientStops,
  palette,
  spacingScale,
} from '../../ui/tokens';

type Props = {
  kind: PunchKind;
  now: number;
  recentPunch: Punch | null;
  isRefusedOffline: boolean;
  isSubmitting: boolean;
  onPress: () => void;
};

// Reanimated skips an entering animation under reduced motion.
const CHECK_ANIMATION = ZoomIn.delay(200).springify();

export function ClockButton({
  kind,
  now,
  recentPunch,
  isRefusedOffline,
  isSubmitting,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const styles = useStyles();
  const buttonProps = {
    testID: 'clockButton',
    'aria-live': 'polite',
    disabled: isSubmitting,
    onPress,
  } as const;

  if (isRefusedOffline) {
    return (
      <Touchable {...buttonProps} style={[styles.button, styles.refused]}>
        <Icon name="wifi-off" size={22} color="danger" />
        <Typography variant="bodyStrong" color="danger" style={styles.label}>
          {t('clock.offline')}
        </Typography>
      </Touchable>
    );
  }
  if (recentPunch) {
    return (
      <Touchable {...buttonProps} style={[styles.button, styles.recorded]}>
        <Animated.View entering={CHECK_ANIMATION}>
          <Icon name="check-circle" size={24} color="success" />
        </Animated.View>
        <Typography variant="subheading" color="success" style={styles.label}>
          {t('clock.recordedAt', {
            time: formatTime(recentPunch.serverTime),
          })}
        </Typography>
      </Touchable>
    );
  }
  return (
    <Touchable
      {...buttonProps}
      aria-label={t(`clock.action.${kind}`)}
      style={[styles.button, styles.ready]}
    >
      <Gradient colors={gradientStops.button} style={styles.gradient} />
      {isSubmitting ? (
        <ActivityIndicator aria-hidden color={palette.white} />
      ) : (
        <Icon
          name={kind === 'in' ? 'log-in' : 'log-out'}
          size={24}
          color="onBrand"
        />
      )}
      <Typography variant="subheading" color="onBrand" style={styles.label}>
        {t(`clock.action.${kind}`)}
      </Typography>
      <Typography variant="subheading" color="onBrandSecondary" tabular>
        {formatTime(now)}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: spacingScale.md,
    borderRadius: cornerRadii.card,
  },
  ready: { backgroundColor: colors.brand, ...elevations.button },
  recorded: { backgroundColor: tones.success.fill },
  refused: { backgroundColor: tones.danger.fill },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: cornerRadii.card },
  label: { flexShrink: 1 },
}));
