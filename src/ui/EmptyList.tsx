import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Typography } from './Typography';
import { spacingScale, type Tone } from './tokens';
import { useIsCompactWindow } from './useIsCompactWindow';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Uses a smaller icon and padding, for use inside a card or a sheet. Always on in a compact window. */
  compact?: boolean;
};

export function EmptyList({
  icon,
  tone,
  title,
  message,
  action,
  compact = false,
}: Props) {
  const isCompact = useIsCompactWindow() || compact;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconBadge icon={icon} tone={tone} size={isCompact ? 56 : 88} round />
      <Typography
        role="heading"
        variant={isCompact ? 'title' : 'subheading'}
        align="center"
        style={styles.title}
      >
        {title}
      </Typography>
      <Typography color="textSecondary" align="center" style={styles.message}>
        {message}
      </Typography>
      {action && <Button {...action} compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: 40,
  },
  compact: { paddingVertical: spacingScale.md },
  title: { marginTop: spacingScale.sm },
  message: { maxWidth: 300 },
  action: { marginTop: spacingScale.md, paddingHorizontal: spacingScale.xl },
});
