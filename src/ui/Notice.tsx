import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { useTheme } from './theme';
import { cornerRadii, spacingScale, type Tone } from './tokens';
import { TONE_ICONS } from './toneIcons';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

type Props = {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text: ReactNode;
  /** A control shown under the text. */
  children?: ReactNode;
};

export function Notice({
  tone,
  icon = TONE_ICONS[tone],
  title,
  text,
  children,
}: Props) {
  const { tones } = useTheme();
  useVoiceOverAnnouncement(
    tone === 'danger' && typeof text === 'string' ? text : undefined,
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.content}>
        {title ? (
          <Typography variant="bodyStrong" color={tone}>
            {title}
          </Typography>
        ) : null}
        <Typography variant="label" color={tone}>
          {text}
        </Typography>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacingScale.md,
    paddingVertical: 11,
    borderRadius: cornerRadii.field,
  },
  content: { flex: 1, gap: spacingScale.xs },
});
