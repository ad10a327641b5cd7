import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

type Props = {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Shown between the buttons; omit it when the row already shows the value. */
  valueText?: string;
  decrementLabel: string;
  incrementLabel: string;
};

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  valueText,
  decrementLabel,
  incrementLabel,
}: Props) {
  return (
    <Row>
      <IconButton
        variant="tint"
        icon="minus"
        label={decrementLabel}
        disabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      {valueText !== undefined && (
        <Typography
          aria-live="polite"
          variant="title"
          align="center"
          tabular
          style={styles.value}
        >
          {valueText}
        </Typography>
      )}
      <IconButton
        variant="tint"
        icon="plus"
        label={incrementLabel}
        disabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32 },
});
