import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { Typography } from './Typography';
import { createThemedStyles } from './theme';
import { cornerRadii, fontFamilies, spacingScale } from './tokens';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export type FieldLayoutProps = {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
};

/** The label above a form control, and the error or hint under it. */
export function FieldLayout({
  label,
  error,
  hint,
  containerStyle,
  children,
}: FieldLayoutProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  useVoiceOverAnnouncement(error);
  return (
    <View style={[styles.layout, containerStyle]}>
      <Typography variant="label">{label}</Typography>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors, tones }) => ({
  layout: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: cornerRadii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tones.danger.strip },
  disabled: { opacity: 0.6 },
  value: {
    flex: 1,
    paddingVertical: spacingScale.md,
    fontSize: 16,
    lineHeight: 22,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacingScale.md,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
