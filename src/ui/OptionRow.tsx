import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { Option } from './option';
import { createThemedStyles } from './theme';
import { cornerRadii, spacingScale } from './tokens';

type Props = Omit<Option<unknown>, 'value'> & {
  selected: boolean;
  onPress: () => void;
};

/** One radio button, drawn as an outlined row. */
export function OptionRow({
  label,
  description,
  icon,
  selected,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selected]}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <Typography variant="bodyStrong">{label}</Typography>
        {description ? (
          <Typography
            variant="footnote"
            color={selected ? 'textBody' : 'textSecondary'}
          >
            {description}
          </Typography>
        ) : null}
      </View>
      {selected && <Icon name="check" size={18} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  text: { flex: 1 },
}));
