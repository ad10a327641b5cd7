import { StyleSheet } from 'react-native';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import type { ColorName } from '../../ui/theme';

type Props = { label: string; value: string; valueColor?: ColorName };

export function LabeledValue({ label, value, valueColor }: Props) {
  return (
    <Row accessible align="flex-start">
      <Typography color="textSecondary" style={styles.label}>
        {label}
      </Typography>
      <Typography
        variant="bodyStrong"
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '62%' },
});
