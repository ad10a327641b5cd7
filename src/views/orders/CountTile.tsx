import { StyleSheet } from 'react-native';
import { Gradient } from '../../ui/Gradient';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import { cornerRadii, spacingScale } from '../../ui/tokens';

type Props = {
  icon: IconName;
  label: string;
  count: number;
  colors: string[];
  onPress: () => void;
};

/** Opens one of an order's sub-lists. Tiles in one Row share its width. */
export function CountTile({ icon, label, count, colors, onPress }: Props) {
  return (
    <Touchable
      aria-label={`${label}, ${count}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Gradient colors={colors} style={StyleSheet.absoluteFill} />
      <Row justify="space-between">
        <Icon name={icon} size={22} color="onBrand" />
        <Typography variant="heading" color="onBrand">
          {count}
        </Typography>
      </Row>
      <Row justify="space-between">
        <Typography variant="bodyStrong" color="onBrand" style={styles.label}>
          {label}
        </Typography>
        <Icon name="chevron-right" size={16} color="onBrand" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacingScale.sm,
    padding: 14,
    borderRadius: cornerRadii.card,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
