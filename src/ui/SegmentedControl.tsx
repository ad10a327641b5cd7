import { View } from 'react-native';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { SelectionProps } from './option';
import { createThemedStyles } from './theme';
import { cornerRadii, elevations, palette, spacingScale } from './tokens';

type Props<Value> = SelectionProps<Value> & {
  /** Uses the translucent colors of a gradient header. */
  isOnHeader?: boolean;
  disabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
  isOnHeader = false,
  disabled = false,
}: Props<Value>) {
  const styles = useStyles();
  const selectedColor = isOnHeader ? 'brand' : 'active';
  const unselectedColor = isOnHeader ? 'onBrand' : 'textBody';
  return (
    <View
      role="tablist"
      style={[styles.track, isOnHeader && styles.headerTrack]}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            disabled={disabled}
            hitSlop={{ top: spacingScale.xs, bottom: spacingScale.xs }}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              options.length > 2 && styles.contentSized,
              isSelected && styles.selected,
              isSelected && isOnHeader && styles.selectedOnHeader,
            ]}
          >
            <Typography
              variant="bodyStrong"
              align="center"
              color={isSelected ? selectedColor : unselectedColor}
            >
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: spacingScale.xs,
    borderRadius: cornerRadii.button,
    backgroundColor: colors.subtle,
  },
  headerTrack: { backgroundColor: palette.headerFill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacingScale.xs,
    borderRadius: cornerRadii.cell,
  },
  // A third of a small phone is too narrow for the longest label.
  contentSized: { flexBasis: 'auto' },
  selected: {
    backgroundColor: isDark ? colors.track : colors.card,
    ...elevations.card,
  },
  selectedOnHeader: { backgroundColor: colors.onBrand },
}));
