import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { cornerRadii, type Tone } from './tokens';

type Props = { icon: IconName; tone?: Tone; size?: number; round?: boolean };

export function IconBadge({ icon, tone, size = 44, round = false }: Props) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].fill : colors.tint;
  return (
    <View
      style={[
        styles.badge,
        round && styles.round,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.46)}
        color={tone ?? 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.field,
  },
  round: { borderRadius: cornerRadii.pill },
});
