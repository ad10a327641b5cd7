import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { useTheme } from './theme';
import { cornerRadii, spacingScale, type Tone } from './tokens';

type Props = { label: string; tone: Tone; icon?: IconName };

export function StatusPill({ label, tone, icon }: Props) {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Typography variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: 10,
    paddingVertical: spacingScale.xs,
    borderRadius: cornerRadii.cell,
  },
  label: { flexShrink: 1 },
});
