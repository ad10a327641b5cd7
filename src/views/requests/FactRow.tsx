import { StyleSheet } from 'react-native';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import type { ColorName } from '../../ui/theme';

type Props = { label: string; value: string; valueColor?: ColorName };

export function FactRow({ label, value, valueColor }: Props) {
  return (
    <Row accessible justify="space-between" align="flex-start">
      <Typography color="textSecondary" style={styles.text}>
        {label}
      </Typography>
      <Typography
        variant="bodyStrong"
        color={valueColor}
        align="right"
        style={styles.text}
      >
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
