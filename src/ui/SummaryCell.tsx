import { StyleSheet, View } from 'react-native';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { cornerRadii, palette, spacingScale } from './tokens';

type Props = {
  value: string | number;
  label: string;
  /** Marks a pressable cell as the active filter. */
  selected?: boolean;
  onPress?: () => void;
};

/** Four cells with one line each fill a 360-point header at this scale. */
const MAX_CELL_FONT_SCALE = 1.15;

/** A translucent figure on a gradient header. Cells in one Row share its width. */
export function SummaryCell({ value, label, selected, onPress }: Props) {
  const content = (
    <>
      <Typography
        variant="subheading"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        color="onBrand"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Typography>
      <Typography
        variant="caption"
        color={selected ? 'onBrand' : 'onBrandSecondary'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Typography>
    </>
  );

  if (onPress) {
    return (
      <Touchable
        role={selected === undefined ? 'button' : 'switch'}
        aria-checked={selected}
        onPress={() => onPress()}
        style={[styles.cell, selected && styles.selected]}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.cell}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: 2,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.field,
    borderWidth: 1,
    borderColor: palette.headerBorder,
    backgroundColor: palette.headerFill,
  },
  selected: { borderColor: palette.blue400, backgroundColor: palette.blue600 },
});
