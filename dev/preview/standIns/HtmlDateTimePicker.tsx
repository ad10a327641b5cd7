import { useState } from 'react';
import type { DateTimePickerProps } from '../../../src/device/dateTimePicker';
import { Button } from '../../../src/ui/Button';
import { Sheet } from '../../../src/ui/Sheet';
import { cornerRadii, fontFamilies, palette } from '../../../src/ui/tokens';

export function HtmlDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet visible title={props.label} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}

function PickerForm({
  mode,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  onConfirm,
}: DateTimePickerProps) {
  const [input, setInput] = useState({ value, isValid: true });
  return (
    <>
      <input
        data-testid="dateTimePickerInput"
        aria-label={mode}
        required
        type={mode}
        min={minimumDate}
        max={maximumDate}
        value={input.value}
        onChange={({ target }) =>
          setInput({ value: target.value, isValid: target.validity.valid })
        }
        onKeyDown={({ key }) =>
          key === 'Enter' && input.isValid && onConfirm(input.value)
        }
        style={inputStyle}
      />
      <Button
        label={confirmLabel}
        disabled={!input.isValid}
        onPress={() => onConfirm(input.value)}
      />
    </>
  );
}

const inputStyle = {
  padding: 14,
  border: `1px solid ${palette.slate200}`,
  borderRadius: cornerRadii.field,
  fontFamily: fontFamilies.medium,
  fontSize: 18,
};
