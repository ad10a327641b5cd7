import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Row } from './Row';
import type { SelectionProps } from './option';
import { spacingScale } from './tokens';

type Props<Value> = SelectionProps<Value> & {
  /** The accessible name of the group. */
  label: string;
  /** On a header the chips scroll to the screen's edges; elsewhere they wrap. */
  isOnHeader?: boolean;
};

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  isOnHeader = false,
}: Props<Value>) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!isOnHeader}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === selectedValue}
          isOnHeader={isOnHeader}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </Row>
  );

  if (!isOnHeader) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    marginHorizontal: -spacingScale.lg,
    marginVertical: -spacingScale.xs,
  },
  content: {
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.xs,
  },
});
