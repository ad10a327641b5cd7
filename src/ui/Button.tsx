import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import {
  createThemedStyles,
  resolveColor,
  useTheme,
  type ColorName,
} from './theme';
import {
  cornerRadii,
  elevations,
  gradientStops,
  MIN_TOUCH_TARGET,
  palette,
  spacingScale,
} from './tokens';

type Variant = 'primary' | 'secondary' | 'danger' | 'destructive' | 'text';

type Props = {
  label: string;
  onPress: () => void;
  /** `danger` is outlined; `destructive` is filled, for the final confirmation. */
  variant?: Variant;
  icon?: IconName;
  trailingIcon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
};

const labelColors: Record<Variant, ColorName> = {
  primary: 'onBrand',
  secondary: 'textBody',
  danger: 'danger',
  destructive: 'onBrand',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  compact = false,
  busy = false,
  disabled = false,
  style,
  'aria-label': accessibleName = label,
}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const color = disabled ? 'textSecondary' : labelColors[variant];
  const isSmall = compact || variant === 'text';
  const hasDisabledFill = disabled && variant !== 'text';

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        hasDisabledFill ? styles.disabled : styles[variant],
        style,
      ]}
    >
      {variant === 'primary' && !disabled && (
        <Gradient colors={gradientStops.button} style={styles.gradient} />
      )}
      {busy && (
        <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />
      )}
      {!busy && icon && <Icon name={icon} color={color} />}
      <Typography
        variant={isSmall ? 'bodyStrong' : 'title'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
      {!busy && trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.button,
  },
  small: { minHeight: MIN_TOUCH_TARGET, borderRadius: cornerRadii.field },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: cornerRadii.button },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand, ...elevations.button },
  secondary: {
    backgroundColor: colors.subtle,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: {
    backgroundColor: colors.card,
    borderWidth: 1.5,
    borderColor: isDark ? palette.red700 : palette.red200,
  },
  destructive: { backgroundColor: palette.red700 },
  text: { paddingHorizontal: spacingScale.xs },
  disabled: { backgroundColor: colors.border },
}));
