import { View } from 'react-native';
import { Typography } from './Typography';
import { createThemedStyles, type ColorName } from './theme';
import { cornerRadii, spacingScale } from './tokens';

type Props = { label: string; value: string; valueColor?: ColorName };

/** A labelled value inside a card. Cells in one Row share its width and height. */
export function InfoCell({ label, value, valueColor }: Props) {
  const styles = useStyles();
  return (
    <View accessible style={styles.cell}>
      <Typography variant="caption">{label}</Typography>
      <Typography variant="bodyStrong" color={valueColor}>
        {value}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 10,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
}));
