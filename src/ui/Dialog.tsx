import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { DialogWindow } from './DialogWindow';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Typography } from './Typography';
import { createThemedStyles } from './theme';
import { cornerRadii, elevations, spacingScale, type Tone } from './tokens';

type Props = {
  visible: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  onRequestClose: () => void;
  /** The dialog's buttons. */
  children: ReactNode;
};

export function Dialog({
  visible,
  icon,
  tone,
  title,
  message,
  onRequestClose,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <DialogWindow
      label={title}
      visible={visible}
      onRequestClose={onRequestClose}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.center}
      >
        <View style={styles.card}>
          <IconBadge icon={icon} tone={tone} size={64} round />
          <Typography
            role="heading"
            variant="subheading"
            align="center"
            style={styles.title}
          >
            {title}
          </Typography>
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
          <View style={styles.buttons}>{children}</View>
        </View>
      </ScrollView>
    </DialogWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacingScale.xxl,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    gap: 6,
    padding: spacingScale.xxl,
    borderRadius: cornerRadii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...elevations.raised,
  },
  title: { marginTop: spacingScale.sm },
  buttons: { alignSelf: 'stretch', gap: 10, marginTop: spacingScale.lg },
}));
