import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles, type ColorName } from './theme';
import { cornerRadii, MIN_TOUCH_TARGET, palette } from './tokens';

type Variant = 'header' | 'tint' | 'primary' | 'plain';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  badgeCount?: number;
  disabled?: boolean;
};

const iconColors: Record<Variant, ColorName> = {
  header: 'onBrand',
  tint: 'accent',
  primary: 'onBrand',
  plain: 'textSecondary',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'header',
  badgeCount = 0,
  disabled = false,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={iconColors[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.field,
  },
  header: { backgroundColor: palette.headerFill },
  tint: { backgroundColor: colors.tint },
  primary: { backgroundColor: colors.brand },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -5, right: -5 },
}));
