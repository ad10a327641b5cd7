import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Typography } from '../../ui/Typography';
import { createThemedStyles } from '../../ui/theme';
import { cornerRadii, elevations, spacingScale } from '../../ui/tokens';

export function QuestionBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.question]}>
      <Typography selectable color="onBrand">
        {text}
      </Typography>
    </View>
  );
}

export function ReplyBubble(
  props: Omit<ViewProps, 'style'> & { children: ReactNode },
) {
  const styles = useStyles();
  return <View {...props} style={[styles.bubble, styles.reply]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: cornerRadii.card,
  },
  question: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacingScale.xs,
    backgroundColor: colors.brand,
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacingScale.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...elevations.card,
  },
}));
