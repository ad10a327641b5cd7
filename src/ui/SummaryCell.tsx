import { StyleSheet, View } from 'react-native';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { cornerRadii, palette, spacingScale } from './tokens';

type Props = { value: string | number; label: string; onPress?: () => void };

/** A translucent figure on a gradient header. Cells in one Row share its width. */
export function SummaryCell({ value, label, onPress }: Props) {
  const content = (
    <>
      <Typography
        variant="subheading"
        color="onBrand"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Typography>
      <Typography
        variant="caption"
        color="onBrandSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Typography>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={styles.cell}>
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
});
