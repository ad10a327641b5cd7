import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Typography } from './Typography';
import { spacingScale, type Tone } from './tokens';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Uses a smaller icon and padding, for use inside a card or a sheet. */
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
  return (
    <View style={[styles.container, compact && styles.compact]}>
      <IconBadge icon={icon} tone={tone} size={compact ? 56 : 88} round />
      <Typography
        role="heading"
        variant={compact ? 'title' : 'subheading'}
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
