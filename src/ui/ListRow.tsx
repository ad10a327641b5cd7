import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { MIN_TOUCH_TARGET, spacingScale, type Tone } from './tokens';

export type ListRowProps = {
  icon?: IconName;
  iconTone?: Tone;
  /** A small label above the title. */
  caption?: string;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
};

/** `trailing` moves under the text when it would leave the text less than this width. */
const MIN_TEXT_WIDTH = 96;

export function ListRow({
  icon,
  iconTone,
  caption,
  title,
  subtitle,
  trailing,
  destructive = false,
  onPress,
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {icon && (
        <IconBadge icon={icon} tone={destructive ? 'danger' : iconTone} />
      )}
      <Row wrap style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {caption ? (
            <Typography variant="caption">{caption}</Typography>
          ) : null}
          <Typography
            variant="bodyStrong"
            color={destructive ? 'danger' : 'textPrimary'}
          >
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="footnote">{subtitle}</Typography>
          ) : null}
        </View>
        {trailing}
      </Row>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {!destructive && (
        <Icon name="chevron-right" size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
  },
  body: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
});
