import { IconButton } from './IconButton';
import { Row } from './Row';

type Props = {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  decrementLabel: string;
  incrementLabel: string;
};

/** Minus and plus buttons, for a row that shows `value` itself. */
export function Stepper({
  value,
  onChange,
  min,
  max,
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
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        variant="tint"
        icon="plus"
        label={incrementLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
