import { StyleSheet, View } from 'react-native';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import type { SelectionProps } from './option';
import { spacingScale } from './tokens';

type Props<Value> = SelectionProps<Value> & {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
};

/** A single choice in a bottom sheet. Choosing calls `onSelect`, then `onClose`. */
export function OptionDialog<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  function selectOption(value: Value) {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View
        role="radiogroup"
        aria-label={sheetProps.title}
        style={styles.options}
      >
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={value}
            {...option}
            selected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacingScale.sm },
});
