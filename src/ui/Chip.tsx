import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createThemedStyles } from './theme';
import { cornerRadii, palette, spacingScale } from './tokens';

type Props = {
  label: string;
  icon?: IconName;
  onPress: () => void;
  /** When defined, the chip is a radio button; otherwise it is an action. */
  selected?: boolean;
  isOnHeader?: boolean;
  disabled?: boolean;
};

export function Chip({
  label,
  icon,
  onPress,
  selected,
  isOnHeader = false,
  disabled,
}: Props) {
  const styles = useStyles();
  const color = selected || isOnHeader ? 'onBrand' : 'active';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      hitSlop={spacingScale.xs}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isOnHeader && styles.headerChip,
        selected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography variant="label" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: cornerRadii.pill,
    borderWidth: 1,
    borderColor: colors.tint,
    backgroundColor: colors.tint,
  },
  headerChip: {
    borderColor: palette.headerBorder,
    backgroundColor: palette.headerFill,
  },
  selected: { borderColor: palette.blue500, backgroundColor: colors.brand },
}));
